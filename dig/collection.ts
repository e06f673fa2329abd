import type {Queries} from '../database/database';
import {addRecords, deleteRecord, restoreRecord} from '../database/records';
import type {RecordStatus} from '../database/schema/records';
import {findOwnership} from '../identification/ownership';
import type {ResultCard} from './types';

export type UndoChange = (transaction: Queries) => Promise<void>;

/** Adds the card's album to the shelf or the wantlist. Owning it ends wanting it. */
export async function addCardRecord(
  transaction: Queries,
  {candidate, evidence}: ResultCard,
  status: RecordStatus,
): Promise<UndoChange> {
  const {wantlistEntries} = await findOwnership(transaction, candidate);
  const removedEntries = status === 'owned' ? wantlistEntries : [];
  for (const entry of removedEntries) {
    await deleteRecord(transaction, entry.id);
  }
  const [record] = await addRecords(transaction, [
    {
      ...candidate.release,
      status,
      source: 'dig',
      barcode: evidence.barcode ?? null,
      isPressingConfirmed: candidate.isPressingConfirmed,
      notes: removedEntries[0]?.notes ?? null,
    },
  ]);
  return async undoTransaction => {
    await deleteRecord(undoTransaction, record.id);
    for (const entry of removedEntries) {
      await restoreRecord(undoTransaction, entry);
    }
  };
}
