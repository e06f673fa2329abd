import type {Catalog} from '../catalog/catalog';
import type {Quadrilateral, RgbaImage, TextLine} from '../frame';
import {MATCH_THRESHOLD, MAX_CANDIDATE_COUNT} from '../match';
import {getAlbumKey, pickReleaseFields} from '../release';
import {matchText, type TextMatch} from '../text/matchText';
import type {CoverSource} from './coverIndex';
import {shiftCorners} from './geometry';
import type {CoverCandidate, CoverResult} from './matchEmbedding';
import {rectifySleeve} from './rectifySleeve';
import {searchExhaustively} from './searchExhaustively';
import type {CoverModel, PixelSource} from './views';

interface LookCloserContext extends CoverModel {
  catalog: Catalog;
  covers: CoverSource;
  recognizeText(image: RgbaImage): Promise<TextLine[]>;
}

const RECTIFIED_SIDE = 640;

/** Reads each outline in turn until one gives a sure name; returns the best. */
async function matchPrintedText(
  {catalog, recognizeText}: LookCloserContext,
  frame: PixelSource,
  outlines: Quadrilateral[],
): Promise<TextMatch> {
  const image = await frame.readPixels({
    width: frame.width,
    height: frame.height,
  });
  let best: TextMatch = {status: 'unknown', candidates: []};
  for (const outline of outlines) {
    const lines = await recognizeText(
      rectifySleeve(image, outline, RECTIFIED_SIDE),
    );
    const match = await matchText(catalog, {kind: 'sleeve', lines});
    if ((match.candidates[0]?.score ?? 0) > (best.candidates[0]?.score ?? 0)) {
      best = match;
    }
    if (best.status === 'matched') {
      break;
    }
  }
  return best;
}

function getDistinctAlbums(candidates: CoverCandidate[]): CoverCandidate[] {
  const albumKeys = candidates.map(({release}) => getAlbumKey(release));
  return candidates.filter(
    (_, index) => albumKeys.indexOf(albumKeys[index]) === index,
  );
}

/** Albums that share a name share its score. */
function listTextAlbums({status, candidates}: TextMatch): CoverCandidate[] {
  return (status === 'unknown' ? [] : candidates).flatMap(
    ({releases, score}) => {
      const albums = getDistinctAlbums(
        releases.map(release => ({
          release: pickReleaseFields(release),
          recordId: null,
          score,
        })),
      );
      return albums.map(album => ({...album, score: score / albums.length}));
    },
  );
}

/** Combines a cover result that is not a match with the sleeve's printed text. */
export function combineMatches(
  cover: CoverResult,
  text: TextMatch,
): CoverResult {
  const textAlbums = listTextAlbums(text);
  // The two signals are independent, so both are wrong far less often than one.
  const agreed = cover.candidates.flatMap(candidate =>
    textAlbums
      .filter(
        ({release}) => getAlbumKey(release) === getAlbumKey(candidate.release),
      )
      .map(({score}) => ({
        ...candidate,
        score: 1 - (1 - candidate.score) * (1 - score),
      })),
  );
  const candidates = getDistinctAlbums(
    [
      ...agreed,
      ...textAlbums,
      ...(cover.status === 'unknown' ? [] : cover.candidates),
    ].sort((first, second) => second.score - first.score),
  ).slice(0, MAX_CANDIDATE_COUNT);

  if (candidates.length === 0) {
    return {status: 'unknown', candidates};
  }
  const isMatched =
    candidates.filter(({score}) => score >= MATCH_THRESHOLD).length === 1;
  return {status: isMatched ? 'matched' : 'unsure', candidates};
}

/** Does what the phone has no time for: many views, then the printed text. */
export async function lookCloser(
  context: LookCloserContext,
  frame: PixelSource,
): Promise<CoverResult> {
  const {outline, best} = await searchExhaustively(
    context,
    context.covers,
    frame,
  );
  if (best.status === 'matched') {
    return best;
  }
  const text = await matchPrintedText(context, frame, [
    ...(best.status === 'unsure' ? [best.quadrilateral] : []),
    ...[0, 1, 3, 2].map(turnCount => shiftCorners(outline, turnCount)),
  ]);
  return combineMatches(best, text);
}
