import {renderShelfSvg} from '../../../tools/shelf/renderShelf';
import {
  layOutLegibleShelf,
  SLEEVE_HEIGHT,
} from '../../../tools/shelf/shelfLayout';
import {createCanvasContext} from './canvas';
import type {CameraScene} from './scenes';

// Smaller than the phone's frames, with wider spines, so that Tesseract keeps up.
const FRAME_SIZE = {width: 720, height: 1560};
const PIXELS_PER_MILLIMETER = 2.9;

/** The pan from one delivered frame to the next, in frame widths. */
const STEPS = {slow: 0.25, fast: 0.75};

export type PanSpeed = keyof typeof STEPS;

/** Draws the shelf with half a frame of empty space at each end. */
async function drawShelf(spinePieces: string[][]): Promise<HTMLCanvasElement> {
  const spines = layOutLegibleShelf(spinePieces);
  const shelfLength = spines[spines.length - 1].left + spines[0].width;
  const size = {
    width: Math.round(shelfLength * PIXELS_PER_MILLIMETER) + FRAME_SIZE.width,
    height: FRAME_SIZE.height,
  };
  const svg = renderShelfSvg(spines, {
    ...size,
    target: {x: shelfLength / 2, y: -0.42 * SLEEVE_HEIGHT},
    pixelsPerMillimeter: PIXELS_PER_MILLIMETER,
    rollDegrees: 0,
  });
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const context = createCanvasContext(size);
  context.drawImage(image, 0, 0);
  return context.canvas;
}

/**
 * Pans along a shelf whose spines print `spinePieces`, and stays at its end. It
 * advances by delivered frame, not by the clock, so a slow computer sees the
 * same frames as a fast one.
 */
export async function createShelfScene(
  spinePieces: string[][],
  speed: PanSpeed,
): Promise<CameraScene> {
  const shelf = await drawShelf(spinePieces);
  const liveContext = createCanvasContext(FRAME_SIZE);
  let frameIndex = -1;
  let frameTimeMs = 0;
  let frameIntervalMs = Infinity;

  const drawView = (context: CanvasRenderingContext2D, stepCount: number) => {
    const x = Math.min(
      stepCount * STEPS[speed] * FRAME_SIZE.width,
      shelf.width - FRAME_SIZE.width,
    );
    context.drawImage(shelf, -Math.round(x), 0);
    return context.canvas;
  };

  return {
    async drawFrame() {
      frameIndex++;
      frameIntervalMs =
        frameIndex === 0 ? Infinity : performance.now() - frameTimeMs;
      frameTimeMs = performance.now();
      return drawView(createCanvasContext(FRAME_SIZE), frameIndex);
    },
    drawLivePicture() {
      const fraction = Math.min(
        1,
        (performance.now() - frameTimeMs) / frameIntervalMs,
      );
      return drawView(liveContext, Math.max(0, frameIndex) + fraction);
    },
  };
}
