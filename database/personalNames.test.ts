import {createTestCatalog} from '../dev/testing/testCatalog';
import {createTestDatabase} from '../dev/testing/testDatabase';
import {matchText} from '../recognition/text/matchText';
import {createPersonalNameSource} from './personalNames';
import {addRecords, deleteRecord, updateRecord} from './records';

const KIND_OF_BLUE = {artist: 'Miles Davis', title: 'Kind Of Blue'};

async function setUp(fields = {}) {
  const database = await createTestDatabase();
  const catalog = await createTestCatalog([{...KIND_OF_BLUE, masterId: 10}]);
  const [record] = await database.write(transaction =>
    addRecords(transaction, [
      {
        releaseId: null,
        masterId: null,
        artist: 'The Garage Owls',
        title: 'Basement Demos',
        label: null,
        catalogNo: 'OWL-001',
        year: null,
        format: null,
        country: null,
        status: 'owned',
        source: 'manual',
        ...fields,
      },
    ]),
  );
  const personalNames = createPersonalNameSource(database);
  const matchTyped = (text: string) =>
    matchText(catalog, {kind: 'typed', text}, {personalNames});
  return {database, record, matchTyped};
}

describe("matching the user's records", () => {
  it('matches a record that the catalog lacks, despite a typo', async () => {
    const {record, matchTyped} = await setUp();

    expect(await matchTyped('garage owls basemnet demos')).toMatchObject({
      status: 'matched',
      candidates: [{releases: [], recordIds: [record.id]}],
    });
  });

  it.each(['owl 001', 'ga', 'bas'])('finds a record by %j', async text => {
    const {record, matchTyped} = await setUp();

    const {candidates} = await matchTyped(text);

    expect(candidates[0].recordIds).toEqual([record.id]);
  });

  it.each([
    ['its name', KIND_OF_BLUE],
    [
      'its master',
      {artist: 'Miles Davis Sextet', title: 'Kind Of Blue', masterId: 10},
    ],
  ])('joins a record to the catalog album with %s', async (_name, fields) => {
    const {record, matchTyped} = await setUp(fields);

    expect(await matchTyped('miles davis kind of blue')).toMatchObject({
      status: 'matched',
      candidates: [{releases: [{releaseId: 1}], recordIds: [record.id]}],
    });
  });

  it('finds a record by its edited name', async () => {
    const {database, record, matchTyped} = await setUp();
    await database.write(transaction =>
      updateRecord(transaction, record.id, {
        artist: 'Quartz',
        title: 'Vertigo',
      }),
    );

    const {candidates} = await matchTyped('quartz vertigo');

    expect(candidates[0].recordIds).toEqual([record.id]);
  });

  it('does not find a deleted record', async () => {
    const {database, record, matchTyped} = await setUp();
    await database.write(transaction => deleteRecord(transaction, record.id));

    const {status} = await matchTyped('garage owls basement demos');

    expect(status).toBe('unknown');
  });
});
