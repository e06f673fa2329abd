import {
  addRow,
  getReleaseIds,
  removeRows,
} from '../../dev/discogs/fakeAccounts';
import {setUpTestDatabase} from '../../dev/testing/testDatabase';
import {startConnectedApp} from '../../dev/testing/testDiscogs';
import {CD_RELEASE_ID} from '../../dev/testing/testProviders';

const database = setUpTestDatabase();

const THREE_MINUTES_MS = 3 * 60_000;

it('adds a record for a want on Discogs', async () => {
  const {syncWantlist, getWants} = await startConnectedApp(database, {
    wantlist: [1],
  });

  await syncWantlist();

  expect(await getWants()).toMatchObject([
    {
      fields: {
        releaseId: 1,
        title: 'Album 1',
        catalogNo: 'SHVL 1',
        source: 'import',
      },
    },
  ]);
});

it('raises the revision only when a read changes records', async () => {
  const {syncWantlist, getConnection} = await startConnectedApp(database, {
    wantlist: [1],
  });

  await syncWantlist();
  await syncWantlist();

  expect((await getConnection()).wantlist.revision).toBe(1);
});

it('deletes the record of a want removed on Discogs', async () => {
  const {syncWantlist, remote, getWantIds} = await startConnectedApp(database, {
    wantlist: [1, 2],
  });
  await syncWantlist();
  removeRows(remote.wantlist, 1);

  await syncWantlist();

  expect(await getWantIds()).toEqual([2]);
});

it('neither imports nor removes a want that is not vinyl', async () => {
  const context = await startConnectedApp(database, {
    wantlist: [CD_RELEASE_ID],
  });

  await context.syncWantlist();
  await context.syncWantlist();

  expect(await context.getWantIds()).toEqual([]);
  expect(getReleaseIds(context.remote.wantlist)).toEqual([CD_RELEASE_ID]);
});

it('does not take a fresh add that reads lack for a removal', async () => {
  const {pushWant, syncWantlist, getWantIds} =
    await startConnectedApp(database);
  await pushWant(1);
  await syncWantlist();

  await syncWantlist();

  expect(await getWantIds()).toEqual([1]);
});

it('does not take a fresh removal that reads still show for an add', async () => {
  const context = await startConnectedApp(database, {wantlist: [1]});
  await context.syncWantlist();
  await context.pushEdit((await context.getWants())[0], null);

  await context.syncWantlist();

  expect(await context.getWantIds()).toEqual([]);
});

it('applies a removal on Discogs once the add has settled', async () => {
  const context = await startConnectedApp(database);
  await context.pushWant(1);
  await context.syncWantlist();
  removeRows(context.remote.wantlist, 1);
  await context.jobQueue.runDueJobs(THREE_MINUTES_MS);

  await context.syncWantlist();

  expect(await context.getWantIds()).toEqual([]);
});

it('applies a new add on Discogs once the removal has settled', async () => {
  const context = await startConnectedApp(database, {wantlist: [1]});
  await context.syncWantlist();
  await context.pushEdit((await context.getWants())[0], null);
  await context.syncWantlist();
  await context.jobQueue.runDueJobs(THREE_MINUTES_MS);
  addRow(context.remote.wantlist, 1);

  await context.syncWantlist();

  expect(await context.getWantIds()).toEqual([1]);
});

it.each([
  [14, []],
  [16, [1]],
])(
  'after %i minutes an automatic sync finds %j',
  async (minutes, expectedIds) => {
    const context = await startConnectedApp(database);
    await context.syncWantlist();
    addRow(context.remote.wantlist, 1);
    await context.jobQueue.runDueJobs(minutes * 60_000);

    await context.syncWantlist({isManual: false});

    expect(await context.getWantIds()).toEqual(expectedIds);
  },
);

it('deletes nothing while a later page is still unread', async () => {
  const wantlist = Array.from({length: 150}, (_, index) => index + 1);
  const context = await startConnectedApp(database, {wantlist});
  await context.syncWantlist();
  context.discogsTraffic.failOnce({pattern: /wants.*&page=2/, status: 500});

  await context.syncWantlist();

  expect(await context.getWantIds()).toHaveLength(150);
});

it('keeps a hand edit when the wantlist is read again', async () => {
  const context = await startConnectedApp(database, {wantlist: [1]});
  await context.syncWantlist();
  const [record] = await context.getWants();
  await context.pushEdit(record, {...record.fields, title: 'Edited'});

  await context.syncWantlist();

  expect(await context.getWants()).toMatchObject([{fields: {title: 'Edited'}}]);
});

it('links a hand-typed record of the same name and keeps its text', async () => {
  const context = await startConnectedApp(database, {wantlist: [1]});
  const {id} = await context.pushWant(1, {
    releaseId: null,
    masterId: null,
    title: 'ALBUM 1',
  });

  await context.syncWantlist();

  expect(await context.getWants()).toMatchObject([
    {id, fields: {releaseId: 1, title: 'ALBUM 1'}},
  ]);
});

it('links an unconfirmed record of the same master', async () => {
  const context = await startConnectedApp(database, {wantlist: [1]});
  const {id} = await context.pushWant(1, {releaseId: 2});

  await context.syncWantlist();

  expect(await context.getWants()).toMatchObject([
    {id, fields: {releaseId: 1}},
  ]);
});

it('keeps a confirmed pressing of the same master as a second want', async () => {
  const context = await startConnectedApp(database, {wantlist: [1]});
  await context.pushWant(1, {releaseId: 2, isPressingConfirmed: true});

  await context.syncWantlist();

  expect(await context.getWantIds()).toEqual([1, 2]);
});

it("keeps only the phone's record when it pushes the same want later", async () => {
  const context = await startConnectedApp(database, {wantlist: [1]});
  await context.syncWantlist();
  const {id} = await context.pushWant(1);

  await context.syncWantlist({isManual: false});

  expect(await context.getWants()).toMatchObject([{id}]);
});

it('keeps a record that a removal and an addition shift off its page mid-read', async () => {
  const wantlist = Array.from({length: 150}, (_, index) => index + 1);
  const context = await startConnectedApp(database, {wantlist});
  await context.syncWantlist();
  context.discogsTraffic.failOnce({pattern: /wants.*&page=2/, status: 429});
  await context.syncWantlist();
  removeRows(context.remote.wantlist, 1);
  addRow(context.remote.wantlist, 151);

  await context.jobQueue.runDueJobs(60_000);

  expect(await context.getWantIds()).toContain(101);
});

it('deletes the record of a want removed from a list of two pages', async () => {
  const wantlist = Array.from({length: 150}, (_, index) => index + 1);
  const context = await startConnectedApp(database, {wantlist});
  await context.syncWantlist();
  removeRows(context.remote.wantlist, 101);

  await context.syncWantlist();

  expect(await context.getWantIds()).not.toContain(101);
});

it('keeps a record whose add went to the previously connected Discogs user', async () => {
  const context = await startConnectedApp(database);
  await context.syncWantlist();
  await context.pushWant(1);
  vi.spyOn(context.clients.discogs, 'addWant').mockImplementationOnce(() =>
    context.connectDiscogs('username=other'),
  );
  await context.syncWantlist({isManual: false});
  await context.jobQueue.runDueJobs(THREE_MINUTES_MS);

  await context.syncWantlist();

  expect(await context.getWantIds()).toEqual([1]);
});
