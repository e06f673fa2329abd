import {addDays} from 'date-fns/addDays';
import {EventEmitter} from 'eventemitter3';
import {v4 as createUuid} from 'uuid';
import type {
  Billing,
  Offer,
  Plan,
  PurchaseResult,
  StorePurchase,
} from '../../services/billing';
import type {SecureStore} from '../../services/device';

const STORAGE_KEY = 'fakeBillingPurchase';
const TRIAL_DAY_COUNT = 7;
const PLAN_DAY_COUNTS: Record<Plan, number> = {monthly: 30, yearly: 365};

export const FAKE_BILLING_MODES = [
  'grant',
  'refuse',
  'cancel',
  'pending',
  'unavailable',
  'unresponsive',
] as const;

export type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

/**
 * A store with one customer. Its receipts are unsigned JSON that only the
 * development server accepts. With `storage`, a purchase survives a restart.
 */
export class FakeBilling implements Billing {
  /** Decides how the store answers the next calls. */
  mode: FakeBillingMode = 'grant';
  isTrialEligible = true;

  private currentPurchase: Promise<StorePurchase | null>;
  private readonly events = new EventEmitter<{
    change: [StorePurchase | null];
  }>();

  constructor(private readonly storage?: SecureStore) {
    this.currentPurchase = this.loadPurchase();
  }

  async getOffers(): Promise<Offer[]> {
    await this.connect();
    return [
      {
        plan: 'yearly',
        displayPrice: '$24.99',
        trialDayCount: this.isTrialEligible ? TRIAL_DAY_COUNT : null,
      },
      {plan: 'monthly', displayPrice: '$3.99', trialDayCount: null},
    ];
  }

  async purchase(plan: Plan): Promise<PurchaseResult> {
    await this.connect();
    switch (this.mode) {
      case 'refuse':
        throw new Error(`The fake store refused the ${plan} plan`);
      case 'cancel':
        return {status: 'cancelled'};
      case 'pending':
        return {status: 'pending'};
      default:
        return {status: 'purchased', purchase: await this.grantPlan(plan)};
    }
  }

  async restore(): Promise<StorePurchase | null> {
    await this.connect();
    return this.currentPurchase;
  }

  onEntitlementChange(
    listener: (purchase: StorePurchase | null) => void,
  ): () => void {
    void this.currentPurchase.then(listener);
    this.events.on('change', listener);
    return () => {
      this.events.off('change', listener);
    };
  }

  /** Also stands for an approved pending purchase, or one on another phone. */
  async grantPlan(plan: Plan): Promise<StorePurchase> {
    const inTrial = plan === 'yearly' && this.isTrialEligible;
    const dayCount = inTrial ? TRIAL_DAY_COUNT : PLAN_DAY_COUNTS[plan];
    const fields = {
      id: createUuid(),
      plan,
      inTrial,
      expiresAt: addDays(Date.now(), dayCount).getTime(),
    };
    const purchase: StorePurchase = {
      ...fields,
      store: 'apple',
      receipt: JSON.stringify(fields),
    };
    this.isTrialEligible = false;
    await this.setPurchase(purchase);
    return purchase;
  }

  /** Ends the subscription, as a lapse or a refund does. */
  async expireSubscription(): Promise<void> {
    await this.setPurchase(null);
  }

  private async connect(): Promise<void> {
    if (this.mode === 'unavailable') {
      throw new Error('The fake store is unavailable');
    }
    if (this.mode === 'unresponsive') {
      await new Promise(() => undefined);
    }
  }

  private async loadPurchase(): Promise<StorePurchase | null> {
    return JSON.parse((await this.storage?.getItem(STORAGE_KEY)) ?? 'null');
  }

  private async setPurchase(purchase: StorePurchase | null): Promise<void> {
    this.currentPurchase = Promise.resolve(purchase);
    await this.storage?.setItem(STORAGE_KEY, JSON.stringify(purchase));
    this.events.emit('change', purchase);
  }
}
