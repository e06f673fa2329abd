import DataLoader from 'dataloader';
import {ApiError} from '../../api/apiError';
import {getStoredArt} from '../../database/releaseMedia';
import type {AppRuntime} from '../../store/runtime';
import {fetchArtUrls} from '../../sync/fetchArtUrls';

interface ArtRequest {
  releaseId: number;
  /** Aborted when the row leaves the screen. */
  signal: AbortSignal;
}

// Rows that scroll past within this delay are never requested.
const BATCH_DELAY_MS = 250;
const MAX_BATCH_SIZE = 50;

function createLoader(runtime: AppRuntime, isBackground: boolean) {
  return new DataLoader<ArtRequest, string | null>(
    async requests => {
      const releaseIds = requests.flatMap(({releaseId, signal}) =>
        signal.aborted ? [] : releaseId,
      );
      const {results, retryAfterMs} =
        releaseIds.length > 0
          ? await fetchArtUrls(runtime, {releaseIds, isBackground})
          : {results: [], retryAfterMs: 0};
      return requests.map(({releaseId}) => {
        const result = results.find(art => art.releaseId === releaseId);
        return result === undefined
          ? new ApiError('providerBusy', `no art yet for ${releaseId}`, {
              retryAfterMs,
            })
          : result.artUrl;
      });
    },
    {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: dispatch => setTimeout(dispatch, BATCH_DELAY_MS),
    },
  );
}

type ArtLoader = ReturnType<typeof createLoader>;

const loadersByRuntime = new WeakMap<
  AppRuntime,
  {visible: ArtLoader; background: ArtLoader}
>();

function getLoaders(runtime: AppRuntime) {
  const loaders = loadersByRuntime.get(runtime) ?? {
    visible: createLoader(runtime, false),
    background: createLoader(runtime, true),
  };
  loadersByRuntime.set(runtime, loaders);
  return loaders;
}

/** Prefers the stored URL. A stale one is used and refreshed at idle priority. */
export async function loadArtUrl(
  runtime: AppRuntime,
  request: ArtRequest,
): Promise<string | null> {
  const {visible, background} = getLoaders(runtime);
  const storedArt = await getStoredArt(
    runtime.database.reader,
    request.releaseId,
  );
  if (storedArt === null) {
    return visible.load(request);
  }
  if (storedArt.isStale) {
    background.load(request).catch(() => undefined);
  }
  return storedArt.artUrl;
}
