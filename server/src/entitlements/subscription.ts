import {HttpError} from '../errors';

export type Plan = 'monthly' | 'yearly';

/** The same ids in App Store Connect, the Play Console and the app. */
const PLANS_BY_PRODUCT_ID = new Map<unknown, Plan>([
  ['riffle.premium.monthly', 'monthly'],
  ['riffle.premium.yearly', 'yearly'],
]);

export function getPlan(productId?: string | null): Plan | undefined {
  return PLANS_BY_PRODUCT_ID.get(productId);
}

/** A subscription that the store considers paid for until `expiresAt`. */
export interface Subscription {
  /** Apple's original transaction id or Google's purchase token. */
  id: string;
  plan: Plan;
  expiresAt: number;
  inTrial: boolean;
  /** The id of an earlier subscription that must stop granting Premium. */
  replacedId?: string;
}

/**
 * Asks the store for the receipt's current state. Resolves to null for a
 * lapsed, refunded or unpaid subscription. Rejects with `InvalidReceiptError`
 * for a receipt that is not one of Riffle's; any other error is temporary.
 */
export type ReceiptVerifier = (receipt: string) => Promise<Subscription | null>;

export class InvalidReceiptError extends HttpError {
  constructor(reason: string) {
    super(422, 'invalidReceipt', `receipt was refused: ${reason}`);
  }
}
