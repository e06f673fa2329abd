import type {Frame, Quadrilateral, RgbaImage} from '../frame';
import {DETECTION_SHORT_SIDE, type Detection} from './detectSleeves';
import type {CoverEmbedder} from './embedder';
import {getCorners, mapCorners, orientUpright} from './geometry';
import type {CoverImageProcessor} from './imageProcessor';
import {VIEW_SIDE} from './model';

export type PixelSource = Pick<Frame, 'width' | 'height' | 'readPixels'>;

export interface CoverModel {
  embedder: CoverEmbedder;
  imageProcessor: CoverImageProcessor;
}

/** A frame's pixels at `scale` times their size. */
export interface ScaledFrame {
  image: RgbaImage;
  scale: number;
}

/** Detection skips the far ends of a longer frame, away from the viewfinder. */
const MAX_DETECTION_ASPECT_RATIO = 4 / 3;

export async function readScaledFrame(
  frame: PixelSource,
  shortSide: number,
): Promise<ScaledFrame> {
  const {width, height} = frame;
  // The second term bounds the memory that a sliver of an image would take.
  const scale = Math.min(
    shortSide / Math.min(width, height),
    (4 * shortSide) / Math.max(width, height),
  );
  const image = await frame.readPixels({
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  });
  return {image, scale};
}

/** Returns the likely outlines of a sleeve, upright and in frame pixels. */
export async function detectOutlines(
  {imageProcessor}: CoverModel,
  frame: PixelSource,
  shortSide = DETECTION_SHORT_SIDE,
): Promise<Detection[]> {
  const frameShortSide = Math.min(frame.width, frame.height);
  const maxSide = Math.round(frameShortSide * MAX_DETECTION_ASPECT_RATIO);
  const width = Math.min(frame.width, maxSide);
  const height = Math.min(frame.height, maxSide);
  const scale = shortSide / frameShortSide;
  const image = await frame.readPixels(
    {width: Math.round(width * scale), height: Math.round(height * scale)},
    {
      x: (frame.width - width) / 2,
      y: (frame.height - height) / 2,
      width,
      height,
    },
  );
  const detections = await imageProcessor.detectSleeves(image);
  return detections.map(({corners, confidence}) => ({
    confidence,
    corners: orientUpright(
      mapCorners(corners, ({x, y}) => ({
        x: frame.width / 2 + x / scale,
        y: frame.height / 2 + y / scale,
      })),
    ),
  }));
}

/** Returns the embedding of `corners`, which are in frame pixels. */
export async function embedView(
  {embedder, imageProcessor}: CoverModel,
  {image, scale}: ScaledFrame,
  corners: Quadrilateral,
): Promise<Float32Array> {
  const input = await imageProcessor.warpView(
    image,
    mapCorners(corners, ({x, y}) => ({x: x * scale, y: y * scale})),
  );
  return embedder.embed(input);
}

/** Returns the embedding of `frame`, which shows cover art and nothing else. */
export async function embedArtwork(
  model: CoverModel,
  frame: PixelSource,
): Promise<Float32Array> {
  const size = {width: VIEW_SIDE, height: VIEW_SIDE};
  const image = await frame.readPixels(size);
  return embedView(model, {image, scale: 1}, getCorners({x: 0, y: 0, ...size}));
}
