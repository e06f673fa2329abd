import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import type {Dig} from '../../database/schema/digs';
import {formatDigDate, formatDigName} from '../dig-detail/digText';
import {messages} from './messages';

export function LockedDigRow({dig, onPress}: {dig: Dig; onPress: () => void}) {
  const intl = useIntl();
  const name = formatDigName(intl, dig);
  const date = formatDigDate(intl, dig);
  return (
    <Touchable
      aria-label={intl.formatMessage(messages.lockedDig, {name, date})}
      onPress={onPress}
      style={styles.row}>
      <Card style={styles.card}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong" color="textMuted" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {date}
          </AppText>
        </View>
        <Icon name="lock" size={20} color="textMuted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {marginBottom: 8},
  card: {flexDirection: 'row', alignItems: 'center', paddingVertical: 12},
  texts: {flex: 1},
});
