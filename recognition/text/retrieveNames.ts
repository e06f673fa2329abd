import {RARE_TOKEN_WEIGHT, splitList} from '../catalog/schema';
import {
  FIELD_EDGE,
  GRAM_LENGTH,
  getCatalogNoToken,
  getGrams,
} from '../catalog/tokens';
import type {SqlConnection} from '../sql';
import {getCatalogNoRuns} from './catalogNos';
import {getNameKey, normalizeCatalogNo} from './normalize';
import type {PreparedText} from './preparedText';
import {foldLookAlikes} from './searchText';
import type {PersonalNameSource} from './types';

/** Reading stops at this many postings, so time stays flat as a catalog grows. */
const POSTING_BUDGET = 6000;
const CATALOG_NAME_COUNT = 40;
const PREFIX_NAME_COUNT = 20;
const PERSONAL_RECORD_COUNT = 20;
const MAX_PERSONAL_SUBSTRING_COUNT = 100;
/** A catalogue number counts as this many grams. */
const CATALOG_NO_FACTOR = 5;

/** One artist and title, from the catalog or the user's records. */
export interface Name {
  /** Null when only the user's records have the name. */
  nameId: number | null;
  key: string;
  /** The artist, then its printed variations. */
  artists: string[];
  title: string;
  hasCatalogNoHit: boolean;
  labels: string[];
  catalogNos: string[];
  /** Master ids, and negated ids of releases that have no master. */
  albumIds: number[];
  releaseCount: number;
}

/** Maps each gram of the text to the weight of its characters. */
function getWeightedGrams({text, words, weights}: PreparedText) {
  const grams = new Map<string, number>();
  const addGram = (gram: string, weight: number) =>
    grams.set(gram, Math.max(weight, grams.get(gram) ?? 0));
  getGrams(text).forEach((gram, index) =>
    addGram(gram, Math.min(weights[index], weights[index + gram.length - 1])),
  );
  const edgeLength = GRAM_LENGTH - 1;
  for (const {text: word, start, end} of words) {
    const weight = weights[start];
    addGram(FIELD_EDGE + text.slice(start, start + edgeLength), weight);
    addGram(
      text.slice(Math.max(0, end - edgeLength), end) + FIELD_EDGE,
      weight,
    );
    if (word.length < edgeLength) {
      addGram(FIELD_EDGE + word + FIELD_EDGE, weight);
    }
  }
  return grams;
}

function getWeightedTokens(text: PreparedText): Record<string, number> {
  const tokens: Record<string, number> = {};
  getWeightedGrams(text).forEach((weight, gram) => {
    tokens[foldLookAlikes(gram)] = Math.round(weight * 10) / 10;
  });
  for (const run of getCatalogNoRuns(text)) {
    tokens[getCatalogNoToken(run)] = Math.min(
      run.length - 2,
      CATALOG_NO_FACTOR,
    );
  }
  return tokens;
}

/** Returns an FTS5 query for what a typist may still be spelling out. */
function getPrefixQuery({kind, text}: PreparedText): string {
  if (kind === 'typed' && text.length <= GRAM_LENGTH) {
    return `"${FIELD_EDGE}${foldLookAlikes(text.slice(0, GRAM_LENGTH - 1))}"*`;
  }
  return kind === 'typed' && /\d/.test(text)
    ? `"${getCatalogNoToken(text)}"*`
    : '""';
}

// Takes the rarest tokens first, and sums their weights for each name. Ties go
// to the lowest name id, which has the most releases.
const RETRIEVAL_SQL = `
  with tokens as materialized (
    select key as token, value * coalesce(weight, ${RARE_TOKEN_WEIGHT}) as weight,
      coalesce(name_count, 0) as name_count,
      sum(coalesce(name_count, 0)) over (
        order by name_count / value rows unbounded preceding
      ) as posting_count
    from json_each(?) left join frequent_tokens on token = key
  ),
  gram_hits as (
    select name_tokens.rowid as id, sum(weight) as weight,
      min(token) like '#%' as has_catalog_no
    from tokens cross join name_tokens
    where posting_count - name_count * 0.75 <= ${POSTING_BUDGET}
      and name_tokens match '"' || token || '"'
    group by 1 order by 2 desc, 1 limit ${CATALOG_NAME_COUNT}
  ),
  prefix_hits as (
    select rowid as id, 0 as weight, ? as has_catalog_no
    from name_tokens where name_tokens match ? limit ${PREFIX_NAME_COUNT}
  )
  select id, artist, title, printed_artists, max(has_catalog_no)
  from (select * from gram_hits union all select * from prefix_hits)
  join names using (id)
  group by id order by max(weight) desc, id`;

export async function retrieveCatalogNames(
  connection: SqlConnection,
  text: PreparedText,
): Promise<Name[]> {
  const prefixQuery = getPrefixQuery(text);
  const rows = await connection.execute(RETRIEVAL_SQL, [
    JSON.stringify(getWeightedTokens(text)),
    Number(prefixQuery.includes('#')),
    prefixQuery,
  ]);
  return rows.map(([id, artist, title, printedArtists, hasCatalogNo]) => ({
    nameId: Number(id),
    key: getNameKey(String(artist), String(title)),
    artists: [String(artist), ...splitList(printedArtists)],
    title: String(title),
    hasCatalogNoHit: hasCatalogNo === 1,
    labels: [],
    catalogNos: [],
    albumIds: [],
    releaseCount: 0,
  }));
}

export async function retrievePersonalNames(
  source: PersonalNameSource,
  text: PreparedText,
): Promise<Name[]> {
  const runs = getCatalogNoRuns(text);
  const grams = [...getWeightedGrams(text)]
    .filter(([gram]) => gram.length >= 3)
    .sort((first, second) => second[1] - first[1])
    .slice(0, MAX_PERSONAL_SUBSTRING_COUNT)
    .map(([gram]) => gram);
  const records = await source.searchRecords(
    [...grams, ...runs],
    PERSONAL_RECORD_COUNT,
  );
  return records.map(record => {
    const {masterId, releaseId, label, catalogNo} = record;
    const albumId = masterId ?? (releaseId === null ? null : -releaseId);
    return {
      nameId: null,
      key: record.nameKey,
      artists: [record.artist],
      title: record.title,
      hasCatalogNoHit: runs.has(normalizeCatalogNo(catalogNo ?? '')),
      labels: splitList(label),
      catalogNos: splitList(catalogNo),
      albumIds: albumId === null ? [] : [albumId],
      releaseCount: 0,
    };
  });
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
            hasCatalogNoHit: first.hasCatalogNoHit || name.hasCatalogNoHit,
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
