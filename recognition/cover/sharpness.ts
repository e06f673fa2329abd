import type {RgbaImage} from '../frame';
import {getCenteredSquare} from './geometry';

const SAMPLE_SPACING = 5;
const NEAR_DISTANCE = 2;
const FAR_DISTANCE = 12;
/** The squared difference that sensor noise alone can cause. */
const NOISE_ENERGY = 60;

/**
 * Compares the contrast of near pixels with that of far pixels in the
 * viewfinder, along the axis where it is lower. Sharp edges give 0.15 or more,
 * motion blur approaches 0.03, and a blank image gives 0.
 */
export function measureSharpness(image: RgbaImage): number {
  const {data, width} = image;
  const square = getCenteredSquare(image);
  const origin = Math.floor(square.y) * width + Math.floor(square.x);
  const end = square.width - FAR_DISTANCE - SAMPLE_SPACING;
  const ratios = [4, 4 * width].map(stride => {
    let nearEnergy = 0;
    let farEnergy = 1;
    for (let y = 0; y < end; y += SAMPLE_SPACING) {
      // Staggered rows and columns cannot all miss a straight edge.
      for (let x = y % 3; x < end; x += SAMPLE_SPACING) {
        const green = (origin + (y + (x % 3)) * width + x) * 4 + 1;
        const near = data[green] - data[green + NEAR_DISTANCE * stride];
        const far = data[green] - data[green + FAR_DISTANCE * stride];
        nearEnergy += near * near;
        farEnergy += far * far + NOISE_ENERGY;
      }
    }
    return nearEnergy / farEnergy;
  });
  return Math.min(...ratios);
}
