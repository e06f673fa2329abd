import {runInTransaction, type Database} from '../database/database';
import {lockSyncState} from '../sync/changes';
import {
  applyRecordChanges,
  createDeletion,
  getWantedRecords,
  type WantedRecord,
} from './wantedRecords';
import {getWants} from './wants';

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
