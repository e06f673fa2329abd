import {and, asc, eq, gt, inArray, sql} from 'drizzle-orm';
import type {Queries} from '../database/database';
import {HttpError} from '../errors';
import type {Change, RecordChange} from './changeSchema';
import {syncRows, syncStates} from './schema';

export const MAX_ROWS_PER_ACCOUNT = 500_000;

const changeColumns = {
  table: syncRows.tableName,
  id: syncRows.id,
  updatedAt: syncRows.updatedAt,
  fields: syncRows.fields,
};

interface ApplyResult {
  /** The account's `lastSyncedAt` before and after these changes. */
  previousSyncedAt: number;
  syncedAt: number;
  /** The stored state of each row whose change was not newer. */
  superseded: Change[];
}

/** Holds off the account's other writers until `transaction` ends. */
export async function lockSyncState(transaction: Queries, accountId: string) {
  const [state] = await transaction
    .insert(syncStates)
    .values({accountId})
    .onConflictDoUpdate({target: syncStates.accountId, set: {accountId}})
    .returning();
  return state;
}

/**
 * The greater `updatedAt` wins. A tie goes to a deletion, then to the greater
 * JSON text, so that the result does not depend on the order of arrival.
 */
async function upsertRows(
  transaction: Queries,
  accountId: string,
  changes: readonly Change[],
  baseSyncedAt: number,
) {
  const {rows} = await transaction.execute<{
    insertedCount: number;
    offsets: number[];
  }>(sql`
    with written as (
      insert into sync_rows as stored
        (account_id, id, table_name, updated_at, synced_at, fields)
      select ${accountId}, id, "table", "updatedAt",
        ${baseSyncedAt} + ordinality, fields
      from rows from (
        jsonb_to_recordset(${JSON.stringify(changes)})
          as ("table" text, id uuid, "updatedAt" bigint, fields jsonb)
      ) with ordinality
      on conflict (account_id, id, table_name) do update
      set updated_at = excluded.updated_at,
        synced_at = excluded.synced_at,
        fields = excluded.fields
      where (excluded.updated_at, excluded.fields is null, excluded.fields::text collate "C")
        > (stored.updated_at, stored.fields is null, stored.fields::text)
      returning synced_at, xmax = 0 as is_inserted
    )
    select count(*) filter (where is_inserted)::int as "insertedCount",
      coalesce(json_agg(synced_at - ${baseSyncedAt}), '[]') as offsets
    from written`);
  const writtenOffsets = new Set(rows[0].offsets);
  return {
    insertedCount: rows[0].insertedCount,
    unwritten: changes.filter((_, index) => !writtenOffsets.has(index + 1)),
  };
}

async function getStoredChanges(
  queries: Queries,
  accountId: string,
  changes: readonly Change[],
): Promise<Change[]> {
  if (changes.length === 0) {
    return [];
  }
  const ids = changes.map(change => change.id);
  const rows = await queries
    .select(changeColumns)
    .from(syncRows)
    .where(and(eq(syncRows.accountId, accountId), inArray(syncRows.id, ids)));
  return rows as Change[];
}

/** `changes` must be valid, and must name each row at most once. */
export async function applyChanges(
  transaction: Queries,
  accountId: string,
  changes: readonly Change[],
): Promise<ApplyResult> {
  const state = await lockSyncState(transaction, accountId);
  const baseSyncedAt = Math.max(state.lastSyncedAt, Date.now() * 1000);
  const {insertedCount, unwritten} = await upsertRows(
    transaction,
    accountId,
    changes,
    baseSyncedAt,
  );
  const rowCount = state.rowCount + insertedCount;
  if (rowCount > MAX_ROWS_PER_ACCOUNT) {
    throw new HttpError(
      409,
      'accountFull',
      `rowCount must be at most ${MAX_ROWS_PER_ACCOUNT}, received ${rowCount}`,
    );
  }
  const syncedAt = baseSyncedAt + changes.length;
  await transaction
    .update(syncStates)
    .set({lastSyncedAt: syncedAt, rowCount})
    .where(eq(syncStates.accountId, accountId));
  return {
    previousSyncedAt: state.lastSyncedAt,
    syncedAt,
    superseded: await getStoredChanges(transaction, accountId, unwritten),
  };
}

export async function getChangePage(
  queries: Queries,
  accountId: string,
  since: number,
  pageSize: number,
) {
  // Read first: every row up to this value is committed, so the page query
  // sees it.
  const [state] = await queries
    .select()
    .from(syncStates)
    .where(eq(syncStates.accountId, accountId));
  const rows = await queries
    .select({change: changeColumns, syncedAt: syncRows.syncedAt})
    .from(syncRows)
    .where(and(eq(syncRows.accountId, accountId), gt(syncRows.syncedAt, since)))
    .orderBy(asc(syncRows.syncedAt))
    .limit(pageSize);
  const lastRowSyncedAt = rows.at(-1)?.syncedAt ?? 0;
  const hasMore = rows.length === pageSize;
  return {
    changes: rows.map(row => row.change as Change),
    syncedAt: hasMore
      ? lastRowSyncedAt
      : Math.max(lastRowSyncedAt, state?.lastSyncedAt ?? 0),
    hasMore,
  };
}

/** Returns the account's records that have `status` and are not deleted. */
export async function getRecordChanges(
  queries: Queries,
  accountId: string,
  status: 'owned' | 'wanted',
): Promise<RecordChange[]> {
  const rows = await queries
    .select(changeColumns)
    .from(syncRows)
    .where(
      and(
        eq(syncRows.accountId, accountId),
        eq(syncRows.tableName, 'records'),
        sql`${syncRows.fields} ->> 'status' = ${status}`,
      ),
    );
  return rows as RecordChange[];
}
