import {getTableColumns} from 'drizzle-orm';
import {createTestDatabase} from '../dev/testing/testDatabase';
import {addTestRecords, createDraft} from '../dev/testing/testRecords';
import {saveCorrection} from './corrections';
import {addDigItem, startDig} from './digs';
import {
  addRecords,
  deleteRecord,
  getRecord,
  restoreRecord,
  updateRecord,
} from './records';
import {pickSyncedFields, SYNCED_TABLES} from './syncedTables';
import {
  countPendingChanges,
  dequeueChanges,
  getQueuedChanges,
  purgeDeletedRows,
  rejectChanges,
  retryRejectedChanges,
} from './syncQueue';

const readQueue = database => getQueuedChanges(database.reader, 100);

async function createQueuedRecord() {
  const database = await createTestDatabase();
  const [record] = await addTestRecords(database, {
    spinePhotoPath: 'spines/1.jpg',
  });
  return {database, id: record.id, entries: await readQueue(database)};
}

async function createSyncedRecord() {
  const {database, id, entries} = await createQueuedRecord();
  await database.write(transaction => dequeueChanges(transaction, entries));
  return {database, id};
}

it.each([
  ['records', transaction => addRecords(transaction, [createDraft()])],
  [
    'corrections',
    transaction =>
      saveCorrection(transaction, 'text', {releaseId: 1, recordId: null}),
  ],
  ['digs', transaction => startDig(transaction, null)],
  [
    'digItems',
    transaction =>
      addDigItem(transaction, {
        digId: 'dig',
        artist: '',
        title: '',
        method: 'cover',
        outcome: 'unknown',
      }),
  ],
])('queues an insert into %s', async (table, insertRow) => {
  const database = await createTestDatabase();

  await database.write(insertRow);

  expect(await readQueue(database)).toMatchObject([{change: {table}}]);
});

it('has an insert, update and delete trigger on every synced table', async () => {
  const database = await createTestDatabase();

  const triggers = await database.sqlReader.execute(
    "select name from sqlite_master where type = 'trigger' and name glob '*_sync_*'",
  );

  expect(triggers).toHaveLength(Object.keys(SYNCED_TABLES).length * 3);
});

it.each([
  [
    'records',
    [
      'spinePhotoPath',
      'spineText',
      'isUnpushedImport',
      'nameKey',
      'searchText',
      'artistSortKey',
      'titleSortKey',
    ],
  ],
  ['corrections', []],
  ['digs', []],
  ['digItems', []],
])('sends every column of %s except %j', (tableName, localNames) => {
  const columns = getTableColumns(SYNCED_TABLES[tableName]);

  const sentNames = Object.keys(pickSyncedFields(tableName, columns));

  expect(
    Object.keys(columns).filter(name => !sentNames.includes(name)),
  ).toEqual(['id', 'updatedAt', 'deletedAt', ...localNames]);
});

it('queues nothing for a write that rolls back', async () => {
  const database = await createTestDatabase();

  await database
    .write(async transaction => {
      await addRecords(transaction, [createDraft()]);
      throw new Error('write failed');
    })
    .catch(() => {});

  expect(await countPendingChanges(database.reader)).toBe(0);
});

it('keeps one entry, with the latest state, for a row that is edited again', async () => {
  const {database, id} = await createQueuedRecord();

  await database.write(transaction =>
    updateRecord(transaction, id, {title: 'Edited'}),
  );

  expect(await readQueue(database)).toMatchObject([
    {change: {fields: {title: 'Edited'}}},
  ]);
});

it('queues nothing when only a local column changes', async () => {
  const {database, id} = await createSyncedRecord();

  await database.write(transaction =>
    updateRecord(transaction, id, {spinePhotoPath: 'spines/2.jpg'}),
  );

  expect(await readQueue(database)).toEqual([]);
});

it('sends a deletion without fields', async () => {
  const {database, id} = await createSyncedRecord();

  await database.write(transaction => deleteRecord(transaction, id));

  expect(await readQueue(database)).toMatchObject([
    {change: {id, fields: null}},
  ]);
});

it('does not purge a row that was restored while its deletion was in flight', async () => {
  const {database, id} = await createSyncedRecord();
  const deletedRecord = await database.write(transaction =>
    deleteRecord(transaction, id),
  );
  const entries = await readQueue(database);
  await database.write(transaction =>
    restoreRecord(transaction, deletedRecord),
  );

  await database.write(async transaction => {
    await dequeueChanges(transaction, entries);
    await purgeDeletedRows(transaction, entries);
  });

  expect(await getRecord(database.reader, id)).not.toBeNull();
});

it.each([
  [
    'an edit',
    (transaction, id) => updateRecord(transaction, id, {title: 'Fixed'}),
  ],
  ['a retry', retryRejectedChanges],
])('sends a rejected row again after %s', async (_name, write) => {
  const {database, id, entries} = await createQueuedRecord();
  await database.write(transaction => rejectChanges(transaction, entries));

  await database.write(transaction => write(transaction, id));

  expect(await readQueue(database)).toHaveLength(1);
});
