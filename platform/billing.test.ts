import {AppState, Platform} from 'react-native';
import {billing} from './billing';
import NativeStoreBilling from './specs/NativeStoreBilling';

// Stands in for the native side of the TurboModule.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const storeBilling = {
    getProducts: jest.fn(),
    purchaseProduct: jest.fn(),
    getPurchases: jest.fn(),
    syncPurchases: jest.fn(),
    startObservingPurchases: jest.fn(),
    onPurchasesChange: jest.fn(() => ({remove: jest.fn()})),
  };
  return {
    ...registry,
    getEnforcing: name =>
      name === 'StoreBilling' ? storeBilling : registry.getEnforcing(name),
  };
});

const nativeModule = jest.mocked(NativeStoreBilling);

const applePurchase = {
  id: '2000001',
  productId: 'riffle.premium.yearly',
  receipt: 'signed.transaction.jws',
  expiresAt: 1_800_000_000_000,
  inTrial: true,
};

const flushPromises = () => new Promise(setImmediate);
const emitPurchasesChange = () =>
  nativeModule.onPurchasesChange.mock.lastCall[0]();

async function subscribeListener() {
  const listener = jest.fn();
  const unsubscribe = billing.onEntitlementChange(listener);
  await flushPromises();
  return {listener, unsubscribe};
}

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  nativeModule.getPurchases.mockResolvedValue([]);
});

describe('getOffers', () => {
  it("lists the yearly plan first, in the store's wording", async () => {
    nativeModule.getProducts.mockResolvedValue([
      {productId: 'riffle.premium.monthly', displayPrice: '3,99 €'},
      {
        productId: 'riffle.premium.yearly',
        displayPrice: '24,99 €',
        trialDayCount: 7,
      },
    ]);

    expect(await billing.getOffers()).toEqual([
      {plan: 'yearly', displayPrice: '24,99 €', trialDayCount: 7},
      {plan: 'monthly', displayPrice: '3,99 €', trialDayCount: null},
    ]);
  });
});

describe('purchase', () => {
  it('returns the signed transaction on iOS', async () => {
    nativeModule.purchaseProduct.mockResolvedValue({
      status: 'purchased',
      purchase: applePurchase,
    });

    expect(await billing.purchase('yearly')).toEqual({
      status: 'purchased',
      purchase: {
        id: '2000001',
        store: 'apple',
        receipt: 'signed.transaction.jws',
        plan: 'yearly',
        expiresAt: 1_800_000_000_000,
        inTrial: true,
      },
    });
  });

  it('returns the purchase token without an expiry on Android', async () => {
    Platform.OS = 'android';
    nativeModule.purchaseProduct.mockResolvedValue({
      status: 'purchased',
      purchase: {
        id: '1',
        productId: 'riffle.premium.monthly',
        receipt: 'token',
      },
    });

    expect(await billing.purchase('monthly')).toMatchObject({
      purchase: {store: 'google', receipt: 'token', expiresAt: null},
    });
  });

  it.each(['pending', 'cancelled'])('passes on status %s', async status => {
    nativeModule.purchaseProduct.mockResolvedValue({status});

    expect(await billing.purchase('monthly')).toEqual({status});
  });
});

describe('restore', () => {
  it('returns the purchase that syncing brought', async () => {
    nativeModule.syncPurchases.mockImplementationOnce(async () => {
      nativeModule.getPurchases.mockResolvedValue([applePurchase]);
    });

    expect(await billing.restore()).toMatchObject({id: '2000001'});
  });

  it('ignores a product that is not a Premium plan', async () => {
    nativeModule.getPurchases.mockResolvedValue([
      {...applePurchase, productId: 'other.product'},
    ]);

    expect(await billing.restore()).toBeNull();
  });
});

describe('onEntitlementChange', () => {
  it('reports the current purchase without a password prompt', async () => {
    nativeModule.getPurchases.mockResolvedValue([applePurchase]);

    const {listener} = await subscribeListener();

    expect(listener).toHaveBeenCalledWith(
      expect.objectContaining({id: '2000001'}),
    );
    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });

  it('reports null after the store announces a refund', async () => {
    nativeModule.getPurchases.mockResolvedValueOnce([applePurchase]);
    const {listener} = await subscribeListener();

    await emitPurchasesChange();

    expect(listener).toHaveBeenLastCalledWith(null);
  });

  it('queries the store when the app returns to the foreground', async () => {
    const {listener} = await subscribeListener();

    AppState.addEventListener.mock.lastCall[1]('active');
    await flushPromises();

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('stays silent while the store is unavailable', async () => {
    nativeModule.getPurchases.mockRejectedValue(new Error('unavailable'));

    const {listener} = await subscribeListener();

    expect(listener).not.toHaveBeenCalled();
  });

  it('discards an answer that arrives after a newer one', async () => {
    let resolveFirstQuery;
    nativeModule.getPurchases
      .mockReturnValueOnce(
        new Promise(resolve => (resolveFirstQuery = resolve)),
      )
      .mockResolvedValueOnce([applePurchase]);
    const {listener} = await subscribeListener();

    await emitPurchasesChange();
    resolveFirstQuery([]);
    await flushPromises();

    expect(listener).not.toHaveBeenCalledWith(null);
  });

  it('removes the native subscription when unsubscribed', async () => {
    const {unsubscribe} = await subscribeListener();

    unsubscribe();

    const subscription = nativeModule.onPurchasesChange.mock.results[0].value;
    expect(subscription.remove).toHaveBeenCalled();
  });
});
