import {and, eq, isNull, or} from 'drizzle-orm';
import {findCorrection} from '../database/corrections';
import {records} from '../database/schema/records';
import {createAlbum, createRecordAlbum} from './albums';
import {findOwnership} from './ownership';
import type {Album, Identification, IdentificationSources} from './types';

async function findCorrectedAlbum(
  {database, catalog}: IdentificationSources,
  text: string,
): Promise<Album | null> {
  const correction = await findCorrection(database.reader, text);
  if (correction === null) {
    return null;
  }
  const {releaseId, recordId} = correction;
  const [release] =
    releaseId === null ? [] : await catalog.getReleases([releaseId]);
  if (release !== undefined) {
    return createAlbum(release, 1);
  }
  const [record] = await database.reader
    .select()
    .from(records)
    .where(
      and(
        isNull(records.deletedAt),
        or(
          eq(records.id, recordId ?? ''),
          releaseId === null ? undefined : eq(records.releaseId, releaseId),
        ),
      ),
    );
  return record === undefined ? null : createRecordAlbum(record, 1);
}

/** Resolves to null when `text` has no Correction, or its target is gone. */
export async function identifyByCorrection(
  sources: IdentificationSources,
  text: string,
): Promise<Identification | null> {
  const album = await findCorrectedAlbum(sources, text);
  if (album === null) {
    return null;
  }
  const ownership = await findOwnership(sources.database.reader, album);
  return {
    status: 'matched',
    candidates: [{...album, ...ownership}],
    isOutcomeCertain: true,
    isCorrection: true,
  };
}
