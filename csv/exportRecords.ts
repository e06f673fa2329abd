import {format} from 'date-fns';
import Papa from 'papaparse';
import type {Database} from '../database/database';
import {listRecords} from '../database/recordsList';
import type {RecordStatus, VinylRecord} from '../database/schema/records';
import type {Sharing} from '../services/files';
import {COLUMN_HEADERS, COLUMN_NAMES, ESCAPED_TEXT_PATTERN} from './columns';

// Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';
const FILE_NAME_PREFIXES = {owned: 'riffle-shelf', wanted: 'riffle-wantlist'};

function getRowValues(record: VinylRecord) {
  const values = {
    ...record,
    createdAt: format(record.createdAt, 'yyyy-MM-dd HH:mm:ss'),
    isPressingConfirmed: record.isPressingConfirmed ? 'yes' : 'no',
    manuallyCorrected: record.manuallyCorrected ? 'yes' : 'no',
  };
  return COLUMN_NAMES.map(name => values[name]);
}

export function formatRecordsCsv(records: readonly VinylRecord[]): string {
  const csv = Papa.unparse(
    {fields: Object.values(COLUMN_HEADERS), data: records.map(getRowValues)},
    {escapeFormulae: ESCAPED_TEXT_PATTERN},
  );
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

/**
 * Opens the share sheet with the shelf or the wantlist, unless it is empty.
 * Resolves to the number of records.
 */
export async function shareRecordsCsv(
  runtime: {database: Database; services: {sharing: Sharing}},
  status: RecordStatus,
): Promise<number> {
  const records = await listRecords(runtime.database.reader, {
    status,
    sort: 'artist',
    offset: 0,
    limit: Number.MAX_SAFE_INTEGER,
  });
  if (records.length > 0) {
    await runtime.services.sharing.shareCsvFile(
      `${FILE_NAME_PREFIXES[status]}-${format(Date.now(), 'yyyy-MM-dd')}.csv`,
      formatRecordsCsv(records),
    );
  }
  return records.length;
}
