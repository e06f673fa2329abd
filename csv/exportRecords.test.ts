import fc from 'fast-check';
import {importRecords} from '../database/recordsImport';
import {createTestDatabase} from '../dev/testing/testDatabase';
import {addTestRecords} from '../dev/testing/testRecords';
import {formatRecordsCsv, shareRecordsCsv} from './exportRecords';
import {parseRecordsCsv} from './parseRecords';

const textArbitrary = fc
  .oneof(
    fc.string({unit: 'grapheme'}),
    fc.string({unit: fc.constantFrom(...'\'"=+-@,;\n 01E.(2)')}),
  )
  .map(text => text.trim())
  .filter(text => text !== '');
const optionalText = fc.option(textArbitrary);
const optionalId = fc.option(fc.integer({min: 1}));
const fieldsArbitrary = fc.record({
  releaseId: optionalId,
  masterId: optionalId,
  artist: textArbitrary,
  title: textArbitrary,
  label: optionalText,
  catalogNo: optionalText,
  format: optionalText,
  country: optionalText,
  notes: optionalText,
  mediaCondition: optionalText,
  sleeveCondition: optionalText,
  collectionFolder: optionalText,
  importKey: optionalText,
  barcode: fc.constantFrom(null, '0093624755524', '96385074'),
  year: fc.option(fc.integer({min: 1900, max: 2030})),
  rating: fc.option(fc.integer({min: 1, max: 5})),
  status: fc.constantFrom('owned', 'wanted'),
  source: fc.constantFrom('sweep', 'dig', 'manual', 'import'),
  confidence: fc.integer({min: 0, max: 1000}).map(value => value / 1000),
  isPressingConfirmed: fc.boolean(),
  manuallyCorrected: fc.boolean(),
  createdAt: fc
    .integer({min: 0, max: 9000})
    .map(day => new Date(2000, 0, 1 + day, 12, day % 60, day % 59).getTime()),
});

let database;
let sharing;

beforeEach(async () => {
  database = await createTestDatabase();
  sharing = {shareCsvFile: jest.fn()};
});

it('loses no field in an export followed by an import', () => {
  fc.assert(
    fc.property(fc.array(fieldsArbitrary, {minLength: 1}), rows => {
      const csv = formatRecordsCsv(rows.map(row => ({...row, id: 'id'})));

      expect(parseRecordsCsv(csv).drafts).toEqual(
        rows.map(row => ({...row, exportedId: 'id'})),
      );
    }),
    {seed: 1, numRuns: 200},
  );
});

it('changes nothing when an export returns to the same phone', async () => {
  const records = await addTestRecords(database, {}, {}, {releaseId: 1});
  const {drafts} = parseRecordsCsv(formatRecordsCsv(records));

  const result = await database.write(transaction =>
    importRecords(transaction, drafts),
  );

  expect(result).toEqual({added: [], linkedCount: 0, unchangedCount: 3});
});

it.each(['=1+1', '+44', '-5', '@home', '007', '602435075266', '6095-1'])(
  'keeps the catalogue number %s as text in a spreadsheet',
  async catalogNo => {
    const records = await addTestRecords(database, {catalogNo});

    expect(formatRecordsCsv(records)).toContain(`\r\n"'${catalogNo}",`);
  },
);

it('shares only the records with the requested status', async () => {
  const [, wantedRecord] = await addTestRecords(
    database,
    {},
    {status: 'wanted'},
  );

  await shareRecordsCsv({database, services: {sharing}}, 'wanted');

  expect(sharing.shareCsvFile).toHaveBeenCalledWith(
    expect.stringMatching(/^riffle-wantlist-[\d-]{10}\.csv$/),
    formatRecordsCsv([wantedRecord]),
  );
});

it('shares nothing for an empty shelf', async () => {
  await shareRecordsCsv({database, services: {sharing}}, 'owned');

  expect(sharing.shareCsvFile).not.toHaveBeenCalled();
});
