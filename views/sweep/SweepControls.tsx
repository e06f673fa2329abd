import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {AccessibilityInfo, ActivityIndicator, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {createStylesHook, GUTTER, radii, useTheme} from '../../helpers/theme';
import {messages} from './messages';

interface SweepControlsProps {
  hasCaptures: boolean;
  isTooFast: boolean;
  isStopping: boolean;
  onStop: () => void;
}

function SpeedWarning() {
  const styles = useStyles();
  const warning = useIntl().formatMessage(messages.slowDown);
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(warning),
    [warning],
  );
  return (
    <View style={[styles.pill, styles.warning]}>
      <Icon name="warning" color="onAccent" />
      <AppText variant="heading" color="onAccent">
        {warning}
      </AppText>
    </View>
  );
}

/** The hint or the speed warning, above the Stop button. */
export function SweepControls({
  hasCaptures,
  isTooFast,
  isStopping,
  onStop,
}: SweepControlsProps) {
  const styles = useStyles();
  const theme = useTheme();
  const {formatMessage} = useIntl();
  const bottom = useSafeAreaInsets().bottom + GUTTER;
  const sweepingHint = hasCaptures ? messages.moveHint : messages.aimHint;
  return (
    <View style={[styles.controls, {bottom}]}>
      {isTooFast && !isStopping ? (
        <SpeedWarning />
      ) : (
        <View style={styles.pill}>
          <AppText
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.hint}>
            {formatMessage(isStopping ? messages.finishingHint : sweepingHint)}
          </AppText>
        </View>
      )}
      <Touchable
        aria-label={formatMessage(messages.stop)}
        aria-busy={isStopping}
        disabled={isStopping}
        onPress={onStop}
        style={styles.stopButton}>
        {isStopping ? (
          <ActivityIndicator aria-hidden color={theme.text} />
        ) : (
          <View style={styles.stopGlyph} />
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  controls: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    gap: 12,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.sheet,
    backgroundColor: theme.scrim,
  },
  hint: {flexShrink: 1},
  warning: {paddingVertical: 10, backgroundColor: theme.wanted},
  stopButton: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 4,
    borderColor: theme.text,
    backgroundColor: theme.scrim,
  },
  stopGlyph: {
    width: 30,
    height: 30,
    borderRadius: 7,
    backgroundColor: theme.accent,
  },
}));
