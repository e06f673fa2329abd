import {createTestDatabase} from '../dev/testing/testDatabase';
import {addTestRecords} from '../dev/testing/testRecords';
import {deleteRecord, getRecord, restoreRecord, updateRecord} from './records';
import {countRecords} from './recordsList';
import {records} from './schema/records';

let database;
let record;

beforeEach(async () => {
  database = await createTestDatabase();
  [record] = await addTestRecords(database, {spinePhotoPath: 'spines/1.jpg'});
});

it('returns an added record as it was stored', async () => {
  expect(await getRecord(database.reader, record.id)).toEqual(record);
});

it('adds more records than one batch holds', async () => {
  await addTestRecords(database, ...Array(1500).fill({status: 'wanted'}));

  expect(await countRecords(database.reader, {status: 'wanted'})).toBe(1500);
});

it('finds an updated record by its new title', async () => {
  await database.write(transaction =>
    updateRecord(transaction, record.id, {title: 'Bryter Layter'}),
  );

  expect(
    await countRecords(database.reader, {
      status: 'owned',
      searchQuery: 'bryter',
    }),
  ).toBe(1);
});

it('does not update a deleted record', async () => {
  await database.write(transaction => deleteRecord(transaction, record.id));

  const updatedRecord = await database.write(transaction =>
    updateRecord(transaction, record.id, {title: 'Bryter Layter'}),
  );

  expect(updatedRecord).toBeNull();
});

it('keeps a deleted row for sync', async () => {
  await database.write(transaction => deleteRecord(transaction, record.id));

  expect(await database.reader.select().from(records)).toMatchObject([
    {id: record.id, deletedAt: expect.any(Number)},
  ]);
});

it('keeps the sync stamp when only the spine photo changes', async () => {
  const updatedRecord = await database.write(transaction =>
    updateRecord(transaction, record.id, {spinePhotoPath: 'spines/2.jpg'}),
  );

  expect(updatedRecord.updatedAt).toBe(record.updatedAt);
});

it('restores a deleted record', async () => {
  const deletedRecord = await database.write(transaction =>
    deleteRecord(transaction, record.id),
  );

  await database.write(transaction =>
    restoreRecord(transaction, deletedRecord),
  );

  expect(await getRecord(database.reader, record.id)).toEqual({
    ...record,
    updatedAt: expect.any(Number),
  });
});

it('restores a purged record with a later stamp than its deletion', async () => {
  const deletedAt = Date.now() + 60_000;
  await database.write(transaction => transaction.delete(records));

  await database.write(transaction =>
    restoreRecord(transaction, {...record, deletedAt, updatedAt: deletedAt}),
  );

  const restoredRecord = await getRecord(database.reader, record.id);
  expect(restoredRecord.updatedAt).toBeGreaterThan(deletedAt);
});
