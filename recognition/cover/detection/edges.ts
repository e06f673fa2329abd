import type {RgbaImage, Size} from '../../frame';

/** Edge normals are whole steps of half a turn divided by this. */
export const ANGLE_COUNT = 120;

export interface EdgeMap extends Size {
  /** For each pixel, from 0 (no edge) to 1 (a clear edge). */
  strengths: Float32Array;
  /** For each edge pixel, the direction of its normal, below `ANGLE_COUNT`. */
  angles: Uint8Array;
  /** The indexes of the edge pixels. */
  pixels: number[];
}

const MIN_CONTRAST = 9;
const FULL_CONTRAST = 24;

/** Returns each pixel's squared gradient in the channel where it is largest. */
function measureGradients({data, width, height}: RgbaImage) {
  'worklet';
  const energies = new Int32Array(width * height);
  const channels = new Uint8Array(width * height);
  const row = width * 4;
  const end = width * (height - 1);
  for (let pixel = width; pixel < end; pixel++) {
    // Red and blue together show nearly every edge, at two thirds of the cost.
    const red = pixel << 2;
    const blue = red + 2;
    const redX = data[red + 4] - data[red - 4];
    const redY = data[red + row] - data[red - row];
    const blueX = data[blue + 4] - data[blue - 4];
    const blueY = data[blue + row] - data[blue - row];
    const redEnergy = redX * redX + redY * redY;
    const blueEnergy = blueX * blueX + blueY * blueY;
    if (redEnergy >= blueEnergy) {
      energies[pixel] = redEnergy;
    } else {
      energies[pixel] = blueEnergy;
      channels[pixel] = 2;
    }
  }
  return {energies, channels};
}

/** Finds edges one pixel wide: the ridges of the colour gradient. */
export function findEdges(image: RgbaImage): EdgeMap {
  'worklet';
  const {data, width, height} = image;
  const {energies, channels} = measureGradients(image);
  const strengths = new Float32Array(width * height);
  const angles = new Uint8Array(width * height);
  const pixels: number[] = [];
  const row = width * 4;
  const minEnergy = MIN_CONTRAST * MIN_CONTRAST;
  const anglesPerRadian = ANGLE_COUNT / Math.PI;

  for (let y = 1; y < height - 1; y++) {
    const rowEnd = (y + 1) * width - 1;
    for (let pixel = y * width + 1; pixel < rowEnd; pixel++) {
      const energy = energies[pixel];
      if (energy < minEnergy) {
        continue;
      }
      const at = (pixel << 2) + channels[pixel];
      const deltaX = data[at + 4] - data[at - 4];
      const step = 2 * deltaX * deltaX > energy ? 1 : width;
      if (energy < energies[pixel - step] || energy <= energies[pixel + step]) {
        continue;
      }
      // The Scharr operator gives a truer direction than the differences above.
      const falling = data[at + row + 4] - data[at - row - 4];
      const rising = data[at - row + 4] - data[at + row - 4];
      const normalX = 10 * deltaX + 3 * (falling + rising);
      const normalY =
        10 * (data[at + row] - data[at - row]) + 3 * (falling - rising);
      const angle = Math.atan2(normalY, normalX) * anglesPerRadian;
      angles[pixel] = ((angle + ANGLE_COUNT + 0.5) | 0) % ANGLE_COUNT;
      strengths[pixel] = Math.min(1, Math.sqrt(energy) / FULL_CONTRAST);
      pixels.push(pixel);
    }
  }
  return {width, height, strengths, angles, pixels};
}
