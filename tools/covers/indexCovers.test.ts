import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createTestCatalog} from '../../dev/testing/testCatalog';
import {renderTestSleeve} from '../../dev/testing/testCoverCatalog';
import {openNodeSqlDriver} from '../node/sqlDriver';
import {indexCovers} from './indexCovers';

let directory;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'riffle-test-'));
});

afterEach(() => rm(directory, {recursive: true}));

/** Releases 1 and 2 are one album, and release 3 is another. */
async function indexFiles(files) {
  for (const [fileName, content] of Object.entries(files)) {
    await writeFile(path.join(directory, fileName), await content);
  }
  const {getReleases} = await createTestCatalog([
    {masterId: 7},
    {masterId: 7},
    {},
  ]);
  const connection = openNodeSqlDriver(':memory:');
  const result = await indexCovers(connection, {
    directories: [directory],
    getReleases,
  });
  const rows = await connection.execute(
    'select release_id, length(code) from covers',
  );
  return {...result, rows};
}

it('stores 64 bytes for a cover', async () => {
  const {rows} = await indexFiles({'3.jpg': renderTestSleeve(1)});

  expect(rows).toEqual([[3, 64]]);
});

it('stores one code for pressings that share their artwork', async () => {
  const cover = renderTestSleeve(1);

  const {coverCount} = await indexFiles({'1.jpg': cover, '2.jpg': cover});

  expect(coverCount).toBe(1);
});

it('stores each distinct artwork of an album', async () => {
  const {coverCount} = await indexFiles({
    '1.jpg': renderTestSleeve(1),
    '2.jpg': renderTestSleeve(2),
  });

  expect(coverCount).toBe(2);
});

it('stores shared artwork for each album that has it', async () => {
  const cover = renderTestSleeve(1);

  const {coverCount} = await indexFiles({'1.jpg': cover, '3.jpg': cover});

  expect(coverCount).toBe(2);
});

it('skips the cover of a release that the catalog lacks', async () => {
  const {rows} = await indexFiles({'99.jpg': renderTestSleeve(1)});

  expect(rows).toEqual([]);
});

it('reports an unreadable file and indexes the others', async () => {
  const result = await indexFiles({
    '1.jpg': 'text',
    '3.jpg': renderTestSleeve(1),
  });

  expect(result).toMatchObject({
    coverCount: 1,
    unreadablePaths: [path.join(directory, '1.jpg')],
  });
});
