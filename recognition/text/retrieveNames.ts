import {RARE_TOKEN_WEIGHT, splitList} from '../catalog/schema';
import type {SqlConnection} from '../sql';
import {getCatalogNoRuns} from './catalogNos';
import type {Name} from './name';
import {getNameKey, normalizeCatalogNo, stripArtistSuffix} from './normalize';
import type {PreparedText} from './preparedText';
import {
  getPrefixQuery,
  getWeightedGrams,
  getWeightedTokens,
} from './queryTokens';
import type {PersonalNameSource} from './types';

/** Reading stops near this many postings, so time is flat in catalog size. */
const POSTING_BUDGET = 5000;
const CATALOG_NAME_COUNT = 40;
const PREFIX_NAME_COUNT = 20;
const MAX_CLOSE_HIT_GAP = 6;
const PERSONAL_RECORD_COUNT = 20;
const MAX_PERSONAL_GRAM_COUNT = 100;
const MAX_DENSE_GRAM_COUNT = 12;
/** The trigram index of the user's records cannot find anything shorter. */
const MIN_PERSONAL_GRAM_LENGTH = 3;

// Takes the rarest tokens first, and sums their weights for each name. Ties go
// to the lowest name id, which has the most releases.
const RETRIEVAL_SQL = `
  with tokens as materialized (
    select '"' || key || '"' as phrase,
      value * coalesce(weight, ${RARE_TOKEN_WEIGHT}) / 10 as weight,
      key glob '[#@]*' as is_pressing_token,
      sum(name_count) over (
        order by name_count * 10 / value rows unbounded preceding
      ) - name_count * 0.75 as posting_count
    from json_each(?) left join frequent_tokens on token = key
  ),
  gram_hits as (
    select name_tokens.rowid as id, sum(weight) as weight,
      sum(weight * is_pressing_token) as pressing_weight
    from tokens cross join name_tokens
    where coalesce(posting_count, 0) <= ${POSTING_BUDGET}
      and name_tokens match phrase
    group by 1 order by 2 desc, 1 limit ${CATALOG_NAME_COUNT}
  ),
  prefix_hits as (
    select rowid as id, 0 as weight, ? as pressing_weight
    from name_tokens where name_tokens match ? limit ${PREFIX_NAME_COUNT}
  )
  select id, artist, title, printed_artists, max(pressing_weight), max(weight)
  from (select * from gram_hits union all select * from prefix_hits)
  join names using (id)
  group by id order by max(weight) desc, id`;

export async function retrieveCatalogNames(
  connection: SqlConnection,
  text: PreparedText,
): Promise<Name[]> {
  // Integer weights, in tenths, make the sort of the postings faster.
  const tokens = [...getWeightedTokens(text)].map(([token, weight]) => [
    token,
    Math.ceil(weight * 10),
  ]);
  const prefixQuery = getPrefixQuery(text);
  const rows = await connection.execute(RETRIEVAL_SQL, [
    JSON.stringify(Object.fromEntries(tokens)),
    prefixQuery.includes('#') ? text.text.length * RARE_TOKEN_WEIGHT : 0,
    prefixQuery,
  ]);
  return rows.map(
    ([id, artist, title, printedArtists, pressingWeight, weight]) => ({
      nameId: Number(id),
      key: getNameKey(String(artist), String(title)),
      artists: [String(artist), ...splitList(printedArtists)],
      title: String(title),
      hitCount: Number(weight) / RARE_TOKEN_WEIGHT || null,
      pressingHitLength: Number(pressingWeight) / RARE_TOKEN_WEIGHT,
      labels: [],
      catalogNos: [],
      albumIds: [],
      releaseCount: 0,
    }),
  );
}

export async function retrievePersonalNames(
  source: PersonalNameSource,
  text: PreparedText,
): Promise<Name[]> {
  const runs = getCatalogNoRuns(text);
  const allGrams = [...getWeightedGrams(text)].filter(
    ([gram]) => gram.length >= MIN_PERSONAL_GRAM_LENGTH,
  );
  // Neighbouring grams overlap, so every second one covers a long text, and
  // the search ranks half as many postings.
  const stride = allGrams.length > MAX_DENSE_GRAM_COUNT ? 2 : 1;
  const grams = allGrams
    .filter((_, index) => index % stride === 0)
    .sort((first, second) => second[1] - first[1])
    .slice(0, MAX_PERSONAL_GRAM_COUNT)
    .map(([gram]) => gram);
  const records = await source.searchRecords(
    [...grams, ...runs],
    PERSONAL_RECORD_COUNT,
  );
  return records.map(({masterId, releaseId, ...record}) => {
    const albumId = masterId ?? (releaseId === null ? null : -releaseId);
    // A Discogs export joins a release's numbers with commas.
    const catalogNos = record.catalogNo?.split(', ') ?? [];
    const hitKey = catalogNos
      .map(normalizeCatalogNo)
      .find(key => runs.has(key));
    return {
      nameId: null,
      key: record.nameKey,
      artists: [stripArtistSuffix(record.artist)],
      title: record.title,
      hitCount: null,
      pressingHitLength: hitKey?.length ?? 0,
      labels: splitList(record.label),
      catalogNos,
      albumIds: albumId === null ? [] : [albumId],
      releaseCount: 0,
    };
  });
}

/** Saves aligning the names that retrieval left far behind the best one. */
export function dropDistantNames(names: Name[]): Name[] {
  const bestCount = Math.max(0, ...names.map(name => name.hitCount ?? 0));
  const minCount = Math.min(bestCount / 2, bestCount - MAX_CLOSE_HIT_GAP);
  return names.filter(
    ({hitCount}) => hitCount === null || hitCount >= minCount,
  );
}
