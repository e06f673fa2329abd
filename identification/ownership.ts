import {and, inArray, isNull, or} from 'drizzle-orm';
import type {Queries} from '../database/database';
import {records, type VinylRecord} from '../database/schema/records';
import {getAlbumKey} from '../recognition/release';
import {getNameKey} from '../recognition/text/normalize';
import type {Album, Ownership} from './types';

type AlbumIdentity = Pick<Album, 'release' | 'recordId'>;

function isPresent<Value>(value: Value | null): value is Value {
  return value !== null;
}

export function getAlbumNameKey({release}: AlbumIdentity): string {
  return getNameKey(release.artist, release.title);
}

/** The user's records that share an id or a name with one of `albums`. */
export function findRelatedRecords(
  queries: Queries,
  albums: readonly AlbumIdentity[],
  recordIds: readonly string[] = [],
): Promise<VinylRecord[]> {
  const releases = albums.map(album => album.release);
  return queries
    .select()
    .from(records)
    .where(
      and(
        isNull(records.deletedAt),
        or(
          inArray(records.id, [
            ...recordIds,
            ...albums.map(album => album.recordId).filter(isPresent),
          ]),
          inArray(
            records.releaseId,
            releases.map(release => release.releaseId).filter(isPresent),
          ),
          inArray(
            records.masterId,
            releases.map(release => release.masterId).filter(isPresent),
          ),
          inArray(records.nameKey, albums.map(getAlbumNameKey).filter(Boolean)),
        ),
      ),
    );
}

export function isCopyOfAlbum(
  record: VinylRecord,
  {release, recordId}: AlbumIdentity,
): boolean {
  return (
    record.id === recordId ||
    (record.releaseId !== null && record.releaseId === release.releaseId) ||
    getAlbumKey(record) === getAlbumKey(release)
  );
}

export function getOwnership(
  album: AlbumIdentity,
  relatedRecords: readonly VinylRecord[],
): Ownership {
  const copies = relatedRecords.filter(record => isCopyOfAlbum(record, album));
  const ownedCopies = copies.filter(record => record.status === 'owned');
  const wantlistEntries = copies.filter(record => record.status === 'wanted');
  const outcome =
    ownedCopies.length > 0
      ? 'owned'
      : wantlistEntries.length > 0
        ? 'wanted'
        : 'new';
  return {outcome, ownedCopies, wantlistEntries};
}

export async function findOwnership(
  queries: Queries,
  album: AlbumIdentity,
): Promise<Ownership> {
  return getOwnership(album, await findRelatedRecords(queries, [album]));
}
