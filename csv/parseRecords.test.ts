import {parseRecordsCsv} from './parseRecords';

const HEADER =
  'Catalog#,Artist,Title,Label,Format,Rating,Released,release_id,CollectionFolder,Date Added,Collection Media Condition,Collection Sleeve Condition,Collection Notes';
const ROW =
  '"SRK 6095, none",Wings (2),Café Days,"Sire, Sire","12"", Album",4,1980,1234567,Jazz,2021-03-25 14:05:09,Mint (M),Good (G),Gift';

function parseCells(cells, options) {
  const values = {Artist: 'Can', Title: 'Soundtracks', ...cells};
  const row = Object.values(values).map(
    value => `"${value.replaceAll('"', '""')}"`,
  );
  return parseRecordsCsv(`${Object.keys(values)}\n${row}`, options);
}

it('reads every column of a collection export', () => {
  expect(parseRecordsCsv(`${HEADER}\n${ROW}\n`).drafts).toEqual([
    {
      artist: 'Wings',
      title: 'Café Days',
      label: 'Sire',
      catalogNo: 'SRK 6095',
      format: '12", Album',
      rating: 4,
      year: 1980,
      releaseId: 1234567,
      masterId: null,
      country: null,
      barcode: null,
      collectionFolder: 'Jazz',
      createdAt: new Date(2021, 2, 25, 14, 5, 9).getTime(),
      mediaCondition: 'Mint (M)',
      sleeveCondition: 'Good (G)',
      notes: 'Gift',
      status: 'owned',
      source: 'import',
      isPressingConfirmed: true,
    },
  ]);
});

it('puts a wantlist export on the wantlist', () => {
  expect(parseCells({Notes: 'First press'}).drafts).toMatchObject([
    {status: 'wanted', notes: 'First press'},
  ]);
});

it('lets the caller choose the destination', () => {
  expect(parseCells({}, {status: 'wanted'}).drafts[0].status).toBe('wanted');
});

it('lists the columns that it does not import', () => {
  expect(parseCells({'Bought at': 'Fair'}).ignoredHeaders).toEqual([
    'Bought at',
  ]);
});

it.each([
  ['a byte order mark', '\uFEFFArtist,Title\nCan,"Soon, Over"'],
  ['semicolons', 'Artist;Title\nCan;Soon, Over'],
  ['tabs', 'Artist\tTitle\nCan\tSoon, Over'],
  ['mixed line ends', 'Artist,Title\r\nCan,"Soon, Over"\n\r'],
  ['other header case', ' TITLE ,artist\n"Soon, Over",Can'],
  ['empty rows', 'Artist,Title\n\n,\nCan,"Soon, Over"\n,\n'],
  ['a title row', 'My records, 2026\n\nArtist;Title\nCan;Soon, Over'],
  ['a repeated header', 'Artist,Title\nCan,"Soon, Over"\nArtist,Title'],
])('reads a file with %s', (_, text) => {
  expect(parseRecordsCsv(text)).toMatchObject({
    drafts: [{artist: 'Can', title: 'Soon, Over'}],
    skippedRows: [],
  });
});

it.each([
  '2021-03-25T14:05:00',
  '2021/3/25 14:05',
  '25/03/2021 14:05',
  '3/25/21 2:05 PM',
  '25.03.2021 14:05:00',
  '25-Mar-21 14:05',
  'March 25, 2021, 2:05 pm',
  '44280.58680556',
  new Date(2021, 2, 25, 14, 5).toISOString(),
])('reads the date %s', text => {
  expect(parseCells({'Date Added': text}).drafts[0].createdAt).toBe(
    new Date(2021, 2, 25, 14, 5).getTime(),
  );
});

it('takes the date order from a later row', () => {
  const text = 'Artist,Title,Date Added\nA,B,3/4/2021\nC,D,3/25/2021';

  expect(parseRecordsCsv(text).drafts[0].createdAt).toBe(
    new Date(2021, 2, 4).getTime(),
  );
});

it('reads an ambiguous date in the order that the caller gives', () => {
  const {drafts} = parseCells(
    {'Date Added': '3/4/2021'},
    {dateOrder: 'dayFirst'},
  );

  expect(drafts[0].createdAt).toBe(new Date(2021, 3, 3).getTime());
});

it.each(['1234567', '1,234,567', '1.234.567', '1234567.0'])(
  'reads the release id %s',
  text => {
    expect(parseCells({release_id: text}).drafts[0].releaseId).toBe(1234567);
  },
);

it('reads a year of 0 as unknown', () => {
  expect(parseCells({Released: '0'})).toMatchObject({
    drafts: [{year: null}],
    warnings: [],
  });
});

it.each([
  '2xLP, Album',
  'Box + 2xCD, Album + 2xLP',
  '3x7", Single',
  'Flexi, 7"',
  'Album, RE',
  '',
])('imports the format "%s"', format => {
  expect(parseCells({Format: format}).drafts).toHaveLength(1);
});

it.each([
  ['notVinyl', {Format: '2xCD, Album'}],
  ['notVinyl', {Format: 'Box + Cass, Album'}],
  ['notVinyl', {Format: 'Shellac, 10"'}],
  ['missingName', {Title: ' '}],
  ['tooLong', {Label: 'x'.repeat(501)}],
  ['notUtf8', {Artist: 'Bj\uFFFDrk'}],
  ['invalidId', {release_id: '1.49E+07'}],
])('skips a row as %s, case %#', (reason, cells) => {
  expect(parseCells(cells)).toMatchObject({
    drafts: [],
    skippedRows: [{reason, rowNumber: 2}],
  });
});

it('skips a row whose cells have shifted', () => {
  expect(
    parseRecordsCsv('Artist,Title\nEarth, Wind,Spirit').skippedRows,
  ).toMatchObject([{reason: 'extraCells'}]);
});

it.each([
  [
    'unknownMedium',
    {Format: 'Box, Comp, Ltd + CD, Mono + CD + DVD-V, NTSC + Blu'},
  ],
  ['invalidValue', {'Date Added': '2021-02-30'}],
  ['invalidValue', {Released: 'seventies'}],
  ['invalidValue', {Rating: '9'}],
])('imports a row with the warning %s, case %#', (reason, cells) => {
  expect(parseCells(cells)).toMatchObject({
    drafts: [{artist: 'Can'}],
    warnings: [{reason}],
  });
});

it.each([
  ['missingHeader', '', {}],
  ['missingHeader', 'Name,Phone\nA,1', {}],
  ['noRows', `${HEADER}\n`, {}],
  ['notUtf8', 'A\0r\0t\0', {}],
  ['unbalancedQuote', 'Artist,Title\nA,B\nC,"D\nE,F', {rowNumber: 3}],
  [
    'ambiguousDate',
    'Artist,Title,Date Added\nA,B,3/4/2021',
    {rowNumber: 2, value: '3/4/2021'},
  ],
])('rejects a file as %s, case %#', (code, text, details) => {
  expect(() => parseRecordsCsv(text)).toThrow(
    expect.objectContaining({code, details}),
  );
});
