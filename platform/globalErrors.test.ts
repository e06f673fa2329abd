import {globalErrors} from './globalErrors';

const error = new Error('render failed');
const defaultHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  ErrorUtils.setGlobalHandler(defaultHandler);
  global.HermesInternal = {enablePromiseRejectionTracker};
});

it('ends the process only after the listener has stored a fatal error', async () => {
  let finishStoring;
  globalErrors.subscribe(
    () => new Promise(resolve => (finishStoring = resolve)),
  );

  ErrorUtils.getGlobalHandler()(error, true);
  await jest.advanceTimersByTimeAsync(0);
  expect(defaultHandler).not.toHaveBeenCalled();

  finishStoring();
  await jest.advanceTimersByTimeAsync(0);
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

it('calls the default handler when the listener never settles', async () => {
  globalErrors.subscribe(() => new Promise(() => undefined));

  ErrorUtils.getGlobalHandler()(error, true);
  await jest.runAllTimersAsync();

  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

it.each([
  [true, 'fatal'],
  [false, 'uncaught'],
])('reports isFatal %s as kind %s', (isFatal, expectedKind) => {
  const listener = jest.fn(async () => undefined);
  globalErrors.subscribe(listener);

  ErrorUtils.getGlobalHandler()(error, isFatal);

  expect(listener).toHaveBeenCalledWith(error, expectedKind);
});

it('reports an unhandled rejection', () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const listener = jest.fn(async () => undefined);
  globalErrors.subscribe(listener);

  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, error);

  expect(listener).toHaveBeenCalledWith(error, 'unhandledRejection');
});

it('restores the default handler when unsubscribed', () => {
  const unsubscribe = globalErrors.subscribe(async () => undefined);

  unsubscribe();

  expect(ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
});
