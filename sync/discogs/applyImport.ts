import {readData} from '../../api/client';
import {importRecords} from '../../database/recordsImport';
import {saveArtUrls} from '../../database/releaseMedia';
import type {CollectionImport, ImportSummary} from '../../store/discogs';
import type {AppRuntime} from '../../store/runtime';

async function downloadCopies(
  {api}: AppRuntime,
  importId: string,
  signal: AbortSignal,
) {
  const getPage = (cursor: number) =>
    readData(
      api.bearer.GET('/discogs/imports/{importId}/records', {
        params: {path: {importId}, query: {cursor}},
        signal,
      }),
    );
  let page = await getPage(0);
  const copies = page.records;
  while (page.nextCursor !== null) {
    page = await getPage(page.nextCursor);
    copies.push(...page.records);
  }
  return copies;
}

/** Merges a finished import into the shelf, all or nothing. It is idempotent. */
export async function applyImport(
  runtime: AppRuntime,
  {id, readCount, totalCount}: CollectionImport,
  signal: AbortSignal,
): Promise<ImportSummary> {
  const copies = await downloadCopies(runtime, id, signal);
  const {added} = await runtime.database.write(async transaction => {
    await saveArtUrls(transaction, copies);
    return importRecords(
      transaction,
      copies.map(copy => ({
        ...copy,
        createdAt: copy.addedAt ?? undefined,
        country: null,
        status: 'owned',
        source: 'import',
        isPressingConfirmed: true,
      })),
    );
  });
  return {
    addedCount: added.length,
    knownCount: copies.length - added.length,
    missedCount: Math.max(0, (totalCount ?? 0) - readCount),
  };
}
