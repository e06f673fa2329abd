import {and, asc, count, eq, isNull, ne} from 'drizzle-orm';
import type {Queries} from './database';
import {getValue, removeValue, setValue} from './keyValues';
import {digItems, digs, type Dig, type DigItem} from './schema/digs';
import {createRowStamp, getDeletionStamp, getNextUpdatedAt} from './syncedRows';

export const MAX_PLACE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;

// Kept per phone, so that a dig in progress on another phone is not resumed here.
const ACTIVE_DIG_ID_KEY = 'activeDigId';

export type DigSummary = Record<DigItem['outcome'] | 'flipped', number>;

export type DigItemDraft = Omit<
  DigItem,
  'id' | 'createdAt' | 'updatedAt' | 'deletedAt' | 'listenLater' | 'note' | 'at'
>;

export async function getDig(
  queries: Queries,
  id: string,
): Promise<Dig | null> {
  const [dig] = await queries
    .select()
    .from(digs)
    .where(and(eq(digs.id, id), isNull(digs.deletedAt)));
  return dig ?? null;
}

export async function getActiveDig(queries: Queries): Promise<Dig | null> {
  const id = await getValue(queries, ACTIVE_DIG_ID_KEY);
  return id === null ? null : getDig(queries, id);
}

export async function startDig(
  transaction: Queries,
  place: string | null,
): Promise<Dig> {
  const stamp = createRowStamp();
  const [dig] = await transaction
    .insert(digs)
    .values({...stamp, place, startedAt: stamp.createdAt})
    .returning();
  await setValue(transaction, ACTIVE_DIG_ID_KEY, dig.id);
  return dig;
}

/** A dig with no items is deleted, so that it does not lock the previous one. */
export async function endDig(
  transaction: Queries,
  id: string,
): Promise<DigSummary> {
  const summary = await getDigSummary(transaction, id);
  await transaction
    .update(digs)
    .set(
      summary.flipped === 0
        ? getDeletionStamp(digs)
        : {endedAt: Date.now(), updatedAt: getNextUpdatedAt(digs)},
    )
    .where(eq(digs.id, id));
  await removeValue(transaction, ACTIVE_DIG_ID_KEY);
  return summary;
}

export function belongsToDig(digId: string) {
  return and(eq(digItems.digId, digId), isNull(digItems.deletedAt));
}

export async function getDigSummary(
  queries: Queries,
  digId: string,
): Promise<DigSummary> {
  const rows = await queries
    .select({outcome: digItems.outcome, itemCount: count()})
    .from(digItems)
    .where(belongsToDig(digId))
    .groupBy(digItems.outcome);
  const summary = {flipped: 0, owned: 0, wanted: 0, new: 0, unknown: 0};
  for (const {outcome, itemCount} of rows) {
    summary[outcome] = itemCount;
    summary.flipped += itemCount;
  }
  return summary;
}

/** In the order they were flipped. */
export function listDigItems(
  queries: Queries,
  digId: string,
): Promise<DigItem[]> {
  return queries
    .select()
    .from(digItems)
    .where(belongsToDig(digId))
    .orderBy(asc(digItems.at));
}

export async function getDigItem(
  queries: Queries,
  id: string,
): Promise<DigItem | null> {
  const [item] = await queries
    .select()
    .from(digItems)
    .where(and(eq(digItems.id, id), isNull(digItems.deletedAt)));
  return item ?? null;
}

/** Returns the dig's identified item for the album, if it has one. */
export async function findAlbumItem(
  queries: Queries,
  {digId, masterId, releaseId, artist, title}: DigItemDraft,
): Promise<DigItem | null> {
  // A hand-typed album is matched by name: "Got it" gives it a new record id.
  const isHandTyped = and(
    isNull(digItems.releaseId),
    ne(digItems.outcome, 'unknown'),
    eq(digItems.artist, artist),
    eq(digItems.title, title),
  );
  const isAlbum =
    masterId !== null
      ? eq(digItems.masterId, masterId)
      : releaseId !== null
        ? eq(digItems.releaseId, releaseId)
        : isHandTyped;
  const [item] = await queries
    .select()
    .from(digItems)
    .where(and(belongsToDig(digId), isAlbum));
  return item ?? null;
}

export async function addDigItem(
  transaction: Queries,
  draft: DigItemDraft,
): Promise<DigItem> {
  const stamp = createRowStamp();
  const [item] = await transaction
    .insert(digItems)
    .values({...draft, ...stamp, at: stamp.createdAt})
    .returning();
  return item;
}

export async function updateDigItem(
  transaction: Queries,
  id: string,
  changes: Partial<DigItemDraft & Pick<DigItem, 'listenLater' | 'note'>>,
): Promise<void> {
  await transaction
    .update(digItems)
    .set({...changes, updatedAt: getNextUpdatedAt(digItems)})
    .where(eq(digItems.id, id));
}

export async function deleteDigItem(
  transaction: Queries,
  id: string,
): Promise<void> {
  await transaction
    .update(digItems)
    .set(getDeletionStamp(digItems))
    .where(eq(digItems.id, id));
}
