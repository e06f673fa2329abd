import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {createStylesHook, GUTTER, radii} from '../helpers/theme';
import {useAppDispatch, useAppSelector} from '../store/store';
import {selectToast, setToast} from '../store/toast';
import {AppText} from './AppText';
import {useBottomInset} from './Screen';
import {Touchable} from './Touchable';

const TOAST_DURATION_MS = 4000;
const TOAST_WITH_ACTION_DURATION_MS = 8000;
// Clears a footer button, a floating button and Dig's mode switch.
const BOTTOM_OFFSET = 84;

/** Shows the app's toast. Only the focused screen mounts it. */
export function ToastHost() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectToast);
  const bottom = useBottomInset() + BOTTOM_OFFSET;

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => dispatch(setToast(null)),
      toast.action ? TOAST_WITH_ACTION_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  if (toast === null) {
    return null;
  }
  const {message, action} = toast;
  return (
    <Animated.View
      entering={FadeInDown}
      role="status"
      style={[styles.toast, {bottom}]}>
      <AppText color="background" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            dispatch(setToast(null));
            action.onPress();
          }}>
          <AppText
            variant="bodyStrong"
            color="background"
            style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook(theme => ({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    backgroundColor: theme.text,
  },
  message: {flex: 1, paddingHorizontal: GUTTER, paddingVertical: 13},
  action: {justifyContent: 'center', paddingHorizontal: GUTTER},
  actionLabel: {textDecorationLine: 'underline'},
}));
