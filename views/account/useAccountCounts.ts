import {count, isNull} from 'drizzle-orm';
import type {Queries} from '../../database/database';
import {countRecords} from '../../database/recordsList';
import {digs} from '../../database/schema/digs';
import {getQueueCounts, SYNC_QUEUE_TABLES} from '../../database/syncQueue';
import {useLiveQuery} from '../../database/useLiveQuery';

async function getAccountCounts(queries: Queries) {
  const [{digCount}] = await queries
    .select({digCount: count()})
    .from(digs)
    .where(isNull(digs.deletedAt));
  return {
    ...(await getQueueCounts(queries)),
    ownedCount: await countRecords(queries, {status: 'owned'}),
    wantedCount: await countRecords(queries, {status: 'wanted'}),
    digCount,
  };
}

export type AccountCounts = Awaited<ReturnType<typeof getAccountCounts>>;

export function useAccountCounts() {
  return useLiveQuery(getAccountCounts, SYNC_QUEUE_TABLES);
}
