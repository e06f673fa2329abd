import type {paths} from '../api/schema';
import {enqueueTelemetry} from '../database/telemetryQueue';
import type {AppRuntime} from '../store/runtime';
import {describeError} from './errorDescription';
import {startTelemetrySender} from './telemetrySender';

type CrashReport =
  paths['/crash']['post']['requestBody']['content']['application/json'];

/** Resolves once the report is stored; it is sent later. Never rejects. */
export async function recordCrash(
  {database, services}: AppRuntime,
  error: unknown,
  kind: CrashReport['kind'],
): Promise<void> {
  const {appVersion, platform} = services.config;
  const report: CrashReport = {
    kind,
    ...describeError(error),
    appVersion,
    platform,
    at: Date.now(),
  };
  await database
    .write(transaction => enqueueTelemetry(transaction, 'crash', report))
    .catch(console.warn);
}

export function startCrashReports(runtime: AppRuntime): () => void {
  const stopListening = runtime.services.globalErrors.subscribe((error, kind) =>
    recordCrash(runtime, error, kind),
  );
  const stopSending = startTelemetrySender(runtime, 'crash');
  return () => {
    stopListening();
    stopSending();
  };
}
