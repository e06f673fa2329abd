import {
  and,
  asc,
  desc,
  eq,
  exists,
  isNotNull,
  isNull,
  ne,
  or,
  type SQL,
} from 'drizzle-orm';
import type {Queries} from './database';
import {
  belongsToDig,
  getDig,
  getDigSummary,
  listDigItems,
  type DigSummary,
} from './digs';
import {digItems, digs, type Dig, type DigItem} from './schema/digs';
import {getDeletionStamp, getNextUpdatedAt} from './syncedRows';

export const JOURNAL_TABLES = [digs, digItems];
export const JOURNAL_PAGE_SIZE = 6;
export const COVER_STRIP_LENGTH = 6;

export interface OpenJournalEntry {
  status: 'open';
  dig: Dig;
  summary: DigSummary;
  /** The first sleeves that were identified. */
  coverItems: DigItem[];
  listenLaterItems: DigItem[];
}

/** A locked dig gives its place and date, and nothing of its sleeves. */
interface LockedDig {
  status: 'locked';
  dig: Dig;
}

export type JournalEntry = OpenJournalEntry | LockedDig;

export interface OpenDigDetail {
  status: 'open';
  dig: Dig;
  summary: DigSummary;
  items: DigItem[];
}

type DigDetailResult = OpenDigDetail | LockedDig | {status: 'missing'};

/** A dig in progress counts from its first sleeve. */
function listLatestDigs(queries: Queries, limit: number): Promise<Dig[]> {
  const items = queries
    .select({id: digItems.id})
    .from(digItems)
    .where(and(eq(digItems.digId, digs.id), isNull(digItems.deletedAt)));
  return queries
    .select()
    .from(digs)
    .where(
      and(isNull(digs.deletedAt), or(isNotNull(digs.endedAt), exists(items))),
    )
    .orderBy(desc(digs.startedAt), desc(digs.id))
    .limit(limit);
}

async function loadOpenEntry(
  queries: Queries,
  dig: Dig,
): Promise<OpenJournalEntry> {
  const selectItems = (condition: SQL) =>
    queries
      .select()
      .from(digItems)
      .where(and(belongsToDig(dig.id), condition))
      .orderBy(asc(digItems.at));
  return {
    status: 'open',
    dig,
    summary: await getDigSummary(queries, dig.id),
    coverItems: await selectItems(ne(digItems.outcome, 'unknown')).limit(
      COVER_STRIP_LENGTH,
    ),
    listenLaterItems: await selectItems(eq(digItems.listenLater, true)),
  };
}

/** Newest first. Without Premium, every dig but the latest is locked. */
export async function listJournalEntries(
  queries: Queries,
  {isPremium, limit}: {isPremium: boolean; limit: number},
): Promise<JournalEntry[]> {
  const latestDigs = await listLatestDigs(queries, limit);
  return Promise.all(
    latestDigs.map((dig, index) =>
      isPremium || index === 0
        ? loadOpenEntry(queries, dig)
        : {status: 'locked' as const, dig},
    ),
  );
}

/** Applies the same lock as `listJournalEntries`. */
export async function getDigDetail(
  queries: Queries,
  {digId, isPremium}: {digId: string; isPremium: boolean},
): Promise<DigDetailResult> {
  const dig = await getDig(queries, digId);
  if (dig === null) {
    return {status: 'missing'};
  }
  const [latestDig] = await listLatestDigs(queries, 1);
  if (!isPremium && latestDig?.id !== digId) {
    return {status: 'locked', dig};
  }
  return {
    status: 'open',
    dig,
    summary: await getDigSummary(queries, digId),
    items: await listDigItems(queries, digId),
  };
}

export async function renameDig(
  transaction: Queries,
  digId: string,
  place: string | null,
): Promise<void> {
  await transaction
    .update(digs)
    .set({place, updatedAt: getNextUpdatedAt(digs)})
    .where(eq(digs.id, digId));
}

export async function deleteDig(
  transaction: Queries,
  digId: string,
): Promise<void> {
  await transaction
    .update(digItems)
    .set(getDeletionStamp(digItems))
    .where(belongsToDig(digId));
  await transaction
    .update(digs)
    .set(getDeletionStamp(digs))
    .where(eq(digs.id, digId));
}
