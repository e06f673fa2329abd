import {
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import {
  getPlan,
  InvalidReceiptError,
  type ReceiptVerifier,
  type Subscription,
} from './subscription';

// App Review and TestFlight buy in the sandbox. The library's other
// environments skip the signature check and must never be listed here.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

// Online checks test the certificates against today's date, which refuses a
// transaction that a phone cached before Apple rotated them. Nothing is granted
// on the transaction alone: the status always comes from Apple's API.
const ENABLE_ONLINE_CHECKS = false;

export interface AppStoreOptions {
  rootCertificates: Buffer[];
  bundleId: string;
  appAppleId: number;
  createClient(
    environment: Environment,
  ): Pick<AppStoreServerAPIClient, 'getAllSubscriptionStatuses'>;
}

async function readSubscription(
  verifier: SignedDataVerifier,
  {
    status,
    signedTransactionInfo = '',
    signedRenewalInfo = '',
  }: LastTransactionsItem,
): Promise<Subscription | null> {
  if (status !== Status.ACTIVE && status !== Status.BILLING_GRACE_PERIOD) {
    return null;
  }
  const transaction = await verifier.verifyAndDecodeTransaction(
    signedTransactionInfo,
  );
  const plan = getPlan(transaction.productId);
  const expiresAt =
    status === Status.ACTIVE
      ? transaction.expiresDate
      : (await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo))
          .gracePeriodExpiresDate;
  if (
    plan === undefined ||
    expiresAt === undefined ||
    transaction.revocationDate !== undefined
  ) {
    return null;
  }
  return {
    id: String(transaction.originalTransactionId),
    plan,
    expiresAt,
    inTrial:
      status === Status.ACTIVE &&
      transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
  };
}

export function createAppStoreVerifier(
  options: AppStoreOptions,
): ReceiptVerifier {
  const stores = ENVIRONMENTS.map(environment => ({
    client: options.createClient(environment),
    verifier: new SignedDataVerifier(
      options.rootCertificates,
      ENABLE_ONLINE_CHECKS,
      environment,
      options.bundleId,
      options.appAppleId,
    ),
  }));

  /** The library checks the environment last, so Apple's signature selects it. */
  async function verifyTransaction(receipt: string) {
    for (const store of stores) {
      try {
        const transaction =
          await store.verifier.verifyAndDecodeTransaction(receipt);
        return {...store, transaction};
      } catch (error) {
        if (!(error instanceof VerificationException)) {
          throw error;
        }
        if (error.status !== VerificationStatus.INVALID_ENVIRONMENT) {
          throw new InvalidReceiptError(VerificationStatus[error.status]);
        }
      }
    }
    throw new InvalidReceiptError('environment must be Production or Sandbox');
  }

  return async receipt => {
    const {client, verifier, transaction} = await verifyTransaction(receipt);
    const {originalTransactionId, productId} = transaction;
    if (
      originalTransactionId === undefined ||
      getPlan(productId) === undefined
    ) {
      throw new InvalidReceiptError(`productId ${productId} is not a plan`);
    }
    const {data: groups = []} = await client.getAllSubscriptionStatuses(
      originalTransactionId,
    );
    const latest = groups
      .flatMap(group => group.lastTransactions ?? [])
      .find(item => item.originalTransactionId === originalTransactionId);
    return latest === undefined ? null : readSubscription(verifier, latest);
  };
}
