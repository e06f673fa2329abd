import {View} from 'react-native';
import {Disc} from '../../components/cover/Disc';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useBackHandler} from '../../components/useBackHandler';
import {createStylesHook, GUTTER, radii} from '../../helpers/theme';

interface ProgressStepProps {
  title: string;
  detail: string;
  /** From 0 to 1. Absent while the amount of work is unknown. */
  fraction?: number;
}

export function ProgressStep({title, detail, fraction}: ProgressStepProps) {
  const styles = useStyles();
  const percent = Math.round((fraction ?? 0) * 100);
  // The work takes seconds and cannot be interrupted; its result must be seen.
  useBackHandler(() => undefined);
  return (
    <Screen>
      <EmptyState
        art={<Disc size={132} isSpinning />}
        title={title}
        body={detail}>
        {fraction !== undefined && (
          <View
            role="progressbar"
            aria-label={title}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}>
            <View style={[styles.fill, {width: `${percent}%`}]} />
          </View>
        )}
      </EmptyState>
    </Screen>
  );
}

const useStyles = createStylesHook(theme => ({
  track: {
    height: 6,
    marginHorizontal: 2 * GUTTER,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: theme.surfaceRaised,
  },
  fill: {flex: 1, backgroundColor: theme.accent},
}));
