import type {Quadrilateral, RgbaImage} from '../frame';
import {getHomography} from './geometry';
import {VIEW_SIDE} from './model';

/** Mid grey stands in for the part of a sleeve that is out of the frame. */
const OUTSIDE_VALUE = 128;

/**
 * Returns the model input that shows `quadrilateral` of `image` as a square.
 * It samples the nearest pixel, because interpolation costs several times as
 * much without a JIT.
 */
export function warpView(
  image: RgbaImage,
  quadrilateral: Quadrilateral,
): Float32Array {
  'worklet';
  const {data, width, height} = image;
  const {a, b, c, d, e, f, g, h} = getHomography(quadrilateral);
  const side = VIEW_SIDE;
  const step = 1 / side;
  const start = step / 2;
  const input = new Float32Array(side * side * 3).fill(OUTSIDE_VALUE);

  for (let row = 0; row < side; row++) {
    const v = start + row * step;
    const rowX = b * v + c;
    const rowY = e * v + f;
    const rowW = h * v + 1;
    const rowEnd = (row + 1) * side * 3;
    let u = start;
    for (let target = row * side * 3; target < rowEnd; target += 3) {
      const w = g * u + rowW;
      const x = (a * u + rowX) / w;
      const y = (d * u + rowY) / w;
      u += step;
      if (x >= 0 && x < width && y >= 0 && y < height) {
        const source = ((y | 0) * width + (x | 0)) << 2;
        input[target] = data[source];
        input[target + 1] = data[source + 1];
        input[target + 2] = data[source + 2];
      }
    }
  }
  return input;
}
