import {isNull} from 'drizzle-orm';
import {getNameKey} from '../recognition/text/normalize';
import type {Queries} from './database';
import {
  addRecords,
  updateRecord,
  type RecordChanges,
  type RecordDraft,
} from './records';
import {records, type VinylRecord} from './schema/records';

/** One copy of a release. `exportedId` is set in Riffle's own exports. */
export type ImportDraft = RecordDraft & {exportedId?: string};

export interface ImportPlan {
  additions: RecordDraft[];
  /** Records that the user already has, and what the import adds to each. */
  links: {recordId: string; changes: RecordChanges}[];
  unchangedCount: number;
}

export interface ImportResult {
  added: VinylRecord[];
  linkedCount: number;
  unchangedCount: number;
}

type KeyedDraft = ImportDraft & {importKey: string};

interface MatchRule {
  getDraftKey(draft: KeyedDraft): string | null;
  getRecordKey(record: VinylRecord): string | null;
  isCompatible?(draft: KeyedDraft, record: VinylRecord): boolean;
}

const PERSONAL_COLUMNS = [
  'notes',
  'rating',
  'mediaCondition',
  'sleeveCondition',
  'collectionFolder',
] as const;

function getStatusKey(status: string, value: string | number | null) {
  return value === null ? null : `${status}:${value}`;
}

export function getImportKey({
  status,
  releaseId,
  artist,
  title,
}: Pick<RecordDraft, 'status' | 'releaseId' | 'artist' | 'title'>): string {
  return `${status}:${releaseId ?? `name:${getNameKey(artist, title)}`}`;
}

/** False for two known pressings, and for two distinct masters. */
function canBeSameCopy(draft: KeyedDraft, record: VinylRecord): boolean {
  const hasMasterConflict =
    draft.masterId !== null &&
    record.masterId !== null &&
    draft.masterId !== record.masterId;
  return (
    !hasMasterConflict &&
    !(draft.isPressingConfirmed && record.isPressingConfirmed)
  );
}

// Strongest evidence first.
const MATCH_RULES: readonly MatchRule[] = [
  {
    getDraftKey: draft => draft.exportedId ?? null,
    getRecordKey: record => record.id,
  },
  {
    getDraftKey: draft => draft.importKey,
    getRecordKey: record => record.importKey,
  },
  {
    getDraftKey: draft => getStatusKey(draft.status, draft.releaseId),
    getRecordKey: record => getStatusKey(record.status, record.releaseId),
  },
  {
    getDraftKey: draft => getStatusKey(draft.status, draft.masterId),
    getRecordKey: record => getStatusKey(record.status, record.masterId),
    isCompatible: canBeSameCopy,
  },
  {
    getDraftKey: draft =>
      getStatusKey(draft.status, getNameKey(draft.artist, draft.title)),
    getRecordKey: record => getStatusKey(record.status, record.nameKey),
    isCompatible: canBeSameCopy,
  },
];

/** Pairs drafts and records one to one, so two copies stay two. */
function matchDrafts(
  drafts: readonly KeyedDraft[],
  storedRecords: readonly VinylRecord[],
): Map<KeyedDraft, VinylRecord> {
  const matches = new Map<KeyedDraft, VinylRecord>();
  const unmatchedRecords = new Set(storedRecords);
  for (const {getDraftKey, getRecordKey, isCompatible} of MATCH_RULES) {
    const recordsByKey = new Map<string | null, VinylRecord[]>();
    for (const record of unmatchedRecords) {
      const key = getRecordKey(record);
      const group = recordsByKey.get(key) ?? [];
      group.push(record);
      recordsByKey.set(key, group);
    }
    recordsByKey.delete(null);
    if (recordsByKey.size === 0) {
      continue;
    }
    for (const draft of drafts.filter(entry => !matches.has(entry))) {
      const group = recordsByKey.get(getDraftKey(draft)) ?? [];
      const index = group.findIndex(
        record => isCompatible?.(draft, record) ?? true,
      );
      if (index !== -1) {
        const [record] = group.splice(index, 1);
        matches.set(draft, record);
        unmatchedRecords.delete(record);
      }
    }
  }
  return matches;
}

/** The draft's pressing, for an owned record that only named the album. */
function getPressingChanges(
  draft: KeyedDraft,
  record: VinylRecord,
): RecordChanges {
  const {releaseId, label, catalogNo, year, format, country} = draft;
  const masterId = draft.masterId ?? record.masterId;
  if (record.isPressingConfirmed || !draft.isPressingConfirmed) {
    return {};
  }
  if (record.manuallyCorrected || record.status === 'wanted') {
    return record.releaseId === null ? {releaseId, masterId} : {};
  }
  return {
    releaseId,
    masterId,
    label,
    catalogNo,
    year,
    format,
    country,
    isPressingConfirmed: true,
  };
}

/** What the imported `draft` adds to the `record` that it matches. */
export function getLinkChanges(
  draft: KeyedDraft,
  record: VinylRecord,
): RecordChanges {
  const isMasterLearned =
    record.masterId === null &&
    draft.masterId !== null &&
    draft.releaseId === record.releaseId;
  const masterChanges = isMasterLearned ? {masterId: draft.masterId} : {};
  // Only the first import fills a record, so a value cleared later stays clear.
  if (record.importKey !== null || draft.exportedId === record.id) {
    return masterChanges;
  }
  return {
    ...masterChanges,
    ...getPressingChanges(draft, record),
    ...Object.fromEntries(
      PERSONAL_COLUMNS.map(name => [name, record[name] ?? draft[name] ?? null]),
    ),
    importKey: draft.importKey,
  };
}

/** Works out what `importRecords` would do, without writing. */
export async function planImport(
  queries: Queries,
  drafts: readonly ImportDraft[],
): Promise<ImportPlan> {
  const keyedDrafts = drafts.map(draft => ({
    ...draft,
    importKey: draft.importKey ?? getImportKey(draft),
  }));
  const storedRecords = await queries
    .select()
    .from(records)
    .where(isNull(records.deletedAt));
  const matches = matchDrafts(keyedDrafts, storedRecords);
  const links = [...matches]
    .map(([draft, record]) => ({
      recordId: record.id,
      changes: getLinkChanges(draft, record),
    }))
    .filter(({changes}) => Object.keys(changes).length > 0);
  return {
    additions: keyedDrafts.filter(draft => !matches.has(draft)),
    links,
    unchangedCount: matches.size - links.length,
  };
}

/**
 * Adds the drafts that the user does not have yet. Copies are counted within
 * one call, so `drafts` must hold the whole collection or wantlist.
 */
export async function importRecords(
  transaction: Queries,
  drafts: readonly ImportDraft[],
  onProgress?: (processedCount: number) => void,
): Promise<ImportResult> {
  const {additions, links, unchangedCount} = await planImport(
    transaction,
    drafts,
  );
  for (const {recordId, changes} of links) {
    await updateRecord(transaction, recordId, changes);
  }
  const matchedCount = unchangedCount + links.length;
  const addedDrafts = additions.map(draft => ({
    ...draft,
    isUnpushedImport: true,
  }));
  const added = await addRecords(transaction, addedDrafts, addedCount =>
    onProgress?.(matchedCount + addedCount),
  );
  return {added, linkedCount: links.length, unchangedCount};
}
