import {useIntl} from 'react-intl';
import {ActivityIndicator} from 'react-native';
import {Icon} from '../../components/Icon';
import {SettingsRow} from '../../components/SettingsRow';
import {useToast} from '../../components/useToast';
import {useTheme} from '../../helpers/theme';
import {useNavigator} from '../../services/navigator';
import {useServices} from '../../services/services';
import {selectEntitlement, selectIsPremium} from '../../store/entitlement';
import {useAppSelector} from '../../store/store';
import {STORE_URLS} from '../paywall/storeUrls';
import {useRestore} from '../paywall/useRestore';
import {messages} from './messages';
import {SettingsSection} from './SettingsSection';

function StatusRow() {
  const {formatDate, formatMessage} = useIntl();
  const {plan, inTrial, expiresAt, proof, purchase} =
    useAppSelector(selectEntitlement);
  // On Android the real expiry is unknown until the server has answered.
  const isExpiryKnown =
    expiresAt !== null && (proof !== null || purchase?.expiresAt === expiresAt);
  return (
    <SettingsRow
      icon="crown"
      title={formatMessage(messages.premiumPlan, {plan})}
      description={
        isExpiryKnown
          ? formatMessage(
              inTrial ? messages.trialUntil : messages.activeUntil,
              {date: formatDate(expiresAt, {dateStyle: 'long'})},
            )
          : formatMessage(messages.unconfirmed)
      }
      trailing={<Icon isFilled name="check-circle" size={20} color="owned" />}
    />
  );
}

function RestoreRow() {
  const {formatMessage} = useIntl();
  const theme = useTheme();
  const {isRestoring, restorePlan} = useRestore();
  return (
    <SettingsRow
      icon="reload"
      title={formatMessage(messages.restore)}
      isDisabled={isRestoring}
      trailing={
        isRestoring && <ActivityIndicator aria-hidden color={theme.textMuted} />
      }
      onPress={restorePlan}
    />
  );
}

export function PremiumSection() {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const {config, links} = useServices();
  const {runAction} = useToast();
  const isPremium = useAppSelector(selectIsPremium);
  return (
    <SettingsSection title={formatMessage(messages.premium)}>
      {isPremium ? (
        <StatusRow />
      ) : (
        <SettingsRow
          icon="crown"
          title={formatMessage(messages.getPremium)}
          description={formatMessage(messages.getPremiumHint)}
          onPress={() => navigator.open('Paywall', {})}
        />
      )}
      {isPremium && (
        <SettingsRow
          icon="credit-card"
          title={formatMessage(messages.manageSubscription)}
          onPress={() =>
            runAction(() =>
              links.openUrl(STORE_URLS[config.platform].subscriptions),
            )
          }
        />
      )}
      <RestoreRow />
    </SettingsSection>
  );
}
