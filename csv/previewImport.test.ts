import {createTestCatalog} from '../dev/testing/testCatalog';
import {createTestDatabase} from '../dev/testing/testDatabase';
import {addTestRecords} from '../dev/testing/testRecords';
import {previewImport, readCsvFile} from './previewImport';

const CSV = 'Artist,Title,release_id\nCan,Tago Mago,1\nNeu!,Neu!,2';
const OVERSIZED_BYTE_COUNT = 20 * 1024 * 1024 + 1;

async function previewCsv(...storedDrafts) {
  const database = await createTestDatabase();
  await addTestRecords(database, ...storedDrafts);
  const catalog = await createTestCatalog([
    {
      releaseId: 1,
      masterId: 100,
      artist: 'Can',
      title: 'Tago Mago',
      country: 'Germany',
    },
  ]);
  return previewImport(database.reader, catalog, CSV);
}

it('takes the master and country from the catalog', async () => {
  const {drafts} = await previewCsv();

  expect(drafts[0]).toMatchObject({masterId: 100, country: 'Germany'});
});

it('keeps the text of a row that the catalog lacks', async () => {
  const {drafts} = await previewCsv();

  expect(drafts[1]).toMatchObject({
    artist: 'Neu!',
    releaseId: 2,
    masterId: null,
  });
});

it('counts the records that the user already has', async () => {
  expect(await previewCsv({releaseId: 2})).toMatchObject({
    additions: [{releaseId: 1}],
    existingCount: 1,
  });
});

it('refuses a file over 20 MB without reading it', async () => {
  const readText = jest.fn();

  await expect(
    readCsvFile({name: 'a.csv', byteCount: OVERSIZED_BYTE_COUNT, readText}),
  ).rejects.toMatchObject({code: 'tooLarge'});

  expect(readText).not.toHaveBeenCalled();
});

it('refuses an oversized file of unknown size', async () => {
  const readText = async () => 'x'.repeat(OVERSIZED_BYTE_COUNT);

  await expect(
    readCsvFile({name: 'a.csv', byteCount: 0, readText}),
  ).rejects.toMatchObject({code: 'tooLarge'});
});
