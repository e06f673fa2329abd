import {and, gt, inArray, lt, sql} from 'drizzle-orm';
import type {Queries} from '../database/database';
import type {DiscogsRelease} from '../discogs/discogsReplies';
import {DAY_MS, HOUR_MS} from '../durations';
import type {Preview} from './findPreview';
import {mediaCache} from './schema';

// Discogs allows six hours, and the app may hold a reply for one more.
const DISCOGS_LIFETIME_MS = 5 * HOUR_MS;

/** A null value records that the provider has nothing for the id. */
export interface Cache<Value> {
  /** The result has no entry for an id that is missing or expired. */
  read(
    queries: Queries,
    ids: readonly string[],
  ): Promise<Map<string, Value | null>>;
  write(queries: Queries, values: Map<string, Value | null>): Promise<void>;
}

function createCache<Value>(prefix: string, lifetimeMs: number): Cache<Value> {
  return {
    async read(queries, ids) {
      const keys = ids.map(id => prefix + id);
      const rows = await queries
        .select()
        .from(mediaCache)
        .where(
          and(
            inArray(mediaCache.key, keys),
            gt(mediaCache.expiresAt, new Date()),
          ),
        );
      return new Map(
        rows.map(row => [
          row.key.slice(prefix.length),
          row.value as Value | null,
        ]),
      );
    },

    async write(queries, values) {
      if (values.size === 0) {
        return;
      }
      const expiresAt = new Date(Date.now() + lifetimeMs);
      // A fixed key order keeps concurrent writers from deadlocking.
      const rows = [...values]
        .map(([id, value]) => ({key: prefix + id, value, expiresAt}))
        .sort((first, second) => first.key.localeCompare(second.key));
      await queries
        .insert(mediaCache)
        .values(rows)
        .onConflictDoUpdate({
          target: mediaCache.key,
          set: {value: sql`excluded.value`, expiresAt},
        });
    },
  };
}

export const releaseCache = createCache<DiscogsRelease>(
  'release:',
  DISCOGS_LIFETIME_MS,
);
/** The art URLs that came with collection and wantlist pages. */
export const listedArtCache = createCache<string>('art:', DISCOGS_LIFETIME_MS);
export const previewCache = createCache<Preview>('preview:', DAY_MS);

export async function deleteExpiredMedia(queries: Queries): Promise<void> {
  await queries.delete(mediaCache).where(lt(mediaCache.expiresAt, new Date()));
}
