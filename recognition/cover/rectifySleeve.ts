import type {Quadrilateral, RgbaImage} from '../frame';
import {getHomography, projectPoint} from './geometry';

/** Returns `corners` of `image` as a square, interpolated so that text stays legible. */
export function rectifySleeve(
  {data, width, height}: RgbaImage,
  corners: Quadrilateral,
  side: number,
): RgbaImage {
  const homography = getHomography(corners);
  const rectified = new Uint8Array(side * side * 4);
  for (let pixel = 0; pixel < side * side; pixel++) {
    const point = projectPoint(homography, {
      x: ((pixel % side) + 0.5) / side,
      y: (Math.floor(pixel / side) + 0.5) / side,
    });
    const x = Math.min(Math.max(point.x - 0.5, 0), width - 1.001);
    const y = Math.min(Math.max(point.y - 0.5, 0), height - 1.001);
    const topLeft = (Math.floor(y) * width + Math.floor(x)) * 4;
    const readRow = (index: number) =>
      data[index] + (data[index + 4] - data[index]) * (x % 1);
    for (let channel = 0; channel < 4; channel++) {
      const top = readRow(topLeft + channel);
      const bottom = readRow(topLeft + width * 4 + channel);
      rectified[pixel * 4 + channel] = top + (bottom - top) * (y % 1);
    }
  }
  return {data: rectified, width: side, height: side};
}
