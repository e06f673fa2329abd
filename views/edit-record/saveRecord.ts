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
 * Correction for the spine text, or for the saved name if there is none.
 */
export async function saveEditedRecord(
  transaction: Queries,
  record: VinylRecord,
  fields: RecordFields,
): Promise<{hasSpineCorrection: boolean}> {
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
  if (!isMatchChanged) {
    return {hasSpineCorrection: false};
  }
  const {releaseId, artist, title} = fields;
  if (record.spineText !== null) {
    await saveCorrection(transaction, record.spineText, {
      releaseId,
      recordId: record.id,
    });
  } else if (releaseId !== null) {
    // The previous name is not a key: it is the correct text of another album.
    await saveCorrection(transaction, `${artist} ${title}`, {
      releaseId,
      recordId: null,
    });
  }
  return {hasSpineCorrection: record.spineText !== null};
}
