import type {FastifyPluginAsyncTypebox} from '@fastify/type-provider-typebox';
import type {CatalogRelease} from '@riffle/recognition/release';
import type {FastifyRequest} from 'fastify';
import {Type} from 'typebox';
import {
  NullableInteger,
  NullableText,
  ReleaseParameters,
} from '../commonSchemas';
import type {DiscogsClient} from '../discogs/discogsClient';
import {MINUTE_MS} from '../durations';
import {addPeriodicTask} from '../periodicTask';
import {isProviderError, ProviderError} from '../providers/providerError';
import type {Priority, Requester} from '../providers/rateLimiter';
import {getClientKey} from '../rate-limit/rateLimit';
import {createBatchReply, MediaReply, ReleaseIdBatch} from './apiSchemas';
import type {ItunesClient} from './itunesClient';
import {deleteExpiredMedia, listedArtCache} from './mediaCache';
import {createMediaSource} from './mediaSource';

export interface MediaOptions {
  discogs: DiscogsClient;
  itunes: ItunesClient;
  catalog: {getReleases(releaseIds: number[]): Promise<CatalogRelease[]>};
}

const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;
const OUTAGE_RETRY_DELAY_MS = 30_000;

function getProviderStatus(result: object | null) {
  if (result instanceof ProviderError) {
    return 'unavailable' as const;
  }
  return result === null ? ('notFound' as const) : ('found' as const);
}

function getRequester(request: FastifyRequest, priority: Priority): Requester {
  return {priority, clientKey: getClientKey(request)};
}

export const mediaRoutes: FastifyPluginAsyncTypebox<MediaOptions> = async (
  app,
  {discogs, itunes, catalog},
) => {
  const source = createMediaSource(app.database, discogs, itunes);
  addPeriodicTask(app, CLEANUP_INTERVAL_MS, () =>
    deleteExpiredMedia(app.database),
  );

  /** Turns a provider's failure into a value, so that other results survive. */
  function captureProviderError(error: unknown): ProviderError {
    if (!isProviderError(error)) {
      throw error;
    }
    if (error.failure !== 'rateLimited') {
      app.log.warn({err: error}, 'media provider failed');
    }
    return error;
  }

  async function loadBatch<Result>(
    releaseIds: number[],
    load: (releaseId: number) => Promise<Result>,
  ) {
    const results: Result[] = [];
    let retryAfterMs = 0;
    await Promise.all(
      [...new Set(releaseIds)].map(async releaseId => {
        const result = await load(releaseId).catch(captureProviderError);
        if (result instanceof ProviderError) {
          const delayMs = result.retryAfterMs || OUTAGE_RETRY_DELAY_MS;
          retryAfterMs = Math.max(retryAfterMs, delayMs);
        } else {
          results.push(result);
        }
      }),
    );
    return {results, retryAfterMs};
  }

  app.get(
    '/records/:releaseId/media',
    {
      config: {rateLimit: {max: 60}},
      schema: {
        summary: 'Returns the art URL, tracklist and preview of a release',
        params: ReleaseParameters,
        response: {200: MediaReply},
      },
    },
    async request => {
      const {releaseId} = request.params;
      const requester = getRequester(request, 'high');
      const catalogRelease = (await catalog.getReleases([releaseId])).at(0);
      const releaseLoad = source.getRelease(releaseId, requester);
      const loadPreview = async () => {
        // With the catalog's name, the preview does not depend on Discogs.
        const name = catalogRelease ?? (await releaseLoad);
        return name && source.getPreview(name, requester);
      };
      const [release, preview] = await Promise.all([
        releaseLoad.catch(captureProviderError),
        loadPreview().catch(captureProviderError),
      ]);
      const foundRelease = release instanceof ProviderError ? null : release;
      return {
        discogsStatus: getProviderStatus(release),
        artUrl: foundRelease?.artUrl ?? null,
        tracklist: foundRelease?.tracklist ?? [],
        previewStatus: getProviderStatus(preview),
        preview: preview instanceof ProviderError ? null : preview,
      };
    },
  );

  app.post(
    '/records/art',
    {
      schema: {
        summary: 'Returns the art URLs of releases, without calling iTunes',
        body: Type.Object({
          releaseIds: ReleaseIdBatch,
          isBackground: Type.Boolean(),
        }),
        response: {
          200: createBatchReply(
            Type.Object({releaseId: Type.Integer(), artUrl: NullableText}),
          ),
        },
      },
    },
    async request => {
      const {releaseIds, isBackground} = request.body;
      const requester = getRequester(request, isBackground ? 'idle' : 'normal');
      const listedUrls = await listedArtCache.read(
        app.database,
        releaseIds.map(String),
      );
      return loadBatch(releaseIds, async releaseId => {
        const listedUrl = listedUrls.get(String(releaseId));
        if (listedUrl !== undefined) {
          return {releaseId, artUrl: listedUrl};
        }
        const release = await source.getRelease(releaseId, requester);
        return {releaseId, artUrl: release?.artUrl ?? null};
      });
    },
  );

  app.post(
    '/records/identifiers',
    {
      schema: {
        summary: 'Returns the master ids and barcodes of releases',
        body: Type.Object({releaseIds: ReleaseIdBatch}),
        response: {
          200: createBatchReply(
            Type.Object({
              releaseId: Type.Integer(),
              masterId: NullableInteger,
              barcodes: Type.Array(Type.String()),
            }),
          ),
        },
      },
    },
    async request => {
      const {releaseIds} = request.body;
      const requester = getRequester(request, 'idle');
      const catalogReleases = await catalog.getReleases(releaseIds);
      return loadBatch(releaseIds, async releaseId => {
        const release =
          catalogReleases.find(known => known.releaseId === releaseId) ??
          (await source.getRelease(releaseId, requester));
        return {
          releaseId,
          masterId: release?.masterId ?? null,
          barcodes: release?.barcodes ?? [],
        };
      });
    },
  );
};
