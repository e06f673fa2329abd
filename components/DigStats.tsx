import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {DigSummary} from '../database/digs';
import {AppText} from './AppText';
import {messages} from './messages';

const STAT_NAMES = ['flipped', 'owned', 'wanted', 'new'] as const;

export function DigStats({summary}: {summary: DigSummary}) {
  const {formatMessage, formatNumber} = useIntl();
  return (
    <View style={styles.stats}>
      {STAT_NAMES.map(name => (
        <View key={name} accessible style={styles.stat}>
          <AppText
            variant="headline"
            color={name === 'flipped' ? 'text' : name}>
            {formatNumber(summary[name])}
          </AppText>
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1.4}>
            {formatMessage(messages[name])}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stats: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  stat: {flexGrow: 1},
});
