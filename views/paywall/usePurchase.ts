import {useState} from 'react';
import type {Plan} from '../../services/billing';
import {setStorePurchase} from '../../store/entitlement';
import {useRuntime} from '../../store/runtime';
import {restorePurchases} from '../../sync/entitlement';
import {recordUsageEvent} from '../../sync/usage';

/** How an attempt ended without Premium. */
export type PurchaseNotice =
  'pending' | 'cancelled' | 'failed' | 'nothingToRestore' | 'restoreFailed';

interface PurchaseState {
  activity: 'purchasing' | 'restoring' | null;
  notice: PurchaseNotice | null;
}

/** Success is not reported here: it shows as a change of the entitlement. */
export function usePurchase() {
  const runtime = useRuntime();
  const [state, setState] = useState<PurchaseState>({
    activity: null,
    notice: null,
  });

  async function requestPurchase(plan: Plan): Promise<PurchaseNotice | null> {
    const result = await runtime.services.billing.purchase(plan);
    if (result.status !== 'purchased') {
      return result.status;
    }
    runtime.store.dispatch(setStorePurchase(result.purchase));
    void recordUsageEvent(runtime, 'purchaseFinished');
    return null;
  }

  async function purchasePlan(plan: Plan) {
    setState({activity: 'purchasing', notice: null});
    const notice = await requestPurchase(plan).catch(() => 'failed' as const);
    setState({activity: null, notice});
  }

  async function restorePlan() {
    setState({activity: 'restoring', notice: null});
    const notice = await restorePurchases(runtime).then(
      isPremium => (isPremium ? null : ('nothingToRestore' as const)),
      () => 'restoreFailed' as const,
    );
    setState({activity: null, notice});
  }

  return {...state, purchasePlan, restorePlan};
}
