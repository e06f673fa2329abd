import {and, inArray, isNull, or, type Column} from 'drizzle-orm';
import type {Queries} from '../database/database';
import {records, type VinylRecord} from '../database/schema/records';
import {getAlbumKey} from '../recognition/release';
import {getNameKey} from '../recognition/text/normalize';
import type {Album, Ownership} from './types';

type AlbumIdentity = Pick<Album, 'release' | 'recordId'>;

/** Undefined for no values: an empty `in` list stops SQLite from using the indexes. */
function isAnyOf(column: Column, values: (string | number | null)[]) {
  const presentValues = values.filter(Boolean);
  return presentValues.length > 0 ? inArray(column, presentValues) : undefined;
}

export function getAlbumNameKey({release}: AlbumIdentity): string {
  return getNameKey(release.artist, release.title);
}

/** The user's records that share an id or a name with one of `albums`. */
export async function findRelatedRecords(
  queries: Queries,
  albums: readonly AlbumIdentity[],
  recordIds: readonly string[] = [],
): Promise<VinylRecord[]> {
  const isRelated = or(
    isAnyOf(records.id, [...recordIds, ...albums.map(album => album.recordId)]),
    isAnyOf(
      records.releaseId,
      albums.map(album => album.release.releaseId),
    ),
    isAnyOf(
      records.masterId,
      albums.map(album => album.release.masterId),
    ),
    isAnyOf(records.nameKey, albums.map(getAlbumNameKey)),
  );
  return isRelated === undefined
    ? []
    : queries
        .select()
        .from(records)
        .where(and(isNull(records.deletedAt), isRelated));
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
