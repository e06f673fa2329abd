import {and, asc, count, desc, eq, isNull} from 'drizzle-orm';
import type {Queries} from './database';
import {records} from './schema/records';
import {spineCaptures, sweeps, type SpineCapture} from './schema/sweeps';

export type CaptureChanges = Partial<Omit<SpineCapture, 'id' | 'sweepId'>>;

export interface PendingSweep {
  sweepId: string;
  captureCount: number;
}

/** Adds an unidentified capture, and its sweep if this is the first one. */
export async function addCapture(
  transaction: Queries,
  capture: Pick<
    SpineCapture,
    'id' | 'sweepId' | 'sequenceNumber' | 'photoPath' | 'ocrText'
  >,
): Promise<void> {
  await transaction
    .insert(sweeps)
    .values({id: capture.sweepId, startedAt: Date.now()})
    .onConflictDoNothing();
  await transaction
    .insert(spineCaptures)
    .values({...capture, candidates: [], resolution: 'unsure'});
}

export async function updateCapture(
  transaction: Queries,
  id: string,
  changes: CaptureChanges,
): Promise<void> {
  await transaction
    .update(spineCaptures)
    .set(changes)
    .where(eq(spineCaptures.id, id));
}

/** Does nothing if the user has meanwhile resolved or skipped the capture. */
export async function setFirstMatch(
  transaction: Queries,
  id: string,
  match: CaptureChanges,
): Promise<void> {
  await transaction
    .update(spineCaptures)
    .set(match)
    .where(
      and(eq(spineCaptures.id, id), eq(spineCaptures.resolution, 'unsure')),
    );
}

export async function removeCapture(
  transaction: Queries,
  id: string,
): Promise<void> {
  await transaction.delete(spineCaptures).where(eq(spineCaptures.id, id));
}

export function getCaptures(
  queries: Queries,
  sweepId: string,
): Promise<SpineCapture[]> {
  return queries
    .select()
    .from(spineCaptures)
    .where(eq(spineCaptures.sweepId, sweepId))
    .orderBy(asc(spineCaptures.sequenceNumber));
}

/** The latest sweep that was neither confirmed nor discarded. */
export async function findPendingSweep(
  queries: Queries,
): Promise<PendingSweep | null> {
  const [pendingSweep] = await queries
    .select({sweepId: spineCaptures.sweepId, captureCount: count()})
    .from(spineCaptures)
    .innerJoin(sweeps, eq(sweeps.id, spineCaptures.sweepId))
    .groupBy(spineCaptures.sweepId)
    .orderBy(desc(sweeps.startedAt))
    .limit(1);
  return pendingSweep ?? null;
}

/** Deletes the sweep's captures. The caller removes their unused photos. */
export async function endSweep(
  transaction: Queries,
  sweepId: string,
): Promise<void> {
  const captures = await transaction
    .delete(spineCaptures)
    .where(eq(spineCaptures.sweepId, sweepId))
    .returning({id: spineCaptures.id});
  await transaction
    .update(sweeps)
    .set({endedAt: Date.now(), spineCount: captures.length})
    .where(and(eq(sweeps.id, sweepId), isNull(sweeps.endedAt)));
}

/** Gives a record that has no spine photo this one. Nothing that syncs changes. */
export async function attachSpinePhoto(
  transaction: Queries,
  recordId: string,
  {photoPath, ocrText}: Pick<SpineCapture, 'photoPath' | 'ocrText'>,
): Promise<void> {
  await transaction
    .update(records)
    .set({spinePhotoPath: photoPath, spineText: ocrText})
    .where(eq(records.id, recordId));
}
