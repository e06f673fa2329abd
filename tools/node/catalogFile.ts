import {openCatalog, type Catalog} from '../../recognition/catalog/catalog';
import {openNodeSqlDriver} from './sqlDriver';

/** Opens a built catalog read-only, for the life of the process. */
export async function openCatalogFile(catalogPath: string): Promise<Catalog> {
  try {
    return await openCatalog(openNodeSqlDriver(catalogPath, {readonly: true}));
  } catch (cause) {
    throw new Error(
      `Cannot open catalog ${catalogPath}: ${(cause as Error).message}`,
      {cause},
    );
  }
}
