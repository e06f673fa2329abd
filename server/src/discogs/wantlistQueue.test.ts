import {getReleaseIds} from '../../dev/discogs/fakeAccounts';
import {setUpTestDatabase} from '../../dev/testing/testDatabase';
import {startConnectedApp} from '../../dev/testing/testDiscogs';
import {MAX_TEST_RELEASE_ID} from '../../dev/testing/testProviders';

const database = setUpTestDatabase();

async function startSyncedApp(lists) {
  const context = await startConnectedApp(database, lists);
  await context.syncWantlist();
  return {
    ...context,
    getRemoteIds: () => getReleaseIds(context.remote.wantlist),
  };
}

it('adds a wanted record to the Discogs wantlist and not to the collection', async () => {
  const {pushWant, syncWantlist, getRemoteIds, remote} = await startSyncedApp();
  await pushWant(1);

  await syncWantlist();

  expect(getRemoteIds()).toEqual([1]);
  expect(remote.collection).toEqual([]);
});

it.each([
  ['is deleted', () => null],
  ['moves to the shelf', fields => ({...fields, status: 'owned'})],
])('removes a want whose record %s', async (_name, editFields) => {
  const context = await startSyncedApp({wantlist: [1]});
  const [record] = await context.getWants();
  await context.pushEdit(record, editFields(record.fields));

  await context.syncWantlist();

  expect(context.getRemoteIds()).toEqual([]);
});

it('sends nothing for a hand-typed record', async () => {
  const {pushWant, syncWantlist, discogsTraffic} = await startSyncedApp();
  await pushWant(1, {releaseId: null});

  await syncWantlist();

  expect(discogsTraffic.getRequests(/^PUT/)).toEqual([]);
});

it('does not add again what Discogs already has', async () => {
  const {pushWant, syncWantlist, discogsTraffic} = await startConnectedApp(
    database,
    {wantlist: [1]},
  );
  await pushWant(1);

  await syncWantlist();

  expect(discogsTraffic.getRequests(/^PUT/)).toEqual([]);
});

describe.each([429, 500])('after an add fails with status %i', status => {
  async function failAdd() {
    const context = await startSyncedApp();
    context.discogsTraffic.failOnce({pattern: /^PUT/, status});
    await context.pushWant(1);
    await context.syncWantlist({isManual: false});
    return context;
  }

  it('reports the change as pending', async () => {
    const {getConnection} = await failAdd();

    expect((await getConnection()).wantlist.pendingReleaseIds).toEqual([1]);
  });

  it('retries without the phone', async () => {
    const {jobQueue, getRemoteIds, getConnection} = await failAdd();

    await jobQueue.runDueJobs(60_000);

    expect(getRemoteIds()).toEqual([1]);
    expect((await getConnection()).delay).toBeNull();
  });
});

it('doubles the delay after a second failure', async () => {
  const {discogsTraffic, pushWant, syncWantlist, jobQueue} =
    await startSyncedApp();
  discogsTraffic.failOnce({pattern: /^PUT/, status: 500});
  discogsTraffic.failOnce({pattern: /^PUT/, status: 500});
  await pushWant(1);
  await syncWantlist({isManual: false});

  await jobQueue.runDueJobs(5_000);
  await jobQueue.runDueJobs(9_999);

  expect(discogsTraffic.getRequests(/^PUT/)).toHaveLength(2);
});

it('removes a want that was added despite an error, once it is deleted', async () => {
  const context = await startSyncedApp();
  context.discogsTraffic.failOnce({
    pattern: /^PUT/,
    status: 504,
    isAfterEffect: true,
  });
  const record = await context.pushWant(1);
  await context.syncWantlist();
  await context.pushEdit(record, null);

  await context.syncWantlist();

  expect(context.getRemoteIds()).toEqual([]);
});

it('treats a 404 for a removal as done', async () => {
  const context = await startSyncedApp({wantlist: [1]});
  context.remote.wantlist = [];
  await context.pushEdit((await context.getWants())[0], null);

  await context.syncWantlist({isManual: false});

  expect((await context.getConnection()).wantlist.pendingReleaseIds).toEqual(
    [],
  );
});

it('reports a refused release and sends the others', async () => {
  const context = await startSyncedApp();
  await context.pushWant(MAX_TEST_RELEASE_ID + 1);
  await context.pushWant(1);

  await context.syncWantlist();

  expect(context.getRemoteIds()).toEqual([1]);
  expect((await context.getConnection()).wantlist).toMatchObject({
    pendingReleaseIds: [],
    refusedReleaseIds: [MAX_TEST_RELEASE_ID + 1],
  });
});

it('retries a refused release on a manual sync', async () => {
  const {discogsTraffic, pushWant, syncWantlist, getRemoteIds} =
    await startSyncedApp();
  discogsTraffic.failOnce({pattern: /^PUT/, status: 422});
  await pushWant(1);
  await syncWantlist();

  await syncWantlist({isManual: true});

  expect(getRemoteIds()).toEqual([1]);
});

it('sends a change before the next page of an import', async () => {
  const {sendRequest, pushWant, jobQueue, getRemoteIds} = await startSyncedApp({
    collection: [2],
  });
  await sendRequest('POST', '/discogs/imports');
  await pushWant(1);

  await jobQueue.runNextJob();

  expect(getRemoteIds()).toEqual([1]);
});

describe('when a wanted record loses its release id', () => {
  const UNMATCHED_FIELDS = {releaseId: null, isPressingConfirmed: false};

  it('keeps an imported want on Discogs', async () => {
    const context = await startSyncedApp({wantlist: [1]});
    const [record] = await context.getWants();
    await context.pushEdit(record, {...record.fields, ...UNMATCHED_FIELDS});

    await context.syncWantlist();

    expect(context.getRemoteIds()).toEqual([1]);
  });

  it('keeps a want that the app added on Discogs', async () => {
    const context = await startSyncedApp();
    const record = await context.pushWant(1);
    await context.syncWantlist();
    await context.pushEdit(record, {...record.fields, ...UNMATCHED_FIELDS});

    await context.syncWantlist();

    expect(context.getRemoteIds()).toEqual([1]);
  });

  it('removes the want once that record is deleted', async () => {
    const context = await startSyncedApp({wantlist: [1]});
    const [record] = await context.getWants();
    const edited = await context.pushEdit(record, {
      ...record.fields,
      ...UNMATCHED_FIELDS,
    });
    await context.syncWantlist();
    await context.pushEdit(edited, null);

    await context.syncWantlist();

    expect(context.getRemoteIds()).toEqual([]);
  });
});

it("keeps a want on Discogs when an offline edit overwrites its record's link", async () => {
  const context = await startConnectedApp(database, {wantlist: [1]});
  const record = await context.pushWant(1, {releaseId: 2});
  await context.syncWantlist();
  await context.pushEdit(
    {...record, updatedAt: record.updatedAt + 1_000},
    {...record.fields, notes: 'Gatefold'},
  );

  await context.syncWantlist();

  expect(getReleaseIds(context.remote.wantlist)).toContain(1);
});

it('replaces an imported want when the user confirms another pressing', async () => {
  const context = await startSyncedApp({wantlist: [1]});
  const [record] = await context.getWants();
  await context.pushEdit(record, {...record.fields, releaseId: 2});

  await context.syncWantlist();

  expect(context.getRemoteIds()).toEqual([2]);
});

it('replaces a want that the app added when the user corrects its album', async () => {
  const context = await startSyncedApp();
  const record = await context.pushWant(1);
  await context.syncWantlist();
  await context.pushEdit(record, {...record.fields, releaseId: 2});

  await context.syncWantlist();

  expect(context.getRemoteIds()).toEqual([2]);
});

it('does not add a want again when its throttled removal is undone', async () => {
  const context = await startSyncedApp({wantlist: [1]});
  const [record] = await context.getWants();
  context.discogsTraffic.failOnce({pattern: /^DELETE/, status: 429});
  const deletion = await context.pushEdit(record, null);
  await context.syncWantlist({isManual: false});
  await context.pushEdit(deletion, record.fields);

  await context.jobQueue.runDueJobs(60_000);

  expect(context.discogsTraffic.getRequests(/^PUT/)).toEqual([]);
});
