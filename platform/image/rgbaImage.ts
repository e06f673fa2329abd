import type {PixelFormat, RawPixelData} from 'react-native-nitro-image';
import type {RgbaImage} from '../../recognition/frame';

/** The byte offsets of red, green and blue in each four-byte format. */
const CHANNEL_OFFSETS: Partial<Record<PixelFormat, [number, number, number]>> =
  {
    BGRA: [2, 1, 0],
    ARGB: [1, 2, 3],
    ABGR: [3, 2, 1],
  };

/** Android gives RGBA and iOS usually BGRA, which is reordered in place. */
export function toRgbaImage(pixels: RawPixelData): RgbaImage {
  const {width, height, pixelFormat} = pixels;
  const data = new Uint8Array(pixels.buffer);
  if (pixelFormat === 'RGBA') {
    return {width, height, data};
  }
  const offsets = CHANNEL_OFFSETS[pixelFormat];
  if (offsets === undefined) {
    throw new Error(
      `pixelFormat must be RGBA, BGRA, ARGB or ABGR, received ${pixelFormat}`,
    );
  }
  const [redOffset, greenOffset, blueOffset] = offsets;
  for (let index = 0; index < data.length; index += 4) {
    const red = data[index + redOffset];
    const green = data[index + greenOffset];
    const blue = data[index + blueOffset];
    data[index] = red;
    data[index + 1] = green;
    data[index + 2] = blue;
    data[index + 3] = 255;
  }
  return {width, height, data};
}
