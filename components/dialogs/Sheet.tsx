import type {ReactNode} from 'react';
import {ScrollView} from 'react-native-gesture-handler';
import {useReducedMotion} from 'react-native-reanimated';
import {Dialog} from 'react-native-ui-lib';
import {createStylesHook, GUTTER, radii, useTheme} from '../../helpers/theme';
import {AppText} from '../AppText';

interface SheetProps {
  title: string;
  body?: string;
  /** Opens at the top, clear of the keyboard, and ignores stray taps outside. */
  hasTextInput?: boolean;
  isVisible: boolean;
  onClosed: () => void;
  children: ReactNode;
}

export function Sheet({
  title,
  body,
  hasTextInput = false,
  isVisible,
  onClosed,
  children,
}: SheetProps) {
  const styles = useStyles();
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Dialog
      testID="sheet"
      visible={isVisible}
      onDismiss={onClosed}
      top={hasTextInput}
      bottom={!hasTextInput}
      direction={hasTextInput ? Dialog.directions.UP : Dialog.directions.DOWN}
      ignoreBackgroundPress={hasTextInput}
      width="96%"
      modalProps={{overlayBackgroundColor: theme.scrim, 'aria-label': title}}
      useSafeArea
      disableAnimation={isMotionReduced}
      containerStyle={styles.sheet}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {body !== undefined && <AppText color="textMuted">{body}</AppText>}
        {children}
      </ScrollView>
    </Dialog>
  );
}

const useStyles = createStylesHook(theme => ({
  sheet: {
    maxHeight: '85%',
    marginTop: 8,
    marginBottom: 8,
    borderRadius: radii.sheet,
    backgroundColor: theme.surface,
  },
  content: {gap: 8, padding: GUTTER, paddingTop: 20},
}));
