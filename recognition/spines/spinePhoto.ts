import type {Frame, PhotoView, Point, Rectangle, Size} from '../frame';
import {getAxisX, getBottom, getTop, type Spine} from './groupSpines';
import type {TextDirection} from './verticalLines';

// Lengths are multiples of the text height.
const PHOTO_THICKNESS = 2.2;
const PHOTO_MARGIN = 1;
const MIN_PHOTO_LENGTH = 12 * PHOTO_THICKNESS;
/** Print further than this from the rest would make the photo too thin to read. */
const MAX_PRINT_GAP = 8;
const SHARPNESS_PATCH_LENGTH = 3;
const SHARPNESS_PATCH_SIZE: Size = {width: 24, height: 48};

/** The y range of the longest line and the lines that continue it. */
function getPrintRange(spine: Spine): {top: number; bottom: number} {
  const maxGap = MAX_PRINT_GAP * spine.thickness;
  const [longest] = spine.lines;
  const getDistance = (y: number) => Math.abs(y - longest.center.y);
  let top = getTop(longest);
  let bottom = getBottom(longest);
  for (const line of [...spine.lines].sort(
    (a, b) => getDistance(a.center.y) - getDistance(b.center.y),
  )) {
    if (getTop(line) - bottom < maxGap && top - getBottom(line) < maxGap) {
      top = Math.min(top, getTop(line));
      bottom = Math.max(bottom, getBottom(line));
    }
  }
  return {top, bottom};
}

/** Shrinks on both sides at the frame's edge, so that `center` stays central. */
function getCenteredRegion(center: Point, size: Size, frame: Size): Rectangle {
  const x = Math.min(Math.max(Math.round(center.x), 1), frame.width - 1);
  const y = Math.min(Math.max(Math.round(center.y), 1), frame.height - 1);
  const halfWidth = Math.min(Math.ceil(size.width / 2), x, frame.width - x);
  const halfHeight = Math.min(Math.ceil(size.height / 2), y, frame.height - y);
  return {
    x: x - halfWidth,
    y: y - halfHeight,
    width: 2 * halfWidth,
    height: 2 * halfHeight,
  };
}

/** Selects the spine's print, turned so that it is level and reads left to right. */
export function getPhotoView(
  spine: Spine,
  direction: TextDirection,
  frame: Size,
): PhotoView {
  const {top, bottom} = getPrintRange(spine);
  const {slope} = spine.axis;
  const thickness = PHOTO_THICKNESS * spine.thickness;
  const length = Math.max(
    bottom - top + 2 * PHOTO_MARGIN * spine.thickness,
    MIN_PHOTO_LENGTH * spine.thickness,
  );
  // Short print is padded towards the frame's middle, away from the spine's end.
  const slack = (length - (bottom - top)) / 2 - PHOTO_MARGIN * spine.thickness;
  const printY = (top + bottom) / 2;
  const y = Math.min(
    Math.max(frame.height / 2, printY - slack),
    printY + slack,
  );
  const region = getCenteredRegion(
    {x: getAxisX(spine.axis, y), y},
    {width: thickness + Math.abs(slope) * length, height: length},
    frame,
  );
  return {
    region,
    rotation: direction === 'down' ? 270 : 90,
    deskew: {
      degrees: (Math.atan(slope) * 180) / Math.PI,
      size: {
        width: Math.round(region.height - Math.abs(slope) * thickness),
        height: Math.round(Math.min(thickness, region.width)),
      },
    },
  };
}

/**
 * Gradient energy along x, the direction of motion blur, over the variance. The
 * ratio does not depend on exposure.
 */
async function measureSharpness(spine: Spine, frame: Frame): Promise<number> {
  const {data, width, height} = await frame.readPixels(
    SHARPNESS_PATCH_SIZE,
    getCenteredRegion(
      spine.lines[0].center,
      {
        width: spine.thickness,
        height: SHARPNESS_PATCH_LENGTH * spine.thickness,
      },
      frame,
    ),
  );
  let sum = 0;
  let squareSum = 0;
  let gradientEnergy = 0;
  for (let row = 0; row < height; row++) {
    for (let column = 1; column < width; column++) {
      const greenIndex = (row * width + column) * 4 + 1;
      const value = data[greenIndex];
      const gradient = value - data[greenIndex - 4];
      sum += value;
      squareSum += value * value;
      gradientEnergy += gradient * gradient;
    }
  }
  const pixelCount = height * (width - 1);
  return gradientEnergy / (squareSum - sum ** 2 / pixelCount + pixelCount);
}

/**
 * Rates this frame's photo of the spine by sharpness and by how much print it
 * holds. The value is comparable only with other frames of the same spine.
 */
export async function measurePhotoQuality(
  spine: Spine,
  frame: Frame,
): Promise<number> {
  const {top, bottom} = getPrintRange(spine);
  return (
    ((await measureSharpness(spine, frame)) * (bottom - top)) / frame.height
  );
}
