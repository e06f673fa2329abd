import {
  and,
  asc,
  count,
  eq,
  inArray,
  isNotNull,
  notExists,
  sql,
} from 'drizzle-orm';
import type {Queries} from './database';
import {syncQueue} from './schema/syncQueue';
import {
  pickSyncedFields,
  SYNCED_TABLE_NAMES,
  SYNCED_TABLES,
  type Change,
  type SyncedTableName,
} from './syncedTables';

export interface QueuedChange {
  sequenceNumber: number;
  change: Change;
}

/** A commit to any of these may change the queue. */
export const SYNC_QUEUE_TABLES = [syncQueue, ...Object.values(SYNCED_TABLES)];

const isPending = eq(syncQueue.isRejected, false);

/** The condition that joins a synced table to its queue entries. */
export function matchQueueEntry(tableName: SyncedTableName) {
  return and(
    eq(syncQueue.tableName, tableName),
    eq(syncQueue.rowId, SYNCED_TABLES[tableName].id),
  );
}

function matchSequenceNumbers(entries: readonly QueuedChange[]) {
  return inArray(
    syncQueue.sequenceNumber,
    entries.map(entry => entry.sequenceNumber),
  );
}

export async function getQueueCounts(queries: Queries) {
  const [counts] = await queries
    .select({
      pendingCount: count(sql`case when ${isPending} then 1 end`),
      rejectedCount: count(sql`case when not ${isPending} then 1 end`),
    })
    .from(syncQueue);
  return counts;
}

export async function countPendingChanges(queries: Queries): Promise<number> {
  return (await getQueueCounts(queries)).pendingCount;
}

/** Returns the current state of the `limit` longest-queued rows. */
export async function getQueuedChanges(
  transaction: Queries,
  limit: number,
): Promise<QueuedChange[]> {
  const entries = await transaction
    .select()
    .from(syncQueue)
    .where(isPending)
    .orderBy(asc(syncQueue.sequenceNumber))
    .limit(limit);
  const queuedChanges: QueuedChange[] = [];
  for (const tableName of SYNCED_TABLE_NAMES) {
    const sequenceNumbersById = new Map(
      entries
        .filter(entry => entry.tableName === tableName)
        .map(entry => [entry.rowId, entry.sequenceNumber]),
    );
    const table = SYNCED_TABLES[tableName];
    const rows = await transaction
      .select()
      .from(table)
      .where(inArray(table.id, [...sequenceNumbersById.keys()]));
    for (const row of rows) {
      const fields =
        row.deletedAt === null ? pickSyncedFields(tableName, row) : null;
      const {id, updatedAt} = row;
      queuedChanges.push({
        sequenceNumber: sequenceNumbersById.get(id)!,
        change: {table: tableName, id, updatedAt, fields} as Change,
      });
    }
  }
  return queuedChanges;
}

/** A row that was edited since `entries` were read stays queued. */
export async function dequeueChanges(
  transaction: Queries,
  entries: readonly QueuedChange[],
): Promise<void> {
  await transaction.delete(syncQueue).where(matchSequenceNumbers(entries));
}

/** The rows stay on the phone, and are sent again after an edit or a retry. */
export async function rejectChanges(
  transaction: Queries,
  entries: readonly QueuedChange[],
): Promise<void> {
  await transaction
    .update(syncQueue)
    .set({isRejected: true})
    .where(matchSequenceNumbers(entries));
}

export async function retryRejectedChanges(
  transaction: Queries,
): Promise<void> {
  await transaction
    .update(syncQueue)
    .set({isRejected: false})
    .where(eq(syncQueue.isRejected, true));
}

/** Removes the rows of `entries` whose deletion is no longer queued. */
export async function purgeDeletedRows(
  transaction: Queries,
  entries: readonly QueuedChange[],
): Promise<void> {
  for (const tableName of SYNCED_TABLE_NAMES) {
    const table = SYNCED_TABLES[tableName];
    const ids = entries
      .map(entry => entry.change)
      .filter(change => change.table === tableName && change.fields === null)
      .map(change => change.id);
    if (ids.length > 0) {
      const queueEntry = transaction
        .select()
        .from(syncQueue)
        .where(matchQueueEntry(tableName));
      await transaction
        .delete(table)
        .where(
          and(
            inArray(table.id, ids),
            isNotNull(table.deletedAt),
            notExists(queueEntry),
          ),
        );
    }
  }
}

export async function queueAllRows(transaction: Queries): Promise<void> {
  await transaction.delete(syncQueue);
  for (const tableName of SYNCED_TABLE_NAMES) {
    await transaction.run(
      sql`insert into ${syncQueue} (table_name, row_id) select ${tableName}, id from ${SYNCED_TABLES[tableName]}`,
    );
  }
}
