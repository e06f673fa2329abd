/** The names under which the native build packages the catalog. */
export const CATALOG_ASSET_NAME = 'catalog.sqlite';
export const CATALOG_HASH_ASSET_NAME = 'catalog.sha256';
