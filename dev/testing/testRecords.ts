import type {Database} from '../../database/database';
import {addRecords, type RecordDraft} from '../../database/records';
import type {VinylRecord} from '../../database/schema/records';

export function createDraft(fields: Partial<RecordDraft> = {}): RecordDraft {
  return {
    releaseId: null,
    masterId: null,
    artist: 'Nick Drake',
    title: 'Pink Moon',
    label: null,
    catalogNo: null,
    year: null,
    format: null,
    country: null,
    status: 'owned',
    source: 'manual',
    ...fields,
  };
}

export function addTestRecords(
  database: Database,
  ...drafts: Partial<RecordDraft>[]
): Promise<VinylRecord[]> {
  return database.write(transaction =>
    addRecords(transaction, drafts.map(createDraft)),
  );
}
