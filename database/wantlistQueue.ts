import {and, eq, isNotNull} from 'drizzle-orm';
import type {Queries} from './database';
import {records} from './schema/records';
import {syncQueue} from './schema/syncQueue';
import {matchQueueEntry} from './syncQueue';

export const WANTLIST_QUEUE_TABLES = [records, syncQueue];

/** Resolves to the release ids of wantlist changes that are not yet pushed. */
export async function getUnpushedWantIds(
  queries: Queries,
  recordId?: string,
): Promise<number[]> {
  const rows = await queries
    .select({releaseId: records.releaseId})
    .from(syncQueue)
    .innerJoin(records, matchQueueEntry('records'))
    .where(
      and(
        eq(records.status, 'wanted'),
        isNotNull(records.releaseId),
        recordId === undefined ? undefined : eq(syncQueue.rowId, recordId),
      ),
    );
  return rows.flatMap(({releaseId}) => releaseId ?? []);
}
