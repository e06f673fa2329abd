import {decodeJwt} from 'jose';
import {describe, expect, it, vi} from 'vitest';
import {createTestApp} from '../../dev/testing/testApp';
import {setUpTestDatabase} from '../../dev/testing/testDatabase';
import {createPremiumProofs} from './premiumProof';
import {entitlementRoutes} from './routes';
import {InvalidReceiptError} from './subscription';

const database = setUpTestDatabase();
const premiumProofs = createPremiumProofs('test-proof-secret');

const HOUR_MS = 3_600_000;
const SUBSCRIPTION = {
  id: 'token-1',
  plan: 'yearly',
  expiresAt: Date.now() + 100 * HOUR_MS,
  inTrial: true,
};

async function createApp() {
  const verifyReceipt = vi.fn(async () => SUBSCRIPTION);
  const app = await createTestApp(database);
  app.register(entitlementRoutes, {
    premiumProofs,
    receiptVerifiers: {apple: verifyReceipt, google: verifyReceipt},
  });
  app.get('/premium', {onRequest: premiumProofs.requirePremium}, () => 'ok');
  return {
    verifyReceipt,
    postReceipt: (fields = {}) =>
      app.inject({
        method: 'POST',
        url: '/entitlements/verify',
        payload: {store: 'google', receipt: 'receipt', ...fields},
      }),
    getPremiumRoute: proof =>
      app.inject({url: '/premium', headers: {'x-premium-proof': proof}}),
  };
}

describe('POST /entitlements/verify', () => {
  it('returns the entitlement without an account', async () => {
    const {postReceipt} = await createApp();

    expect((await postReceipt()).json()).toEqual({
      premium: true,
      plan: 'yearly',
      expiresAt: SUBSCRIPTION.expiresAt,
      inTrial: true,
      proof: expect.any(String),
    });
  });

  it('returns a proof that a Premium route accepts', async () => {
    const {postReceipt, getPremiumRoute} = await createApp();
    const {proof} = (await postReceipt()).json();

    expect((await getPremiumRoute(proof)).statusCode).toBe(200);
  });

  it.each([
    [100, 24],
    [2, 2],
  ])(
    'gives a subscription with %i hours left a proof for %i',
    async (remainingHours, expectedHours) => {
      const {postReceipt, verifyReceipt} = await createApp();
      verifyReceipt.mockResolvedValue({
        ...SUBSCRIPTION,
        expiresAt: Date.now() + remainingHours * HOUR_MS,
      });

      const {exp} = decodeJwt((await postReceipt()).json().proof);

      expect(Math.round((exp * 1000 - Date.now()) / HOUR_MS)).toBe(
        expectedHours,
      );
    },
  );

  it.each([
    ['refunded', null],
    ['expired', {...SUBSCRIPTION, expiresAt: Date.now() - 1}],
  ])(
    'grants nothing for a subscription that is %s',
    async (_state, subscription) => {
      const {postReceipt, verifyReceipt} = await createApp();
      verifyReceipt.mockResolvedValue(subscription);

      expect((await postReceipt()).json()).toMatchObject({
        premium: false,
        proof: null,
      });
    },
  );

  it('grants nothing for a token that a later purchase replaced', async () => {
    const {postReceipt, verifyReceipt} = await createApp();
    verifyReceipt.mockResolvedValueOnce({
      ...SUBSCRIPTION,
      id: 'token-2',
      replacedId: 'token-1',
    });
    await postReceipt();

    expect((await postReceipt()).json().premium).toBe(false);
  });

  it.each([
    [new InvalidReceiptError('forged'), 422, 'invalidReceipt'],
    [new Error('connection reset'), 503, 'storeUnavailable'],
  ])(
    'answers %s with status %i',
    async (error, expectedStatus, expectedCode) => {
      const {postReceipt, verifyReceipt} = await createApp();
      verifyReceipt.mockRejectedValue(error);

      const response = await postReceipt();

      expect([response.statusCode, response.json().code]).toEqual([
        expectedStatus,
        expectedCode,
      ]);
    },
  );

  it('refuses a request that names an environment', async () => {
    const {postReceipt} = await createApp();

    expect((await postReceipt({environment: 'Xcode'})).statusCode).toBe(400);
  });
});

describe('requirePremium', () => {
  const claims = {subscriberId: 'a', expiresAt: Date.now() + HOUR_MS};

  it.each([
    ['an empty proof', async () => ''],
    [
      'an expired proof',
      () => premiumProofs.signProof({...claims, expiresAt: 1000}),
    ],
    [
      'a proof signed with another key',
      () => createPremiumProofs('other').signProof(claims),
    ],
  ])('answers %s with 402', async (_description, createProof) => {
    const {getPremiumRoute} = await createApp();

    expect((await getPremiumRoute(await createProof())).statusCode).toBe(402);
  });
});
