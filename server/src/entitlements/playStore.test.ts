import {androidpublisher} from '@googleapis/androidpublisher';
import fastify from 'fastify';
import {expect, it, onTestFinished} from 'vitest';
import {createPlayStoreVerifier} from './playStore';
import {InvalidReceiptError} from './subscription';

const BASE_PATH = '/androidpublisher/v3/applications/com.riffle/purchases';
const TOKEN = 'opaque-token.AO-J1Ox_1';
const LINE_ITEM = {
  productId: 'riffle.premium.monthly',
  expiryTime: '2099-01-01T00:00:00Z',
};

/** Runs Google's own client against a local server. */
async function createVerifier({
  purchase = {},
  getStatus = 200,
  acknowledgeStatus = 204,
} = {}) {
  const acknowledgedPaths = [];
  const play = fastify({forceCloseConnections: true});
  play.get(`${BASE_PATH}/subscriptionsv2/tokens/${TOKEN}`, (_request, reply) =>
    reply.code(getStatus).send({
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      lineItems: [LINE_ITEM],
      ...purchase,
    }),
  );
  play.post(`${BASE_PATH}/subscriptions/*`, (request, reply) => {
    acknowledgedPaths.push(request.params['*']);
    return reply.code(acknowledgeStatus).send();
  });
  const rootUrl = await play.listen({host: '127.0.0.1', port: 0});
  onTestFinished(() => play.close());
  const verifyReceipt = createPlayStoreVerifier({
    packageName: 'com.riffle',
    client: androidpublisher({
      version: 'v3',
      auth: 'test-key',
      retry: false,
      rootUrl,
    }),
  });
  return {verifyReceipt, acknowledgedPaths};
}

it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
  'returns the subscription in state %s',
  async state => {
    const {verifyReceipt} = await createVerifier({
      purchase: {subscriptionState: `SUBSCRIPTION_STATE_${state}`},
    });

    expect(await verifyReceipt(TOKEN)).toEqual({
      id: TOKEN,
      plan: 'monthly',
      expiresAt: Date.UTC(2099, 0),
      inTrial: false,
    });
  },
);

it.each([
  'PENDING',
  'ON_HOLD',
  'PAUSED',
  'EXPIRED',
  'PENDING_PURCHASE_CANCELED',
])('neither grants nor acknowledges state %s', async state => {
  const {verifyReceipt, acknowledgedPaths} = await createVerifier({
    purchase: {subscriptionState: `SUBSCRIPTION_STATE_${state}`},
  });

  expect(await verifyReceipt(TOKEN)).toBeNull();
  expect(acknowledgedPaths).toEqual([]);
});

it('returns the line item that expires last after a deferred plan change', async () => {
  const expiredItem = {
    productId: 'riffle.premium.yearly',
    expiryTime: '2020-01-01T00:00:00Z',
  };
  const {verifyReceipt} = await createVerifier({
    purchase: {lineItems: [expiredItem, LINE_ITEM]},
  });

  expect(await verifyReceipt(TOKEN)).toMatchObject({
    plan: 'monthly',
    expiresAt: Date.UTC(2099, 0),
  });
});

it('acknowledges a new purchase', async () => {
  const {verifyReceipt, acknowledgedPaths} = await createVerifier();

  await verifyReceipt(TOKEN);

  expect(acknowledgedPaths).toEqual([
    `riffle.premium.monthly/tokens/${TOKEN}:acknowledge`,
  ]);
});

it('does not acknowledge a purchase twice', async () => {
  const {verifyReceipt, acknowledgedPaths} = await createVerifier({
    purchase: {acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED'},
  });

  await verifyReceipt(TOKEN);

  expect(acknowledgedPaths).toEqual([]);
});

it('fails when the acknowledgement fails, so that the app retries', async () => {
  const {verifyReceipt} = await createVerifier({acknowledgeStatus: 500});

  await expect(verifyReceipt(TOKEN)).rejects.toThrow(
    'Play subscriptions.acknowledge failed with status 500',
  );
});

it('marks a free trial', async () => {
  const {verifyReceipt} = await createVerifier({
    purchase: {lineItems: [{...LINE_ITEM, offerPhase: {freeTrial: {}}}]},
  });

  expect(await verifyReceipt(TOKEN)).toMatchObject({inTrial: true});
});

it('names the token that the purchase replaced', async () => {
  const {verifyReceipt} = await createVerifier({
    purchase: {linkedPurchaseToken: 'old-token'},
  });

  expect(await verifyReceipt(TOKEN)).toMatchObject({replacedId: 'old-token'});
});

it('returns null for a token that Play no longer keeps', async () => {
  const {verifyReceipt} = await createVerifier({getStatus: 410});

  expect(await verifyReceipt(TOKEN)).toBeNull();
});

it.each([
  ['an unknown token', 'forged-token', {}],
  ["another app's token", TOKEN, {getStatus: 400}],
  ['text that is not a token', '..', {}],
  [
    'another product',
    TOKEN,
    {purchase: {lineItems: [{...LINE_ITEM, productId: 'coins'}]}},
  ],
])('refuses %s', async (_description, token, options) => {
  const {verifyReceipt} = await createVerifier(options);

  await expect(verifyReceipt(token)).rejects.toThrow(InvalidReceiptError);
});

it.each([401, 403, 503])(
  'does not blame the token for status %i',
  async getStatus => {
    const {verifyReceipt} = await createVerifier({getStatus});

    await expect(verifyReceipt(TOKEN)).rejects.toThrow(
      `Play subscriptionsv2.get failed with status ${getStatus}`,
    );
  },
);
