import type {AlbumCandidate} from '../identification/types';
import {MAX_CANDIDATE_COUNT} from '../recognition/match';
import {getAlbumKey} from '../recognition/release';
import type {DigCard, ResultCard} from './types';

export function isSameAlbum(
  first: AlbumCandidate,
  second: AlbumCandidate,
): boolean {
  return getAlbumKey(first.release) === getAlbumKey(second.release);
}

export function isCardOfAlbum(
  card: DigCard | null,
  candidate: AlbumCandidate,
): card is ResultCard {
  return card?.kind === 'result' && isSameAlbum(card.candidate, candidate);
}

export function findWantedCandidate(
  candidates: AlbumCandidate[],
): AlbumCandidate | undefined {
  return candidates.find(candidate => candidate.outcome === 'wanted');
}

/** Returns the candidates that fit on a card. The best wanted one always does. */
export function selectShownCandidates(
  candidates: AlbumCandidate[],
): AlbumCandidate[] {
  const best = candidates.slice(0, MAX_CANDIDATE_COUNT);
  const wanted = findWantedCandidate(candidates);
  return wanted === undefined || best.includes(wanted)
    ? best
    : [...best.slice(0, -1), wanted];
}
