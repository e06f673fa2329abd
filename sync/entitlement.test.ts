import {createTestRuntime} from '../dev/testing/testRuntime';
import {selectEntitlement, setStorePurchase} from '../store/entitlement';
import {
  getPremiumProof,
  restorePurchases,
  startEntitlement,
} from './entitlement';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const REFUSED = {
  premium: false,
  plan: null,
  expiresAt: null,
  inTrial: false,
  proof: null,
};

const replyWithPremium = async () =>
  Response.json({
    premium: true,
    plan: 'yearly',
    expiresAt: Date.now() + 7 * DAY_MS,
    inTrial: true,
    proof: 'signed-proof',
  });
const failRequest = () =>
  Promise.reject(new TypeError('Network request failed'));

async function startTask(replyToRequest) {
  const fetch = jest.fn(replyToRequest);
  const runtime = await createTestRuntime({services: {fetch}, isOnline: true});
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  startEntitlement(runtime);
  const {billing} = runtime.services;
  return {
    runtime,
    billing,
    fetch,
    getEntitlement: () => selectEntitlement(runtime.store.getState()),
    async buyPremium() {
      await billing.grantPlan('yearly');
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

/** Moves the clock as a suspended app sees it, then runs one periodic check. */
async function resumeAfter(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
}

afterEach(() => jest.useRealTimers());

it("stores the server's proof after a purchase", async () => {
  const {buyPremium, getEntitlement} = await startTask(replyWithPremium);

  await buyPremium();

  expect(getEntitlement()).toMatchObject({
    premium: true,
    proof: 'signed-proof',
  });
});

it('grants Premium while the server is down', async () => {
  const {buyPremium, getEntitlement} = await startTask(failRequest);

  await buyPremium();

  expect(getEntitlement()).toMatchObject({premium: true, proof: null});
});

it('verifies the purchase once the server is back', async () => {
  const {buyPremium, getEntitlement, fetch} = await startTask(failRequest);
  await buyPremium();

  fetch.mockImplementation(replyWithPremium);
  await resumeAfter(0);

  expect(getEntitlement().proof).toBe('signed-proof');
});

it.each([
  [6, true],
  [8, false],
])(
  'after %i days offline on a 7-day trial, premium is %s',
  async (dayCount, expectedPremium) => {
    const {buyPremium, getEntitlement, fetch} =
      await startTask(replyWithPremium);
    await buyPremium();

    fetch.mockImplementation(failRequest);
    await resumeAfter(dayCount * DAY_MS);

    expect(getEntitlement().premium).toBe(expectedPremium);
  },
);

it('keeps Premium past the old expiry when the server reports a renewal', async () => {
  const {buyPremium, getEntitlement} = await startTask(replyWithPremium);
  await buyPremium();

  await resumeAfter(8 * DAY_MS);

  expect(getEntitlement().premium).toBe(true);
});

it('ends Premium when a later verification reports a refund', async () => {
  const {buyPremium, getEntitlement, fetch} = await startTask(replyWithPremium);
  await buyPremium();

  fetch.mockImplementation(async () => Response.json(REFUSED));
  await resumeAfter(DAY_MS);

  expect(getEntitlement()).toMatchObject(REFUSED);
});

it('ends Premium when the store reports a lapse', async () => {
  const {buyPremium, billing, getEntitlement} =
    await startTask(replyWithPremium);
  await buyPremium();

  await billing.expireSubscription();

  expect(getEntitlement()).toMatchObject(REFUSED);
});

it('does not grant a refused receipt again when the store repeats it', async () => {
  const {buyPremium, getEntitlement, runtime} = await startTask(async () =>
    Response.json({code: 'invalidReceipt', message: ''}, {status: 422}),
  );
  await buyPremium();

  expect(await restorePurchases(runtime)).toBe(false);
  expect(getEntitlement().premium).toBe(false);
});

it('ends an unverified Google purchase after three days', async () => {
  const {runtime, getEntitlement} = await startTask(failRequest);
  await jest.advanceTimersByTimeAsync(0);
  runtime.store.dispatch(
    setStorePurchase({
      id: 'token',
      store: 'google',
      receipt: 'token',
      plan: 'monthly',
      expiresAt: null,
      inTrial: false,
    }),
  );

  await resumeAfter(2 * DAY_MS);
  expect(getEntitlement().premium).toBe(true);

  await resumeAfter(DAY_MS);
  expect(getEntitlement().premium).toBe(false);
});

it('does not ask the server again while the proof is fresh', async () => {
  const {buyPremium, fetch} = await startTask(replyWithPremium);
  await buyPremium();

  await resumeAfter(60 * MINUTE_MS);

  expect(fetch).toHaveBeenCalledTimes(1);
});

it('getPremiumProof waits for the verification in flight', async () => {
  const {billing, runtime, fetch} = await startTask(replyWithPremium);
  await billing.grantPlan('yearly');

  expect(await getPremiumProof(runtime)).toBe('signed-proof');
  expect(fetch).toHaveBeenCalledTimes(1);
});
