import type {Catalog} from '../catalog/catalog';
import type {Quadrilateral} from '../frame';
import {createCatalogCoverSource, type CoverSource} from './coverIndex';
import {getCenteredSquare, getCorners, shiftCorners} from './geometry';
import {matchEmbedding, type EmbeddingMatch} from './matchEmbedding';
import {measureSharpness} from './sharpness';
import {
  embedView,
  findOutlines,
  readScaledFrame,
  type CoverModel,
  type PixelSource,
} from './views';

export interface CoverMatcher extends CoverModel {
  catalog: Catalog;
  personalCovers?: CoverSource;
}

export interface CoverMatch extends EmbeddingMatch {
  /** Of the best view; when the status is unknown, of the likeliest outline. */
  embedding: Float32Array;
  /** That view in frame pixels, from the art's top left. Null if not in view. */
  quadrilateral: Quadrilateral | null;
  /** False for a frame that is blank or blurred by motion. */
  isSleeveInView: boolean;
}

/** The frame is scaled to this, so a sleeve is a little larger than a view. */
const IMAGE_SHORT_SIDE = 256;
const MIN_SHARPNESS = 0.05;
const UPRIGHT_OUTLINE_COUNT = 5;
const TURNED_OUTLINE_COUNT = 3;

/** Returns the views to try, likeliest first: a sleeve is usually upright. */
function listViews(outlines: Quadrilateral[], viewfinder: Quadrilateral) {
  const uprightViews = [
    ...outlines.slice(0, UPRIGHT_OUTLINE_COUNT),
    viewfinder,
  ];
  const turnedViews = uprightViews
    .slice(0, TURNED_OUTLINE_COUNT)
    .flatMap(corners => [1, 3, 2].map(turns => shiftCorners(corners, turns)));
  return [...uprightViews, ...turnedViews];
}

/** Tries views of the sleeve in `frame` until one matches an indexed cover. */
export async function matchCover(
  matcher: CoverMatcher,
  frame: PixelSource,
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
  const matches: CoverMatch[] = [];
  const outlines = await findOutlines(matcher, frame);
  for (const quadrilateral of listViews(outlines, viewfinder)) {
    const embedding = await embedView(matcher, scaledFrame, quadrilateral);
    const match = await matchEmbedding(sources, embedding);
    const viewMatch = {
      ...match,
      embedding,
      quadrilateral,
      isSleeveInView: true,
    };
    // No candidate at all means that the indexes are empty.
    if (match.status === 'matched' || match.candidates.length === 0) {
      return viewMatch;
    }
    matches.push(viewMatch);
  }
  const best = matches.reduce((first, second) =>
    second.margin > first.margin ? second : first,
  );
  const [{embedding, quadrilateral}] = matches;
  return best.status === 'unknown' ? {...best, embedding, quadrilateral} : best;
}
