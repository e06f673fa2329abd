import {createTestDatabase} from '../dev/testing/testDatabase';
import {addTestRecords} from '../dev/testing/testRecords';
import {deleteRecord} from './records';
import {
  countRecords,
  getRecordPage,
  listRecords,
  RECORD_SORTS,
} from './recordsList';

const FIRST_PAGE = {status: 'owned', sort: 'title', offset: 0, limit: 50};

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function listTitles(page) {
  const rows = await listRecords(database.reader, {...FIRST_PAGE, ...page});
  return rows.map(record => record.title);
}

describe('sorting', () => {
  beforeEach(() =>
    addTestRecords(
      database,
      {artist: 'The Beatles', title: 'Revolver', year: 1966, createdAt: 2},
      {artist: 'Can', title: 'Ege Bamyasi', year: 1972, createdAt: 3},
      {artist: 'Åge', title: 'Untitled', year: null, createdAt: 1},
      {artist: 'Abba', title: 'Arrival', status: 'wanted'},
    ),
  );

  it.each([
    ['recent', ['Ege Bamyasi', 'Revolver', 'Untitled']],
    ['artist', ['Untitled', 'Revolver', 'Ege Bamyasi']],
    ['title', ['Ege Bamyasi', 'Revolver', 'Untitled']],
    ['year', ['Ege Bamyasi', 'Revolver', 'Untitled']],
  ])('sorts the shelf by %s', async (sort, expectedTitles) => {
    expect(await listTitles({sort})).toEqual(expectedTitles);
  });

  it('returns one page', async () => {
    expect(await listTitles({offset: 1, limit: 1})).toEqual(['Revolver']);
  });

  it.each(RECORD_SORTS)('reads the %s order from an index', async sort => {
    const {sql, params} = listRecords(database.reader, {
      ...FIRST_PAGE,
      sort,
    }).toSQL();

    const plan = await database.sqlReader.execute(
      `explain query plan ${sql}`,
      params,
    );

    expect(plan.map(row => row[3])).toEqual([
      expect.stringContaining('USING INDEX records_by_'),
    ]);
  });
});

describe('searching', () => {
  let storedRecords;

  beforeEach(async () => {
    storedRecords = await addTestRecords(
      database,
      {
        artist: 'Björk',
        title: 'Homogenic',
        label: 'One Little Indian',
        catalogNo: 'TPLP71',
      },
      {artist: 'Can', title: 'Ege Bamyasi', catalogNo: 'UAS 29 414, 1C 062'},
      {artist: 'Don McLean', title: 'American Pie'},
      {artist: 'AC/DC', title: 'Powerage'},
      {artist: '山下達郎', title: 'For You'},
      {artist: '!!!', title: 'Myth Takes'},
    );
  });

  it.each([
    ['BJORK', 'Homogenic'],
    ['homo', 'Homogenic'],
    ['little indian', 'Homogenic'],
    ['homogenic björk', 'Homogenic'],
    ['TP LP 71', 'Homogenic'],
    ['uas29414', 'Ege Bamyasi'],
    ['29414', 'Ege Bamyasi'],
    ['1c-062', 'Ege Bamyasi'],
    ['can', 'Ege Bamyasi'],
    ['acdc', 'Powerage'],
    ['達郎', 'For You'],
    ['!!!', 'Myth Takes'],
  ])('finds only the matching record for "%s"', async (searchQuery, title) => {
    expect(await listTitles({searchQuery})).toEqual([title]);
  });

  it.each(['%', '_', "' or 1=1 --", 'can pie'])(
    'finds nothing for "%s"',
    async searchQuery => {
      expect(await listTitles({searchQuery})).toEqual([]);
    },
  );

  it('does not find a deleted record', async () => {
    await database.write(transaction =>
      deleteRecord(transaction, storedRecords[0].id),
    );

    expect(await listTitles({searchQuery: 'bjork'})).toEqual([]);
  });

  it('counts the matches', async () => {
    expect(
      await countRecords(database.reader, {status: 'owned', searchQuery: 'p'}),
    ).toBe(2);
  });
});

describe('paging', () => {
  const listing = {status: 'owned', sort: 'recent', searchQuery: 'moon'};

  beforeEach(() =>
    addTestRecords(database, {title: 'Blue'}, ...Array(70).fill({})),
  );

  it('counts the matches beyond the first page', async () => {
    expect(await getRecordPage(database.reader, listing, 0)).toMatchObject({
      nextOffset: 60,
      counts: {totalCount: 71, matchCount: 70},
    });
  });

  it('ends at a short page', async () => {
    const page = await getRecordPage(database.reader, listing, 60);

    expect(page.records).toHaveLength(10);
    expect(page.nextOffset).toBeNull();
  });
});
