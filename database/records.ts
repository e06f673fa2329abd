import {and, eq, isNull} from 'drizzle-orm';
import type {ReleaseFields} from '../recognition/release';
import {
  getNameKey,
  normalizeCatalogNo,
  normalizeText,
} from '../recognition/text/normalize';
import type {Queries} from './database';
import {records, type VinylRecord} from './schema/records';
import {createRowStamp, getDeletionStamp, getNextUpdatedAt} from './syncedRows';
import {upsertRows} from './upsertRows';

type DerivedColumns = Pick<
  VinylRecord,
  'nameKey' | 'searchText' | 'artistSortKey' | 'titleSortKey'
>;

export type RecordChanges = Partial<
  Omit<VinylRecord, keyof DerivedColumns | 'id' | 'updatedAt' | 'deletedAt'>
>;

export type RecordDraft = RecordChanges &
  ReleaseFields &
  Pick<VinylRecord, 'status' | 'source'>;

// Small enough to keep the screen and its progress bar moving.
const INSERT_BATCH_SIZE = 200;

// Changing only these must not queue the record for sync.
const LOCAL_COLUMNS = ['spinePhotoPath', 'spineText'];

// Discogs writes both "The Who" and "Who, The".
const ARTICLE_PATTERN = /^the | the$/;

export function getDerivedColumns(
  fields: Pick<ReleaseFields, 'artist' | 'title' | 'label' | 'catalogNo'>,
): DerivedColumns {
  const artist = normalizeText(fields.artist);
  const title = normalizeText(fields.title);
  const searchTerms = new Set([
    artist,
    title,
    normalizeText(fields.label ?? ''),
    normalizeText(fields.catalogNo ?? ''),
    // The forms without spaces let "acdc" and "srk6095" match.
    artist.replaceAll(' ', ''),
    title.replaceAll(' ', ''),
    ...(fields.catalogNo ?? '').split(',').map(normalizeCatalogNo),
  ]);
  return {
    nameKey: getNameKey(fields.artist, fields.title),
    searchText: ` ${[...searchTerms].join(' ').toLowerCase()}`,
    artistSortKey: artist.replace(ARTICLE_PATTERN, ''),
    titleSortKey: title,
  };
}

function createRecord(draft: RecordDraft): VinylRecord {
  const stamp = createRowStamp();
  return {
    ...stamp,
    ...getDerivedColumns(draft),
    createdAt: draft.createdAt ?? stamp.createdAt,
    deletedAt: null,
    releaseId: draft.releaseId,
    masterId: draft.masterId,
    artist: draft.artist,
    title: draft.title,
    label: draft.label,
    catalogNo: draft.catalogNo,
    year: draft.year,
    format: draft.format,
    country: draft.country,
    status: draft.status,
    source: draft.source,
    barcode: draft.barcode ?? null,
    confidence: draft.confidence ?? 1,
    manuallyCorrected: draft.manuallyCorrected ?? false,
    isPressingConfirmed: draft.isPressingConfirmed ?? false,
    notes: draft.notes ?? null,
    rating: draft.rating ?? null,
    mediaCondition: draft.mediaCondition ?? null,
    sleeveCondition: draft.sleeveCondition ?? null,
    collectionFolder: draft.collectionFolder ?? null,
    importKey: draft.importKey ?? null,
    spinePhotoPath: draft.spinePhotoPath ?? null,
    spineText: draft.spineText ?? null,
    isUnpushedImport: draft.isUnpushedImport ?? false,
  };
}

/** Resolves to the new records, in the order of `drafts`. */
export async function addRecords(
  transaction: Queries,
  drafts: readonly RecordDraft[],
  onProgress?: (addedCount: number) => void,
): Promise<VinylRecord[]> {
  const addedRecords: VinylRecord[] = [];
  for (let start = 0; start < drafts.length; start += INSERT_BATCH_SIZE) {
    const batch = drafts
      .slice(start, start + INSERT_BATCH_SIZE)
      .map(createRecord);
    await upsertRows(transaction, records, batch);
    addedRecords.push(...batch);
    onProgress?.(addedRecords.length);
  }
  return addedRecords;
}

/** Resolves to null for a missing or deleted record. */
export async function getRecord(
  queries: Queries,
  id: string,
): Promise<VinylRecord | null> {
  const [record] = await queries
    .select()
    .from(records)
    .where(and(eq(records.id, id), isNull(records.deletedAt)));
  return record ?? null;
}

/** Resolves to the updated record, or to null for a missing or deleted one. */
export async function updateRecord(
  transaction: Queries,
  id: string,
  changes: RecordChanges,
): Promise<VinylRecord | null> {
  const record = await getRecord(transaction, id);
  if (record === null) {
    return null;
  }
  const hasSyncedChange = Object.keys(changes).some(
    column => !LOCAL_COLUMNS.includes(column),
  );
  const [updatedRecord] = await transaction
    .update(records)
    .set({
      ...changes,
      ...getDerivedColumns({...record, ...changes}),
      ...(hasSyncedChange && {
        updatedAt: getNextUpdatedAt(records),
        isUnpushedImport: false,
      }),
    })
    .where(eq(records.id, id))
    .returning();
  return updatedRecord;
}

/** Resolves to the deleted row, or to null for a missing or deleted record. */
export async function deleteRecord(
  transaction: Queries,
  id: string,
): Promise<VinylRecord | null> {
  const [deletedRecord] = await transaction
    .update(records)
    .set(getDeletionStamp(records))
    .where(and(eq(records.id, id), isNull(records.deletedAt)))
    .returning();
  return deletedRecord ?? null;
}

/** Takes the result of `deleteRecord`. Works after sync has purged the row. */
export async function restoreRecord(
  transaction: Queries,
  deletedRecord: VinylRecord,
): Promise<void> {
  // The restored row must be newer than the deletion to win in sync.
  const updatedAt = Math.max(Date.now(), deletedRecord.updatedAt + 1);
  await transaction
    .insert(records)
    .values({...deletedRecord, deletedAt: null, updatedAt})
    .onConflictDoUpdate({
      target: records.id,
      set: {deletedAt: null, updatedAt: getNextUpdatedAt(records)},
    });
}
