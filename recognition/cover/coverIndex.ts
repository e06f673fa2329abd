import type {Catalog} from '../catalog/catalog';
import type {ReleaseFields} from '../release';
import {COVER_MODEL_VERSION} from './model';

export interface IndexedCover {
  code: Uint8Array;
  release: ReleaseFields;
  /** The user's record, when the cover was learned from one. */
  recordId: string | null;
}

export interface CoverSource {
  /** Omitted by an index that is always treated as small. */
  coverCount?: number;
  /** Returns the `limit` covers nearest to `code` in Hamming distance. */
  findNearest(code: Uint8Array, limit: number): Promise<IndexedCover[]>;
}

/** Throws if the covers of `catalog` come from another version of the model. */
export async function assertCoverModelVersion(catalog: Catalog): Promise<void> {
  const [[version]] = await catalog.connection.execute(
    'select version from cover_model',
  );
  if (version !== COVER_MODEL_VERSION) {
    throw new Error(
      `catalog cover model version must be ${COVER_MODEL_VERSION}, received ${version}; rebuild the catalog`,
    );
  }
}

export async function loadIndexedCovers(
  catalog: Catalog,
  rows: [releaseId: number, code: Uint8Array][],
): Promise<IndexedCover[]> {
  const codes = new Map(rows);
  const releases = await catalog.getReleases([...codes.keys()]);
  return releases.map(release => ({
    code: codes.get(release.releaseId) as Uint8Array,
    release,
    recordId: null,
  }));
}

/** Searches in SQLite, which suits a phone: native speed and no heap. */
export function createCatalogCoverSource(catalog: Catalog): CoverSource {
  let versionCheck: Promise<void> | undefined;
  return {
    coverCount: catalog.info.coverCount,
    async findNearest(code, limit) {
      if (catalog.info.coverCount === 0) {
        return [];
      }
      versionCheck ??= assertCoverModelVersion(catalog);
      await versionCheck;
      const rows = await catalog.connection.execute(
        `select release_id, code from covers
         order by vec_distance_hamming(vec_bit(code), vec_bit(?)) limit ?`,
        [code, limit],
      );
      return loadIndexedCovers(catalog, rows as [number, Uint8Array][]);
    },
  };
}
