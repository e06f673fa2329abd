import {
  and,
  desc,
  eq,
  isNotNull,
  isNull,
  lt,
  notExists,
  or,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import {COVER_MODEL_VERSION} from '../recognition/cover/model';
import type {Queries} from './database';
import {updateReleaseMedia} from './releaseMedia';
import {personalCovers} from './schema/personalCovers';
import {records, type VinylRecord} from './schema/records';
import {releaseMedia} from './schema/releaseMedia';

export type LinkedRecord = VinylRecord & {releaseId: number};

export interface ReleaseIdentifiers {
  releaseId: number;
  masterId: number | null;
  barcodes: string[];
}

// The retry intervals for a release whose last lookup had no result.
const COVER_RETRY_INTERVAL_MS = 24 * 60 * 60_000;
const IDENTIFIER_RETRY_INTERVAL_MS = 30 * COVER_RETRY_INTERVAL_MS;

// An unconfirmed pressing is a guess, so its barcode may not be the user's.
const lacksBarcode = and(
  isNull(records.barcode),
  eq(records.isPressingConfirmed, true),
);

function isDue(attemptedAt: Column, retryIntervalMs: number) {
  return or(isNull(attemptedAt), lt(attemptedAt, Date.now() - retryIntervalMs));
}

/** Resolves to one record for each release: wanted first, then newest first. */
async function findRecords(
  queries: Queries,
  conditions: (SQL | undefined)[],
  limit: number,
): Promise<LinkedRecord[]> {
  const rows = await queries
    .select({record: records})
    .from(records)
    .leftJoin(releaseMedia, eq(releaseMedia.releaseId, records.releaseId))
    .where(
      and(
        isNull(records.deletedAt),
        isNotNull(records.releaseId),
        ...conditions,
      ),
    )
    .orderBy(desc(eq(records.status, 'wanted')), desc(records.createdAt))
    .limit(limit);
  const recordsByRelease = new Map(
    rows.map(({record}) => [record.releaseId, record as LinkedRecord]),
  );
  return [...recordsByRelease.values()];
}

export function findRecordsLackingIdentifiers(queries: Queries, limit: number) {
  return findRecords(
    queries,
    [
      isDue(releaseMedia.identifiersFetchedAt, IDENTIFIER_RETRY_INTERVAL_MS),
      or(isNull(records.masterId), lacksBarcode),
    ],
    limit,
  );
}

export function findRecordsLackingCover(queries: Queries, limit: number) {
  const learnedCover = queries
    .select({id: personalCovers.id})
    .from(personalCovers)
    .where(
      and(
        eq(personalCovers.releaseId, records.releaseId),
        eq(personalCovers.origin, 'art'),
        eq(personalCovers.modelVersion, COVER_MODEL_VERSION),
      ),
    );
  return findRecords(
    queries,
    [
      isDue(releaseMedia.coverFailedAt, COVER_RETRY_INTERVAL_MS),
      notExists(learnedCover),
    ],
    limit,
  );
}

/** Fills only empty columns, in every record of the release. */
export async function fillIdentifiers(
  transaction: Queries,
  {releaseId, masterId, barcodes}: ReleaseIdentifiers,
): Promise<void> {
  const isRelease = and(
    eq(records.releaseId, releaseId),
    isNull(records.deletedAt),
  );
  // The smallest increase syncs the fill, yet loses to any edit or deletion
  // made on another phone.
  const updatedAt = sql`${records.updatedAt} + 1`;
  if (masterId !== null) {
    await transaction
      .update(records)
      .set({masterId, updatedAt})
      .where(and(isRelease, isNull(records.masterId)));
  }
  if (barcodes.length > 0) {
    await transaction
      .update(records)
      .set({barcode: barcodes[0], updatedAt})
      .where(and(isRelease, lacksBarcode));
  }
  await updateReleaseMedia(transaction, releaseId, {
    identifiersFetchedAt: Date.now(),
  });
}
