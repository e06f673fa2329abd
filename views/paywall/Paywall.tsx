import type {RouteProps} from '../../services/routes';
import {selectIsPremium} from '../../store/entitlement';
import {useAppSelector} from '../../store/store';
import {OfferScreen} from './OfferScreen';
import {SuccessScreen} from './SuccessScreen';

/** Also succeeds when Premium arrives by a restore or a late approval. */
export function Paywall({feature, onPurchased}: RouteProps['Paywall']) {
  return useAppSelector(selectIsPremium) ? (
    <SuccessScreen feature={feature} onPurchased={onPurchased} />
  ) : (
    <OfferScreen feature={feature} />
  );
}
