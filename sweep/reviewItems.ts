import type {Queries} from '../database/database';
import type {VinylRecord} from '../database/schema/records';
import type {SpineCandidate, SpineCapture} from '../database/schema/sweeps';
import {getCaptures} from '../database/sweeps';
import {
  findRelatedRecords,
  getAlbumNameKey,
  isCopyOfAlbum,
} from '../identification/ownership';
import {getAlbumKey} from '../recognition/release';

/** Confirm adds the `matched` items only. */
export type ReviewSection = 'unsure' | 'matched' | 'onShelf' | 'skipped';

export interface ReviewItem {
  capture: SpineCapture;
  section: ReviewSection;
  /** The user's records of the selected album. */
  ownedCopies: VinylRecord[];
  wantlistEntries: VinylRecord[];
  /** An earlier spine of this sweep adds the same album. */
  isRepeat: boolean;
}

/** Keeps the parameters of one query far below SQLite's limit of 32,766. */
const LOOKUP_BATCH_SIZE = 100;

/** An imported or typed record has no master id, so its name must do. */
function isCopy(
  record: VinylRecord,
  selection: SpineCandidate,
  nameKey: string,
): boolean {
  return (
    isCopyOfAlbum(record, selection) ||
    (record.masterId === null && record.nameKey === nameKey)
  );
}

function getSection(
  capture: SpineCapture,
  ownedCopies: VinylRecord[],
): ReviewSection {
  if (capture.resolution !== 'matched') {
    return capture.resolution;
  }
  return ownedCopies.length > 0 && !capture.isAnotherCopy
    ? 'onShelf'
    : 'matched';
}

function findCopies(
  {selection}: SpineCapture,
  relatedRecords: VinylRecord[],
): VinylRecord[] {
  if (selection === null) {
    return [];
  }
  const nameKey = getAlbumNameKey(selection);
  return relatedRecords.filter(record => isCopy(record, selection, nameKey));
}

/** Returns the sweep's captures in the order seen, compared with the user's records. */
export async function getReviewItems(
  queries: Queries,
  sweepId: string,
): Promise<ReviewItem[]> {
  const captures = await getCaptures(queries, sweepId);
  const items: ReviewItem[] = [];
  const addedAlbumKeys = new Set<string>();
  for (let start = 0; start < captures.length; start += LOOKUP_BATCH_SIZE) {
    const batch = captures.slice(start, start + LOOKUP_BATCH_SIZE);
    const relatedRecords = await findRelatedRecords(
      queries,
      batch.flatMap(capture => capture.selection ?? []),
    );
    for (const capture of batch) {
      const copies = findCopies(capture, relatedRecords);
      const ownedCopies = copies.filter(record => record.status === 'owned');
      const wantlistEntries = copies.filter(
        record => record.status === 'wanted',
      );
      const section = getSection(capture, ownedCopies);
      let isRepeat = false;
      if (section === 'matched' && capture.selection) {
        const albumKey = getAlbumKey(capture.selection.release);
        isRepeat = addedAlbumKeys.has(albumKey);
        addedAlbumKeys.add(albumKey);
      }
      items.push({capture, section, ownedCopies, wantlistEntries, isRepeat});
    }
  }
  return items;
}

/** The wantlist entries of the albums that the sweep found on the shelf. */
export function getFoundWantlistEntries(
  items: readonly ReviewItem[],
): VinylRecord[] {
  const entries = items
    .filter(item => item.section === 'matched')
    .flatMap(item => item.wantlistEntries);
  return [...new Map(entries.map(entry => [entry.id, entry])).values()];
}

export function countItems(
  items: readonly ReviewItem[],
  section: ReviewSection,
): number {
  return items.filter(item => item.section === section).length;
}
