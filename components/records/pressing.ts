import type {VinylRecord} from '../../database/schema/records';

/** True when the label, number and year come from an arbitrary pressing of the album. */
export function isPressingUnknown(record: VinylRecord): boolean {
  return record.releaseId !== null && !record.isPressingConfirmed;
}
