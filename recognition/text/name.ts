import {splitList} from '../catalog/schema';
import type {SqlConnection} from '../sql';

/** One artist and title, from the catalog or the user's records. */
export interface Name {
  /** Null when only the user's records have the name. */
  nameId: number | null;
  key: string;
  /** The artist, then its printed variations. */
  artists: string[];
  title: string;
  /** About how many rare grams it shares with the text. Null when not counted. */
  hitCount: number | null;
  /** About how many characters its labels and catalogue numbers explain. */
  pressingHitLength: number;
  labels: string[];
  catalogNos: string[];
  /** Master ids, and negated ids of releases that have no master. */
  albumIds: number[];
  releaseCount: number;
}

/** Merges names with equal keys into the first of them. */
export function mergeNames(names: readonly Name[]): Name[] {
  const namesByKey = new Map<string, Name>();
  for (const name of names) {
    const first = namesByKey.get(name.key);
    namesByKey.set(
      name.key,
      first === undefined
        ? name
        : {
            ...first,
            pressingHitLength: Math.max(
              first.pressingHitLength,
              name.pressingHitLength,
            ),
            labels: [...first.labels, ...name.labels],
            catalogNos: [...first.catalogNos, ...name.catalogNos],
            albumIds: [...first.albumIds, ...name.albumIds],
          },
    );
  }
  return [...namesByKey.values()];
}

/** Adds the labels, catalogue numbers and albums of each name's releases. */
export async function addPressingDetails(
  connection: SqlConnection,
  names: readonly Name[],
): Promise<Name[]> {
  const rows = await connection.execute(
    `select name_id, count(*),
      json_group_array(distinct coalesce(master_id, -releases.id)),
      json_group_array(distinct (select text from terms where id = labels_id)),
      json_group_array(distinct catalog_nos)
    from releases where name_id in (select value from json_each(?))
    group by name_id`,
    [JSON.stringify(names.map(name => name.nameId))],
  );
  const parseLists = (json: unknown): string[] =>
    JSON.parse(String(json)).flatMap(splitList);
  return names.map(name => {
    const row = rows.find(([nameId]) => nameId === name.nameId);
    return row === undefined
      ? name
      : {
          ...name,
          releaseCount: Number(row[1]),
          albumIds: [...name.albumIds, ...JSON.parse(String(row[2]))],
          labels: [...new Set([...name.labels, ...parseLists(row[3])])],
          catalogNos: [...new Set([...name.catalogNos, ...parseLists(row[4])])],
        };
  });
}
