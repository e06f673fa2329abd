// Releases are first copied into a temporary database on disk, so that
// SQLite does the sorting and grouping in bounded memory.
import {LIST_SEPARATOR} from '../../recognition/catalog/schema';
import type {SqlConnection, SqlValue} from '../../recognition/sql';
import {getNameKey, normalizeCatalogNo} from '../../recognition/text/normalize';
import type {SourceRelease} from './sourceRelease';
import {executeAll, insertRows} from './sqlBatch';

export type SourceReleases =
  Iterable<SourceRelease> | AsyncIterable<SourceRelease>;

function joinList(values: string[]): string | null {
  return values.join(LIST_SEPARATOR) || null;
}

async function* getRows(releases: SourceReleases): AsyncGenerator<SqlValue[]> {
  for await (const release of releases) {
    const nameKey = getNameKey(release.artist, release.title);
    const isPrintedDifferently =
      release.printedArtist !== release.artist &&
      getNameKey(release.printedArtist, release.title) !== nameKey;
    yield [
      release.releaseId,
      release.masterId,
      release.masterId ?? -release.releaseId,
      nameKey,
      release.artist,
      release.title,
      isPrintedDifferently ? release.printedArtist : null,
      joinList(release.labels),
      joinList(release.catalogNos),
      release.year,
      release.format,
      release.country,
      joinList(release.barcodes),
      Number(/(^|[x ])LP(,|$)/.test(release.format ?? '')),
      JSON.stringify([
        ...release.barcodes,
        ...release.catalogNos.map(normalizeCatalogNo),
      ]),
    ];
  }
}

/** Fills `staging.dump_releases`. A repeated release id replaces the first. */
export async function stageReleases(
  connection: SqlConnection,
  releases: SourceReleases,
): Promise<void> {
  await executeAll(connection, [
    "attach '' as staging",
    'pragma staging.journal_mode = off',
    `create table staging.dump_releases (
      id integer primary key, master_id, album_id, name_key, artist, title,
      printed_artist, labels, catalog_nos, year, format, country, barcodes,
      is_lp, identifiers
    )`,
  ]);
  await insertRows(
    connection,
    'insert or replace into staging.dump_releases',
    getRows(releases),
  );
}
