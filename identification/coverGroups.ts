import {
  TIED_SCORE,
  type CoverCandidate,
} from '../recognition/cover/matchEmbedding';
import {MATCH_THRESHOLD} from '../recognition/match';
import {getAlbumKey} from '../recognition/release';
import {createAlbum} from './albums';
import {getAlbumNameKey} from './ownership';
import type {AlbumGroup} from './resolveAlbums';

/** A signal weaker than this adds nothing to the other. */
const MIN_AGREEING_SCORE = 0.3;
/** A cover candidate this strong stops printed text from naming another album. */
const MIN_OBJECTING_SCORE = 0.6;
const DISPUTED_SCORE = MATCH_THRESHOLD - 0.05;

/**
 * Covers that tie are unsure. When they also share one name, as with two issues
 * of one record, that name is sure and the albums form one group.
 */
export function createCoverGroups(candidates: CoverCandidate[]): AlbumGroup[] {
  const albums = candidates.map(({release, recordId, score}) =>
    createAlbum(release, score, recordId),
  );
  const groups = albums.map(album => ({score: album.score, albums: [album]}));
  const tied = albums.filter(album => album.score >= TIED_SCORE);
  const isNameSure =
    tied.length > 1 &&
    tied[0].score < MATCH_THRESHOLD &&
    new Set(tied.map(getAlbumNameKey)).size === 1;
  return isNameSure
    ? [{score: MATCH_THRESHOLD, albums: tied}, ...groups.slice(tied.length)]
    : groups;
}

function hasAlbumOf(textGroup: AlbumGroup, coverGroup: AlbumGroup): boolean {
  const albumKeys = textGroup.albums.map(album => getAlbumKey(album.release));
  return coverGroup.albums.some(
    ({release, recordId}) =>
      albumKeys.includes(getAlbumKey(release)) ||
      (recordId !== null && (textGroup.recordIds ?? []).includes(recordId)),
  );
}

function combineGroup(
  textGroup: AlbumGroup,
  coverGroups: AlbumGroup[],
): AlbumGroup {
  const agreeing = coverGroups.filter(
    group => group.score >= MIN_AGREEING_SCORE && hasAlbumOf(textGroup, group),
  );
  if (agreeing.length === 0 || textGroup.score < MIN_AGREEING_SCORE) {
    const isDisputed = coverGroups.some(
      group => group.score >= MIN_OBJECTING_SCORE,
    );
    return isDisputed
      ? {...textGroup, score: Math.min(textGroup.score, DISPUTED_SCORE)}
      : textGroup;
  }
  const score = 1 - (1 - textGroup.score) * (1 - agreeing[0].score);
  // The cover settles which album of the name it is only when it is strong.
  return agreeing[0].score >= MIN_OBJECTING_SCORE
    ? {score, albums: agreeing.flatMap(group => group.albums)}
    : {...textGroup, score};
}

/** Merges a sleeve's printed text with its unsure cover candidates, best first. */
export function combineCoverAndText(
  coverGroups: AlbumGroup[],
  textGroups: AlbumGroup[],
): AlbumGroup[] {
  const coverOnlyGroups = coverGroups.filter(
    coverGroup =>
      !textGroups.some(textGroup => hasAlbumOf(textGroup, coverGroup)),
  );
  return [
    ...textGroups.map(group => combineGroup(group, coverGroups)),
    ...coverOnlyGroups,
  ].sort((first, second) => second.score - first.score);
}
