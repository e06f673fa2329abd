import {and, asc, eq, gt, isNotNull} from 'drizzle-orm';
import {runInTransaction, type Queries} from '../database/database';
import {listedArtCache} from '../media/mediaCache';
import {isProviderError} from '../providers/providerError';
import type {DiscogsContext} from './connections';
import type {DiscogsClient, DiscogsUser, ListName} from './discogsClient';
import {discogsListReads, discogsListRows, type ListRead} from './schema';
import {hasUnlistedWants, mergeWantlist} from './wantlistMerge';

const MAX_PASS_COUNT = 3;

export async function getListReads(
  queries: Queries,
  accountId: string,
): Promise<Partial<Record<ListName, ListRead>>> {
  const reads = await queries
    .select()
    .from(discogsListReads)
    .where(eq(discogsListReads.accountId, accountId));
  return Object.fromEntries(reads.map(read => [read.list, read]));
}

/** Replaces a finished read of `list`. A read in progress continues. */
export async function startListRead(
  queries: Queries,
  accountId: string,
  list: ListName,
): Promise<void> {
  await queries
    .delete(discogsListReads)
    .where(
      and(
        eq(discogsListReads.accountId, accountId),
        eq(discogsListReads.list, list),
        isNotNull(discogsListReads.finishedAt),
      ),
    );
  await queries
    .insert(discogsListReads)
    .values({accountId, list, startedAt: Date.now()})
    .onConflictDoNothing();
}

/** Resolves to false if the read was cancelled or disconnected meanwhile. */
async function updateListRead(
  queries: Queries,
  read: ListRead,
  changes: Partial<ListRead>,
): Promise<boolean> {
  const {rowCount} = await queries
    .update(discogsListReads)
    .set(changes)
    .where(eq(discogsListReads.id, read.id));
  return rowCount === 1;
}

/** A page past the end of a list that has shrunk is returned as an empty last page. */
async function fetchNextPage(
  discogs: DiscogsClient,
  user: DiscogsUser,
  read: ListRead,
) {
  try {
    const page = await discogs.getListPage(user, read.list, read.nextPage);
    // A removal shifts later rows onto pages that were already read.
    const hasShifted = read.nextPage > 1 && page.totalCount !== read.totalCount;
    return {...page, hasShifted};
  } catch (error) {
    if (isProviderError(error, 'notFound') && read.nextPage > 1) {
      const totalCount = read.totalCount ?? 0;
      return {rows: [], pageCount: 0, totalCount, hasShifted: true};
    }
    throw error;
  }
}

/**
 * A removal and an addition between two pages shift a row past the read without
 * changing the total, so a second pass confirms that a want is gone.
 */
async function needsConfirmationPass(queries: Queries, read: ListRead) {
  return (
    read.list === 'wantlist' &&
    read.nextPage > 1 &&
    read.passCount === 1 &&
    (await hasUnlistedWants(queries, read))
  );
}

/** Stores the next page and advances the cursor, in one transaction. */
export async function readNextPage(
  {database, discogs}: DiscogsContext,
  user: DiscogsUser,
  read: ListRead,
): Promise<void> {
  const {rows, pageCount, totalCount, hasShifted} = await fetchNextPage(
    discogs,
    user,
    read,
  );
  const records = rows.flatMap(({record}) => record ?? []);
  await listedArtCache.write(
    database,
    new Map(records.map(record => [String(record.releaseId), record.artUrl])),
  );

  await runInTransaction(database, async transaction => {
    if (!(await updateListRead(transaction, read, {totalCount}))) {
      return;
    }
    let {readCount} = read;
    if (rows.length > 0) {
      const {rowCount} = await transaction
        .insert(discogsListRows)
        .values(rows.map(row => ({readId: read.id, ...row})))
        .onConflictDoNothing();
      readCount += rowCount ?? 0;
    }

    const isLastPage = read.nextPage >= pageCount;
    const mayLackRows =
      hasShifted ||
      (isLastPage &&
        (readCount < totalCount ||
          (await needsConfirmationPass(transaction, read))));

    if (mayLackRows && read.passCount < MAX_PASS_COUNT) {
      const passCount = read.passCount + 1;
      await updateListRead(transaction, read, {
        readCount,
        passCount,
        nextPage: 1,
      });
    } else if (!isLastPage) {
      const nextPage = read.nextPage + 1;
      await updateListRead(transaction, read, {readCount, nextPage});
    } else {
      const finishedAt = Date.now();
      await updateListRead(transaction, read, {readCount, finishedAt});
      if (read.list === 'wantlist') {
        await mergeWantlist(transaction, read, {
          isExhaustive: read.passCount < MAX_PASS_COUNT,
        });
      }
    }
  });
}

/** Resolves to the vinyl rows after `afterRowId`, in `rowId` order. */
export async function getListedRecords(
  queries: Queries,
  read: ListRead,
  afterRowId: number,
  limit: number,
) {
  const rows = await queries
    .select()
    .from(discogsListRows)
    .where(
      and(
        eq(discogsListRows.readId, read.id),
        gt(discogsListRows.rowId, afterRowId),
        isNotNull(discogsListRows.record),
      ),
    )
    .orderBy(asc(discogsListRows.rowId))
    .limit(limit);
  return rows.flatMap(({rowId, record}) => (record ? {rowId, ...record} : []));
}
