import {records} from '../../database/schema/records';
import type {AppRuntime} from '../../store/runtime';
import {startRetryingTask} from '../retryingTask';
import type {BatchResult} from './batchResult';
import {learnCovers} from './learnCovers';
import {learnIdentifiers} from './learnIdentifiers';

/** The delay between batches leaves CPU time for rendering and the camera. */
const BATCH_INTERVAL_MS = 2_000;

function startBatches(
  runtime: AppRuntime,
  learnBatch: (
    runtime: AppRuntime,
    signal: AbortSignal,
  ) => Promise<BatchResult>,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleBatch(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      timer = undefined;
      task.requestRun();
    }, delayMs);
  }

  const task = startRetryingTask(runtime.store, async signal => {
    const {learnedCount, retryAfterMs} = await learnBatch(runtime, signal);
    if (!signal.aborted && (learnedCount > 0 || retryAfterMs > 0)) {
      scheduleBatch(Math.max(BATCH_INTERVAL_MS, retryAfterMs));
    }
  });
  const stopObserving = runtime.database.subscribe([records], () => {
    if (timer === undefined) {
      scheduleBatch(BATCH_INTERVAL_MS);
    }
  });

  return () => {
    task.stop();
    stopObserving();
    clearTimeout(timer);
  };
}

/** While online, learns what Dig needs to know the user's records offline. */
export function startLearning(runtime: AppRuntime): () => void {
  const stopIdentifiers = startBatches(runtime, learnIdentifiers);
  const stopCovers = startBatches(runtime, learnCovers);
  return () => {
    stopIdentifiers();
    stopCovers();
  };
}
