import {APIException, Status} from '@apple/app-store-server-library';
import {expect, it, vi} from 'vitest';
import {createTestAppStoreSigner} from '../../dev/entitlements/testAppStore';
import {createAppStoreVerifier} from './appStore';
import {InvalidReceiptError} from './subscription';

const apple = await createTestAppStoreSigner();
const forger = await createTestAppStoreSigner();

const EXPIRES_AT = Date.now() + 86_400_000;
const TRANSACTION = {
  originalTransactionId: '1000',
  bundleId: 'com.riffle',
  productId: 'riffle.premium.yearly',
  environment: 'Production',
  expiresDate: EXPIRES_AT,
};

/** Apple's API reports `status`, with `latestFields` on the latest transaction. */
function createVerifier(status = Status.ACTIVE, latestFields = {}) {
  const getStatuses = vi.fn(async environment => ({
    data: [
      {
        lastTransactions: [
          {
            status,
            originalTransactionId: '1000',
            signedTransactionInfo: await apple.signPayload({
              ...TRANSACTION,
              environment,
              ...latestFields,
            }),
            signedRenewalInfo: await apple.signPayload({
              environment,
              gracePeriodExpiresDate: EXPIRES_AT + 1000,
            }),
          },
        ],
      },
    ],
  }));
  const verifyReceipt = createAppStoreVerifier({
    rootCertificates: [apple.rootCertificate],
    bundleId: 'com.riffle',
    appAppleId: 1,
    createClient: environment => ({
      getAllSubscriptionStatuses: () => getStatuses(environment),
    }),
  });
  return {verifyReceipt, getStatuses};
}

const signReceipt = (fields = {}) =>
  apple.signPayload({...TRANSACTION, ...fields});

it('returns an active subscription', async () => {
  const {verifyReceipt} = createVerifier();

  expect(await verifyReceipt(await signReceipt())).toEqual({
    id: '1000',
    plan: 'yearly',
    expiresAt: EXPIRES_AT,
    inTrial: false,
  });
});

it('marks a free trial', async () => {
  const {verifyReceipt} = createVerifier(Status.ACTIVE, {
    offerType: 1,
    offerDiscountType: 'FREE_TRIAL',
  });

  expect(await verifyReceipt(await signReceipt())).toMatchObject({
    inTrial: true,
  });
});

it('returns the renewed expiry for a receipt from an earlier period', async () => {
  const {verifyReceipt} = createVerifier();

  expect(
    await verifyReceipt(await signReceipt({expiresDate: 1})),
  ).toMatchObject({expiresAt: EXPIRES_AT});
});

it('extends the expiry to the end of a billing grace period', async () => {
  const {verifyReceipt} = createVerifier(Status.BILLING_GRACE_PERIOD);

  expect(await verifyReceipt(await signReceipt())).toMatchObject({
    expiresAt: EXPIRES_AT + 1000,
  });
});

it('asks the sandbox API about a sandbox receipt', async () => {
  const {verifyReceipt, getStatuses} = createVerifier();

  await verifyReceipt(await signReceipt({environment: 'Sandbox'}));

  expect(getStatuses.mock.calls).toEqual([['Sandbox']]);
});

it.each(['EXPIRED', 'BILLING_RETRY', 'REVOKED'])(
  'returns null for status %s',
  async statusName => {
    const {verifyReceipt} = createVerifier(Status[statusName]);

    expect(await verifyReceipt(await signReceipt())).toBeNull();
  },
);

it('returns null when the latest transaction was refunded', async () => {
  const {verifyReceipt} = createVerifier(Status.ACTIVE, {
    revocationDate: Date.now(),
  });

  expect(await verifyReceipt(await signReceipt())).toBeNull();
});

it.each([
  ['signed under another root', () => forger.signPayload(TRANSACTION)],
  ['of another app', () => signReceipt({bundleId: 'com.example.other'})],
  ['of another product', () => signReceipt({productId: 'coins'})],
  ['from Xcode', () => signReceipt({environment: 'Xcode'})],
  [
    'forged as local testing',
    () => forger.signPayload({...TRANSACTION, environment: 'LocalTesting'}),
  ],
  ['that is not a JWS', async () => 'text'],
])('refuses a receipt %s', async (_description, createReceipt) => {
  const {verifyReceipt} = createVerifier();

  await expect(verifyReceipt(await createReceipt())).rejects.toThrow(
    InvalidReceiptError,
  );
});

it('refuses a receipt whose payload was altered', async () => {
  const {verifyReceipt} = createVerifier();
  const [header, , signature] = (await signReceipt()).split('.');
  const [, payload] = (await signReceipt({originalTransactionId: '2'})).split(
    '.',
  );

  await expect(
    verifyReceipt(`${header}.${payload}.${signature}`),
  ).rejects.toThrow(InvalidReceiptError);
});

it("does not blame the receipt when Apple's API fails", async () => {
  const {verifyReceipt, getStatuses} = createVerifier();
  getStatuses.mockRejectedValue(new APIException(500));

  await expect(verifyReceipt(await signReceipt())).rejects.toBeInstanceOf(
    APIException,
  );
});
