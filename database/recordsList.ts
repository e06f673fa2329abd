import {and, count, desc, eq, isNull, or, sql, type SQL} from 'drizzle-orm';
import {normalizeText} from '../recognition/text/normalize';
import type {Queries} from './database';
import {records, type RecordStatus, type VinylRecord} from './schema/records';

export const RECORD_SORTS = ['recent', 'artist', 'title', 'year'] as const;

export type RecordSort = (typeof RECORD_SORTS)[number];

export interface RecordFilter {
  status: RecordStatus;
  searchQuery?: string;
}

export interface RecordListing extends RecordFilter {
  sort: RecordSort;
}

export interface RecordPage {
  records: VinylRecord[];
  nextOffset: number | null;
  /** Only on the first page. */
  counts?: {totalCount: number; matchCount: number};
}

const PAGE_SIZE = 60;

// Each order follows one index of the schema, so SQLite never sorts.
const SORT_ORDERS = {
  recent: [desc(records.createdAt), desc(records.id)],
  artist: [
    records.artistSortKey,
    records.year,
    records.titleSortKey,
    records.id,
  ],
  title: [records.titleSortKey, records.artistSortKey, records.id],
  year: [desc(records.year), records.artistSortKey, records.id],
};

// Keeps pasted text within SQLite's expression depth.
const MAX_SEARCH_TOKEN_COUNT = 20;

/**
 * Latin letters match the start of a word, so "can" does not find "American".
 * Numbers, and scripts that are written without spaces, match anywhere.
 */
function createTokenCondition(token: string): SQL {
  const substring = /^[a-z]+$/.test(token) ? ` ${token}` : token;
  return sql`instr(${records.searchText}, ${substring}) > 0`;
}

function createSearchCondition(searchQuery: string): SQL | undefined {
  if (searchQuery === '') {
    return undefined;
  }
  const normalizedQuery = normalizeText(searchQuery);
  if (normalizedQuery === '') {
    // Some names are only punctuation, such as "!!!".
    return sql`instr(${records.artist} || ' ' || ${records.title}, ${searchQuery}) > 0`;
  }
  const tokens = normalizedQuery.split(' ', MAX_SEARCH_TOKEN_COUNT);
  const everyToken = and(...tokens.map(createTokenCondition));
  return tokens.length === 1
    ? everyToken
    : or(everyToken, createTokenCondition(tokens.join('')));
}

function createFilterCondition({status, searchQuery = ''}: RecordFilter) {
  return and(
    eq(records.status, status),
    isNull(records.deletedAt),
    createSearchCondition(searchQuery.trim()),
  );
}

export async function countRecords(
  queries: Queries,
  filter: RecordFilter,
): Promise<number> {
  const [{recordCount}] = await queries
    .select({recordCount: count()})
    .from(records)
    .where(createFilterCondition(filter));
  return recordCount;
}

export function listRecords(
  queries: Queries,
  page: RecordListing & {offset: number; limit: number},
): Promise<VinylRecord[]> {
  return queries
    .select()
    .from(records)
    .where(createFilterCondition(page))
    .orderBy(...SORT_ORDERS[page.sort])
    .limit(page.limit)
    .offset(page.offset);
}

export async function getRecordPage(
  queries: Queries,
  listing: RecordListing,
  offset: number,
): Promise<RecordPage> {
  const pageRecords = await listRecords(queries, {
    ...listing,
    offset,
    limit: PAGE_SIZE,
  });
  const isLastPage = pageRecords.length < PAGE_SIZE;
  const page = {
    records: pageRecords,
    nextOffset: isLastPage ? null : offset + PAGE_SIZE,
  };
  if (offset > 0) {
    return page;
  }
  // A short first page has already scanned every record, so it is the count.
  const matchCount = isLastPage
    ? pageRecords.length
    : await countRecords(queries, listing);
  const totalCount = listing.searchQuery
    ? await countRecords(queries, {status: listing.status})
    : matchCount;
  return {...page, counts: {totalCount, matchCount}};
}
