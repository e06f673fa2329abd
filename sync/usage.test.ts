import {waitFor} from '@testing-library/react-native';
import {telemetryQueue} from '../database/schema/telemetry';
import {createTestRuntime} from '../dev/testing/testRuntime';
import {setOnline} from '../store/connectivity';
import {recordUsageEvent, setUsageCounts, startUsage} from './usage';

let stopTask;
afterEach(() => stopTask());

async function startOfflineTask() {
  const fetch = jest.fn(async () => new Response(null, {status: 204}));
  const runtime = await createTestRuntime({services: {fetch}});
  stopTask = startUsage(runtime);
  const countQueued = () => runtime.database.reader.$count(telemetryQueue);
  return {
    runtime,
    fetch,
    countQueued,
    async sendQueue() {
      runtime.store.dispatch(setOnline(true));
      await waitFor(async () => expect(await countQueued()).toBe(0));
    },
  };
}

it('sends exactly event, installId and at', async () => {
  const {runtime, fetch, sendQueue} = await startOfflineTask();
  await recordUsageEvent(runtime, 'digFinished');

  await sendQueue();

  expect(await fetch.mock.lastCall[0].json()).toEqual({
    event: 'digFinished',
    installId: runtime.store.getState().settings.installId,
    at: expect.any(Number),
  });
});

it('sends no bearer token while signed in', async () => {
  const {runtime, fetch, sendQueue} = await startOfflineTask();
  await runtime.api.setSessionToken('session-token');
  await recordUsageEvent(runtime, 'digFinished');

  await sendQueue();

  expect(fetch.mock.lastCall[0].headers.has('authorization')).toBe(false);
});

it('queues nothing while usage counts are off', async () => {
  const {runtime, countQueued} = await startOfflineTask();
  await setUsageCounts(runtime, false);

  await recordUsageEvent(runtime, 'digFinished');

  expect(await countQueued()).toBe(0);
});

it('drops queued events when usage counts are turned off', async () => {
  const {runtime, countQueued} = await startOfflineTask();
  await recordUsageEvent(runtime, 'digFinished');

  await setUsageCounts(runtime, false);

  expect(await countQueued()).toBe(0);
});

it('queues at most 100 events', async () => {
  const {runtime, countQueued} = await startOfflineTask();

  await Promise.all(
    Array.from({length: 101}, () => recordUsageEvent(runtime, 'digFinished')),
  );

  expect(await countQueued()).toBe(100);
});

it.each([
  [400, 1],
  [503, 2],
])(
  'after status %i, sends the event %i times in all',
  async (status, expectedRequestCount) => {
    const {runtime, fetch, countQueued} = await startOfflineTask();
    fetch.mockResolvedValueOnce(new Response(null, {status}));
    await recordUsageEvent(runtime, 'digFinished');

    runtime.store.dispatch(setOnline(true));
    await waitFor(async () => expect(await countQueued()).toBe(0), {
      timeout: 10_000,
    });

    expect(fetch).toHaveBeenCalledTimes(expectedRequestCount);
  },
);
