import {getActiveDig} from '../../database/digs';
import {
  findRecordsLackingCover,
  type LinkedRecord,
} from '../../database/learning';
import {addPersonalCover} from '../../database/personalCovers';
import {getStoredArt, updateReleaseMedia} from '../../database/releaseMedia';
import {embedArtwork} from '../../recognition/cover/views';
import {selectIsOnline} from '../../store/connectivity';
import type {AppRuntime} from '../../store/runtime';
import {fetchArtUrls} from '../fetchArtUrls';
import type {BatchResult} from './batchResult';

const BATCH_SIZE = 8;
// Dig needs the cover model for the camera. An older dig was left open.
const MAX_DIG_DURATION_MS = 3 * 60 * 60_000;
const DIG_RETRY_DELAY_MS = 60_000;

/** Resolves to null when the art cannot be downloaded or decoded. */
function embedArt({services, store}: AppRuntime, artUrl: string) {
  const model = {
    embedder: services.coverEmbedder,
    imageProcessor: services.coverImageProcessor,
  };
  return services.imageLoader
    .withRemoteImage(artUrl, frame => embedArtwork(model, frame))
    .catch(error => {
      // Going offline says nothing about this image.
      if (!selectIsOnline(store.getState())) {
        throw error;
      }
      return null;
    });
}

/** Resolves to false when the art URL is not known yet. */
async function learnCover(runtime: AppRuntime, record: LinkedRecord) {
  const {database} = runtime;
  const art = await getStoredArt(database.reader, record.releaseId);
  if (art === null) {
    return false;
  }
  const embedding =
    art.artUrl === null ? null : await embedArt(runtime, art.artUrl);
  await database.write(async transaction => {
    if (embedding === null) {
      await updateReleaseMedia(transaction, record.releaseId, {
        coverFailedAt: Date.now(),
        // A signed URL stops working when the image is edited on Discogs.
        ...(art.artUrl !== null && {artFetchedAt: null}),
      });
    } else {
      await addPersonalCover(transaction, {
        embedding,
        release: record,
        recordId: record.id,
        origin: 'art',
      });
    }
  });
  return true;
}

/** Embeds the art of one batch of records into the personal cover index. */
export async function learnCovers(runtime: AppRuntime): Promise<BatchResult> {
  const {reader} = runtime.database;
  const dig = await getActiveDig(reader);
  if (dig !== null && Date.now() - dig.startedAt < MAX_DIG_DURATION_MS) {
    return {learnedCount: 0, retryAfterMs: DIG_RETRY_DELAY_MS};
  }
  const records = await findRecordsLackingCover(reader, BATCH_SIZE);
  const releaseIds: number[] = [];
  for (const {releaseId} of records) {
    if (!(await getStoredArt(reader, releaseId))?.artUrl) {
      releaseIds.push(releaseId);
    }
  }
  const {retryAfterMs} =
    releaseIds.length === 0
      ? {retryAfterMs: 0}
      : await fetchArtUrls(runtime, {releaseIds, isBackground: true});

  let learnedCount = 0;
  for (const record of records) {
    if (await learnCover(runtime, record)) {
      learnedCount++;
    }
  }
  return {learnedCount, retryAfterMs};
}
