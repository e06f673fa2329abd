import type {CatalogRelease} from '../release';
import type {SqlConnection, SqlValue} from '../sql';
import {splitList} from './schema';

/** A release with the columns that only matching uses. */
export interface StoredRelease {
  release: CatalogRelease;
  nameId: number;
  catalogNos: string[];
}

type ReleaseRow = [
  nameId: number,
  releaseId: number,
  masterId: number | null,
  artist: string,
  title: string,
  labels: string | null,
  catalogNos: string | null,
  year: number | null,
  format: string | null,
  country: string | null,
  barcodes: string | null,
];

function toStoredRelease(row: ReleaseRow): StoredRelease {
  const [nameId, releaseId, masterId, artist, title, labels] = row;
  const catalogNos = splitList(row[6]);
  return {
    nameId,
    catalogNos,
    release: {
      releaseId,
      masterId,
      artist,
      title,
      label: splitList(labels)[0] ?? null,
      catalogNo: catalogNos[0] ?? null,
      year: row[7],
      format: row[8],
      country: row[9],
      barcodes: splitList(row[10]),
    },
  };
}

/** Returns the rows of `releases` that meet `condition`, the oldest first. */
export async function selectReleases(
  connection: SqlConnection,
  condition: string,
  parameters: readonly SqlValue[],
): Promise<StoredRelease[]> {
  const rows = await connection.execute(
    `select name_id, releases.id, master_id, artist, title, labels.text,
      catalog_nos, year, formats.text, countries.text, barcodes
    from releases
    join names on names.id = name_id
    left join terms labels on labels.id = labels_id
    left join terms formats on formats.id = format_id
    left join terms countries on countries.id = country_id
    where ${condition}
    order by year nulls last, releases.id`,
    parameters,
  );
  return (rows as ReleaseRow[]).map(toStoredRelease);
}
