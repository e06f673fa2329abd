import {removeRows} from '../../dev/discogs/fakeAccounts';
import {createTestSession} from '../../dev/testing/testApp';
import {setUpTestDatabase} from '../../dev/testing/testDatabase';
import {
  startConnectedApp,
  startDiscogsApp,
} from '../../dev/testing/testDiscogs';
import {CD_RELEASE_ID} from '../../dev/testing/testProviders';
import {listedArtCache} from '../media/mediaCache';
import {discogsConnections, discogsListRows} from './schema';

const database = setUpTestDatabase();

const SECOND_PAGE = /folders\/0.*&page=2/;

const createIds = count => Array.from({length: count}, (_, index) => index + 1);

async function startImport(lists) {
  const context = await startConnectedApp(database, lists);
  const {connection} = (
    await context.sendRequest('POST', '/discogs/imports')
  ).json();
  const importUrl = `/discogs/imports/${connection.collectionImport.id}`;
  const getPage = (cursor = 0) =>
    context.sendRequest('GET', `${importUrl}/records?cursor=${cursor}`);
  return {
    ...context,
    importUrl,
    getPage,
    getProgress: async () => (await context.getConnection()).collectionImport,
    getImportedIds: async () =>
      (await getPage()).json().records.map(record => record.releaseId),
  };
}

it('lists each vinyl copy and leaves out other formats', async () => {
  const {jobQueue, getImportedIds} = await startImport({
    collection: [1, CD_RELEASE_ID, 2, 2],
  });

  await jobQueue.runDueJobs();

  expect(await getImportedIds()).toEqual([1, 2, 2]);
});

it('finishes for an empty collection', async () => {
  const {jobQueue, getProgress} = await startImport({});

  await jobQueue.runDueJobs();

  expect(await getProgress()).toMatchObject({isFinished: true, totalCount: 0});
});

it('also imports the wantlist', async () => {
  const {jobQueue, getWantIds} = await startImport({wantlist: createIds(150)});

  await jobQueue.runDueJobs();

  expect(await getWantIds()).toHaveLength(150);
});

it('caches the art URLs that the pages bring', async () => {
  const {jobQueue} = await startImport({collection: [1]});

  await jobQueue.runDueJobs();

  expect(await listedArtCache.read(database, ['1'])).toEqual(
    new Map([['1', 'https://images.test/1.jpg']]),
  );
});

it('returns the records in pages of 500', async () => {
  const {jobQueue, getPage} = await startImport({collection: createIds(520)});
  await jobQueue.runDueJobs();

  const firstPage = (await getPage()).json();
  const lastPage = (await getPage(firstPage.nextCursor)).json();

  expect([firstPage.records.length, lastPage.records.length]).toEqual([
    500, 20,
  ]);
  expect(lastPage.nextCursor).toBeNull();
});

describe.each([
  [429, 'rateLimited'],
  [502, 'unavailable'],
])('after status %i on page 2 of 3', (status, expectedDelay) => {
  async function startInterruptedImport() {
    const context = await startImport({collection: createIds(250)});
    context.discogsTraffic.failOnce({pattern: SECOND_PAGE, status});
    await context.jobQueue.runDueJobs();
    return context;
  }

  it('reports the progress so far, not completion', async () => {
    const {getConnection} = await startInterruptedImport();

    expect(await getConnection()).toMatchObject({
      delay: expectedDelay,
      collectionImport: {isFinished: false, readCount: 100, totalCount: 250},
    });
  });

  it('refuses to list the partial result', async () => {
    const {getPage} = await startInterruptedImport();

    expect((await getPage()).json().code).toBe('importRunning');
  });

  it('resumes at page 2', async () => {
    const {jobQueue, discogsTraffic, getImportedIds} =
      await startInterruptedImport();

    await jobQueue.runDueJobs(60_000);

    const pages = discogsTraffic
      .getRequests(/folders\/0/)
      .map(line => line.at(-1));
    expect(pages).toEqual(['1', '2', '2', '3']);
    expect(await getImportedIds()).toEqual(createIds(250));
  });
});

it('resumes once the lease of a dead worker has ended', async () => {
  const {jobQueue, getProgress} = await startImport({collection: [1]});
  await database
    .update(discogsConnections)
    .set({leasedUntil: Date.now() + 90_000});
  await jobQueue.runDueJobs();
  const progressDuringLease = await getProgress();

  await jobQueue.runDueJobs(90_000);

  expect(progressDuringLease.isFinished).toBe(false);
  expect((await getProgress()).isFinished).toBe(true);
});

it.each([250, 101])(
  'misses none of %i copies when one is removed mid-import',
  async count => {
    const context = await startImport({collection: createIds(count)});
    context.discogsTraffic.failOnce({pattern: SECOND_PAGE, status: 429});
    await context.jobQueue.runDueJobs();
    removeRows(context.remote.collection, 1);

    await context.jobQueue.runDueJobs(60_000);

    expect(await context.getImportedIds()).toContain(101);
  },
);

it('ends with the rows read so far when a page always replies 404', async () => {
  const context = await startImport({collection: createIds(150)});
  const {getListPage} = context.clients.discogs;
  vi.spyOn(context.clients.discogs, 'getListPage').mockImplementation(
    (user, list, page) => getListPage(user, list, page === 1 ? page : 99),
  );

  await context.jobQueue.runDueJobs();

  expect(await context.getProgress()).toMatchObject({
    isFinished: true,
    readCount: 100,
    totalCount: 150,
  });
});

it('joins the running import when started again', async () => {
  const {sendRequest, importUrl} = await startImport({collection: [1]});

  const {connection} = (await sendRequest('POST', '/discogs/imports')).json();

  expect(importUrl).toContain(connection.collectionImport.id);
});

it('reads no collection page after it is cancelled', async () => {
  const {sendRequest, importUrl, jobQueue, discogsTraffic} = await startImport({
    collection: [1],
  });

  await sendRequest('DELETE', importUrl);
  await jobQueue.runDueJobs();

  expect(discogsTraffic.getRequests(/folders\/0/)).toEqual([]);
});

it('deletes the stored rows when the phone acknowledges them', async () => {
  const {sendRequest, importUrl, jobQueue} = await startImport({
    collection: [1],
  });
  await jobQueue.runDueJobs();

  const {connection} = (await sendRequest('DELETE', importUrl)).json();

  expect(connection).toMatchObject({
    importedAt: Date.now(),
    collectionImport: null,
  });
  expect(await database.select().from(discogsListRows)).toEqual([]);
});

it('hides an import from another account', async () => {
  const {app, importUrl, jobQueue} = await startImport({collection: [1]});
  await jobQueue.runDueJobs();
  const {headers} = await createTestSession(database);

  const reply = await app.inject({
    url: `${importUrl}/records?cursor=0`,
    headers,
  });

  expect(reply.statusCode).toBe(404);
});

it('requires a connection', async () => {
  const {sendRequest} = await startDiscogsApp(database);

  expect((await sendRequest('POST', '/discogs/imports')).json().code).toBe(
    'discogsNotConnected',
  );
});
