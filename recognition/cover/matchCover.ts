import type {Catalog} from '../catalog/catalog';
import type {Frame, Quadrilateral} from '../frame';
import {createCatalogCoverSource, type CoverSource} from './coverIndex';
import {getCenteredSquare, getCorners, mapCorners} from './geometry';
import {matchEmbedding, type EmbeddingMatch} from './matchEmbedding';
import {measureSharpness} from './sharpness';
import {alignView, type CoverModel} from './views';

export interface CoverMatcher extends CoverModel {
  catalog: Catalog;
  personalCovers?: CoverSource;
}

export interface CoverMatch extends EmbeddingMatch {
  /** Of the best view. It does not depend on which way up the sleeve is. */
  embedding: Float32Array;
  /** The sleeve in frame pixels; null when none is in view. */
  quadrilateral: Quadrilateral | null;
  /** False for a frame that is blank, blurred or shows no sleeve. */
  isSleeveInView: boolean;
}

/** The frame is scaled to this, so a sleeve is a little larger than a view. */
const IMAGE_SHORT_SIDE = 256;
const MIN_SLEEVE_CONFIDENCE = 0.3;
const MIN_SHARPNESS = 0.12;

export async function matchCover(
  matcher: CoverMatcher,
  frame: Frame,
): Promise<CoverMatch> {
  const scale = IMAGE_SHORT_SIDE / Math.min(frame.width, frame.height);
  const image = await frame.readPixels({
    width: Math.round(frame.width * scale),
    height: Math.round(frame.height * scale),
  });
  const sources = [
    createCatalogCoverSource(matcher.catalog),
    ...(matcher.personalCovers ? [matcher.personalCovers] : []),
  ];
  const views = await alignView(
    matcher,
    image,
    getCorners(getCenteredSquare(image)),
  );
  const view = views[views.length - 1];
  const match = await matchEmbedding(sources, view.embedding);
  const isSleeveInView =
    match.status === 'matched' ||
    ((view.detections[0]?.confidence ?? 0) >= MIN_SLEEVE_CONFIDENCE &&
      measureSharpness(view.input) >= MIN_SHARPNESS);
  return {
    ...match,
    embedding: view.embedding,
    quadrilateral: isSleeveInView
      ? mapCorners(view.corners, ({x, y}) => ({x: x / scale, y: y / scale}))
      : null,
    isSleeveInView,
  };
}
