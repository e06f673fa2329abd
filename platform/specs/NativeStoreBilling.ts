import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type NativeProduct = {
  productId: string;
  displayPrice: string;
  /** Absent unless this user is eligible for a free trial. */
  trialDayCount?: number;
};

export type NativePurchase = {
  id: string;
  productId: string;
  receipt: string;
  /** Epoch milliseconds. Play Billing reports neither this nor `inTrial`. */
  expiresAt?: number;
  inTrial?: boolean;
};

export type NativePurchaseResult = {
  status: 'purchased' | 'pending' | 'cancelled';
  /** Present when `status` is "purchased". */
  purchase?: NativePurchase;
};

export interface Spec extends TurboModule {
  /** Leaves out the ids that the store does not know. */
  getProducts(productIds: string[]): Promise<NativeProduct[]>;
  purchaseProduct(productId: string): Promise<NativePurchaseResult>;
  /** Paid subscriptions, from the store's cache when offline. */
  getPurchases(): Promise<NativePurchase[]>;
  /** Refreshes that cache. On iOS this may ask for the store password. */
  syncPurchases(): Promise<void>;
  /** `onPurchasesChange` is emitted only after this call. */
  startObservingPurchases(): void;
  readonly onPurchasesChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
