export type Plan = 'monthly' | 'yearly';

export interface Offer {
  plan: Plan;
  /** The store's own localized wording, such as "£19.99". */
  displayPrice: string;
  /** Null when the plan has no free trial or the user has already had it. */
  trialDayCount: number | null;
}

/** A paid subscription as the phone's store reports it. */
export interface StorePurchase {
  /** Changes when the store issues a new purchase or, on iOS, renews one. */
  id: string;
  store: 'apple' | 'google';
  /** Apple's signed transaction or Google's purchase token. */
  receipt: string;
  plan: Plan;
  /** Null on Android, where only the server can read the expiry. */
  expiresAt: number | null;
  inTrial: boolean;
}

export type PurchaseResult =
  | {status: 'purchased'; purchase: StorePurchase}
  /** The store awaits approval or payment; `onEntitlementChange` follows. */
  | {status: 'pending'}
  | {status: 'cancelled'};

/** The promises reject when the store is unavailable or refuses the request. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(plan: Plan): Promise<PurchaseResult>;
  /** May ask for the store password, so call it only after a tap. */
  restore(): Promise<StorePurchase | null>;
  /**
   * Calls `listener` with the current subscription, or null if there is none,
   * then whenever it may have changed. Stays silent while the store is
   * unavailable.
   */
  onEntitlementChange(
    listener: (purchase: StorePurchase | null) => void,
  ): () => void;
}
