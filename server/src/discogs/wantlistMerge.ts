import {getNameKey} from '@riffle/recognition/text/normalize';
import {eq} from 'drizzle-orm';
import type {Queries} from '../database/database';
import {lockSyncState} from '../sync/changes';
import {partitionChanges} from '../sync/partitionChanges';
import {READ_LAG_MS, updateConnection} from './connections';
import type {ListedRecord} from './discogsReplies';
import {discogsListRows, type ListRead, type Want} from './schema';
import {
  applyRecordChanges,
  createAddition,
  createDeletion,
  createLink,
  getRecordIdsByRelease,
  getWantedRecords,
  type WantedRecord,
} from './wantedRecords';
import {deleteWants, getWants, saveWants} from './wants';

/** Returns a function that finds a record of the same album, each at most once. */
function createAlbumMatcher(records: WantedRecord[]) {
  const nameKeys = new Map(
    records.map(record => [
      record,
      getNameKey(record.fields.artist, record.fields.title),
    ]),
  );
  return (listed: ListedRecord): WantedRecord | undefined => {
    const listedNameKey = getNameKey(listed.artist, listed.title);
    for (const [record, nameKey] of nameKeys) {
      const {masterId} = record.fields;
      const isSameAlbum =
        masterId !== null && listed.masterId !== null
          ? masterId === listed.masterId
          : nameKey === listedNameKey;
      if (isSameAlbum) {
        nameKeys.delete(record);
        return record;
      }
    }
    return undefined;
  };
}

/** Plans the records for wants that are new on Discogs. */
function planAdditions(
  accountId: string,
  newWants: ListedRecord[],
  linkableRecords: WantedRecord[],
) {
  const takeSameAlbum = createAlbumMatcher(linkableRecords);
  return newWants.flatMap(listed => {
    const record = takeSameAlbum(listed);
    const change = record ? createLink(record, listed) : createAddition(listed);
    const want = {
      accountId,
      releaseId: listed.releaseId,
      state: 'present' as const,
      recordId: change.id,
      importedRecordId: record ? null : change.id,
    };
    // A want without a record would be queued for removal from Discogs.
    return partitionChanges([change]).rejected.length > 0 ? [] : {change, want};
  });
}

/** False when `read` may predate the server's own write of `want`. */
function isSettled(want: Want, read: ListRead): boolean {
  return (
    want.state !== 'uncertain' && want.writtenAt < read.startedAt - READ_LAG_MS
  );
}

/** Whether the rows of `read` lack a want that Discogs was known to hold. */
export async function hasUnlistedWants(
  queries: Queries,
  read: ListRead,
): Promise<boolean> {
  const wants = await getWants(queries, read.accountId);
  const rows = await queries
    .select({rowId: discogsListRows.rowId})
    .from(discogsListRows)
    .where(eq(discogsListRows.readId, read.id));
  const remoteIds = new Set(rows.map(row => row.rowId));
  return [...wants.values()].some(
    want =>
      want.state === 'present' &&
      isSettled(want, read) &&
      !remoteIds.has(want.releaseId),
  );
}

/**
 * Applies a finished wantlist read to the account's records, as a three-way
 * merge whose base is `discogsWants`. Only an exhaustive read removes records.
 */
export async function mergeWantlist(
  transaction: Queries,
  read: ListRead,
  {isExhaustive}: {isExhaustive: boolean},
): Promise<void> {
  const {accountId} = read;
  await lockSyncState(transaction, accountId);
  const rows = await transaction
    .delete(discogsListRows)
    .where(eq(discogsListRows.readId, read.id))
    .returning();
  const wants = await getWants(transaction, accountId);
  const records = await getWantedRecords(transaction, accountId);
  const remoteIds = new Set<number | null>(rows.map(row => row.rowId));
  const recordIdsByRelease = getRecordIdsByRelease(records);

  const unknownRows = rows.filter(({rowId}) => {
    const want = wants.get(rowId);
    return (
      want === undefined || (want.state !== 'present' && isSettled(want, read))
    );
  });
  const additions = planAdditions(
    accountId,
    unknownRows.flatMap(row =>
      recordIdsByRelease.has(row.rowId) ? [] : (row.record ?? []),
    ),
    records.filter(
      ({fields: {isPressingConfirmed, releaseId}}) =>
        !isPressingConfirmed &&
        !remoteIds.has(releaseId) &&
        (releaseId === null || !wants.has(releaseId)),
    ),
  );
  await saveWants(transaction, [
    ...additions.map(({want}) => want),
    ...unknownRows
      .filter(row => recordIdsByRelease.has(row.rowId))
      .map(row => ({
        accountId,
        releaseId: row.rowId,
        recordId: recordIdsByRelease.get(row.rowId),
        state: 'present' as const,
      })),
  ]);

  const absentWants = [...wants.values()].filter(
    want =>
      isExhaustive &&
      want.state !== 'refused' &&
      isSettled(want, read) &&
      !remoteIds.has(want.releaseId),
  );
  await deleteWants(
    transaction,
    accountId,
    absentWants.map(want => want.releaseId),
  );
  const removedIds = new Set<number | null>(
    absentWants.flatMap(want =>
      want.state === 'present' ? want.releaseId : [],
    ),
  );

  await applyRecordChanges(transaction, accountId, [
    ...additions.map(({change}) => change),
    ...records
      .filter(({fields}) => removedIds.has(fields.releaseId))
      .map(createDeletion),
  ]);
  await updateConnection(transaction, accountId, {wantlistReadAt: Date.now()});
}
