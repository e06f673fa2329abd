import type {Queries} from '../database/database';
import {planImport, type ImportDraft} from '../database/recordsImport';
import type {Catalog} from '../recognition/catalog/catalog';
import type {PickedFile} from '../services/files';
import {CsvError} from './csvError';
import {
  parseRecordsCsv,
  type ParsedCsv,
  type ParseOptions,
} from './parseRecords';

export const MAX_FILE_MEGABYTES = 20;

const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
const CATALOG_BATCH_SIZE = 500;

export interface ImportPreview extends ParsedCsv {
  additions: ImportDraft[];
  existingCount: number;
  /** Of the existing records, those that the import adds details to. */
  linkedCount: number;
}

/** Throws `CsvError` for an oversized file, before reading it if possible. */
export async function readCsvFile(file: PickedFile): Promise<string> {
  if (file.byteCount > MAX_FILE_BYTES) {
    throw new CsvError('tooLarge');
  }
  const text = await file.readText();
  // Some Android document providers report no size.
  if (text.length > MAX_FILE_BYTES) {
    throw new CsvError('tooLarge');
  }
  return text;
}

/** Discogs exports lack the master id, by which Dig finds other pressings. */
async function addCatalogFields(
  catalog: Catalog,
  drafts: readonly ImportDraft[],
): Promise<ImportDraft[]> {
  const completedDrafts: ImportDraft[] = [];
  for (let start = 0; start < drafts.length; start += CATALOG_BATCH_SIZE) {
    const batch = drafts.slice(start, start + CATALOG_BATCH_SIZE);
    const releases = await catalog.getReleases(
      batch.flatMap(draft => draft.releaseId ?? []),
    );
    const releasesById = new Map<number | null, (typeof releases)[number]>(
      releases.map(release => [release.releaseId, release]),
    );
    for (const draft of batch) {
      const release = releasesById.get(draft.releaseId);
      completedDrafts.push(
        release === undefined || draft.exportedId !== undefined
          ? draft
          : {
              ...draft,
              masterId: draft.masterId ?? release.masterId,
              country: draft.country ?? release.country,
            },
      );
    }
  }
  return completedDrafts;
}

/** Parses `text` and counts what importing it would add. Writes nothing. */
export async function previewImport(
  queries: Queries,
  catalog: Catalog,
  text: string,
  options?: ParseOptions,
): Promise<ImportPreview> {
  const parsedCsv = parseRecordsCsv(text, options);
  const drafts = await addCatalogFields(catalog, parsedCsv.drafts);
  const {additions, links} = await planImport(queries, drafts);
  return {
    ...parsedCsv,
    drafts,
    additions,
    existingCount: drafts.length - additions.length,
    linkedCount: links.length,
  };
}
