import {useCallback} from 'react';
import {useNavigator} from '../services/navigator';
import type {PremiumFeature} from '../services/routes';
import {selectIsPremium} from '../store/entitlement';
import {useAppSelector} from '../store/store';

/**
 * Returns a function that runs `action` at once for a subscriber. Anyone else
 * gets the Paywall, and `action` runs after a purchase.
 */
export function usePremiumGate(): (
  feature: PremiumFeature,
  action: () => void,
) => void {
  const navigator = useNavigator();
  const isPremium = useAppSelector(selectIsPremium);
  return useCallback(
    (feature, action) => {
      if (isPremium) {
        action();
      } else {
        navigator.open('Paywall', {feature, onPurchased: action});
      }
    },
    [isPremium, navigator],
  );
}
