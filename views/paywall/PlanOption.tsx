import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {Touchable} from '../../components/Touchable';
import {createStylesHook, radii} from '../../helpers/theme';
import type {Offer} from '../../services/billing';
import {messages} from './messages';
import {formatCharge, formatTrial} from './offerText';

export const PLAN_OPTION_HEIGHT = 66;

interface PlanOptionProps {
  offer: Offer;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({
  offer,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps) {
  const styles = useStyles();
  const intl = useIntl();
  const trial = formatTrial(intl, offer);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}>
      <View style={[styles.radio, isSelected && styles.selectedRadio]} />
      <View style={styles.content}>
        <View>
          <AppText variant="bodyStrong">
            {intl.formatMessage(messages[offer.plan])}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatCharge(intl, offer)}
          </AppText>
        </View>
        {trial !== null && <Chip label={trial} color="accent" />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(theme => ({
  option: {
    minHeight: PLAN_OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: theme.surface,
    borderRadius: radii.card,
    backgroundColor: theme.surface,
  },
  selectedOption: {borderColor: theme.accent},
  radio: {
    width: 20,
    height: 20,
    borderWidth: 1.5,
    borderColor: theme.textMuted,
    borderRadius: radii.round,
  },
  selectedRadio: {borderWidth: 6, borderColor: theme.accent},
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
}));
