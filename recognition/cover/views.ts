import type {Frame, Quadrilateral, RgbaImage} from '../frame';
import {detectSleeves, type Detection} from './detectSleeves';
import type {CoverEmbedder} from './embedder';
import {
  getCornerError,
  getCorners,
  isConvex,
  projectViewCorners,
} from './geometry';
import type {CoverImageProcessor} from './imageProcessor';
import {EMBEDDING_LENGTH, VIEW_MARGIN, VIEW_SIDE} from './model';

export interface CoverModel {
  embedder: CoverEmbedder;
  imageProcessor: CoverImageProcessor;
}

/** What the model makes of one quadrilateral of an image. */
export interface CoverView {
  corners: Quadrilateral;
  input: Float32Array;
  embedding: Float32Array;
  /** The sleeves seen in and around `corners`, in the pixels of the image. */
  detections: Detection[];
}

/** The embedding tolerates this much corner error. */
const ALIGNED_CORNER_ERROR = 0.04;
const MAX_ALIGNMENT_STEP_COUNT = 3;

export async function analyzeView(
  {embedder, imageProcessor}: CoverModel,
  image: RgbaImage,
  corners: Quadrilateral,
): Promise<CoverView> {
  const input = await imageProcessor.warpView(image, corners);
  const output = await embedder.embed(input);
  return {
    corners,
    input,
    embedding: output.slice(0, EMBEDDING_LENGTH),
    detections: detectSleeves(output.subarray(EMBEDDING_LENGTH))
      .map(detection => ({
        confidence: detection.confidence,
        corners: projectViewCorners(detection.corners, corners),
      }))
      .filter(detection => isConvex(detection.corners)),
  };
}

/**
 * Moves the view onto the sleeve that it detects until the two agree, and
 * returns every view on the way, starting with that of `corners`.
 */
export async function alignView(
  model: CoverModel,
  image: RgbaImage,
  corners: Quadrilateral,
): Promise<CoverView[]> {
  const views = [await analyzeView(model, image, corners)];
  while (views.length <= MAX_ALIGNMENT_STEP_COUNT) {
    const view = views[views.length - 1];
    const [detection] = view.detections;
    if (
      detection === undefined ||
      getCornerError(view.corners, detection.corners) < ALIGNED_CORNER_ERROR
    ) {
      break;
    }
    views.push(await analyzeView(model, image, detection.corners));
  }
  return views;
}

/** Returns the embedding of `frame`, which shows cover art and nothing else. */
export async function embedArtwork(
  model: CoverModel,
  frame: Frame,
): Promise<Float32Array> {
  const side = VIEW_SIDE - 2 * VIEW_MARGIN;
  const size = {width: side, height: side};
  const image = await frame.readPixels(size);
  const view = await analyzeView(
    model,
    image,
    getCorners({x: 0, y: 0, ...size}),
  );
  return view.embedding;
}
