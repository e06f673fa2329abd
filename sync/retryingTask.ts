import {AppState} from 'react-native';
import {ApiError} from '../api/apiError';
import {selectIsOnline} from '../store/connectivity';
import type {AppStore} from '../store/store';
import {observeStore} from './observeStore';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface RetryingTask {
  /** Runs the task now, or once more after the run in progress. */
  requestRun(): void;
  stop(): void;
}

function getRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  // Jitter keeps phones from all returning at once after an outage.
  const jitteredMs = backoffMs * (0.5 + Math.random() / 2);
  const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : null;
  return Math.max(jitteredMs, retryAfterMs ?? 0);
}

/**
 * Runs `work` while online: at once, on reconnect, on foreground and on
 * request. A rejection is retried with backoff. `stop` aborts `signal`.
 */
export function startRetryingTask(
  store: AppStore,
  work: (signal: AbortSignal) => Promise<void>,
): RetryingTask {
  const controller = new AbortController();
  const {signal} = controller;
  let isRunning = false;
  let isRerunRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runWork(): Promise<void> {
    clearTimeout(retryTimer);
    isRunning = true;
    isRerunRequested = false;
    try {
      await work(signal);
      failureCount = 0;
    } catch (error) {
      failureCount++;
      if (!signal.aborted) {
        retryTimer = setTimeout(
          requestRun,
          getRetryDelayMs(failureCount, error),
        );
      }
    }
    isRunning = false;
    if (isRerunRequested) {
      requestRun();
    }
  }

  function requestRun(): void {
    if (isRunning) {
      isRerunRequested = true;
    } else if (!signal.aborted && selectIsOnline(store.getState())) {
      void runWork();
    }
  }

  const stopObserving = observeStore(store, selectIsOnline, requestRun);
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      requestRun();
    }
  });
  // Deferred, so that `work` can refer to the task that this call returns.
  void Promise.resolve().then(requestRun);

  return {
    requestRun,
    stop() {
      controller.abort();
      clearTimeout(retryTimer);
      stopObserving();
      appStateSubscription.remove();
    },
  };
}
