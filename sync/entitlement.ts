import {ApiError} from '../api/apiError';
import {readData} from '../api/client';
import type {StorePurchase} from '../services/billing';
import {
  expireEntitlement,
  NO_ENTITLEMENT,
  selectEntitlement,
  selectIsPremium,
  setStorePurchase,
  setVerification,
} from '../store/entitlement';
import type {AppRuntime} from '../store/runtime';

const MINUTE_MS = 60_000;
/** Also the retry delay after a failed verification. */
const REFRESH_INTERVAL_MS = MINUTE_MS;
/** Half the lifetime of a proof. */
const VERIFICATION_INTERVAL_MS = 12 * 60 * MINUTE_MS;
/** The store's servers can lag behind the phone, for example at a renewal. */
const REFUSAL_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** Resolves to null when the server gave no verdict. */
async function requestEntitlement(
  {api, queryClient}: AppRuntime,
  {id, store, receipt}: StorePurchase,
) {
  try {
    // Concurrent callers share one request.
    return await queryClient.fetchQuery({
      queryKey: ['entitlement', id],
      queryFn: () =>
        readData(
          api.anonymous.POST('/entitlements/verify', {body: {store, receipt}}),
        ),
      networkMode: 'always',
      retry: false,
      staleTime: 0,
    });
  } catch (error) {
    const isRefused =
      error instanceof ApiError && error.code === 'invalidReceipt';
    return isRefused ? NO_ENTITLEMENT : null;
  }
}

async function verifyPurchase(runtime: AppRuntime, purchase: StorePurchase) {
  const entitlement = await requestEntitlement(runtime, purchase);
  if (entitlement === null) {
    return;
  }
  const nextVerificationAt =
    entitlement.expiresAt === null
      ? Date.now() + REFUSAL_RETRY_DELAY_MS
      : Math.min(entitlement.expiresAt, Date.now() + VERIFICATION_INTERVAL_MS);
  runtime.store.dispatch(
    setVerification({purchaseId: purchase.id, entitlement, nextVerificationAt}),
  );
}

/** Verifies before it checks the expiry, so that a renewal leaves no gap. */
async function refreshEntitlement(runtime: AppRuntime): Promise<void> {
  const {store} = runtime;
  const {purchase, nextVerificationAt} = selectEntitlement(store.getState());
  if (purchase !== null && nextVerificationAt <= Date.now()) {
    await verifyPurchase(runtime, purchase);
  }
  const {expiresAt} = selectEntitlement(store.getState());
  if (expiresAt !== null && expiresAt <= Date.now()) {
    store.dispatch(expireEntitlement());
  }
}

/** Returns the value of the `x-premium-proof` header, renewing it if due. */
export async function getPremiumProof(
  runtime: AppRuntime,
): Promise<string | null> {
  await refreshEntitlement(runtime);
  return selectEntitlement(runtime.store.getState()).proof;
}

/** Resolves to whether the user has Premium. Rejects if the store fails. */
export async function restorePurchases(runtime: AppRuntime): Promise<boolean> {
  const {services, store} = runtime;
  const purchase = await services.billing.restore();
  store.dispatch(setStorePurchase(purchase));
  if (purchase !== null) {
    await verifyPurchase(runtime, purchase);
  }
  return selectIsPremium(store.getState());
}

/** Keeps the entitlement in step with the store, the server and the clock. */
export function startEntitlement(runtime: AppRuntime): () => void {
  const {services, store} = runtime;
  const requestRefresh = () => {
    void refreshEntitlement(runtime);
  };
  const timer = setInterval(requestRefresh, REFRESH_INTERVAL_MS);
  const stopBilling = services.billing.onEntitlementChange(purchase => {
    store.dispatch(setStorePurchase(purchase));
    requestRefresh();
  });
  const stopConnectivity = services.connectivity.subscribe(requestRefresh);
  return () => {
    clearInterval(timer);
    stopBilling();
    stopConnectivity();
  };
}
