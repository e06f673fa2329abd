import {getCorners, shiftCorners} from './geometry';
import {VIEW_SIDE} from './model';
import {warpView} from './warpView';

/** Red is each pixel's x and green its y. */
const GRADIENT = {
  width: 250,
  height: 200,
  data: Uint8Array.from(
    Array.from({length: 250 * 200}, (_, pixel) => [
      pixel % 250,
      Math.floor(pixel / 250),
      7,
      255,
    ]).flat(),
  ),
};
const CORNERS = getCorners({x: 40, y: 30, width: 160, height: 160});

function readPixel(input, x, y) {
  const offset = (y * VIEW_SIDE + x) * 3;
  return [...input.subarray(offset, offset + 3)];
}

it('puts the first corner at the top left', () => {
  const input = warpView(GRADIENT, CORNERS);

  expect(readPixel(input, 0, 0)).toEqual([40, 30, 7]);
});

it('turns the view when the corners are renumbered', () => {
  const input = warpView(GRADIENT, shiftCorners(CORNERS, 1));

  expect(readPixel(input, 0, 0)).toEqual([199, 30, 7]);
});

it('fills pixels outside the image with grey', () => {
  const corners = getCorners({x: -50, y: 0, width: 250, height: 200});

  expect(readPixel(warpView(GRADIENT, corners), 5, 80)).toEqual([
    128, 128, 128,
  ]);
});
