import {asc, eq} from 'drizzle-orm';
import type {Queries} from './database';
import {
  telemetryQueue,
  type TelemetryEntry,
  type TelemetryKind,
} from './schema/telemetry';

const MAX_ENTRY_COUNTS: Record<TelemetryKind, number> = {crash: 20, usage: 100};

/** Drops `body` when the queue for `kind` is full. */
export async function enqueueTelemetry(
  transaction: Queries,
  kind: TelemetryKind,
  body: object,
): Promise<void> {
  const entryCount = await transaction.$count(
    telemetryQueue,
    eq(telemetryQueue.kind, kind),
  );
  if (entryCount < MAX_ENTRY_COUNTS[kind]) {
    await transaction
      .insert(telemetryQueue)
      .values({kind, body: JSON.stringify(body)});
  }
}

export async function getOldestTelemetry(
  queries: Queries,
  kind: TelemetryKind,
): Promise<TelemetryEntry | null> {
  const [entry] = await queries
    .select()
    .from(telemetryQueue)
    .where(eq(telemetryQueue.kind, kind))
    .orderBy(asc(telemetryQueue.id))
    .limit(1);
  return entry ?? null;
}

export async function removeTelemetry(
  transaction: Queries,
  id: number,
): Promise<void> {
  await transaction.delete(telemetryQueue).where(eq(telemetryQueue.id, id));
}

export async function clearTelemetry(
  transaction: Queries,
  kind: TelemetryKind,
): Promise<void> {
  await transaction.delete(telemetryQueue).where(eq(telemetryQueue.kind, kind));
}
