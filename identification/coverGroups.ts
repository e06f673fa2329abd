import type {CoverCandidate} from '../recognition/cover/matchEmbedding';
import {MATCH_THRESHOLD} from '../recognition/match';
import {getAlbumKey} from '../recognition/release';
import {createAlbum} from './albums';
import type {AlbumGroup} from './resolveAlbums';

/** A signal weaker than this adds nothing to the other. */
const MIN_AGREEING_SCORE = 0.3;
/** A cover candidate this strong stops printed text from naming another album. */
const MIN_OBJECTING_SCORE = 0.6;
const DISPUTED_SCORE = MATCH_THRESHOLD - 0.05;

export function createCoverGroups(candidates: CoverCandidate[]): AlbumGroup[] {
  return candidates.map(({release, recordId, score}) => ({
    score,
    albums: [createAlbum(release, score, recordId)],
  }));
}

function hasAlbumOf(textGroup: AlbumGroup, coverGroup: AlbumGroup): boolean {
  const [{release, recordId}] = coverGroup.albums;
  return (
    textGroup.albums.some(
      album => getAlbumKey(album.release) === getAlbumKey(release),
    ) ||
    (recordId !== null && (textGroup.recordIds ?? []).includes(recordId))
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
