import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {BuzzPattern} from '../../components/BuzzPattern';
import {Card} from '../../components/Card';
import {Touchable} from '../../components/Touchable';
import {playOutcomeHaptics} from '../../dig/haptics';
import {commonMessages} from '../../i18n/commonMessages';
import {useServices} from '../../services/services';
import {messages} from './messages';

const OUTCOMES = ['owned', 'wanted', 'new'] as const;

/** Pressing a row plays its buzz. */
export function BuzzLegend() {
  const {formatMessage} = useIntl();
  const {haptics} = useServices();
  return (
    <Card style={styles.card}>
      {OUTCOMES.map(outcome => (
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
          {outcome !== 'new' && <BuzzPattern outcome={outcome} size="thin" />}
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
});
