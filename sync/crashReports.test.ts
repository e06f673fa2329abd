import {waitFor} from '@testing-library/react-native';
import {createTestRuntime} from '../dev/testing/testRuntime';
import {setOnline} from '../store/connectivity';
import {startCrashReports} from './crashReports';
import {setUsageCounts} from './usage';

let stopTask;
afterEach(() => stopTask());

/** Returns an offline runtime whose previous launch ended in a fatal error. */
async function crashWhileOffline() {
  const fetch = jest.fn(async () => new Response(null, {status: 204}));
  const runtime = await createTestRuntime({services: {fetch}});
  const stopFirstLaunch = startCrashReports(runtime);
  await runtime.services.globalErrors.emitError(
    new RangeError('Kind Of Blue'),
    'fatal',
  );
  stopFirstLaunch();
  return {runtime, fetch};
}

async function relaunchOnline(runtime, fetch) {
  runtime.store.dispatch(setOnline(true));
  stopTask = startCrashReports(runtime);
  await waitFor(() => expect(fetch).toHaveBeenCalled());
  return fetch.mock.lastCall[0];
}

it('sends a stored report at the next launch', async () => {
  const {runtime, fetch} = await crashWhileOffline();

  const request = await relaunchOnline(runtime, fetch);

  expect(await request.json()).toEqual({
    kind: 'fatal',
    errorName: 'RangeError',
    frames: expect.arrayContaining([
      expect.stringMatching(/@crashReports\.test\.ts:\d+:\d+$/),
    ]),
    appVersion: '1.0.0',
    platform: 'ios',
    at: expect.any(Number),
  });
});

it('still sends the report when usage counts are off', async () => {
  const {runtime, fetch} = await crashWhileOffline();
  await setUsageCounts(runtime, false);

  const request = await relaunchOnline(runtime, fetch);

  expect(request.url).toBe('http://localhost/crash');
});
