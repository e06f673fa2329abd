import {
  getStoredArt,
  saveArtUrls,
  updateReleaseMedia,
} from '../../database/releaseMedia';
import {createStubServer} from '../../dev/testing/stubServer';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {loadArtUrl} from './artLoader';

const ART_ROUTE = 'POST /records/art';

async function createLoader() {
  const server = createStubServer({
    [ART_ROUTE]: ({body}) => ({
      results: body.releaseIds.map(releaseId => ({
        releaseId,
        artUrl: `${releaseId}.jpg`,
      })),
      retryAfterMs: 0,
    }),
  });
  const runtime = await createTestRuntime({services: {fetch: server.fetch}});
  const load = (releaseId, signal = new AbortController().signal) =>
    loadArtUrl(runtime, {releaseId, signal});
  return {server, load, database: runtime.database};
}

it('asks for the visible rows in one request', async () => {
  const {server, load} = await createLoader();

  const urls = await Promise.all([load(1), load(2)]);

  expect(urls).toEqual(['1.jpg', '2.jpg']);
  expect(server.getBodies(ART_ROUTE)).toEqual([
    {releaseIds: [1, 2], isBackground: false},
  ]);
});

it('does not ask for a row that has left the screen', async () => {
  const {server, load} = await createLoader();
  const controller = new AbortController();

  const loads = Promise.allSettled([load(1, controller.signal), load(2)]);
  controller.abort();
  await loads;

  expect(server.getBodies(ART_ROUTE)).toMatchObject([{releaseIds: [2]}]);
});

it('uses a stored URL without a request', async () => {
  const {server, load, database} = await createLoader();
  await database.write(transaction =>
    saveArtUrls(transaction, [{releaseId: 1, artUrl: 'imported.jpg'}]),
  );

  expect(await load(1)).toBe('imported.jpg');
  expect(server.getBodies(ART_ROUTE)).toEqual([]);
});

it('stores the URL that it receives', async () => {
  const {load, database} = await createLoader();

  await load(1);

  expect(await getStoredArt(database.reader, 1)).toMatchObject({
    artUrl: '1.jpg',
  });
});

it('uses a stale URL and refreshes it in the background', async () => {
  const {server, load, database} = await createLoader();
  await database.write(transaction =>
    updateReleaseMedia(transaction, 1, {artUrl: 'old.jpg', artFetchedAt: 1}),
  );

  const [url] = await Promise.all([load(1), load(2)]);

  expect(url).toBe('old.jpg');
  expect(server.getBodies(ART_ROUTE)).toContainEqual({
    releaseIds: [1],
    isBackground: true,
  });
});

it("rejects a postponed release with the server's delay", async () => {
  const {server, load} = await createLoader();
  server.routes[ART_ROUTE] = () => ({results: [], retryAfterMs: 9_000});

  await expect(load(1)).rejects.toMatchObject({retryAfterMs: 9_000});
});
