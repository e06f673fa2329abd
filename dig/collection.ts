import type {Queries} from '../database/database';
import {addRecords, deleteRecord, restoreRecord} from '../database/records';
import type {RecordStatus} from '../database/schema/records';
import {findOwnership} from '../identification/ownership';
import type {Album, Ownership} from '../identification/types';
import {getPressingVerdict} from './pressing';
import type {ResultCard} from './types';

type UndoChange = (transaction: Queries) => Promise<void>;

/** An owned album can be added again when it is also wanted, or is another pressing. */
export function canAddRecord(
  album: Album,
  ownership: Ownership,
  status: RecordStatus,
): boolean {
  if (status === 'wanted') {
    return ownership.outcome === 'new';
  }
  return (
    ownership.outcome !== 'owned' ||
    ownership.wantlistEntries.length > 0 ||
    getPressingVerdict(album, ownership) === 'different'
  );
}

/**
 * Adds the card's album to the shelf or the wantlist. Owning it ends wanting it.
 * Resolves to null when it is already there.
 */
export async function addCardRecord(
  transaction: Queries,
  {candidate, evidence}: ResultCard,
  status: RecordStatus,
): Promise<UndoChange | null> {
  const ownership = await findOwnership(transaction, candidate);
  if (!canAddRecord(candidate, ownership, status)) {
    return null;
  }
  const removedEntries = ownership.wantlistEntries;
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
