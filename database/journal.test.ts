import {createTestDatabase} from '../dev/testing/testDatabase';
import {addTestDig} from '../dev/testing/testDigs';
import {listDigItems} from './digs';
import {deleteDig, getDigDetail, listJournalEntries} from './journal';

const FREE = {isPremium: false, limit: 10};
const PREMIUM = {isPremium: true, limit: 10};

async function createJournal() {
  const database = await createTestDatabase();
  const oldId = await addTestDig(database, {place: 'Old', startedAt: 1000});
  const latestId = await addTestDig(database, {
    place: 'Latest',
    startedAt: 3000,
  });
  await addTestDig(database, {place: 'Middle', startedAt: 2000});
  const listStatuses = async options =>
    (await listJournalEntries(database.reader, options)).map(
      ({dig, status}) => `${dig.place} ${status}`,
    );
  return {database, oldId, latestId, listStatuses};
}

describe('listJournalEntries', () => {
  it('locks every dig but the latest for a free user', async () => {
    const {listStatuses} = await createJournal();

    expect(await listStatuses(FREE)).toEqual([
      'Latest open',
      'Middle locked',
      'Old locked',
    ]);
  });

  it('opens every dig for a subscriber', async () => {
    const {listStatuses} = await createJournal();

    expect(await listStatuses(PREMIUM)).toEqual([
      'Latest open',
      'Middle open',
      'Old open',
    ]);
  });

  it('returns at most limit entries', async () => {
    const {listStatuses} = await createJournal();

    expect(await listStatuses({...PREMIUM, limit: 1})).toEqual(['Latest open']);
  });

  it.each([
    [0, 'Latest open'],
    [1, 'Active open'],
  ])(
    'with a dig in progress of %i sleeves, starts with "%s"',
    async (itemCount, expectedEntry) => {
      const {database, listStatuses} = await createJournal();
      await addTestDig(
        database,
        {place: 'Active', endedAt: null},
        Array(itemCount).fill({}),
      );

      expect((await listStatuses(FREE))[0]).toBe(expectedEntry);
    },
  );

  it('leaves unidentified sleeves out of the cover strip', async () => {
    const database = await createTestDatabase();
    await addTestDig(database, {}, [{outcome: 'unknown'}, {title: 'Blue'}]);

    const [entry] = await listJournalEntries(database.reader, FREE);

    expect(entry.coverItems).toMatchObject([{title: 'Blue'}]);
  });
});

describe('getDigDetail', () => {
  it('gives a free user no sleeves of an older dig', async () => {
    const {database, oldId} = await createJournal();

    expect(
      await getDigDetail(database.reader, {digId: oldId, isPremium: false}),
    ).toEqual({
      status: 'locked',
      dig: expect.objectContaining({place: 'Old'}),
    });
  });

  it('reports a deleted dig as missing', async () => {
    const {database, latestId} = await createJournal();

    await database.write(transaction => deleteDig(transaction, latestId));

    expect(
      await getDigDetail(database.reader, {digId: latestId, isPremium: true}),
    ).toEqual({status: 'missing'});
  });
});

describe('deleteDig', () => {
  it('deletes the items of that dig only', async () => {
    const {database, latestId, oldId} = await createJournal();

    await database.write(transaction => deleteDig(transaction, latestId));

    expect(await listDigItems(database.reader, latestId)).toHaveLength(0);
    expect(await listDigItems(database.reader, oldId)).toHaveLength(1);
  });
});
