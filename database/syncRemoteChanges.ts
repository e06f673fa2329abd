import {and, eq, inArray} from 'drizzle-orm';
import type {Queries} from './database';
import {getDerivedColumns} from './records';
import {syncQueue} from './schema/syncQueue';
import {
  pickSyncedFields,
  SYNCED_TABLE_NAMES,
  SYNCED_TABLES,
  type Change,
  type SyncedTableName,
} from './syncedTables';
import {matchQueueEntry} from './syncQueue';
import {upsertRows} from './upsertRows';

const getId = (change: Change) => change.id;

/** On a tie, a queued row is kept: the server decides when it is pushed. */
async function getNewerChanges(
  transaction: Queries,
  tableName: SyncedTableName,
  changes: readonly Change[],
): Promise<Change[]> {
  const table = SYNCED_TABLES[tableName];
  const localRows = await transaction
    .select({id: table.id, updatedAt: table.updatedAt})
    .from(table)
    .innerJoin(syncQueue, matchQueueEntry(tableName))
    .where(inArray(table.id, changes.map(getId)));
  const queuedUpdatedAtById = new Map(
    localRows.map(row => [row.id, row.updatedAt]),
  );
  return changes.filter(
    change => change.updatedAt > (queuedUpdatedAtById.get(change.id) ?? -1),
  );
}

/** Has no local column, so a pull never erases the spine photo's path. */
function createRow(change: Change): Record<string, unknown> {
  return {
    id: change.id,
    updatedAt: change.updatedAt,
    deletedAt: null,
    ...pickSyncedFields<unknown>(change.table, change.fields!),
    ...(change.table === 'records' && getDerivedColumns(change.fields!)),
  };
}

/** Writes the server's state of each row, unless a later edit is queued. */
export async function applyRemoteChanges(
  transaction: Queries,
  changes: readonly Change[],
): Promise<void> {
  for (const tableName of SYNCED_TABLE_NAMES) {
    const tableChanges = changes.filter(change => change.table === tableName);
    if (tableChanges.length === 0) {
      continue;
    }
    const table = SYNCED_TABLES[tableName];
    const newerChanges = await getNewerChanges(
      transaction,
      tableName,
      tableChanges,
    );
    const deletions = newerChanges.filter(change => change.fields === null);
    const upserts = newerChanges.filter(change => change.fields !== null);
    await transaction
      .delete(table)
      .where(inArray(table.id, deletions.map(getId)));
    await upsertRows(transaction, table, upserts.map(createRow));
    // The triggers have just queued these rows, which the server already has.
    await transaction
      .delete(syncQueue)
      .where(
        and(
          eq(syncQueue.tableName, tableName),
          inArray(syncQueue.rowId, upserts.map(getId)),
        ),
      );
  }
}
