import {and, eq, sql} from 'drizzle-orm';
import type {Queries} from '../database/database';
import {isProviderError} from '../providers/providerError';
import type {DiscogsContext} from './connections';
import type {DiscogsUser} from './discogsClient';
import {discogsWants, type Want} from './schema';
import {getWantedRecords} from './wantedRecords';

interface WantChange {
  releaseId: number;
  isWanted: boolean;
}

const MAX_CHANGES_PER_STEP = 10;
const UPSERT_BATCH_SIZE = 1_000;

export async function getWants(
  queries: Queries,
  accountId: string,
): Promise<Map<number, Want>> {
  const wants = await queries
    .select()
    .from(discogsWants)
    .where(eq(discogsWants.accountId, accountId));
  return new Map(wants.map(want => [want.releaseId, want]));
}

export async function saveWants(
  queries: Queries,
  wants: (typeof discogsWants.$inferInsert)[],
): Promise<void> {
  for (let start = 0; start < wants.length; start += UPSERT_BATCH_SIZE) {
    await queries
      .insert(discogsWants)
      .values(wants.slice(start, start + UPSERT_BATCH_SIZE))
      .onConflictDoUpdate({
        target: [discogsWants.accountId, discogsWants.releaseId],
        set: {
          state: sql`excluded.state`,
          writtenAt: sql`excluded.written_at`,
          importedRecordId: sql`excluded.imported_record_id`,
        },
      });
  }
}

export async function requeueRefusedWants(
  queries: Queries,
  accountId: string,
): Promise<void> {
  await queries
    .delete(discogsWants)
    .where(
      and(
        eq(discogsWants.accountId, accountId),
        eq(discogsWants.state, 'refused'),
      ),
    );
}

/** Compares the account's wanted records with what Discogs is known to hold. */
export async function getWantlistQueue(queries: Queries, accountId: string) {
  const wants = await getWants(queries, accountId);
  const records = await getWantedRecords(queries, accountId);
  const wantedIds = new Set(
    records.flatMap(({fields}) => fields.releaseId ?? []),
  );
  const changes: WantChange[] = [];
  const refusedReleaseIds: number[] = [];

  for (const releaseId of new Set([...wantedIds, ...wants.keys()])) {
    const isWanted = wantedIds.has(releaseId);
    const state = wants.get(releaseId)?.state ?? 'removed';
    if (state === 'refused') {
      if (isWanted) {
        refusedReleaseIds.push(releaseId);
      }
    } else if (state !== (isWanted ? 'present' : 'removed')) {
      changes.push({releaseId, isWanted});
    }
  }
  return {changes, refusedReleaseIds};
}

/** Sends the first few of `changes`. One that fails stays in the queue. */
export async function sendWantChanges(
  {database, discogs}: DiscogsContext,
  accountId: string,
  user: DiscogsUser,
  changes: WantChange[],
): Promise<void> {
  const priority = changes.length > MAX_CHANGES_PER_STEP ? 'low' : 'normal';
  for (const {releaseId, isWanted} of changes.slice(0, MAX_CHANGES_PER_STEP)) {
    const saveState = (state: Want['state']) =>
      saveWants(database, [
        {accountId, releaseId, state, writtenAt: Date.now()},
      ]);
    await saveState('uncertain');
    try {
      if (isWanted) {
        await discogs.addWant(user, releaseId, priority);
      } else {
        await discogs.removeWant(user, releaseId, priority);
      }
      await saveState(isWanted ? 'present' : 'removed');
    } catch (error) {
      if (!isProviderError(error, 'notFound', 'refused')) {
        throw error;
      }
      await saveState('refused');
    }
  }
}
