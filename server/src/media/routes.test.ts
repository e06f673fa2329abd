import {createTestApp} from '../../dev/testing/testApp';
import {setUpTestDatabase} from '../../dev/testing/testDatabase';
import {
  createTestRelease,
  MAX_TEST_RELEASE_ID,
  startTestProviders,
  TEST_BARCODE,
} from '../../dev/testing/testProviders';
import {listedArtCache} from './mediaCache';
import {mediaRoutes} from './routes';
import {mediaCache} from './schema';

const database = setUpTestDatabase();

const ANY_REQUEST = /./;
const CLIENT_ADDRESS = '192.0.2.1';

async function startMediaApp({catalogIds = [1], requestsPerMinute} = {}) {
  const providers = await startTestProviders(database, requestsPerMinute);
  const app = await createTestApp(database);
  const catalog = {
    getReleases: async ids =>
      ids.filter(id => catalogIds.includes(id)).map(createTestRelease),
  };
  app.register(mediaRoutes, {...providers.clients, catalog});
  const postJson = async (url, body) =>
    (
      await app.inject({
        method: 'POST',
        url,
        body,
        remoteAddress: CLIENT_ADDRESS,
      })
    ).json();
  return {
    ...providers,
    getMedia: async (releaseId = 1, remoteAddress = CLIENT_ADDRESS) =>
      (
        await app.inject({url: `/records/${releaseId}/media`, remoteAddress})
      ).json(),
    getArt: (releaseIds, isBackground = false) =>
      postJson('/records/art', {releaseIds, isBackground}),
    getIdentifiers: releaseIds =>
      postJson('/records/identifiers', {releaseIds}),
  };
}

describe('GET /records/:releaseId/media', () => {
  it('returns art, tracklist and preview without an account', async () => {
    const {getMedia} = await startMediaApp();

    const media = await getMedia();

    expect(media.artUrl).toBe('https://images.test/1.jpg');
    expect(media.tracklist.at(-1).subTracks).toHaveLength(2);
    expect(media.preview.previewUrl).toBe('https://itunes.test/previews/1.wav');
  });

  it('neither sends nor stores a price', async () => {
    const {getMedia} = await startMediaApp();

    const media = await getMedia();

    const text = JSON.stringify([
      media,
      await database.select().from(mediaCache),
    ]);
    expect(text).not.toMatch(/price|for_sale|currency/i);
  });

  it('merges concurrent requests', async () => {
    const {getMedia, discogsTraffic, itunesTraffic} = await startMediaApp();

    await Promise.all([getMedia(), getMedia(), getMedia()]);

    expect(discogsTraffic.getRequests(ANY_REQUEST)).toHaveLength(1);
    expect(itunesTraffic.getRequests(ANY_REQUEST)).toHaveLength(1);
  });

  it.each([
    [4, 1],
    [5, 2],
  ])(
    'after %i hours has asked Discogs %i times',
    async (hours, expectedCount) => {
      const {getMedia, discogsTraffic} = await startMediaApp();
      await getMedia();
      vi.setSystemTime(Date.now() + hours * 3_600_000);

      await getMedia();

      expect(discogsTraffic.getRequests(ANY_REQUEST)).toHaveLength(
        expectedCount,
      );
    },
  );

  it('keeps the preview when Discogs fails', async () => {
    const {getMedia, discogsTraffic} = await startMediaApp();
    discogsTraffic.failOnce({pattern: ANY_REQUEST, status: 502});

    expect(await getMedia()).toMatchObject({
      discogsStatus: 'unavailable',
      previewStatus: 'found',
    });
  });

  it.each([403, 429, 500])(
    'keeps the tracklist when iTunes replies %i',
    async status => {
      const {getMedia, itunesTraffic} = await startMediaApp();
      itunesTraffic.failOnce({pattern: ANY_REQUEST, status});

      expect(await getMedia()).toMatchObject({
        discogsStatus: 'found',
        previewStatus: 'unavailable',
      });
    },
  );

  it('does not cache a failure', async () => {
    const {getMedia, discogsTraffic} = await startMediaApp();
    discogsTraffic.failOnce({pattern: ANY_REQUEST, status: 502});
    await getMedia();

    expect((await getMedia()).discogsStatus).toBe('found');
  });

  it('stops calling iTunes once it throttles', async () => {
    const {getMedia, itunesTraffic} = await startMediaApp();
    itunesTraffic.requestsPerMinute = 1;

    await getMedia(1);
    await getMedia(2);
    await getMedia(3);

    expect(itunesTraffic.getRequests(ANY_REQUEST)).toHaveLength(2);
  });

  it("searches with Discogs's name when the catalog lacks the release", async () => {
    const {getMedia} = await startMediaApp({catalogIds: []});

    expect((await getMedia()).previewStatus).toBe('found');
  });

  it('remembers that an album has no preview', async () => {
    const {getMedia, itunesTraffic} = await startMediaApp();
    await getMedia(2);

    expect(await getMedia(2)).toMatchObject({
      previewStatus: 'notFound',
      preview: null,
    });
    expect(itunesTraffic.getRequests(ANY_REQUEST)).toHaveLength(1);
  });

  it('reports a release that Discogs does not have', async () => {
    const {getMedia} = await startMediaApp();

    expect((await getMedia(MAX_TEST_RELEASE_ID + 1)).discogsStatus).toBe(
      'notFound',
    );
  });

  it("serves another client after one has requested a minute's quota", async () => {
    const {getMedia} = await startMediaApp({requestsPerMinute: 4});
    await Promise.all([2, 3, 4, 5].map(releaseId => getMedia(releaseId)));

    expect(await getMedia(1, '192.0.2.2')).toMatchObject({
      discogsStatus: 'found',
      previewStatus: 'found',
    });
  });

  it.each(['0', 'abc', '99999999999'])(
    'refuses the release id %s',
    async id => {
      const {getMedia} = await startMediaApp();

      expect((await getMedia(id)).code).toBe('invalidRequest');
    },
  );
});

describe('POST /records/art', () => {
  it('does not call iTunes', async () => {
    const {getArt, itunesTraffic} = await startMediaApp();

    const {results} = await getArt([1]);

    expect(results).toEqual([
      {releaseId: 1, artUrl: 'https://images.test/1.jpg'},
    ]);
    expect(itunesTraffic.getRequests(ANY_REQUEST)).toEqual([]);
  });

  it('uses the URL that an import brought', async () => {
    const {getArt, discogsTraffic} = await startMediaApp();
    await listedArtCache.write(database, new Map([['1', 'listed.jpg']]));

    expect((await getArt([1])).results[0].artUrl).toBe('listed.jpg');
    expect(discogsTraffic.getRequests(ANY_REQUEST)).toEqual([]);
  });

  it.each([
    [false, 4],
    [true, 2],
  ])(
    'with isBackground %s takes %i of 10 slots and postpones the rest',
    async (isBackground, expectedCount) => {
      const {getArt} = await startMediaApp({requestsPerMinute: 10});

      const {results, retryAfterMs} = await getArt(
        [1, 2, 3, 4, 5, 6],
        isBackground,
      );

      expect(results).toHaveLength(expectedCount);
      expect(retryAfterMs).toBeGreaterThan(0);
    },
  );

  it('leaves a slot for a record that the user opens', async () => {
    const {getArt, getMedia} = await startMediaApp({requestsPerMinute: 10});
    await getArt([2, 3, 4, 5, 6, 7]);

    const [, media] = await Promise.all([getArt([1]), getMedia(1)]);

    expect(media.discogsStatus).toBe('found');
  });

  it('refuses more than 50 ids', async () => {
    const {getArt} = await startMediaApp();

    const reply = await getArt(
      Array.from({length: 51}, (_, index) => index + 1),
    );

    expect(reply.code).toBe('invalidRequest');
  });
});

describe('POST /records/identifiers', () => {
  it('asks Discogs only for releases that the catalog lacks', async () => {
    const {getIdentifiers, discogsTraffic} = await startMediaApp();

    const {results} = await getIdentifiers([1, 2]);

    expect(results).toEqual([
      {releaseId: 1, masterId: 100_001, barcodes: [TEST_BARCODE]},
      {releaseId: 2, masterId: 100_002, barcodes: [TEST_BARCODE]},
    ]);
    expect(discogsTraffic.getRequests(ANY_REQUEST)).toEqual([
      'GET /discogs/releases/2',
    ]);
  });
});
