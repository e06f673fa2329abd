import type {Catalog} from '../catalog/catalog';
import type {Quadrilateral} from '../frame';
import {createCatalogCoverSource, type CoverSource} from './coverIndex';
import {getCenteredSquare, getCorners} from './geometry';
import {matchEmbedding, type EmbeddingMatch} from './matchEmbedding';
import {measureSharpness} from './sharpness';
import {
  embedView,
  detectOutlines,
  readScaledFrame,
  type CoverModel,
  type PixelSource,
} from './views';
import {ViewSearch} from './viewSearch';

export interface CoverMatcher extends CoverModel {
  catalog: Catalog;
  personalCovers?: CoverSource;
}

export interface CoverMatch extends EmbeddingMatch {
  /** Of the best view; when the status is unknown, of the likeliest outline. */
  embedding: Float32Array;
  /** That view in frame pixels, from the art's top left. Null if not in view. */
  quadrilateral: Quadrilateral | null;
  /** False for a frame that is blurred, or has no match and no clear outline. */
  isSleeveInView: boolean;
}

/** The frame is scaled to this, so a sleeve is a little larger than a view. */
const IMAGE_SHORT_SIDE = 256;
const MIN_SHARPNESS = 0.05;
const MIN_OUTLINE_CONFIDENCE = 0.47;
const QUICK_OUTLINE_COUNT = 3;
const OUTLINE_COUNT = 6;
const TURNED_OUTLINE_COUNT = 2;
const MIN_REFINED_MARGIN = 0.1;
const REFINEMENT_STEP = 0.07;

async function searchQuickly(search: ViewSearch, outlines: Quadrilateral[]) {
  await search.tryOutlines(outlines.slice(0, QUICK_OUTLINE_COUNT), [0]);
  await search.tryMeanView();
}

/** A sleeve is usually upright, so only the likeliest outlines try every turn. */
async function searchThoroughly(search: ViewSearch, outlines: Quadrilateral[]) {
  await search.tryOutlines(outlines, [0]);
  await search.tryOutlines(outlines.slice(0, TURNED_OUTLINE_COUNT), [1, 3, 2]);
  const {turnCount} = search.getBestMatch();
  if (turnCount !== 0) {
    await search.tryOutlines(outlines.slice(TURNED_OUTLINE_COUNT), [turnCount]);
  }
  await search.tryMeanView();
  const best = search.getBestMatch();
  if (best.status !== 'matched' && best.margin >= MIN_REFINED_MARGIN) {
    await search.refineView(best, [REFINEMENT_STEP]);
    await search.tryMeanView();
  }
}

/**
 * Tries views of the sleeve in `frame` until one matches an indexed cover. Each
 * costs one index search: at most 28, or 4 upright ones if not `isThorough`.
 * A narrow match costs one more model run, and one more search if it is demoted.
 */
export async function matchCover(
  matcher: CoverMatcher,
  frame: PixelSource,
  {isThorough = true} = {},
): Promise<CoverMatch> {
  const scaledFrame = await readScaledFrame(frame, IMAGE_SHORT_SIDE);
  const viewfinder = getCorners(getCenteredSquare(frame));
  if (measureSharpness(scaledFrame.image) < MIN_SHARPNESS) {
    const embedding = await embedView(matcher, scaledFrame, viewfinder);
    const noMatch = await matchEmbedding([], embedding);
    return {...noMatch, embedding, quadrilateral: null, isSleeveInView: false};
  }

  const sources = [
    createCatalogCoverSource(matcher.catalog),
    ...(matcher.personalCovers ? [matcher.personalCovers] : []),
  ];
  const detections = await detectOutlines(matcher, frame);
  const outlines = [
    ...detections.slice(0, OUTLINE_COUNT).map(({corners}) => corners),
    viewfinder,
  ];
  const search = new ViewSearch(matcher, sources, scaledFrame);
  await (isThorough ? searchThoroughly : searchQuickly)(search, outlines);

  const best = search.getBestMatch();
  const {status, candidates, margin} = best;
  const {embedding, quadrilateral} =
    status === 'unknown' ? search.matches[0] : best;
  const isSleeveInView =
    status !== 'unknown' ||
    detections.some(({confidence}) => confidence >= MIN_OUTLINE_CONFIDENCE);
  return {
    status,
    candidates,
    margin,
    embedding,
    quadrilateral: isSleeveInView ? quadrilateral : null,
    isSleeveInView,
  };
}
