import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Touchable} from '../../components/Touchable';
import {playOutcomeHaptics} from '../../dig/haptics';
import {radii, useTheme} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {useServices} from '../../services/services';
import {messages} from './messages';

const LEGEND_ROWS = [
  {outcome: 'owned', pulseWidths: [44]},
  {outcome: 'wanted', pulseWidths: [12, 12]},
  {outcome: 'new', pulseWidths: []},
] as const;

/** Pressing a row plays its buzz. */
export function BuzzLegend() {
  const {formatMessage} = useIntl();
  const {haptics} = useServices();
  const theme = useTheme();
  return (
    <Card style={styles.card}>
      {LEGEND_ROWS.map(({outcome, pulseWidths}) => (
        <Touchable
          key={outcome}
          onPress={() => playOutcomeHaptics(haptics, outcome)}
          style={styles.row}>
          <AppText variant="bodyStrong" color={outcome} style={styles.outcome}>
            {formatMessage(commonMessages[outcome])}
          </AppText>
          <AppText
            variant="caption"
            color="textMuted"
            style={styles.description}>
            {formatMessage(messages[outcome])}
          </AppText>
          {pulseWidths.map((width, index) => (
            <View
              key={index}
              style={[styles.pulse, {width, backgroundColor: theme[outcome]}]}
            />
          ))}
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: 2},
  row: {flexDirection: 'row', alignItems: 'center', gap: 4},
  outcome: {minWidth: 64, marginRight: 8},
  description: {flex: 1},
  pulse: {height: 8, borderRadius: radii.round},
});
