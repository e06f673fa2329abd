import {readData} from '../../api/client';
import {
  fillIdentifiers,
  findRecordsLackingIdentifiers,
} from '../../database/learning';
import type {AppRuntime} from '../../store/runtime';
import type {BatchResult} from './batchResult';

const BATCH_SIZE = 50;

/** Fills one batch of master ids and barcodes, from the catalog where it can. */
export async function learnIdentifiers(
  {api, catalog, database}: AppRuntime,
  signal: AbortSignal,
): Promise<BatchResult> {
  const records = await findRecordsLackingIdentifiers(
    database.reader,
    BATCH_SIZE,
  );
  if (records.length === 0) {
    return {learnedCount: 0, retryAfterMs: 0};
  }
  const releaseIds = records.map(record => record.releaseId);
  const catalogReleases = await catalog.getReleases(releaseIds);
  const unknownIds = releaseIds.filter(
    id => !catalogReleases.some(release => release.releaseId === id),
  );
  const {results, retryAfterMs} =
    unknownIds.length === 0
      ? {results: [], retryAfterMs: 0}
      : await readData(
          api.anonymous.POST('/records/identifiers', {
            body: {releaseIds: unknownIds},
            signal,
          }),
        );
  const releases = [...catalogReleases, ...results];
  await database.write(async transaction => {
    for (const release of releases) {
      await fillIdentifiers(transaction, release);
    }
  });
  return {learnedCount: releases.length, retryAfterMs};
}
