import {MATCH_THRESHOLD, MAX_CANDIDATE_COUNT, type MatchStatus} from '../match';
import {getAlbumKey, pickReleaseFields, type ReleaseFields} from '../release';
import type {CoverSource, IndexedCover} from './coverIndex';
import {getCodeSimilarity, getCoverCode} from './embedding';

export interface CoverCandidate {
  release: ReleaseFields;
  recordId: string | null;
  score: number;
}

export interface CoverResult {
  status: MatchStatus;
  /** Distinct albums, best first; too weak to offer when `status` is unknown. */
  candidates: CoverCandidate[];
}

export interface EmbeddingMatch extends CoverResult {
  /** How far the best album stands out from look-alikes, in similarity. */
  margin: number;
}

interface RankedCover extends IndexedCover {
  similarity: number;
}

const SHORTLIST_LENGTH = 16;
/** Ranks 2 to 5 show how similar unrelated albums are to this query. */
const BACKGROUND_RANK_COUNT = 4;
const LARGE_INDEX_COVER_COUNT = 2000;
/** The floor under those ranks. A small index lacks the look-alikes to raise it. */
const MIN_BACKGROUND_SIMILARITY = {large: 0.25, small: 0.34};
/** The best of many views of an unindexed cover seldom reaches this by chance. */
export const MATCH_MARGIN = 0.19;
const UNSURE_MARGIN = 0.115;
/** A runner-up this close to the leader may be the same design in a series. */
const MIN_LEAD = 0.1;
/** The score of covers that would match but for each other. */
export const TIED_SCORE = 0.7;
const SCORE_SLOPE = 15;

/** A logistic curve that crosses `MATCH_THRESHOLD` at `matchMargin`. */
function getScore(margin: number, matchMargin: number): number {
  const thresholdOdds = MATCH_THRESHOLD / (1 - MATCH_THRESHOLD);
  const odds = thresholdOdds * Math.exp(SCORE_SLOPE * (margin - matchMargin));
  return odds / (1 + odds);
}

function rankAlbums(
  covers: IndexedCover[],
  embedding: Float32Array,
): RankedCover[] {
  const rankedCovers = covers
    .map(cover => ({
      ...cover,
      similarity: getCodeSimilarity(embedding, cover.code),
    }))
    .sort((first, second) => second.similarity - first.similarity);
  const albums = new Map<string, RankedCover>();
  for (const cover of rankedCovers) {
    const albumKey = getAlbumKey(cover.release);
    const best = albums.get(albumKey) ?? cover;
    albums.set(albumKey, {...best, recordId: best.recordId ?? cover.recordId});
  }
  return [...albums.values()];
}

function getBackgroundSimilarity(
  albums: RankedCover[],
  sources: readonly CoverSource[],
): number {
  const isLarge = sources.some(
    ({coverCount = 0}) => coverCount >= LARGE_INDEX_COVER_COUNT,
  );
  const floor = MIN_BACKGROUND_SIMILARITY[isLarge ? 'large' : 'small'];
  let sum = 0;
  for (let rank = 1; rank <= BACKGROUND_RANK_COUNT; rank++) {
    sum += Math.max(albums[rank]?.similarity ?? 0, floor);
  }
  return sum / BACKGROUND_RANK_COUNT;
}

/** Scores a unit-length `embedding` against all `sources` together. */
export async function matchEmbedding(
  sources: readonly CoverSource[],
  embedding: Float32Array,
  matchMargin = MATCH_MARGIN,
): Promise<EmbeddingMatch> {
  const code = getCoverCode(embedding);
  const shortlists = await Promise.all(
    sources.map(source => source.findNearest(code, SHORTLIST_LENGTH)),
  );
  const albums = rankAlbums(shortlists.flat(), embedding);
  const background = getBackgroundSimilarity(albums, sources);
  const bestSimilarity = albums[0]?.similarity ?? 0;
  const margin = bestSimilarity - background;
  const isTied = bestSimilarity - (albums[1]?.similarity ?? 0) < MIN_LEAD;
  const candidates = albums
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({release, recordId, similarity}) => ({
      release: pickReleaseFields(release),
      recordId,
      score: Math.min(
        getScore(similarity - background, matchMargin),
        isTied || similarity < bestSimilarity ? TIED_SCORE : 1,
      ),
    }));
  if (margin < UNSURE_MARGIN) {
    return {status: 'unknown', candidates, margin};
  }
  const isMatched = candidates[0].score >= MATCH_THRESHOLD;
  return {status: isMatched ? 'matched' : 'unsure', candidates, margin};
}
