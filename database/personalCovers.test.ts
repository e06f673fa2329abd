import {createTestDatabase} from '../dev/testing/testDatabase';
import {
  createSimilarEmbedding,
  createTestEmbedding,
} from '../dev/testing/testEmbeddings';
import {getCoverCode} from '../recognition/cover/embedding';
import {
  addPersonalCover,
  createPersonalCoverSource,
  forgetConfirmedCovers,
  removePersonalCover,
} from './personalCovers';
import {addRecords, deleteRecord, updateRecord} from './records';
import {personalCovers} from './schema/personalCovers';

const EMBEDDING = createTestEmbedding(1);
const RELEASE = {
  releaseId: 1,
  masterId: null,
  artist: 'Can',
  title: 'Tago Mago',
  label: null,
  catalogNo: null,
  year: 1971,
  format: null,
  country: null,
};
const DRAFT = {
  embedding: EMBEDDING,
  release: RELEASE,
  recordId: null,
  origin: 'confirmed',
};

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function addCover(changes = {}) {
  return database.write(transaction =>
    addPersonalCover(transaction, {...DRAFT, ...changes}),
  );
}

async function addRecordWithCover() {
  const [record] = await database.write(transaction =>
    addRecords(transaction, [{...RELEASE, status: 'owned', source: 'manual'}]),
  );
  await addCover({recordId: record.id});
  return record.id;
}

function findNearest(limit = 5) {
  const source = createPersonalCoverSource(database);
  return source.findNearest(getCoverCode(EMBEDDING), limit);
}

it('finds the nearest cover', async () => {
  await addCover({
    embedding: createTestEmbedding(2),
    release: {...RELEASE, releaseId: 2},
  });
  await addCover({embedding: createSimilarEmbedding(EMBEDDING, 0.8)});

  expect(await findNearest(1)).toMatchObject([{release: RELEASE}]);
});

it('does not find a removed cover', async () => {
  const id = await addCover();

  await database.write(transaction => removePersonalCover(transaction, id));

  expect(await findNearest()).toEqual([]);
});

it('ignores covers from another model version', async () => {
  await addCover();

  await database.write(transaction =>
    transaction.update(personalCovers).set({modelVersion: 0}),
  );

  expect(await findNearest()).toEqual([]);
});

it('returns the current fields of an edited record', async () => {
  const recordId = await addRecordWithCover();

  await database.write(transaction =>
    updateRecord(transaction, recordId, {masterId: 9}),
  );

  expect(await findNearest()).toMatchObject([
    {recordId, release: {masterId: 9}},
  ]);
});

it('keeps the learned release when its record becomes another release', async () => {
  const recordId = await addRecordWithCover();

  await database.write(transaction =>
    updateRecord(transaction, recordId, {releaseId: 2, title: 'Ege Bamyasi'}),
  );

  expect(await findNearest()).toMatchObject([
    {recordId: null, release: RELEASE},
  ]);
});

it('keeps the learned release after its record is deleted', async () => {
  const recordId = await addRecordWithCover();

  await database.write(transaction => deleteRecord(transaction, recordId));

  expect(await findNearest()).toMatchObject([
    {recordId: null, release: RELEASE},
  ]);
});

it('forgets a confirmation of the same sleeve and album', async () => {
  await addCover({embedding: createSimilarEmbedding(EMBEDDING, 0.8)});

  await database.write(transaction =>
    forgetConfirmedCovers(transaction, DRAFT),
  );

  expect(await findNearest()).toEqual([]);
});

it.each([
  ['downloaded art', {origin: 'art'}],
  ['another sleeve of the album', {embedding: createTestEmbedding(2)}],
  ['another album', {release: {...RELEASE, releaseId: 2}}],
])('keeps %s when forgetting a confirmation', async (_, changes) => {
  await addCover(changes);

  await database.write(transaction =>
    forgetConfirmedCovers(transaction, DRAFT),
  );

  expect(await findNearest()).toHaveLength(1);
});
