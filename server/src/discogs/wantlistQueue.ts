import {and, eq} from 'drizzle-orm';
import {
  runInTransaction,
  type Database,
  type Queries,
} from '../database/database';
import {isProviderError} from '../providers/providerError';
import {getDiscogsUser, type DiscogsContext} from './connections';
import {
  discogsConnections,
  type Connection,
  type NewWant,
  type Want,
} from './schema';
import {
  getRecordIdsByRelease,
  getWantedRecords,
  type WantedRecord,
} from './wantedRecords';
import {getWants, saveWants} from './wants';

interface WantChange {
  releaseId: number;
  /** The wanted record that has the release. Null removes the want. */
  recordId: string | null;
  /** What Discogs is known to hold before the change. */
  previousWant: NewWant;
}

const MAX_CHANGES_PER_STEP = 10;

/**
 * Whether `want` stays on Discogs although `record` no longer has its release
 * id. Any other release replaces a want that the server wrote. Only a confirmed
 * pressing replaces one that the user made on Discogs, because an offline edit
 * can overwrite the link to it.
 */
function isWantRetained(want: Want, record: WantedRecord | undefined): boolean {
  if (want.state !== 'present' || record === undefined) {
    return false;
  }
  const {releaseId, isPressingConfirmed} = record.fields;
  return releaseId === null || (want.writtenAt === 0 && !isPressingConfirmed);
}

/** Compares the account's wanted records with what Discogs is known to hold. */
export async function getWantlistQueue(queries: Queries, accountId: string) {
  const wants = await getWants(queries, accountId);
  const records = await getWantedRecords(queries, accountId);
  const recordsById = new Map<string | null, WantedRecord>(
    records.map(record => [record.id, record]),
  );
  const recordIdsByRelease = getRecordIdsByRelease(records);
  const changes: WantChange[] = [];
  const refusedReleaseIds: number[] = [];

  for (const [releaseId, recordId] of recordIdsByRelease) {
    const previousWant = wants.get(releaseId) ?? {
      accountId,
      releaseId,
      state: 'removed',
    };
    if (previousWant.state === 'refused') {
      refusedReleaseIds.push(releaseId);
    } else if (previousWant.state !== 'present') {
      changes.push({releaseId, recordId, previousWant});
    }
  }
  for (const [releaseId, want] of wants) {
    if (
      (want.state === 'present' || want.state === 'uncertain') &&
      !recordIdsByRelease.has(releaseId) &&
      !isWantRetained(want, recordsById.get(want.recordId))
    ) {
      changes.push({releaseId, recordId: null, previousWant: want});
    }
  }
  return {changes, refusedReleaseIds};
}

/**
 * Resolves to false, saving nothing, if the account has since disconnected or
 * connected another Discogs user, whose wantlist `want` does not describe.
 */
function saveWantIfConnected(
  database: Database,
  {accountId, discogsUserId}: Connection,
  want: NewWant,
): Promise<boolean> {
  return runInTransaction(database, async transaction => {
    const connections = await transaction
      .select()
      .from(discogsConnections)
      .where(
        and(
          eq(discogsConnections.accountId, accountId),
          eq(discogsConnections.discogsUserId, discogsUserId),
        ),
      )
      .for('key share');
    if (connections.length === 0) {
      return false;
    }
    await saveWants(transaction, [want]);
    return true;
  });
}

/** Sends the first few of `changes`. One that fails stays in the queue. */
export async function sendWantChanges(
  {database, discogs, secrets}: DiscogsContext,
  connection: Connection,
  changes: WantChange[],
): Promise<void> {
  const {accountId} = connection;
  const user = getDiscogsUser(secrets, connection);
  const priority = changes.length > MAX_CHANGES_PER_STEP ? 'low' : 'normal';
  for (const {releaseId, recordId, previousWant} of changes.slice(
    0,
    MAX_CHANGES_PER_STEP,
  )) {
    const saveState = (state: Want['state']) =>
      saveWantIfConnected(database, connection, {
        accountId,
        releaseId,
        recordId,
        state,
        writtenAt: Date.now(),
      });
    if (!(await saveState('uncertain'))) {
      return;
    }
    try {
      if (recordId === null) {
        await discogs.removeWant(user, releaseId, priority);
        await saveState('removed');
      } else {
        await discogs.addWant(user, releaseId, priority);
        await saveState('present');
      }
    } catch (error) {
      if (isProviderError(error, 'notFound', 'refused')) {
        await saveState('refused');
        continue;
      }
      // These two failures leave Discogs unchanged.
      if (isProviderError(error, 'rateLimited', 'unauthorized')) {
        await saveWantIfConnected(database, connection, previousWant);
      }
      throw error;
    }
  }
}
