import {and, desc, eq, isNull} from 'drizzle-orm';
import {normalizeText} from '../recognition/text/normalize';
import type {Queries} from './database';
import {corrections, type Correction} from './schema/corrections';
import {createRowStamp, getDeletionStamp} from './syncedRows';

const MAX_KEY_LENGTH = 500;

function getCorrectionKey(text: string): string {
  return normalizeText(text).slice(0, MAX_KEY_LENGTH);
}

function hasKey(key: string) {
  return and(
    eq(corrections.ocrTextNormalized, key),
    isNull(corrections.deletedAt),
  );
}

/** Two phones can each save one for the same text; the newest is returned. */
export async function findCorrection(
  queries: Queries,
  text: string,
): Promise<Correction | null> {
  const [correction] = await queries
    .select()
    .from(corrections)
    .where(hasKey(getCorrectionKey(text)))
    .orderBy(desc(corrections.updatedAt))
    .limit(1);
  return correction ?? null;
}

export async function removeCorrection(
  transaction: Queries,
  text: string,
): Promise<void> {
  await transaction
    .update(corrections)
    .set(getDeletionStamp(corrections))
    .where(hasKey(getCorrectionKey(text)));
}

/** Replaces any earlier one. Text that normalizes to nothing is not saved. */
export async function saveCorrection(
  transaction: Queries,
  text: string,
  {releaseId, recordId}: Pick<Correction, 'releaseId' | 'recordId'>,
): Promise<void> {
  const ocrTextNormalized = getCorrectionKey(text);
  if (ocrTextNormalized === '') {
    return;
  }
  await removeCorrection(transaction, text);
  await transaction
    .insert(corrections)
    .values({...createRowStamp(), ocrTextNormalized, releaseId, recordId});
}
