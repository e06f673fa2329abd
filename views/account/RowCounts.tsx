import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {messages} from './messages';
import type {AccountCounts} from './useAccountCounts';

const COUNT_NAMES = ['ownedCount', 'wantedCount', 'digCount'] as const;

export function RowCounts({counts}: {counts: AccountCounts}) {
  const {formatMessage, formatNumber} = useIntl();
  return (
    <View style={styles.row}>
      {COUNT_NAMES.map(name => (
        <View key={name} accessible style={styles.count}>
          <AppText variant="headline">{formatNumber(counts[name])}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatMessage(messages[name], counts)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  count: {flexGrow: 1},
});
