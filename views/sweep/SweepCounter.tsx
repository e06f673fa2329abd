import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {createStylesHook, MIN_TOUCH_SIZE} from '../../helpers/theme';
import type {SweepProgress} from '../../sweep/sweepSession';
import {messages} from './messages';

export function SweepCounter({counts}: Pick<SweepProgress, 'counts'>) {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  return (
    <View accessible style={styles.counter}>
      <AppText
        variant="bodyStrong"
        color="owned"
        maxFontSizeMultiplier={1.4}
        style={styles.count}>
        {formatMessage(messages.matchedCount, {count: counts.matched})}
      </AppText>
      <AppText
        variant="bodyStrong"
        color="wanted"
        maxFontSizeMultiplier={1.4}
        style={styles.count}>
        {formatMessage(messages.unsureCount, {count: counts.unsure})}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  counter: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 12,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: theme.scrim,
  },
  count: {fontVariant: ['tabular-nums']},
}));
