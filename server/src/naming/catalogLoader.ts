import type {Catalog} from '@riffle/recognition/catalog/catalog';
import {assertCoverModelVersion} from '@riffle/recognition/cover/coverIndex';
import {openCatalogFile} from '../../../tools/node/catalogFile';

export type CatalogLoader = () => Promise<Catalog>;

/** SQLite lowers this to its own maximum. Threads share the mapped pages. */
const MAPPED_BYTE_COUNT = 2 ** 32;

/** Returns a function that opens the catalog on its first successful call. */
export function createCatalogLoader(catalogPath: string): CatalogLoader {
  let openedCatalog: Catalog | undefined;
  return async () => {
    if (openedCatalog === undefined) {
      const catalog = await openCatalogFile(catalogPath);
      await assertCoverModelVersion(catalog);
      await catalog.connection.execute(
        `pragma mmap_size = ${MAPPED_BYTE_COUNT}`,
      );
      openedCatalog = catalog;
    }
    return openedCatalog;
  };
}
