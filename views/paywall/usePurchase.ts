import {useState} from 'react';
import type {Plan} from '../../services/billing';
import {setStorePurchase} from '../../store/entitlement';
import {useRuntime} from '../../store/runtime';
import {recordUsageEvent} from '../../sync/usage';

/** How an attempt ended without Premium. */
export type PurchaseNotice = 'pending' | 'cancelled' | 'failed';

/** Success is not reported here: it shows as a change of the entitlement. */
export function usePurchase() {
  const runtime = useRuntime();
  const [isPurchasing, setIsPurchasing] = useState(false);
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);

  async function purchasePlan(plan: Plan) {
    setIsPurchasing(true);
    setNotice(null);
    const result = await runtime.services.billing
      .purchase(plan)
      .catch(() => ({status: 'failed' as const}));
    setIsPurchasing(false);
    if (result.status === 'purchased') {
      runtime.store.dispatch(setStorePurchase(result.purchase));
      await recordUsageEvent(runtime, 'purchaseFinished');
    } else {
      setNotice(result.status);
    }
  }

  return {isPurchasing, notice, purchasePlan};
}
