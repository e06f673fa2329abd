import {and, count, eq, inArray, isNotNull, notExists, sql} from 'drizzle-orm';
import type {Queries} from './database';
import {syncQueue} from './schema/syncQueue';
import {
  getFieldColumns,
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

async function getQueuedTableChanges(
  queries: Queries,
  tableName: SyncedTableName,
  limit: number,
): Promise<QueuedChange[]> {
  const table = SYNCED_TABLES[tableName];
  const {id, updatedAt, deletedAt} = table;
  const fieldColumns = getFieldColumns(tableName);
  const fieldEntries = Object.entries(fieldColumns);
  // Raw values, because Drizzle's row mapping costs more than the query.
  const rows = await queries
    .select({
      sequenceNumber: syncQueue.sequenceNumber,
      id,
      updatedAt,
      deletedAt,
      ...fieldColumns,
    })
    .from(syncQueue)
    .innerJoin(table, matchQueueEntry(tableName))
    .where(isPending)
    .limit(limit)
    .values();

  return rows.map(
    ([sequenceNumber, rowId, rowUpdatedAt, rowDeletedAt, ...values]) => {
      const fields: Record<string, unknown> = {};
      fieldEntries.forEach(([name, column], index) => {
        const value = values[index];
        fields[name] = value === null ? null : column.mapFromDriverValue(value);
      });
      const change = {
        table: tableName,
        id: rowId,
        updatedAt: rowUpdatedAt,
        fields: rowDeletedAt === null ? fields : null,
      };
      return {sequenceNumber, change: change as Change};
    },
  );
}

/** Returns the current state of up to `limit` queued rows. */
export async function getQueuedChanges(
  queries: Queries,
  limit: number,
): Promise<QueuedChange[]> {
  let entries: QueuedChange[] = [];
  for (const tableName of SYNCED_TABLE_NAMES) {
    entries = entries.concat(
      await getQueuedTableChanges(queries, tableName, limit - entries.length),
    );
  }
  return entries;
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
