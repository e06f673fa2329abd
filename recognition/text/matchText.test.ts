import {createTestCatalog} from '../../dev/testing/testCatalog';
import type {Catalog} from '../catalog/catalog';
import {matchText} from './matchText';

const MILES = {artist: 'Miles Davis', label: 'Columbia'};
const BEATLES = {artist: 'The Beatles', label: 'Apple Records'};
const KRAFTWERK = {artist: 'Kraftwerk', masterId: 50};

const RELEASES = [
  {
    ...MILES,
    releaseId: 1,
    masterId: 10,
    title: 'Kind Of Blue',
    catalogNo: 'CS 8163',
  },
  {
    ...MILES,
    releaseId: 2,
    masterId: 10,
    title: 'Kind Of Blue',
    catalogNo: 'PC 8163',
  },
  {...MILES, releaseId: 3, title: 'Sketches Of Spain', catalogNo: 'CS 8271'},
  {releaseId: 4, artist: 'Joni Mitchell', title: 'Blue', catalogNo: 'MS 2038'},
  {...BEATLES, releaseId: 5, title: 'Abbey Road', catalogNo: 'PCS 7088'},
  {...BEATLES, releaseId: 6, title: 'Something', catalogNo: 'R 5814'},
  {releaseId: 7, masterId: 30, artist: 'Weezer', title: 'Weezer'},
  {releaseId: 8, masterId: 31, artist: 'Weezer', title: 'Weezer'},
  {releaseId: 9, artist: 'Молчат Дома', title: 'Этажи = Etazhi'},
  {releaseId: 10, artist: 'Queen', title: 'Greatest Hits'},
  {releaseId: 11, artist: 'ABBA', title: 'Greatest Hits'},
  {releaseId: 12, artist: 'Led Zeppelin', title: 'Led Zeppelin II'},
  {releaseId: 13, artist: 'Led Zeppelin', title: 'Led Zeppelin III'},
  {...KRAFTWERK, releaseId: 14, title: 'Autobahn'},
  {...KRAFTWERK, releaseId: 15, title: 'Autobahn = アウトバーン'},
  {releaseId: 16, artist: '!!!', title: ':)'},
  {releaseId: 17, artist: 'Death By Stereo', title: 'Day Of The Death'},
  {releaseId: 18, artist: 'Julien Doré', title: '&'},
  {releaseId: 19, artist: 'Yes', title: 'Yes'},
  {releaseId: 20, artist: 'U2', title: 'War'},
];

const ABBEY_ROAD_LABEL = [
  'All rights of the manufacturer and of the owner of the recorded work reserved',
  'Apple Records',
  'ABBEY ROAD',
  'SIDE 1',
  'PCS 7088',
  '1. Come Together 4:20',
  '2. Something 3:03',
  '3. Oh! Darling 3:26',
  'THE BEATLES',
  'Produced by George Martin',
];

let catalog: Catalog;

beforeAll(async () => {
  catalog = await createTestCatalog(RELEASES);
});

/** Returns the release ids of the matched name, or null without a match. */
async function getMatchedIds(query) {
  const {status, candidates} = await matchText(catalog, query);
  return status === 'matched'
    ? candidates[0].releases.map(release => release.releaseId)
    : null;
}

async function searchTitles(text: string) {
  const match = await matchText(catalog, {kind: 'typed', text}, {limit: 20});
  return match.candidates.map(({releases}) => releases[0].title);
}

describe('a spine', () => {
  it.each([
    ['clean text', 'MILES DAVIS  KIND OF BLUE  COLUMBIA', [1, 2]],
    ['OCR errors', 'M1LES DAV|S KIND 0F BLVE', [1, 2]],
    ['lost spaces', 'JONIMITCHELLBLUE', [4]],
    ['the title first, and filler', 'STEREO Abbey Road - Beatles', [5]],
    ['a catalogue number for the title', 'MILES DAVIS CS 8271 COLUMBIA', [3]],
    ['one script of two', 'МОЛЧАТ ДОМА ЭТАЖИ', [9]],
    ['a volume number', 'LED ZEPPELIN / LED ZEPPELIN III', [13]],
    ['filler inside the artist', 'DEATH BY STEREO - DAY OF THE DEATH', [17]],
    ['a name of two albums', 'WEEZER - WEEZER', [7, 8]],
    ['two names of one album', 'KRAFTWERK AUTOBAHN', [14, 15]],
  ])('matches with %s', async (_name, text, expectedIds) => {
    expect(await getMatchedIds({kind: 'spine', text})).toEqual(expectedIds);
  });

  it.each([
    ['an absent album by a known artist', 'MILES DAVIS  ON THE CORNER'],
    ['a known title by another artist', 'FLEETWOOD MAC  GREATEST HITS'],
    ['a title of several artists', 'GREATEST HITS'],
    ['the absent live album of a title', 'MILES DAVIS  KIND OF BLUE LIVE'],
    ['an artist alone', 'JONI MITCHELL'],
    ['filler alone', 'STEREO'],
  ])('does not match %s', async (_name, text) => {
    expect(await getMatchedIds({kind: 'spine', text})).toBeNull();
  });

  it('reports only the pressing whose catalogue number it shows', async () => {
    const text = 'MILES DAVIS KIND OF BLUE PC-8163';

    const {candidates} = await matchText(catalog, {kind: 'spine', text});

    expect(candidates[0].catalogNoReleaseIds).toEqual([2]);
  });
});

describe('typed text', () => {
  it.each([
    ['a typo', 'joni mitchel bleu', [4]],
    ['an unfinished word', 'miles davis sketc', [3]],
    ['a catalogue number alone', 'pcs7088', [5]],
  ])('matches with %s', async (_name, text, expectedIds) => {
    expect(await getMatchedIds({kind: 'typed', text})).toEqual(expectedIds);
  });

  it("lists an artist's albums", async () => {
    expect((await searchTitles('miles davis')).sort()).toEqual([
      'Kind Of Blue',
      'Sketches Of Spain',
    ]);
  });

  it.each([
    ['jo', 'Blue'],
    ['bea', 'Abbey Road'],
    ['эт', 'Этажи = Etazhi'],
    ['pcs 70', 'Abbey Road'],
  ])('lists results for the prefix %j', async (text, expectedTitle) => {
    expect(await searchTitles(text)).toContain(expectedTitle);
  });

  it.each(['', ':)', '!!!', '" OR * NEAR(', 'zzzz qqqq'])(
    'finds nothing for %j',
    async text => {
      const {status} = await matchText(catalog, {kind: 'typed', text});

      expect(status).toBe('unknown');
    },
  );

  it('rejects a limit above 20', async () => {
    await expect(
      matchText(catalog, {kind: 'typed', text: 'blue'}, {limit: 21}),
    ).rejects.toThrow('limit must be between 1 and 20, received 21');
  });
});

describe('a label', () => {
  it.each([
    ['lines', '\n'],
    ['one line', ' '],
  ])('matches the album, not a track, from %s', async (_name, separator) => {
    const text = ABBEY_ROAD_LABEL.join(separator);

    expect(await getMatchedIds({kind: 'label', text})).toEqual([5]);
  });

  it('does not match the single of a track on an absent album', async () => {
    const text = ABBEY_ROAD_LABEL.join('\n')
      .replace('ABBEY ROAD', 'LOVE SONGS')
      .replace('PCS 7088', 'PCSP 721');

    expect(await getMatchedIds({kind: 'label', text})).toBeNull();
  });

  it('does not join digits of two lines into a catalogue number', async () => {
    const text = 'THE BEATLES\nABBEY ROAD\nPCS 70\n88';

    const {candidates} = await matchText(catalog, {kind: 'label', text});

    expect(candidates[0].catalogNoReleaseIds).toEqual([]);
  });

  it('matches when very long text follows', async () => {
    const text = `${ABBEY_ROAD_LABEL.join('\n')}\n${'lorem ipsum '.repeat(50_000)}`;

    const {candidates} = await matchText(catalog, {kind: 'label', text});

    expect(candidates[0].releases[0].title).toBe('Abbey Road');
  });
});

describe('a sleeve', () => {
  it.each(['=\n\\\n&\nC', 'ee\nYES\n~'])(
    'finds nothing in the fragments %j',
    async text => {
      const {status} = await matchText(catalog, {kind: 'sleeve', text});

      expect(status).toBe('unknown');
    },
  );

  it('asks about a name too short to tell from fragments', async () => {
    const {status} = await matchText(catalog, {
      kind: 'sleeve',
      text: 'U2\nWAR',
    });

    expect(status).toBe('unsure');
  });

  it('matches a title that runs over two lines', async () => {
    const text = 'MILES DAVIS\nSKETCHES\nOF SPAIN';

    expect(await getMatchedIds({kind: 'sleeve', text})).toEqual([3]);
  });

  it('does not match when only the artist is legible', async () => {
    expect(
      await getMatchedIds({kind: 'sleeve', text: 'JONI MITCHELL'}),
    ).toBeNull();
  });
});

it('makes three SQL calls for a query', async () => {
  const execute = jest.fn(catalog.connection.execute);

  await matchText(
    {...catalog, connection: {execute}},
    {kind: 'spine', text: 'MILES DAVIS KIND OF BLUE CS 8163'},
  );

  expect(execute).toHaveBeenCalledTimes(3);
});
