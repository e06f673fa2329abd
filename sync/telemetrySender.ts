import {ApiError} from '../api/apiError';
import {
  telemetryQueue,
  type TelemetryEntry,
  type TelemetryKind,
} from '../database/schema/telemetry';
import {getOldestTelemetry, removeTelemetry} from '../database/telemetryQueue';
import type {AppRuntime} from '../store/runtime';
import {startRetryingTask} from './retryingTask';

/** Posts the queued entries of `kind`, oldest first, with no bearer token. */
export function startTelemetrySender(
  {api, database, store}: AppRuntime,
  kind: TelemetryKind,
  isAllowed: () => boolean = () => true,
): () => void {
  async function sendEntry({id, body}: TelemetryEntry, signal: AbortSignal) {
    try {
      await api.anonymous.POST(`/${kind}`, {body: JSON.parse(body), signal});
    } catch (error) {
      // An entry that the server will never accept is dropped, or it would
      // block the queue.
      if (!(error instanceof ApiError) || error.isRetryable) {
        throw error;
      }
    }
    await database.write(transaction => removeTelemetry(transaction, id));
  }

  const task = startRetryingTask(store, async signal => {
    const entry = await getOldestTelemetry(database.reader, kind);
    if (entry !== null && isAllowed()) {
      await sendEntry(entry, signal);
    }
  });
  // Removing a sent entry is also a write, which starts the run for the next.
  const stopObserving = database.subscribe([telemetryQueue], task.requestRun);
  return () => {
    task.stop();
    stopObserving();
  };
}
