import {AppState} from 'react-native';
import {ApiError} from '../api/apiError';
import {createTestDatabase} from '../dev/testing/testDatabase';
import {setOnline} from '../store/connectivity';
import {createAppStore} from '../store/store';
import {startRetryingTask} from './retryingTask';

const advanceTime = ms => jest.advanceTimersByTimeAsync(ms);

async function startTask(run = async () => {}, isOnline = true) {
  const store = await createAppStore(await createTestDatabase());
  store.dispatch(setOnline(isOnline));
  jest.useFakeTimers();
  const work = jest.fn(run);
  const task = startRetryingTask(store, work);
  await advanceTime(0);
  return {store, task, work};
}

afterEach(() => {
  jest.useRealTimers();
});

it('does not run while offline', async () => {
  const {work} = await startTask(undefined, false);

  expect(work).not.toHaveBeenCalled();
});

it('runs on reconnect', async () => {
  const {store, work} = await startTask(undefined, false);

  store.dispatch(setOnline(true));

  expect(work).toHaveBeenCalledTimes(1);
});

it('runs again on foreground', async () => {
  const {work} = await startTask();
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  handleChange('active');

  expect(work).toHaveBeenCalledTimes(2);
});

it('answers the requests made during a run with one more run', async () => {
  const {task, work} = await startTask(
    () => new Promise(resolve => setTimeout(resolve, 100)),
  );

  task.requestRun();
  task.requestRun();
  await advanceTime(1000);

  expect(work).toHaveBeenCalledTimes(2);
});

it('doubles the delay after each failure', async () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  const {work} = await startTask(() => Promise.reject(new Error('failed')));

  await advanceTime(2000 + 4000 + 8000 - 1);
  random.mockRestore();

  expect(work).toHaveBeenCalledTimes(3);
});

it('waits for as long as Retry-After says', async () => {
  const error = new ApiError('rateLimited', '', {
    status: 429,
    retryAfterMs: 60_000,
  });
  const {work} = await startTask(() => Promise.reject(error));

  await advanceTime(59_000);

  expect(work).toHaveBeenCalledTimes(1);
});

it('does not retry once stopped', async () => {
  const {task, work} = await startTask(() =>
    Promise.reject(new Error('failed')),
  );

  task.stop();
  await advanceTime(60_000);

  expect(work).toHaveBeenCalledTimes(1);
});
