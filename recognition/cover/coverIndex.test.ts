import {createTestCatalog} from '../../dev/testing/testCatalog';
import {
  createSimilarEmbedding,
  createTestEmbedding,
} from '../../dev/testing/testEmbeddings';
import {indexCovers} from '../../tools/covers/indexCovers';
import {createCatalogCoverSource} from './coverIndex';
import {getCoverCode} from './embedding';
import {loadMemoryCoverSource} from './memoryCoverIndex';

const QUERY = createTestEmbedding(1);
/** By release id, from 1. */
const SIMILARITIES = [0.1, 0.9, 0.3, 0, 0.7, 0.5];

async function createCoverCatalog() {
  const catalog = await createTestCatalog(SIMILARITIES.map(() => ({})));
  const {connection, getReleases, info} = catalog;
  await indexCovers(connection, {directories: [], getReleases});
  for (const [index, similarity] of SIMILARITIES.entries()) {
    await connection.execute('insert into covers values (?, ?)', [
      index + 1,
      getCoverCode(createSimilarEmbedding(QUERY, similarity, -1 - index)),
    ]);
  }
  return {...catalog, info: {...info, coverCount: SIMILARITIES.length}};
}

describe.each([
  ['SQLite', createCatalogCoverSource],
  ['memory', loadMemoryCoverSource],
])('the index in %s', (_, createSource) => {
  async function findNearest(catalog) {
    return (await createSource(catalog)).findNearest(getCoverCode(QUERY), 3);
  }

  it('finds the nearest covers', async () => {
    const covers = await findNearest(await createCoverCatalog());

    expect(covers.map(({release}) => release.releaseId).sort()).toEqual([
      2, 5, 6,
    ]);
  });

  it('rejects a catalog built with another model version', async () => {
    const catalog = await createCoverCatalog();
    await catalog.connection.execute('update cover_model set version = 0');

    await expect(findNearest(catalog)).rejects.toThrow('rebuild the catalog');
  });
});
