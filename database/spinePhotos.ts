import {and, isNotNull, isNull} from 'drizzle-orm';
import {v4 as createUuid} from 'uuid';
import type {FileStore} from '../services/files';
import type {Queries} from './database';
import {records} from './schema/records';
import {spineCaptures} from './schema/sweeps';

const PHOTO_DIRECTORY = 'spines';

/** Each photo gets a new name, so a failed write never damages an earlier one. */
export function createSpinePhotoPath(): string {
  return `${PHOTO_DIRECTORY}/${createUuid()}.jpg`;
}

/**
 * Removes the photos that belong to no capture and no undeleted record. Do not
 * call it during a sweep, which writes each photo before its row.
 */
export async function removeUnusedSpinePhotos(
  queries: Queries,
  fileStore: FileStore,
): Promise<void> {
  const storedPaths = await fileStore.listFiles(PHOTO_DIRECTORY);
  // One statement, because Confirm moves paths from captures to records.
  const usedRows = await queries
    .select({path: records.spinePhotoPath})
    .from(records)
    .where(and(isNotNull(records.spinePhotoPath), isNull(records.deletedAt)))
    .unionAll(
      queries.select({path: spineCaptures.photoPath}).from(spineCaptures),
    );
  const usedPaths = new Set(usedRows.map(row => row.path));
  for (const path of storedPaths.filter(
    storedPath => !usedPaths.has(storedPath),
  )) {
    await fileStore.removeFile(path);
  }
}
