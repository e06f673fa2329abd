import {useQuery} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Skeleton} from '../../components/Skeleton';
import {radii} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import type {Plan} from '../../services/billing';
import {useServices} from '../../services/services';
import {messages} from './messages';
import {formatRenewalTerms} from './offerText';
import {PLAN_OPTION_HEIGHT, PlanOption} from './PlanOption';

function LoadingPlans() {
  const {formatMessage} = useIntl();
  return (
    <View
      role="progressbar"
      aria-label={formatMessage(commonMessages.loading)}
      style={styles.options}>
      <Skeleton style={styles.optionSkeleton} />
      <Skeleton style={styles.optionSkeleton} />
      <Skeleton style={styles.buttonSkeleton} />
    </View>
  );
}

function StoreUnavailable({onRetry}: {onRetry: () => void}) {
  const {formatMessage} = useIntl();
  const {platform} = useServices().config;
  return (
    <Card role="alert">
      <AppText variant="heading" align="center">
        {formatMessage(messages.unavailableTitle)}
      </AppText>
      <AppText color="textMuted" align="center">
        {formatMessage(messages.unavailableBody, {platform})}
      </AppText>
      <Button label={formatMessage(commonMessages.retry)} onPress={onRetry} />
    </Card>
  );
}

interface PlanPickerProps {
  /** Shown just above the purchase button. */
  notice: ReactNode;
  isPurchasing: boolean;
  isDisabled: boolean;
  onPurchase: (plan: Plan) => void;
}

export function PlanPicker({
  notice,
  isPurchasing,
  isDisabled,
  onPurchase,
}: PlanPickerProps) {
  const intl = useIntl();
  const {billing, config} = useServices();
  const [selectedPlan, setSelectedPlan] = useState<Plan>('yearly');
  // Never cached: trial eligibility changes with a purchase or a store account.
  const {
    data: offers = [],
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['offers'],
    queryFn: () => billing.getOffers(),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
    staleTime: Infinity,
  });

  if (offers.length === 0) {
    return (
      <>
        {notice}
        {isFetching ? <LoadingPlans /> : <StoreUnavailable onRetry={refetch} />}
      </>
    );
  }
  const selectedOffer =
    offers.find(offer => offer.plan === selectedPlan) ?? offers[0];
  return (
    <>
      <View
        role="radiogroup"
        aria-label={intl.formatMessage(messages.plans)}
        style={styles.options}>
        {offers.map(offer => (
          <PlanOption
            key={offer.plan}
            offer={offer}
            isSelected={offer === selectedOffer}
            isDisabled={isDisabled}
            onSelect={() => setSelectedPlan(offer.plan)}
          />
        ))}
      </View>
      {notice}
      <Button
        label={intl.formatMessage(
          selectedOffer.trialDayCount === null
            ? messages.subscribe
            : messages.startTrial,
        )}
        isBusy={isPurchasing}
        isDisabled={isDisabled}
        onPress={() => onPurchase(selectedOffer.plan)}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {formatRenewalTerms(intl, selectedOffer, config.platform)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  options: {gap: 8},
  optionSkeleton: {height: PLAN_OPTION_HEIGHT, borderRadius: radii.card},
  buttonSkeleton: {height: 52, marginTop: 4, borderRadius: radii.round},
});
