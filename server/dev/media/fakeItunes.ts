import type {CatalogRelease} from '@riffle/recognition/release';
import {normalizeText} from '@riffle/recognition/text/normalize';
import type {FastifyPluginAsync} from 'fastify';
import {PUBLIC_HEADERS, PUBLIC_ROUTE, type FakeTraffic} from './fakeProvider';
import {createPreviewAudio} from './previewAudio';
import {getSampleTracks} from './sampleTracks';

interface FakeItunesOptions {
  getBaseUrl(): string;
  getReleases(): CatalogRelease[];
  traffic: FakeTraffic;
}

/** The iTunes Search API's song search, over the given releases. */
export const fakeItunesRoutes: FastifyPluginAsync<FakeItunesOptions> = async (
  app,
  {getBaseUrl, getReleases, traffic},
) => {
  traffic.attach(app);

  const toSongs = (release: CatalogRelease) =>
    getSampleTracks(release).map((track, index) => ({
      wrapperType: 'track',
      kind: 'song',
      collectionId: release.releaseId,
      artistName: release.artist,
      collectionName: `${release.title} (Remastered)`,
      collectionViewUrl: `${getBaseUrl()}/album/${release.releaseId}`,
      trackName: track.title,
      trackNumber: index + 1,
      previewUrl: `${getBaseUrl()}/previews/${release.releaseId}.wav`,
      collectionPrice: 9.99,
      trackPrice: 1.29,
      currency: 'USD',
    }));

  app.get<{Querystring: {term: string; limit: string}}>(
    '/search',
    PUBLIC_ROUTE,
    ({query}, reply) => {
      const words = normalizeText(query.term).split(' ');
      const results = getReleases()
        .filter(({artist, title}) => {
          const name = normalizeText(`${artist} ${title}`);
          return words.every(word => name.includes(word));
        })
        .flatMap(toSongs)
        .slice(0, Number(query.limit));
      // The real service also labels its JSON as JavaScript.
      reply.type('text/javascript');
      return JSON.stringify({resultCount: results.length, results});
    },
  );

  app.get('/album/:id', PUBLIC_ROUTE, () => 'A fake Apple Music album page.');

  app.get<{Params: {id: string}}>(
    '/previews/:id.wav',
    PUBLIC_ROUTE,
    ({params, headers}, reply) => {
      const file = createPreviewAudio(Number(params.id));
      // AVPlayer plays only from servers that honour byte ranges.
      const [, first, last] = /(\d+)-(\d*)/.exec(headers.range ?? '') ?? [];
      reply.type('audio/wav').headers(PUBLIC_HEADERS);
      if (first === undefined) {
        return file;
      }
      const end = Math.min(Number(last || Infinity), file.length - 1);
      reply
        .code(206)
        .header('content-range', `bytes ${first}-${end}/${file.length}`);
      return file.subarray(Number(first), end + 1);
    },
  );
};
