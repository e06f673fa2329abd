import {createTestApp, createTestSession} from '../../dev/testing/testApp';
import {createRecordChange} from '../../dev/testing/testChanges';
import {setUpTestDatabase} from '../../dev/testing/testDatabase';
import {MAX_ROWS_PER_ACCOUNT} from './changes';
import {syncRoutes} from './routes';
import {syncRows, syncStates} from './schema';

const database = setUpTestDatabase();

async function createClient() {
  const {headers} = await createTestSession(database);
  const app = await createTestApp(database);
  app.register(syncRoutes);
  const sendPush = changes =>
    app.inject({
      method: 'POST',
      url: '/sync/push',
      headers,
      payload: {changes},
    });
  const sendPull = since =>
    app.inject({url: `/sync/pull?since=${since}`, headers});
  return {
    app,
    sendPush,
    sendPull,
    pushChanges: async (...changes) => (await sendPush(changes)).json(),
    pullPage: async (since = 0) => (await sendPull(since)).json(),
  };
}

const createChanges = count =>
  Array.from({length: count}, () => createRecordChange());
const editChange = (change, updatedAt, title) =>
  createRecordChange({title}, {id: change.id, updatedAt});
const deleteChange = (change, updatedAt) => ({
  ...change,
  updatedAt,
  fields: null,
});

describe('conflicts', () => {
  const original = createRecordChange();
  const earlier = editChange(original, 2000, 'Earlier');
  const later = editChange(original, 3000, 'Later');
  const tied = editChange(original, 3000, 'Other');
  const deletion = deleteChange(original, 3000);

  describe.each([
    ['a later edit over an earlier one', later, earlier],
    ['a deletion over an earlier edit', deletion, earlier],
    ['a deletion over an edit of the same time', deletion, later],
    ['a later edit over a deletion', later, deleteChange(original, 2000)],
    ['the greater text of two edits of the same time', tied, later],
  ])('keeps %s', (_name, winner, loser) => {
    it.each([
      ['first', winner, loser],
      ['last', loser, winner],
    ])('when it arrives %s', async (_order, first, second) => {
      const client = await createClient();

      await client.pushChanges(first);
      await client.pushChanges(second);

      expect((await client.pullPage()).changes).toEqual([winner]);
    });
  });

  it('returns the stored row to the push that lost', async () => {
    const client = await createClient();
    await client.pushChanges(later);

    expect(
      (await client.pushChanges(createRecordChange(), earlier)).superseded,
    ).toEqual([later]);
  });

  it('keeps only the id and time of a deleted row', async () => {
    const client = await createClient();
    await client.pushChanges(original);

    await client.pushChanges(deletion);

    expect(await database.select().from(syncRows)).toMatchObject([
      {id: original.id, updatedAt: 3000, fields: null},
    ]);
  });
});

describe('paging', () => {
  it('does not announce a repeated push again', async () => {
    const client = await createClient();
    const change = createRecordChange();
    const {syncedAt} = await client.pushChanges(change);

    await client.pushChanges(change);

    expect((await client.pullPage(syncedAt)).changes).toEqual([]);
  });

  it('splits rows that share one updatedAt over pages', async () => {
    const client = await createClient();
    const changes = createChanges(1001);
    await client.pushChanges(changes[0]);
    await client.pushChanges(...changes.slice(1));

    const firstPage = await client.pullPage();
    const secondPage = await client.pullPage(firstPage.syncedAt);

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect([...firstPage.changes, ...secondPage.changes]).toEqual(changes);
  });

  it('gives parallel pushes consecutive ranges of syncedAt', async () => {
    const client = await createClient();

    const replies = await Promise.all(
      createChanges(20).map(change => client.pushChanges(change)),
    );

    replies.sort((left, right) => left.syncedAt - right.syncedAt);
    expect(replies.slice(1).map(reply => reply.previousSyncedAt)).toEqual(
      replies.slice(0, -1).map(reply => reply.syncedAt),
    );
  });

  it("keeps syncedAt increasing when the server's clock steps back", async () => {
    const client = await createClient();
    const {syncedAt} = await client.pushChanges(createRecordChange());
    const clock = vi.spyOn(Date, 'now').mockReturnValue(Date.now() - 60_000);
    onTestFinished(() => clock.mockRestore());

    await client.pushChanges(createRecordChange());

    expect((await client.pullPage(syncedAt)).changes).toHaveLength(1);
  });
});

describe('accounts', () => {
  it("does not return another account's rows", async () => {
    const [owner, other] = [await createClient(), await createClient()];

    await owner.pushChanges(createRecordChange());

    expect((await other.pullPage()).changes).toEqual([]);
  });

  it("does not overwrite another account's row with the same id", async () => {
    const [owner, other] = [await createClient(), await createClient()];
    const change = createRecordChange();
    await owner.pushChanges(change);

    await other.pushChanges(deleteChange(change, 9000));

    expect((await owner.pullPage()).changes).toEqual([change]);
  });

  it("does not report another account's row as superseding", async () => {
    const [owner, other] = [await createClient(), await createClient()];
    const change = createRecordChange();
    await owner.pushChanges(editChange(change, 9000, 'Private'));
    await other.pushChanges(change);

    expect((await other.pushChanges(change)).superseded).toEqual([change]);
  });

  it.each([
    ['POST', '/sync/push'],
    ['GET', '/sync/pull?since=0'],
  ])('requires a session for %s %s', async (method, url) => {
    const {app} = await createClient();

    expect((await app.inject({method, url})).statusCode).toBe(401);
  });
});

describe('validation', () => {
  it.each([
    ['null', null],
    ['an unknown table', {...createRecordChange(), table: 'sweeps'}],
    ['a malformed id', {...createRecordChange(), id: '1'}],
    ['a title that is too long', createRecordChange({title: 'a'.repeat(1001)})],
    ['U+0000', createRecordChange({title: 'a\u0000'})],
    ['an unpaired surrogate', createRecordChange({title: '\ud83c'})],
    [
      'a spine photo path',
      createRecordChange({spinePhotoPath: 'spines/1.jpg'}),
    ],
  ])('rejects a change with %s and stores the rest', async (_name, invalid) => {
    const client = await createClient();
    const valid = createRecordChange();

    const {rejected} = await client.pushChanges(invalid, valid);

    expect(rejected).toEqual([{index: 0, message: expect.any(String)}]);
    expect((await client.pullPage()).changes).toEqual([valid]);
  });

  it('rejects the second change to one row in a push', async () => {
    const client = await createClient();
    const change = createRecordChange();

    expect((await client.pushChanges(change, change)).rejected).toMatchObject([
      {index: 1},
    ]);
  });

  it('returns text and numbers unchanged', async () => {
    const client = await createClient();
    const change = createRecordChange({
      title: `坂本龍一 🎹 12" it's \\ \n`,
      year: 0,
      confidence: 0.1 + 0.2,
    });

    await client.pushChanges(change);

    expect((await client.pullPage()).changes).toEqual([change]);
  });

  it('refuses more than 1000 changes', async () => {
    const client = await createClient();

    expect((await client.sendPush(createChanges(1001))).statusCode).toBe(400);
  });

  it('refuses a body over 4 MiB', async () => {
    const client = await createClient();

    const reply = await client.pushChanges(
      createRecordChange({notes: 'a'.repeat(5_000_000)}),
    );

    expect(reply.code).toBe('payloadTooLarge');
  });

  it('refuses a new row once the account is full', async () => {
    const client = await createClient();
    await client.pushChanges();
    await database.update(syncStates).set({rowCount: MAX_ROWS_PER_ACCOUNT});

    const reply = await client.pushChanges(createRecordChange());

    expect([reply.code, await database.$count(syncRows)]).toEqual([
      'accountFull',
      0,
    ]);
  });

  it.each(['-1', 'yesterday', '1e30'])('refuses since=%s', async since => {
    const client = await createClient();

    expect((await client.sendPull(since)).statusCode).toBe(400);
  });
});
