import {startDig} from '../../database/digs';
import {getRecord} from '../../database/records';
import {saveArtUrls} from '../../database/releaseMedia';
import {personalCovers} from '../../database/schema/personalCovers';
import {createStubServer} from '../../dev/testing/stubServer';
import {createTestEmbedding} from '../../dev/testing/testEmbeddings';
import {addTestRecords} from '../../dev/testing/testRecords';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {setOnline} from '../../store/connectivity';
import {startLearning} from './startLearning';

const ART_ROUTE = 'POST /records/art';
const IDENTIFIERS_ROUTE = 'POST /records/identifiers';
const BARCODE = '5012394144777';

let stopTask;

beforeEach(() =>
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']}),
);
afterEach(() => {
  stopTask();
  jest.useRealTimers();
});

const createBatchHandler =
  createResult =>
  ({body}) => ({
    results: body.releaseIds.map(releaseId => ({
      releaseId,
      ...createResult(releaseId),
    })),
    retryAfterMs: 0,
  });

async function createLearner(drafts, options) {
  const server = createStubServer({
    [ART_ROUTE]: createBatchHandler(releaseId => ({
      artUrl: `${releaseId}.jpg`,
    })),
    [IDENTIFIERS_ROUTE]: createBatchHandler(() => ({
      masterId: 10,
      barcodes: [BARCODE],
    })),
  });
  const withRemoteImage = jest.fn(async () => createTestEmbedding(1));
  const runtime = await createTestRuntime({
    isOnline: true,
    services: {fetch: server.fetch, imageLoader: {withRemoteImage}},
    ...options,
  });
  const [record] = await addTestRecords(runtime.database, ...drafts);
  const {reader} = runtime.database;
  stopTask = undefined;
  return {
    ...runtime,
    server,
    record,
    withRemoteImage,
    async runFor(durationMs = 10_000) {
      stopTask ??= startLearning(runtime);
      await jest.advanceTimersByTimeAsync(durationMs);
    },
    reloadRecord: () => getRecord(reader, record.id),
    listCovers: () => reader.select().from(personalCovers),
    listImageUrls: () => withRemoteImage.mock.calls.map(([url]) => url),
  };
}

describe('covers', () => {
  it('are learned once for each release', async () => {
    const {runFor, listCovers} = await createLearner([
      {releaseId: 1},
      {releaseId: 1},
      {releaseId: null},
    ]);

    await runFor();

    expect(await listCovers()).toMatchObject([{releaseId: 1, origin: 'art'}]);
  });

  it('are learned for wanted records before owned ones', async () => {
    const {runFor, listImageUrls} = await createLearner([
      {releaseId: 1, createdAt: 3},
      {releaseId: 2, createdAt: 2, status: 'wanted'},
      {releaseId: 3, createdAt: 1},
    ]);

    await runFor();

    expect(listImageUrls()).toEqual(['2.jpg', '1.jpg', '3.jpg']);
  });

  it('are learned beyond the first batch', async () => {
    const drafts = Array.from({length: 20}, (_, index) => ({
      releaseId: index + 1,
    }));
    const {runFor, listCovers} = await createLearner(drafts);

    await runFor();

    expect(await listCovers()).toHaveLength(20);
  });

  it('are learned for a record that is added later', async () => {
    const {runFor, database, listImageUrls} = await createLearner([]);
    await runFor();

    await addTestRecords(database, {releaseId: 1});
    await runFor();

    expect(listImageUrls()).toEqual(['1.jpg']);
  });

  it("use an import's art URL without a request", async () => {
    const {runFor, database, server, listImageUrls} = await createLearner([
      {releaseId: 1},
    ]);
    await database.write(transaction =>
      saveArtUrls(transaction, [{releaseId: 1, artUrl: 'imported.jpg'}]),
    );

    await runFor();

    expect(listImageUrls()).toEqual(['imported.jpg']);
    expect(server.getBodies(ART_ROUTE)).toEqual([]);
  });

  it('are not blocked by one image that fails', async () => {
    const {runFor, withRemoteImage, listCovers} = await createLearner([
      {releaseId: 1, status: 'wanted'},
      {releaseId: 2},
    ]);
    withRemoteImage.mockRejectedValueOnce(new Error('status 404'));

    await runFor();

    expect(await listCovers()).toMatchObject([{releaseId: 2}]);
  });

  it('wait for the delay that the server gives', async () => {
    const {runFor, server} = await createLearner([{releaseId: 1}]);
    server.routes[ART_ROUTE] = () => ({results: [], retryAfterMs: 60_000});

    await runFor(90_000);

    expect(server.getBodies(ART_ROUTE)).toHaveLength(2);
  });

  it('are not learned during a dig', async () => {
    const {runFor, database, listCovers} = await createLearner([
      {releaseId: 1},
    ]);
    await database.write(transaction => startDig(transaction, ''));

    await runFor();

    expect(await listCovers()).toEqual([]);
  });

  it('are learned only once the phone is online', async () => {
    const {runFor, store, listImageUrls} = await createLearner(
      [{releaseId: 1}],
      {isOnline: false},
    );
    await runFor();
    const offlineUrls = listImageUrls();

    store.dispatch(setOnline(true));
    await runFor();

    expect([offlineUrls, listImageUrls()]).toEqual([[], ['1.jpg']]);
  });
});

describe('identifiers', () => {
  it('fill the master id and barcode of a confirmed pressing', async () => {
    const {runFor, reloadRecord} = await createLearner([
      {releaseId: 1, isPressingConfirmed: true},
    ]);

    await runFor();

    expect(await reloadRecord()).toMatchObject({
      masterId: 10,
      barcode: BARCODE,
    });
  });

  it('give no barcode to an unconfirmed pressing', async () => {
    const {runFor, reloadRecord} = await createLearner([{releaseId: 1}]);

    await runFor();

    expect(await reloadRecord()).toMatchObject({masterId: 10, barcode: null});
  });

  it("keep the user's own barcode", async () => {
    const {runFor, reloadRecord} = await createLearner([
      {releaseId: 1, isPressingConfirmed: true, barcode: '96385074'},
    ]);

    await runFor();

    expect((await reloadRecord()).barcode).toBe('96385074');
  });

  it('raise updatedAt by the least that syncs', async () => {
    const {runFor, record, reloadRecord} = await createLearner([
      {releaseId: 1},
    ]);
    await jest.advanceTimersByTimeAsync(60_000);

    await runFor();

    expect((await reloadRecord()).updatedAt).toBe(record.updatedAt + 1);
  });

  it('come from the bundled catalog when it has the release', async () => {
    const releases = [{releaseId: 1, masterId: 77}];
    const {runFor, server, reloadRecord} = await createLearner(
      [{releaseId: 1}],
      {releases},
    );

    await runFor();

    expect((await reloadRecord()).masterId).toBe(77);
    expect(server.getBodies(IDENTIFIERS_ROUTE)).toEqual([]);
  });

  it('are requested once for a release that has none', async () => {
    const {runFor, server} = await createLearner([{releaseId: 1}]);
    server.routes[IDENTIFIERS_ROUTE] = createBatchHandler(() => ({
      masterId: null,
      barcodes: [],
    }));

    await runFor();

    expect(server.getBodies(IDENTIFIERS_ROUTE)).toHaveLength(1);
  });
});
