import {removeUnusedSpinePhotos} from '../database/spinePhotos';
import type {AppRuntime} from '../store/runtime';

/**
 * Removes the photos of deleted and purged records, and any that a killed sweep
 * left behind. It runs at launch, when no deletion can still be undone.
 */
export function startSpinePhotoCleanup({
  database,
  services,
}: AppRuntime): () => void {
  removeUnusedSpinePhotos(database.reader, services.fileStore).catch(
    console.warn,
  );
  return () => undefined;
}
