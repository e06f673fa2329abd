import type {ReactNode} from 'react';
import {KeyboardAvoidingView, Platform, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook, GUTTER} from '../helpers/theme';
import {useScreenState} from '../services/navigator';

// On Android, react-native-navigation resizes the screen for the keyboard.
export const KEYBOARD_BEHAVIOR = Platform.OS === 'ios' ? 'padding' : undefined;

interface ScreenProps {
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Scrolls the children inside gutters. Leave off for a virtualized list. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useScreenState().hasTabBar ? 0 : insets.bottom;
}

/** Clears the safe areas and the keyboard. */
export function Screen({header, footer, isScrollable, children}: ScreenProps) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomInset();
  return (
    <KeyboardAvoidingView behavior={KEYBOARD_BEHAVIOR} style={styles.screen}>
      <View style={[styles.fill, {paddingTop, paddingBottom}]}>
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(theme => ({
  screen: {flex: 1, backgroundColor: theme.background},
  fill: {flex: 1},
  scrollContent: {
    flexGrow: 1,
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: 24,
  },
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: theme.border,
  },
}));
