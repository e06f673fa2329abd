import type {ReceiptVerifiers} from '../../src/entitlements/routes';
import {
  InvalidReceiptError,
  type Subscription,
} from '../../src/entitlements/subscription';

/** The app's `FakeBilling` sends the subscription itself, as JSON. */
async function verifyFakeReceipt(receipt: string): Promise<Subscription> {
  try {
    return JSON.parse(receipt);
  } catch {
    throw new InvalidReceiptError('it did not come from FakeBilling');
  }
}

export const fakeReceiptVerifiers: ReceiptVerifiers = {
  apple: verifyFakeReceipt,
  google: verifyFakeReceipt,
};
