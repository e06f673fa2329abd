import {AppState, Platform} from 'react-native';
import type {Billing, Plan, StorePurchase} from '../services/billing';
import NativeStoreBilling, {
  type NativePurchase,
} from './specs/NativeStoreBilling';

/** The same ids in App Store Connect, the Play Console and the server. */
const PRODUCT_IDS: Record<Plan, string> = {
  yearly: 'riffle.premium.yearly',
  monthly: 'riffle.premium.monthly',
};

const PLANS: readonly Plan[] = ['yearly', 'monthly'];

function toStorePurchase(purchase: NativePurchase, plan: Plan): StorePurchase {
  return {
    id: purchase.id,
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    receipt: purchase.receipt,
    plan,
    expiresAt: purchase.expiresAt ?? null,
    inTrial: purchase.inTrial ?? false,
  };
}

async function getCurrentPurchase(): Promise<StorePurchase | null> {
  const purchases = await NativeStoreBilling.getPurchases();
  const [currentPurchase] = PLANS.flatMap(plan =>
    purchases
      .filter(purchase => purchase.productId === PRODUCT_IDS[plan])
      .map(purchase => toStorePurchase(purchase, plan)),
  );
  return currentPurchase ?? null;
}

export const billing: Billing = {
  async getOffers() {
    const products = await NativeStoreBilling.getProducts(
      Object.values(PRODUCT_IDS),
    );
    return PLANS.flatMap(plan =>
      products
        .filter(product => product.productId === PRODUCT_IDS[plan])
        .map(({displayPrice, trialDayCount}) => ({
          plan,
          displayPrice,
          trialDayCount: trialDayCount ?? null,
        })),
    );
  },

  async purchase(plan) {
    const {status, purchase} = await NativeStoreBilling.purchaseProduct(
      PRODUCT_IDS[plan],
    );
    if (status !== 'purchased') {
      return {status};
    }
    if (purchase === undefined) {
      throw new Error(`purchaseProduct returned no purchase for plan ${plan}`);
    }
    return {status, purchase: toStorePurchase(purchase, plan)};
  },

  async restore() {
    await NativeStoreBilling.syncPurchases();
    return getCurrentPurchase();
  },

  onEntitlementChange(listener) {
    let latestQueryId = 0;

    // Android resumes the app just as a purchase completes, so queries overlap,
    // and the earlier one may predate the purchase.
    const reportCurrentPurchase = async () => {
      const queryId = ++latestQueryId;
      // An unavailable store says nothing about the subscription.
      const purchase = await getCurrentPurchase().catch(() => undefined);
      if (purchase !== undefined && queryId === latestQueryId) {
        listener(purchase);
      }
    };

    const subscriptions = [
      NativeStoreBilling.onPurchasesChange(reportCurrentPurchase),
      // Neither store announces a lapse, nor Play a purchase made elsewhere.
      AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          void reportCurrentPurchase();
        }
      }),
    ];
    NativeStoreBilling.startObservingPurchases();
    void reportCurrentPurchase();

    return () => {
      latestQueryId++;
      subscriptions.forEach(subscription => subscription.remove());
    };
  },
};
