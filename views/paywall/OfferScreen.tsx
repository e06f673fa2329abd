import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Disc} from '../../components/cover/Disc';
import {Header} from '../../components/Header';
import type {IconName} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useToast} from '../../components/useToast';
import {useNavigator} from '../../services/navigator';
import type {PremiumFeature} from '../../services/routes';
import {useServices} from '../../services/services';
import {useRuntime} from '../../store/runtime';
import {recordUsageEvent} from '../../sync/usage';
import {FeatureList} from './FeatureList';
import {messages} from './messages';
import {PlanPicker} from './PlanPicker';
import {STORE_URLS} from './storeUrls';
import {usePurchase, type PurchaseNotice} from './usePurchase';
import {useRestore} from './useRestore';

/** Below this window height, the disc would push the plans out of view. */
const MIN_HEIGHT_FOR_DISC = 760;

const NOTICE_ICONS: Record<PurchaseNotice, IconName> = {
  pending: 'clock-circle',
  cancelled: 'info-circle',
  failed: 'warning',
};

function PurchaseNoticeLine({notice}: {notice: PurchaseNotice}) {
  const message = useIntl().formatMessage(messages[notice]);
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message],
  );
  return (
    <Notice
      icon={NOTICE_ICONS[notice]}
      isError={notice === 'failed'}
      message={message}
    />
  );
}

function LegalLinks() {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const {config, links} = useServices();
  const {runAction} = useToast();
  return (
    <View style={styles.links}>
      <Button
        isCompact
        variant="text"
        label={formatMessage(messages.terms)}
        onPress={() =>
          runAction(() => links.openUrl(STORE_URLS[config.platform].terms))
        }
      />
      <Button
        isCompact
        variant="text"
        label={formatMessage(messages.privacy)}
        onPress={() => navigator.open('Privacy', {})}
      />
    </View>
  );
}

export function OfferScreen({feature}: {feature?: PremiumFeature}) {
  const {formatMessage} = useIntl();
  const runtime = useRuntime();
  const {height} = useWindowDimensions();
  const {isPurchasing, notice, purchasePlan} = usePurchase();
  const {isRestoring, restorePlan} = useRestore();
  const isBusy = isPurchasing || isRestoring;
  useEffect(() => {
    void recordUsageEvent(runtime, 'paywallOpened');
  }, [runtime]);

  const restoreButton = (
    <Button
      isCompact
      variant="text"
      label={formatMessage(messages.restore)}
      isBusy={isRestoring}
      isDisabled={isBusy}
      onPress={restorePlan}
    />
  );
  return (
    <Screen
      isScrollable
      header={<Header kind="close" actions={restoreButton} />}>
      <View style={styles.hero}>
        {height >= MIN_HEIGHT_FOR_DISC && (
          <Disc size={116} labelColor="wanted" isSpinning={isBusy} />
        )}
        <AppText variant="title" role="heading" align="center">
          {formatMessage(messages.title)}
        </AppText>
      </View>
      <FeatureList firstFeature={feature} />
      <PlanPicker
        notice={notice && <PurchaseNoticeLine notice={notice} />}
        isPurchasing={isPurchasing}
        isDisabled={isBusy}
        onPurchase={purchasePlan}
      />
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {alignItems: 'center', gap: 12},
  links: {flexDirection: 'row', justifyContent: 'center', marginTop: -8},
});
