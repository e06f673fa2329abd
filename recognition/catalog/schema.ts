/** Stored in `user_version`. Increase it when the tables or tokens change. */
export const CATALOG_FORMAT_VERSION = 1;

/** Joins the values of a list column. */
export const LIST_SEPARATOR = '\n';

export function splitList(value: unknown): string[] {
  return typeof value === 'string' && value !== ''
    ? value.split(LIST_SEPARATOR)
    : [];
}

export const CATALOG_SCHEMA = [
  `pragma user_version = ${CATALOG_FORMAT_VERSION}`,
  `create table info (
    built_at integer not null,
    dump_date text,
    release_count integer not null,
    album_count integer not null,
    cover_count integer not null
  )`,
  // One row for each name key. Ids ascend as the release count descends.
  `create table names (
    id integer primary key,
    artist text not null,
    title text not null,
    printed_artists text
  )`,
  // Interned label lists, formats and countries.
  'create table terms (id integer primary key, text text not null)',
  `create table releases (
    name_id integer not null,
    id integer not null,
    master_id integer,
    labels_id integer,
    catalog_nos text,
    year integer,
    format_id integer,
    country_id integer,
    barcodes text,
    primary key (name_id, id)
  ) without rowid`,
  'create unique index releases_id on releases (id)',
  `create table master_names (
    master_id integer not null,
    name_id integer not null,
    primary key (master_id, name_id)
  ) without rowid`,
  `create table barcodes (
    barcode integer not null,
    release_id integer not null,
    primary key (barcode, release_id)
  ) without rowid`,
  // The rowid is a name id. See `tokens.ts` for the tokens.
  `create virtual table name_tokens using fts5(
    tokens, content = '', detail = none, columnsize = 0,
    tokenize = "ascii tokenchars '_#@'"
  )`,
  // Holds the tokens of more than `RARE_TOKEN_NAME_COUNT` names.
  `create table frequent_tokens (
    token text primary key,
    name_count integer not null,
    weight integer not null
  ) without rowid`,
];

export const RARE_TOKEN_NAME_COUNT = 6;

/** The retrieval weight of a rare token. Frequent ones weigh less. */
export const RARE_TOKEN_WEIGHT = 100;
