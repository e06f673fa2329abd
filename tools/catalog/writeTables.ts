import {
  CATALOG_SCHEMA,
  RARE_TOKEN_NAME_COUNT,
  RARE_TOKEN_WEIGHT,
  splitList,
} from '../../recognition/catalog/schema';
import {getNameTokens} from '../../recognition/catalog/tokens';
import type {SqlConnection, SqlValue} from '../../recognition/sql';
import {executeAll, insertRows} from './sqlBatch';

const MAX_PRINTED_ARTIST_COUNT = 4;
const NAME_PAGE_SIZE = 2000;

const COPY_STATEMENTS = [
  // With min(), SQLite takes artist and title from the row of the lowest id.
  `create table staging.keyed_names as
    select row_number() over (order by count(*) desc, min(id)) as id,
      name_key, artist, title, min(id)
    from dump_releases group by name_key`,
  'create unique index staging.keyed_names_key on keyed_names (name_key)',
  `create table staging.printed_credits as
    select name_key, group_concat(printed_artist, char(10)) as printed_artists
    from (
      select name_key, printed_artist,
        row_number() over (partition by name_key order by count(*) desc) as rank
      from dump_releases where printed_artist is not null
      group by name_key, printed_artist
    )
    where rank <= ${MAX_PRINTED_ARTIST_COUNT} group by name_key`,
  `insert into names
    select id, artist, title, printed_artists
    from keyed_names left join printed_credits using (name_key) order by id`,
  // Frequent terms get the low ids, which take the fewest bytes.
  `insert into terms (text)
    select text from (
      select labels as text from dump_releases
      union all select format from dump_releases
      union all select country from dump_releases
    )
    where text is not null group by text order by count(*) desc`,
  'create index terms_text on terms (text)',
  `insert into releases
    select keyed_names.id, dump_releases.id, master_id,
      (select id from terms where text = labels), catalog_nos, year,
      (select id from terms where text = format),
      (select id from terms where text = country), barcodes
    from dump_releases join keyed_names using (name_key) order by 1, 2`,
  `insert into master_names
    select distinct master_id, name_id from releases
    where master_id is not null order by 1, 2`,
  `insert or ignore into barcodes
    select value, releases.id
    from releases,
      json_each('["' || replace(releases.barcodes, char(10), '","') || '"]')
    where releases.barcodes is not null order by 1, 2`,
  'drop index terms_text',
  'drop table keyed_names',
  'drop table printed_credits',
];

const TOKEN_STATEMENTS = [
  "insert into name_tokens (name_tokens) values ('optimize')",
  'create virtual table temp.vocabulary using fts5vocab(main, name_tokens, row)',
  // The weight is the inverse document frequency, relative to a rare token's.
  // The 1000 keeps the weights of a small catalog positive.
  `with total as materialized (select count(*) + 1000.0 as size from names)
    insert into frequent_tokens
    select term, doc,
      round(${RARE_TOKEN_WEIGHT} * ln(size / doc) / ln(size / 2))
    from total, vocabulary where doc > ${RARE_TOKEN_NAME_COUNT}`,
  'drop table vocabulary',
];

async function* getTokenRows(
  connection: SqlConnection,
): AsyncGenerator<SqlValue[]> {
  for (let offset = 0; ; offset += NAME_PAGE_SIZE) {
    const rows = await connection.execute(
      `select names.id, artist, title, printed_artists,
        group_concat(catalog_nos, char(10)), group_concat(terms.text, char(10))
      from names
      join releases on name_id = names.id
      left join terms on terms.id = labels_id
      where names.id > ? group by names.id order by names.id limit ?`,
      [offset, NAME_PAGE_SIZE],
    );
    if (rows.length === 0) {
      return;
    }
    for (const [
      id,
      artist,
      title,
      printedArtists,
      catalogNos,
      labels,
    ] of rows) {
      const fields = [`${artist}`, `${title}`, ...splitList(printedArtists)];
      const tokens = getNameTokens(
        fields,
        splitList(catalogNos),
        splitList(labels),
      );
      yield [id, tokens.join(' ')];
    }
  }
}

/** Creates the catalog's tables from `staging.dump_releases`. */
export async function writeTables(
  connection: SqlConnection,
  dumpDate: string | null,
): Promise<void> {
  await executeAll(connection, [...CATALOG_SCHEMA, ...COPY_STATEMENTS]);
  await insertRows(
    connection,
    'insert into name_tokens (rowid, tokens)',
    getTokenRows(connection),
  );
  await executeAll(connection, TOKEN_STATEMENTS);
  await connection.execute(
    `insert into info
      select ?, ?, count(*), count(distinct album_id), 0 from dump_releases`,
    [Date.now(), dumpDate],
  );
}

/** Drops every table of the main database, and leaves the staged releases. */
export async function dropTables(connection: SqlConnection): Promise<void> {
  const rows = await connection.execute(
    `select name from pragma_table_list
    where schema = 'main' and type != 'shadow' and name not like 'sqlite%'
    order by type = 'virtual' desc`,
  );
  await executeAll(
    connection,
    rows.map(([name]) => `drop table if exists main."${name}"`),
  );
}
