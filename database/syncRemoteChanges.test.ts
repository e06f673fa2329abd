import {createTestDatabase} from '../dev/testing/testDatabase';
import {addTestRecords} from '../dev/testing/testRecords';
import {getRecord} from './records';
import {listRecords} from './recordsList';
import {countPendingChanges, getQueuedChanges} from './syncQueue';
import {applyRemoteChanges} from './syncRemoteChanges';

async function createQueuedRecord() {
  const database = await createTestDatabase();
  await addTestRecords(database, {title: 'Local'});
  const [{change}] = await getQueuedChanges(database.reader, 1);
  return {database, change};
}

const applyChange = (database, change) =>
  database.write(transaction => applyRemoteChanges(transaction, [change]));

it('makes a pulled record searchable', async () => {
  const {change} = await createQueuedRecord();
  const database = await createTestDatabase();

  await applyChange(database, change);

  expect(
    await listRecords(database.reader, {
      status: 'owned',
      sort: 'recent',
      searchQuery: 'drake',
    }),
  ).toHaveLength(1);
});

it.each([
  ['earlier', -1, 'Local', 1],
  ['simultaneous', 0, 'Local', 1],
  ['later', 1, 'Remote', 0],
])(
  'resolves a queued edit against a remote one that is %s',
  async (_name, offsetMs, expectedTitle, expectedPendingCount) => {
    const {database, change} = await createQueuedRecord();

    await applyChange(database, {
      ...change,
      updatedAt: change.updatedAt + offsetMs,
      fields: {...change.fields, title: 'Remote'},
    });

    const {title} = await getRecord(database.reader, change.id);
    expect([title, await countPendingChanges(database.reader)]).toEqual([
      expectedTitle,
      expectedPendingCount,
    ]);
  },
);

it('removes a row and its queue entry for a later deletion', async () => {
  const {database, change} = await createQueuedRecord();

  await applyChange(database, {
    ...change,
    updatedAt: change.updatedAt + 1,
    fields: null,
  });

  expect([
    await getRecord(database.reader, change.id),
    await countPendingChanges(database.reader),
  ]).toEqual([null, 0]);
});
