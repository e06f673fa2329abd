import type {CatalogRelease} from '../release';
import type {SqlConnection, SqlValue} from '../sql';
import {selectReleases} from './releaseQueries';
import {CATALOG_FORMAT_VERSION} from './schema';

export interface CatalogInfo {
  /** Milliseconds since the epoch. */
  builtAt: number;
  /** `YYYY-MM-DD`, or null when the dump's file name holds no date. */
  dumpDate: string | null;
  releaseCount: number;
  albumCount: number;
  coverCount: number;
  byteCount: number;
}

/** Each method returns releases oldest first, and omits unknown ids. */
export interface Catalog {
  connection: SqlConnection;
  info: CatalogInfo;
  getReleases(releaseIds: readonly number[]): Promise<CatalogRelease[]>;
  /** Returns every pressing of the album that `releaseId` belongs to. */
  getAlbumReleases(releaseId: number): Promise<CatalogRelease[]>;
  /** Also finds the pressings of a release that the catalog lacks. */
  getMasterReleases(masterId: number): Promise<CatalogRelease[]>;
  /** `barcode` comes from `parseBarcode`. */
  findByBarcode(barcode: string): Promise<CatalogRelease[]>;
}

async function readInfo(connection: SqlConnection): Promise<CatalogInfo> {
  const [[version]] = await connection.execute('pragma user_version');
  if (version !== CATALOG_FORMAT_VERSION) {
    throw new Error(
      `Catalog format version must be ${CATALOG_FORMAT_VERSION}, received ${version}; rebuild the file with catalog:build`,
    );
  }
  const [row] = await connection.execute(
    `select built_at, dump_date, release_count, album_count, cover_count,
      page_count * page_size
    from info, pragma_page_count, pragma_page_size`,
  );
  return {
    builtAt: Number(row[0]),
    dumpDate: row[1] === null ? null : String(row[1]),
    releaseCount: Number(row[2]),
    albumCount: Number(row[3]),
    coverCount: Number(row[4]),
    byteCount: Number(row[5]),
  };
}

export async function openCatalog(connection: SqlConnection): Promise<Catalog> {
  const findReleases = async (condition: string, parameter: SqlValue) => {
    const rows = await selectReleases(connection, condition, [parameter]);
    return rows.map(row => row.release);
  };
  const getReleases = (releaseIds: readonly number[]) =>
    findReleases(
      'releases.id in (select value from json_each(?))',
      JSON.stringify(releaseIds),
    );
  const getMasterReleases = (masterId: number) =>
    findReleases(
      `(name_id, master_id) in
        (select name_id, master_id from master_names where master_id = ?)`,
      masterId,
    );

  return {
    connection,
    info: await readInfo(connection),
    getReleases,
    getMasterReleases,

    async getAlbumReleases(releaseId) {
      const releases = await getReleases([releaseId]);
      const masterId = releases[0]?.masterId ?? null;
      return masterId === null ? releases : getMasterReleases(masterId);
    },

    findByBarcode: barcode =>
      findReleases(
        'releases.id in (select release_id from barcodes where barcode = ?)',
        barcode,
      ),
  };
}
