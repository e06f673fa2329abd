import {createTestCatalog} from '../../dev/testing/testCatalog';
import {openNodeSqlDriver} from '../../tools/node/sqlDriver';
import {openCatalog} from './catalog';

const BARCODE = '0093624755524';
const WEEZER = {artist: 'Weezer', title: 'Weezer'};

const getIds = releases => releases.map(release => release.releaseId);

describe('Catalog', () => {
  it('returns every field of a release', async () => {
    const release = {
      releaseId: 7,
      masterId: 70,
      artist: 'Can',
      title: 'Tago Mago',
      label: 'United Artists',
      catalogNo: 'UAS 29 211',
      year: 1971,
      format: '2xLP, Album',
      country: 'Germany',
      barcodes: [BARCODE],
    };
    const catalog = await createTestCatalog([release]);

    expect(await catalog.getReleases([7, 8])).toEqual([release]);
  });

  it('finds every release that shares a barcode', async () => {
    const catalog = await createTestCatalog([
      {barcodes: [BARCODE]},
      {barcodes: ['5012093712512']},
      {barcodes: ['96385074', BARCODE]},
    ]);

    expect(getIds(await catalog.findByBarcode(BARCODE))).toEqual([1, 3]);
  });

  it("lists an album's pressings under any name, oldest first", async () => {
    const catalog = await createTestCatalog([
      {masterId: 5, title: 'Computer World', year: 2009},
      {masterId: 5, title: 'Computerwelt', year: 1981},
    ]);

    expect(getIds(await catalog.getAlbumReleases(1))).toEqual([2, 1]);
  });

  it.each([
    ['different masters', 5, 6],
    ['no master', null, null],
  ])('keeps same-name releases with %s apart', async (_name, first, second) => {
    const catalog = await createTestCatalog([
      {...WEEZER, masterId: first},
      {...WEEZER, masterId: second},
    ]);

    expect(getIds(await catalog.getAlbumReleases(1))).toEqual([1]);
  });

  it('counts one album for each master and each release without one', async () => {
    const catalog = await createTestCatalog([
      {masterId: 5},
      {masterId: 5},
      {},
      {},
    ]);

    expect(catalog.info).toMatchObject({releaseCount: 4, albumCount: 3});
  });

  it('refuses a database that is not a catalog', async () => {
    await expect(openCatalog(openNodeSqlDriver(':memory:'))).rejects.toThrow(
      'Catalog format version must be 1, received 0',
    );
  });
});
