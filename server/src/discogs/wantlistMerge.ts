import {getNameKey} from '@riffle/recognition/text/normalize';
import {and, eq, sql} from 'drizzle-orm';
import {
  runInTransaction,
  type Database,
  type Queries,
} from '../database/database';
import {applyChanges, lockSyncState} from '../sync/changes';
import type {RecordChange} from '../sync/changeSchema';
import {partitionChanges} from '../sync/partitionChanges';
import {READ_LAG_MS, updateConnection} from './connections';
import type {ListedRecord} from './discogsReplies';
import {
  discogsConnections,
  discogsListRows,
  discogsWants,
  type ListRead,
  type Want,
} from './schema';
import {
  createAddition,
  createDeletion,
  createLink,
  getWantedRecords,
  type WantedRecord,
} from './wantedRecords';
import {getWants, saveWants} from './wantlistQueue';

async function applyRecordChanges(
  transaction: Queries,
  accountId: string,
  changes: RecordChange[],
): Promise<void> {
  if (changes.length > 0) {
    await applyChanges(transaction, accountId, changes);
    await transaction
      .update(discogsConnections)
      .set({wantlistRevision: sql`${discogsConnections.wantlistRevision} + 1`})
      .where(eq(discogsConnections.accountId, accountId));
  }
}

/** Returns a function that hands out each record once, for the same album. */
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
      importedRecordId: record ? null : change.id,
    };
    // A want without a record would be queued for removal from Discogs.
    return partitionChanges([change]).rejected.length > 0 ? [] : {change, want};
  });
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
  const localIds = new Set(records.map(({fields}) => fields.releaseId));

  /** False when the read may predate our own write. */
  const isSettled = (want: Want) =>
    want.state !== 'uncertain' && want.writtenAt < read.startedAt - READ_LAG_MS;

  const unknownRows = rows.filter(({rowId}) => {
    const want = wants.get(rowId);
    return want === undefined || (want.state !== 'present' && isSettled(want));
  });
  const additions = planAdditions(
    accountId,
    unknownRows.flatMap(row =>
      localIds.has(row.rowId) ? [] : (row.record ?? []),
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
      .filter(row => localIds.has(row.rowId))
      .map(row => ({
        accountId,
        releaseId: row.rowId,
        state: 'present' as const,
      })),
  ]);

  const absentWants = [...wants.values()].filter(
    want =>
      isExhaustive &&
      want.state !== 'refused' &&
      isSettled(want) &&
      !remoteIds.has(want.releaseId),
  );
  await transaction
    .delete(discogsWants)
    .where(
      and(
        eq(discogsWants.accountId, accountId),
        sql`${discogsWants.releaseId} = any(${sql.param(absentWants.map(want => want.releaseId))})`,
      ),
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

/**
 * Deletes each untouched record made from a Discogs want when a phone has
 * since pushed its own record of the same release.
 */
export async function deleteDuplicateWants(
  database: Database,
  accountId: string,
): Promise<void> {
  await runInTransaction(database, async transaction => {
    await lockSyncState(transaction, accountId);
    const wants = await getWants(transaction, accountId);
    const records = await getWantedRecords(transaction, accountId);
    const isUntouchedImport = ({id, fields}: WantedRecord) =>
      fields.releaseId !== null &&
      wants.get(fields.releaseId)?.importedRecordId === id &&
      !fields.manuallyCorrected &&
      fields.notes === null;
    const ownReleaseIds = new Set(
      records
        .filter(record => !isUntouchedImport(record))
        .map(({fields}) => fields.releaseId),
    );
    await applyRecordChanges(
      transaction,
      accountId,
      records
        .filter(isUntouchedImport)
        .filter(({fields}) => ownReleaseIds.has(fields.releaseId))
        .map(createDeletion),
    );
  });
}
