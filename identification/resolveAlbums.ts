import type {VinylRecord} from '../database/schema/records';
import {MATCH_THRESHOLD} from '../recognition/match';
import {createRecordAlbum, groupByAlbum, removeDuplicateAlbums} from './albums';
import {
  findRelatedRecords,
  getAlbumNameKey,
  getOwnership,
  isCopyOfAlbum,
} from './ownership';
import type {
  Album,
  AlbumCandidate,
  Identification,
  IdentificationSources,
} from './types';

/** The albums that one reading cannot tell apart, and how sure that reading is. */
export interface AlbumGroup {
  albums: Album[];
  /** The user's records that the reading fits, whether or not the catalog has them. */
  recordIds?: string[];
  score: number;
}

const OUTCOME_ORDER = {wanted: 0, owned: 1, new: 2};

function createCandidates(
  albums: Album[],
  records: VinylRecord[],
): AlbumCandidate[] {
  return albums.map(album => ({...album, ...getOwnership(album, records)}));
}

/**
 * Returns the user's records that may be the sleeve but are a copy of none of
 * the group's albums. A record with no master id can be any album of its name.
 */
function findUnlinkedRecords(
  group: AlbumGroup,
  records: VinylRecord[],
): VinylRecord[] {
  const namesWithoutCopy = createCandidates(group.albums, records)
    .filter(candidate => candidate.outcome === 'new')
    .map(getAlbumNameKey);
  return records.filter(
    record =>
      !group.albums.some(album => isCopyOfAlbum(record, album)) &&
      (group.recordIds?.includes(record.id) ||
        (record.masterId === null &&
          namesWithoutCopy.includes(record.nameKey))),
  );
}

function expandGroup(
  group: AlbumGroup,
  records: VinylRecord[],
): AlbumCandidate[] {
  const recordAlbums = groupByAlbum(findUnlinkedRecords(group, records)).map(
    ([record]) => createRecordAlbum(record, group.score),
  );
  const albums = [...group.albums, ...recordAlbums];
  return createCandidates(albums, records)
    .map(candidate => ({...candidate, score: group.score / albums.length}))
    .sort(
      (first, second) =>
        OUTCOME_ORDER[first.outcome] - OUTCOME_ORDER[second.outcome],
    );
}

/** Adds the user's side to `groups`, which are ordered best first. */
export async function resolveAlbums(
  {database}: IdentificationSources,
  groups: AlbumGroup[],
): Promise<Identification> {
  const records = await findRelatedRecords(
    database.reader,
    groups.flatMap(group => group.albums),
    groups.flatMap(group => group.recordIds ?? []),
  );
  const [leaders = [], ...others] = groups.map(group =>
    expandGroup(group, records),
  );
  const candidates = removeDuplicateAlbums([leaders, ...others].flat());
  const isSure = leaders.length > 0 && groups[0].score >= MATCH_THRESHOLD;
  const isMatched = isSure && leaders.length === 1;
  return {
    status: isMatched
      ? 'matched'
      : candidates.length > 0
        ? 'unsure'
        : 'unknown',
    candidates,
    isOutcomeCertain:
      isSure && leaders.every(leader => leader.outcome === leaders[0].outcome),
    isCorrection: false,
  };
}
