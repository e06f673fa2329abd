import {isNull} from 'drizzle-orm';
import type {Queries} from './database';
import {getValue, setValue} from './keyValues';
import {SYNCED_TABLES} from './syncedTables';
import {queueAllRows} from './syncQueue';

/** The account that the phone's rows belong to; absent before any sign-in. */
const OWNER_KEY = 'syncOwnerId';
/** The `since` of the owner's next pull. */
const CURSOR_KEY = 'syncCursor';

export async function getSyncCursor(queries: Queries): Promise<number> {
  return Number((await getValue(queries, CURSOR_KEY)) ?? 0);
}

export function setSyncCursor(
  transaction: Queries,
  syncedAt: number,
): Promise<void> {
  return setValue(transaction, CURSOR_KEY, String(syncedAt));
}

async function hasLiveRows(queries: Queries): Promise<boolean> {
  for (const table of Object.values(SYNCED_TABLES)) {
    const rows = await queries
      .select({id: table.id})
      .from(table)
      .where(isNull(table.deletedAt))
      .limit(1);
    if (rows.length > 0) {
      return true;
    }
  }
  return false;
}

/** Gives the phone's rows to `userId`; the next sync uploads them all. */
export async function mergeRowsIntoAccount(
  transaction: Queries,
  userId: string,
): Promise<void> {
  await queueAllRows(transaction);
  await setValue(transaction, OWNER_KEY, userId);
  await setSyncCursor(transaction, 0);
}

/** Removes the phone's rows; the next sync downloads those of `userId`. */
export async function replaceRowsWithAccount(
  transaction: Queries,
  userId: string,
): Promise<void> {
  for (const table of Object.values(SYNCED_TABLES)) {
    await transaction.delete(table);
  }
  await mergeRowsIntoAccount(transaction, userId);
}

/**
 * Makes `userId` the owner, and resolves to true, unless the phone holds rows
 * of another account. The user must then choose to merge or replace them.
 */
export async function claimRows(
  transaction: Queries,
  userId: string,
): Promise<boolean> {
  const ownerId = await getValue(transaction, OWNER_KEY);
  if (ownerId === userId) {
    return true;
  }
  if (ownerId === null) {
    await mergeRowsIntoAccount(transaction, userId);
    return true;
  }
  if (await hasLiveRows(transaction)) {
    return false;
  }
  await replaceRowsWithAccount(transaction, userId);
  return true;
}
