import {isDeepStrictEqual} from 'node:util';
import {getNameKey} from '@riffle/recognition/text/normalize';
import DataLoader from 'dataloader';
import type {Queries} from '../database/database';
import type {DiscogsClient} from '../discogs/discogsClient';
import {isProviderError} from '../providers/providerError';
import type {Requester} from '../providers/rateLimiter';
import {findPreview, type ReleaseName} from './findPreview';
import type {ItunesClient} from './itunesClient';
import {previewCache, releaseCache, type Cache} from './mediaCache';

// PostgreSQL limits an index entry to about 2,700 bytes.
const MAX_KEY_LENGTH = 500;

/**
 * Returns a function that reads through `cache`. Concurrent calls for one id
 * share one load, and those for several ids share one cache query.
 */
function createCachedLoader<Value>(queries: Queries, cache: Cache<Value>) {
  const loads = new Map<
    string,
    {requester: Requester; result: Promise<Value | null>}
  >();

  const cacheReader = new DataLoader(
    async (ids: readonly string[]) => {
      const values = await cache.read(queries, ids);
      return ids.map(id => values.get(id));
    },
    {cache: false},
  );

  async function readThrough(id: string, load: () => Promise<Value | null>) {
    const cachedValue = await cacheReader.load(id);
    if (cachedValue !== undefined) {
      return cachedValue;
    }
    const value = await load();
    await cache.write(queries, new Map([[id, value]]));
    return value;
  }

  return async function getValue(
    id: string,
    requester: Requester,
    load: () => Promise<Value | null>,
  ): Promise<Value | null> {
    const runningLoad = loads.get(id);
    if (runningLoad === undefined) {
      const result = readThrough(id, load).finally(() => loads.delete(id));
      loads.set(id, {requester, result});
      return result;
    }
    try {
      return await runningLoad.result;
    } catch (error) {
      // The limiter may admit this call although it refused the shared one.
      if (
        isProviderError(error, 'rateLimited') &&
        !isDeepStrictEqual(runningLoad.requester, requester)
      ) {
        return getValue(id, requester, load);
      }
      throw error;
    }
  };
}

/** Each method resolves to null when the provider has nothing. */
export function createMediaSource(
  queries: Queries,
  discogs: DiscogsClient,
  itunes: ItunesClient,
) {
  const loadRelease = createCachedLoader(queries, releaseCache);
  const loadPreview = createCachedLoader(queries, previewCache);

  return {
    getRelease: (releaseId: number, requester: Requester) =>
      loadRelease(String(releaseId), requester, async () => {
        try {
          return await discogs.getRelease(releaseId, requester);
        } catch (error) {
          if (isProviderError(error, 'notFound')) {
            return null;
          }
          throw error;
        }
      }),

    // Keyed by name, so that all pressings of an album share one search.
    getPreview: (name: ReleaseName, requester: Requester) =>
      loadPreview(
        getNameKey(name.artist, name.title).slice(0, MAX_KEY_LENGTH),
        requester,
        () => findPreview(itunes, name, requester),
      ),
  };
}
