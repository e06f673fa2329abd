import {and, eq, inArray, isNull, sql} from 'drizzle-orm';
import {v4 as createUuid} from 'uuid';
import type {CoverSource} from '../recognition/cover/coverIndex';
import {
  getCodeSimilarity,
  getCoverCode,
  SAME_SLEEVE_SIMILARITY,
} from '../recognition/cover/embedding';
import {COVER_MODEL_VERSION} from '../recognition/cover/model';
import {
  getAlbumKey,
  pickReleaseFields,
  type ReleaseFields,
} from '../recognition/release';
import type {Database, Queries} from './database';
import {personalCovers} from './schema/personalCovers';
import {records} from './schema/records';

interface PersonalCoverDraft {
  embedding: Float32Array;
  release: ReleaseFields;
  recordId: string | null;
  origin: 'art' | 'confirmed';
}

/** Returns the id of the new row. */
export async function addPersonalCover(
  transaction: Queries,
  {embedding, release, recordId, origin}: PersonalCoverDraft,
): Promise<string> {
  const id = createUuid();
  await transaction.insert(personalCovers).values({
    id,
    code: getCoverCode(embedding),
    modelVersion: COVER_MODEL_VERSION,
    origin,
    releaseId: release.releaseId,
    recordId,
    release: pickReleaseFields(release),
  });
  return id;
}

export async function removePersonalCover(
  transaction: Queries,
  id: string,
): Promise<void> {
  await transaction.delete(personalCovers).where(eq(personalCovers.id, id));
}

/** Removes the user's confirmations that this sleeve is this album. */
export async function forgetConfirmedCovers(
  transaction: Queries,
  {embedding, release, recordId}: Omit<PersonalCoverDraft, 'origin'>,
): Promise<void> {
  const covers = await transaction
    .select()
    .from(personalCovers)
    .where(eq(personalCovers.origin, 'confirmed'));
  const mistakenIds = covers
    .filter(
      cover =>
        getAlbumKey(cover.release) === getAlbumKey(release) ||
        (recordId !== null && cover.recordId === recordId),
    )
    .filter(
      cover =>
        getCodeSimilarity(embedding, cover.code) >= SAME_SLEEVE_SIMILARITY,
    )
    .map(cover => cover.id);
  await transaction
    .delete(personalCovers)
    .where(inArray(personalCovers.id, mistakenIds));
}

/**
 * A cover takes the current fields of its record. Once that record is deleted
 * or changed to another release, the cover keeps the fields it was learned with.
 */
export function createPersonalCoverSource(database: Database): CoverSource {
  return {
    async findNearest(code, limit) {
      const nearest = database.reader
        .select({id: personalCovers.id})
        .from(personalCovers)
        .where(eq(personalCovers.modelVersion, COVER_MODEL_VERSION))
        .orderBy(
          sql`vec_distance_hamming(vec_bit(${personalCovers.code}), vec_bit(${code}))`,
        )
        .limit(limit);
      const rows = await database.reader
        .select({cover: personalCovers, record: records})
        .from(personalCovers)
        .leftJoin(
          records,
          and(
            eq(records.id, personalCovers.recordId),
            sql`${records.releaseId} is ${personalCovers.releaseId}`,
            isNull(records.deletedAt),
          ),
        )
        .where(inArray(personalCovers.id, nearest));
      return rows.map(({cover, record}) => ({
        code: cover.code,
        release: record ?? cover.release,
        recordId: record?.id ?? null,
      }));
    },
  };
}
