import type {Frame} from '../frame';

/** The mean red, green and blue of each column of a downscaled frame. */
export type ColorProfile = Uint8Array;

const COLUMN_COUNT = 240;
const ROW_COUNT = 32;
const CHANNEL_COUNT = 3;
const MIN_OVERLAP = COLUMN_COUNT / 3;
/** The best shift's error must be below this share of the mean error. */
const MAX_ERROR_RATIO = 0.55;
/** A mean error below this many levels means that the frames are featureless. */
const MIN_MEAN_ERROR = 4;

/** Reads the middle half of the frame's height, where the spines are. */
export async function readColorProfile(frame: Frame): Promise<ColorProfile> {
  const {data} = await frame.readPixels(
    {width: COLUMN_COUNT, height: ROW_COUNT},
    {x: 0, y: frame.height >> 2, width: frame.width, height: frame.height >> 1},
  );
  const profile = new Uint8Array(COLUMN_COUNT * CHANNEL_COUNT);
  for (let column = 0; column < COLUMN_COUNT; column++) {
    for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
      let sum = 0;
      for (let row = 0; row < ROW_COUNT; row++) {
        sum += data[(row * COLUMN_COUNT + column) * 4 + channel];
      }
      profile[column * CHANNEL_COUNT + channel] = sum / ROW_COUNT;
    }
  }
  return profile;
}

function getMeanError(
  previous: ColorProfile,
  current: ColorProfile,
  columnShift: number,
): number {
  const shift = columnShift * CHANNEL_COUNT;
  const start = Math.max(0, -shift);
  const end = Math.min(current.length, current.length - shift);
  let sum = 0;
  for (let index = start; index < end; index++) {
    const difference = current[index] - previous[index + shift];
    sum += difference < 0 ? -difference : difference;
  }
  return sum / (end - start);
}

/**
 * Returns how far the camera moved to the right, in frame widths, or null if
 * the frames do not overlap. Featureless frames give 0.
 */
export function estimateShift(
  previous: ColorProfile,
  current: ColorProfile,
): number | null {
  const maxShift = COLUMN_COUNT - MIN_OVERLAP;
  let bestShift = 0;
  let bestError = getMeanError(previous, current, 0);
  let errorSum = 0;
  for (let shift = -maxShift; shift <= maxShift; shift++) {
    const error = getMeanError(previous, current, shift);
    errorSum += error;
    if (error < bestError) {
      bestShift = shift;
      bestError = error;
    }
  }
  const meanError = errorSum / (2 * maxShift + 1);
  if (meanError < MIN_MEAN_ERROR) {
    return 0;
  }
  return bestError < MAX_ERROR_RATIO * meanError
    ? bestShift / COLUMN_COUNT
    : null;
}
