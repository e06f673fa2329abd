import type {androidpublisher_v3} from '@googleapis/androidpublisher';
import {
  getPlan,
  InvalidReceiptError,
  type ReceiptVerifier,
} from './subscription';

// A cancelled subscription runs until its expiry; a refund moves it to EXPIRED.
const PAID_STATES = new Set<unknown>([
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
]);

// The token becomes a path segment, where a leading dot would be resolved.
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;

type LineItem = androidpublisher_v3.Schema$SubscriptionPurchaseLineItem;

export interface PlayStoreOptions {
  packageName: string;
  client: androidpublisher_v3.Androidpublisher;
}

function getStatus(error: unknown): number | undefined {
  return (error as {status?: number}).status;
}

/** The library's own message can hold the URL, and with it the token. */
function createApiError(method: string, error: unknown): Error {
  return new Error(`Play ${method} failed with status ${getStatus(error)}`);
}

/**
 * A deferred plan change lists two items: the new one has no expiry until it
 * starts, and the old one stays listed after it has expired.
 */
function findLatestItem(items: LineItem[]): LineItem | undefined {
  const getExpiry = ({expiryTime}: LineItem) =>
    expiryTime ? Date.parse(expiryTime) : 0;
  return items
    .toSorted((first, second) => getExpiry(second) - getExpiry(first))
    .at(0);
}

export function createPlayStoreVerifier({
  packageName,
  client: {purchases},
}: PlayStoreOptions): ReceiptVerifier {
  async function getPurchase(token: string) {
    try {
      return (await purchases.subscriptionsv2.get({packageName, token})).data;
    } catch (error) {
      switch (getStatus(error)) {
        // The token is malformed, unknown, or issued for another package.
        case 400:
        case 404:
          throw new InvalidReceiptError('Google Play does not know the token');
        // The subscription expired more than 60 days ago.
        case 410:
          return null;
        default:
          throw createApiError('subscriptionsv2.get', error);
      }
    }
  }

  return async token => {
    if (!PURCHASE_TOKEN_PATTERN.test(token)) {
      throw new InvalidReceiptError('it is not a purchase token');
    }
    const purchase = await getPurchase(token);
    if (purchase === null || !PAID_STATES.has(purchase.subscriptionState)) {
      return null;
    }
    const item = findLatestItem(purchase.lineItems ?? []);
    const plan = getPlan(item?.productId);
    if (!item?.productId || !item.expiryTime || plan === undefined) {
      throw new InvalidReceiptError(
        `productId ${item?.productId} is not a plan`,
      );
    }

    // Google refunds a purchase that is unacknowledged after three days, so a
    // failure here fails the request, and the app retries it.
    if (purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      await purchases.subscriptions
        .acknowledge({
          packageName,
          subscriptionId: item.productId,
          token,
          requestBody: {},
        })
        .catch(error => {
          throw createApiError('subscriptions.acknowledge', error);
        });
    }
    return {
      id: token,
      plan,
      expiresAt: Date.parse(item.expiryTime),
      inTrial: item.offerPhase?.freeTrial !== undefined,
      replacedId: purchase.linkedPurchaseToken ?? undefined,
    };
  };
}
