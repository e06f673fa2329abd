import {sql, type Column, type SQL} from 'drizzle-orm';
import {v4 as createUuid} from 'uuid';

/** The key of the server's clock minus the phone's, as of the last sync. */
export const CLOCK_OFFSET_KEY = 'clockOffsetMs';

/** The `id`, `createdAt` and `updatedAt` of a new synced row. */
export function createRowStamp() {
  const now = Date.now();
  return {id: createUuid(), createdAt: now, updatedAt: now};
}

/**
 * The `updatedAt` for an edit. It exceeds the stored value even when that came
 * from a phone whose clock is ahead, so the later edit wins in sync.
 */
export function getNextUpdatedAt(table: {updatedAt: Column}): SQL<number> {
  const clockOffsetMs = sql`coalesce((select cast(value as integer) from key_values where key = ${CLOCK_OFFSET_KEY}), 0)`;
  return sql`max(${Date.now()} + ${clockOffsetMs}, ${table.updatedAt} + 1)`;
}

/** The column values that soft-delete a synced row. */
export function getDeletionStamp(table: {updatedAt: Column}) {
  return {deletedAt: Date.now(), updatedAt: getNextUpdatedAt(table)};
}
