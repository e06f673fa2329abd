import {VIEW_MARGIN, VIEW_SIDE} from './model';

const SAMPLE_SPACING = 3;
const NEAR_DISTANCE = 2;
const FAR_DISTANCE = 8;
/** The squared difference that sensor noise alone can cause. */
const NOISE_ENERGY = 30;
const DIRECTIONS = [
  {x: 1, y: 0},
  {x: 0, y: 1},
];

/**
 * Compares the contrast of near pixels with that of far pixels in a model
 * input, in the direction where it is lowest. Sharp edges give 0.25 or more,
 * motion blur approaches 0.06, and a blank view gives 0.
 */
export function measureSharpness(input: Float32Array): number {
  const first = VIEW_MARGIN + FAR_DISTANCE;
  const end = VIEW_SIDE - VIEW_MARGIN - FAR_DISTANCE;
  const ratios = DIRECTIONS.map(direction => {
    const stride = (direction.y * VIEW_SIDE + direction.x) * 3;
    let nearEnergy = 0;
    let farEnergy = 0;
    for (let y = first; y < end; y += SAMPLE_SPACING) {
      for (let x = first + (y % 2); x < end; x += SAMPLE_SPACING) {
        const greenIndex = (y * VIEW_SIDE + x) * 3 + 1;
        const value = input[greenIndex];
        const near = value - input[greenIndex + NEAR_DISTANCE * stride];
        const far = value - input[greenIndex + FAR_DISTANCE * stride];
        nearEnergy += near * near;
        farEnergy += far * far + NOISE_ENERGY;
      }
    }
    return nearEnergy / farEnergy;
  });
  return Math.min(...ratios);
}
