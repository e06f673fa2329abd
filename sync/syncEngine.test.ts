import {updateRecord} from '../database/records';
import {importRecords} from '../database/recordsImport';
import {records} from '../database/schema/records';
import {getQueuedChanges} from '../database/syncQueue';
import {createStubServer} from '../dev/testing/stubServer';
import {createTestDatabase} from '../dev/testing/testDatabase';
import {addTestRecords, createDraft} from '../dev/testing/testRecords';
import {createTestRuntime} from '../dev/testing/testRuntime';
import {syncAccount} from './syncEngine';

const PULL = 'GET /sync/pull';
const PUSH = 'POST /sync/push';
const PRESSING = {releaseId: 1, source: 'import', isPressingConfirmed: true};

let server;
let runtime;
let otherDatabase;

beforeEach(async () => {
  otherDatabase = await createTestDatabase();
  server = createStubServer({
    // The other phone's queue is the account's state.
    [PULL]: async () => ({
      changes: (await getQueuedChanges(otherDatabase.reader, 10)).map(
        entry => entry.change,
      ),
      syncedAt: 0,
      hasMore: false,
      serverTime: Date.now(),
    }),
    [PUSH]: () => ({
      previousSyncedAt: 0,
      syncedAt: 0,
      superseded: [],
      rejected: [],
    }),
  });
  runtime = await createTestRuntime({services: {fetch: server.fetch}});
});

async function importDrafts(database, ...drafts) {
  const {added} = await database.write(transaction =>
    importRecords(transaction, drafts.map(createDraft)),
  );
  return added;
}

function editRecord(database, record, changes) {
  return database.write(transaction =>
    updateRecord(transaction, record.id, changes),
  );
}

function runSync() {
  const {signal} = new AbortController();
  return syncAccount({...runtime, signal}, 'user');
}

function getStoredRecords() {
  return runtime.database.reader.select().from(records);
}

describe('an import on two phones before they sync', () => {
  it("keeps only the account's record, with its edits", async () => {
    const [remoteRecord] = await importDrafts(otherDatabase, PRESSING);
    await editRecord(otherDatabase, remoteRecord, {notes: 'Warped'});
    await importDrafts(runtime.database, PRESSING);

    await runSync();

    expect(await getStoredRecords()).toMatchObject([
      {id: remoteRecord.id, notes: 'Warped'},
    ]);
  });

  it('pushes nothing for the duplicate', async () => {
    await importDrafts(otherDatabase, PRESSING);
    await importDrafts(runtime.database, PRESSING);

    await runSync();

    expect(server.getRequests(PUSH)).toEqual([]);
  });

  it('keeps a second copy that only this phone imported', async () => {
    await importDrafts(otherDatabase, PRESSING);
    await importDrafts(runtime.database, PRESSING, PRESSING);

    await runSync();

    expect(await getStoredRecords()).toHaveLength(2);
  });

  it('keeps a second copy when the first is pulled again', async () => {
    await importDrafts(otherDatabase, PRESSING);
    await runSync();
    await importDrafts(runtime.database, PRESSING, PRESSING);

    await runSync();

    expect(await getStoredRecords()).toHaveLength(2);
  });

  it('adds the imported notes to a record that the other phone swept', async () => {
    await addTestRecords(otherDatabase, {releaseId: 1, source: 'sweep'});
    await importDrafts(runtime.database, {...PRESSING, notes: 'A gift'});

    await runSync();

    expect(await getStoredRecords()).toMatchObject([
      {source: 'sweep', notes: 'A gift'},
    ]);
  });

  it("moves this phone's spine photo to the account's record", async () => {
    await importDrafts(otherDatabase, PRESSING);
    const [record] = await importDrafts(runtime.database, PRESSING);
    await editRecord(runtime.database, record, {spinePhotoPath: 'a.jpg'});

    await runSync();

    expect(await getStoredRecords()).toMatchObject([{spinePhotoPath: 'a.jpg'}]);
  });

  it('keeps a record that was edited on this phone', async () => {
    await importDrafts(otherDatabase, PRESSING);
    const [record] = await importDrafts(runtime.database, PRESSING);
    await editRecord(runtime.database, record, {notes: 'Signed'});

    await runSync();

    expect(await getStoredRecords()).toContainEqual(
      expect.objectContaining({notes: 'Signed'}),
    );
  });

  it('keeps a record whose push got no reply', async () => {
    const [record] = await importDrafts(runtime.database, PRESSING);
    const replyToPush = server.routes[PUSH];
    server.routes[PUSH] = () => undefined;
    await expect(runSync()).rejects.toThrow();
    server.routes[PUSH] = replyToPush;
    await importDrafts(otherDatabase, PRESSING);

    await runSync();

    expect(await getStoredRecords()).toContainEqual(
      expect.objectContaining({id: record.id}),
    );
  });
});
