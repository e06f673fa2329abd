import type {paths} from '../api/schema';
import {clearTelemetry, enqueueTelemetry} from '../database/telemetryQueue';
import type {AppRuntime} from '../store/runtime';
import {selectSettings, updateSettings} from '../store/settings';
import {startTelemetrySender} from './telemetrySender';

type UsageEvent =
  paths['/usage']['post']['requestBody']['content']['application/json'];

/** Does nothing while usage counts are off. Never rejects. */
export async function recordUsageEvent(
  {database, store}: AppRuntime,
  event: UsageEvent['event'],
): Promise<void> {
  const {usageCounts, installId} = selectSettings(store.getState());
  if (usageCounts) {
    const body: UsageEvent = {event, installId, at: Date.now()};
    await database
      .write(transaction => enqueueTelemetry(transaction, 'usage', body))
      .catch(console.warn);
  }
}

/** Changing the setting also drops the events that have not been sent. */
export async function setUsageCounts(
  {database, store}: AppRuntime,
  usageCounts: boolean,
): Promise<void> {
  store.dispatch(updateSettings({usageCounts}));
  await database.write(transaction => clearTelemetry(transaction, 'usage'));
}

export function startUsage(runtime: AppRuntime): () => void {
  return startTelemetrySender(
    runtime,
    'usage',
    () => selectSettings(runtime.store.getState()).usageCounts,
  );
}
