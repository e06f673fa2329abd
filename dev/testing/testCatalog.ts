import {openCatalog, type Catalog} from '../../recognition/catalog/catalog';
import type {CatalogRelease} from '../../recognition/release';
import {toSourceRelease} from '../../tools/catalog/sourceRelease';
import {stageReleases} from '../../tools/catalog/staging';
import {writeTables} from '../../tools/catalog/writeTables';
import {openNodeSqlDriver} from '../../tools/node/sqlDriver';

/** Builds a catalog in memory. `releaseId` defaults to the index plus 1. */
export async function createTestCatalog(
  releases: Partial<CatalogRelease>[],
): Promise<Catalog> {
  const connection = openNodeSqlDriver(':memory:');
  const sourceReleases = releases.map((release, index) =>
    toSourceRelease({
      releaseId: index + 1,
      masterId: null,
      artist: `Artist ${index + 1}`,
      title: `Title ${index + 1}`,
      label: null,
      catalogNo: null,
      year: null,
      format: 'LP, Album',
      country: null,
      barcodes: [],
      ...release,
    }),
  );
  await stageReleases(connection, sourceReleases);
  await writeTables(connection, null);
  return openCatalog(connection);
}
