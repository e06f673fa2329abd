import {eq, sql} from 'drizzle-orm';
import type {Queries} from './database';
import {releaseMedia} from './schema/releaseMedia';

export interface ReleaseArt {
  releaseId: number;
  artUrl: string | null;
}

const UPSERT_BATCH_SIZE = 500;
// Discogs allows what it provides to be six hours old.
const ART_MAX_AGE_MS = 6 * 60 * 60_000;

/** Resolves to null if the server was never asked for the release's art. */
export async function getStoredArt(queries: Queries, releaseId: number) {
  const [row] = await queries
    .select()
    .from(releaseMedia)
    .where(eq(releaseMedia.releaseId, releaseId));
  return row === undefined || row.artFetchedAt === null
    ? null
    : {
        artUrl: row.artUrl,
        isStale: Date.now() - row.artFetchedAt > ART_MAX_AGE_MS,
      };
}

export async function saveArtUrls(
  transaction: Queries,
  entries: readonly ReleaseArt[],
): Promise<void> {
  const artFetchedAt = Date.now();
  for (let start = 0; start < entries.length; start += UPSERT_BATCH_SIZE) {
    const rows = entries
      .slice(start, start + UPSERT_BATCH_SIZE)
      .map(({releaseId, artUrl}) => ({releaseId, artUrl, artFetchedAt}));
    await transaction
      .insert(releaseMedia)
      .values(rows)
      .onConflictDoUpdate({
        target: releaseMedia.releaseId,
        set: {artUrl: sql`excluded.art_url`, artFetchedAt},
      });
  }
}

export async function updateReleaseMedia(
  transaction: Queries,
  releaseId: number,
  changes: Partial<typeof releaseMedia.$inferInsert>,
): Promise<void> {
  await transaction
    .insert(releaseMedia)
    .values({releaseId, ...changes})
    .onConflictDoUpdate({target: releaseMedia.releaseId, set: changes});
}
