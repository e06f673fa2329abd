import {saveCorrection} from '../../database/corrections';
import type {Queries} from '../../database/database';
import {addRecords, restoreRecord, updateRecord} from '../../database/records';
import type {RecordStatus, VinylRecord} from '../../database/schema/records';
import {getNameKey} from '../../recognition/text/normalize';
import type {RecordFields} from './formValues';

const RELEASE_COLUMNS = [
  'releaseId',
  'artist',
  'title',
  'label',
  'catalogNo',
  'year',
  'format',
  'country',
] as const;

export async function saveNewRecord(
  transaction: Queries,
  fields: RecordFields,
  status: RecordStatus,
): Promise<void> {
  await addRecords(transaction, [
    {...fields, status, source: 'manual', manuallyCorrected: true},
  ]);
}

/**
 * Writes the fields that differ from `record`, as it was when the form opened,
 * so that a change synced since then survives. A changed match also becomes a
 * Correction for the text on the spine.
 */
export async function saveEditedRecord(
  transaction: Queries,
  record: VinylRecord,
  fields: RecordFields,
): Promise<{hasCorrection: boolean}> {
  const isMatchChanged =
    fields.releaseId !== record.releaseId ||
    (fields.releaseId === null &&
      getNameKey(fields.artist, fields.title) !== record.nameKey);
  const changes = {
    ...Object.fromEntries(
      Object.entries(fields).filter(
        ([name, value]) => value !== record[name as keyof RecordFields],
      ),
    ),
    ...(RELEASE_COLUMNS.some(name => fields[name] !== record[name]) && {
      manuallyCorrected: true,
    }),
    ...(isMatchChanged && {confidence: 1}),
  };
  if ((await updateRecord(transaction, record.id, changes)) === null) {
    // Another phone deleted the record meanwhile, and the later write wins.
    await restoreRecord(transaction, record);
    await updateRecord(transaction, record.id, changes);
  }
  if (!isMatchChanged || record.spineText === null) {
    return {hasCorrection: false};
  }
  await saveCorrection(transaction, record.spineText, {
    releaseId: fields.releaseId,
    recordId: record.id,
  });
  return {hasCorrection: true};
}
