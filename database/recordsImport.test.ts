import {createTestDatabase} from '../dev/testing/testDatabase';
import {addTestRecords, createDraft} from '../dev/testing/testRecords';
import {updateRecord} from './records';
import {importRecords} from './recordsImport';
import {records} from './schema/records';

const PRESSING = {
  releaseId: 1,
  masterId: 100,
  catalogNo: 'ILPS 9184',
  source: 'import',
  isPressingConfirmed: true,
};
const SWEPT_ALBUM = {releaseId: 2, masterId: 100, source: 'sweep'};

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function importDrafts(...drafts) {
  return database.write(transaction =>
    importRecords(transaction, drafts.map(createDraft)),
  );
}

function editRecord(record, changes) {
  return database.write(transaction =>
    updateRecord(transaction, record.id, {...changes, manuallyCorrected: true}),
  );
}

function getStoredRecords() {
  return database.reader.select().from(records);
}

it('adds two copies of one release as two records', async () => {
  await importDrafts(PRESSING, PRESSING);

  expect(await getStoredRecords()).toHaveLength(2);
});

it('changes nothing on a second import', async () => {
  const {added} = await importDrafts(PRESSING, PRESSING, {title: 'No id'});

  await importDrafts(PRESSING, PRESSING, {title: 'No id'});

  expect(await getStoredRecords()).toEqual(added);
});

it('adds a copy that is new since the last import', async () => {
  await importDrafts(PRESSING);

  const result = await importDrafts(PRESSING, PRESSING);

  expect(result).toMatchObject({added: [{releaseId: 1}], unchangedCount: 1});
});

it('keeps a record that was corrected to another album', async () => {
  const {added} = await importDrafts(PRESSING);
  const editedRecord = await editRecord(added[0], {
    releaseId: 9,
    masterId: 900,
    title: 'Bryter Layter',
  });

  await importDrafts(PRESSING);

  expect(await getStoredRecords()).toEqual([editedRecord]);
});

it('keeps a note cleared by hand', async () => {
  const {added} = await importDrafts({...PRESSING, notes: 'Warped'});
  await editRecord(added[0], {notes: null});

  await importDrafts({...PRESSING, notes: 'Warped'});

  expect(await getStoredRecords()).toMatchObject([{notes: null}]);
});

it('gives a swept record its pressing and keeps its photo', async () => {
  await addTestRecords(database, {...SWEPT_ALBUM, spinePhotoPath: 'a.jpg'});

  await importDrafts(PRESSING);

  expect(await getStoredRecords()).toMatchObject([
    {...PRESSING, source: 'sweep', spinePhotoPath: 'a.jpg'},
  ]);
});

it('matches a swept record by name when the row has no master', async () => {
  await addTestRecords(database, SWEPT_ALBUM);

  await importDrafts({...PRESSING, masterId: null});

  expect(await getStoredRecords()).toMatchObject([
    {releaseId: 1, masterId: 100},
  ]);
});

it('links a typed record to its release and keeps its text', async () => {
  await addTestRecords(database, {catalogNo: 'Mine', manuallyCorrected: true});

  await importDrafts(PRESSING);

  expect(await getStoredRecords()).toMatchObject([
    {releaseId: 1, catalogNo: 'Mine', isPressingConfirmed: false},
  ]);
});

it('learns the master from a later import', async () => {
  await importDrafts({...PRESSING, masterId: null});

  await importDrafts(PRESSING);

  expect(await getStoredRecords()).toMatchObject([{masterId: 100}]);
});

it.each([
  ['another confirmed pressing', {...PRESSING, releaseId: 2}],
  ['another master with the same name', {...SWEPT_ALBUM, masterId: 200}],
  ['the release on the wantlist', {...PRESSING, status: 'wanted'}],
])('adds a record beside %s', async (_, storedDraft) => {
  await addTestRecords(database, storedDraft);

  await importDrafts(PRESSING);

  expect(await getStoredRecords()).toHaveLength(2);
});

it('adds no wantlist entry for a record that was moved to the shelf', async () => {
  const {added} = await importDrafts({...PRESSING, status: 'wanted'});
  await editRecord(added[0], {status: 'owned'});

  await importDrafts({...PRESSING, status: 'wanted'});

  expect(await getStoredRecords()).toMatchObject([{status: 'owned'}]);
});

it('adds nothing when a late row fails', async () => {
  const drafts = [...Array(300).fill(PRESSING), {...PRESSING, source: null}];

  await expect(importDrafts(...drafts)).rejects.toThrow();

  expect(await getStoredRecords()).toEqual([]);
});
