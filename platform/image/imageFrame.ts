import type {Image} from 'react-native-nitro-image';
import type {Frame, PhotoView, Quadrilateral} from '../../recognition/frame';
import {mapViewPointToFrame} from '../../recognition/frameView';
import {ImageEditor} from './imageEditor';
import {recognizeLines} from './recognizeLines';
import {toRgbaImage} from './rgbaImage';

const JPEG_QUALITY = 85;

/** ML Kit on Android rejects an image with a shorter side than this. */
const MIN_OCR_SIDE = 32;

async function withView<Result>(
  source: Image,
  {region, rotation = 0, deskew}: PhotoView,
  readView: (editor: ImageEditor) => Promise<Result>,
): Promise<Result> {
  const editor = new ImageEditor(source);
  try {
    if (region !== undefined) {
      await editor.crop(region);
    }
    await editor.rotate(rotation + (deskew?.degrees ?? 0));
    if (deskew !== undefined) {
      await editor.crop({
        x: (editor.image.width - deskew.size.width) / 2,
        y: (editor.image.height - deskew.size.height) / 2,
        ...deskew.size,
      });
    }
    return await readView(editor);
  } finally {
    editor.dispose();
  }
}

function createImageFrame(source: Image): Frame {
  const frameSize = {width: source.width, height: source.height};
  return {
    ...frameSize,

    readPixels: (size, region) =>
      withView(source, {region}, async editor => {
        await editor.resize(size);
        return toRgbaImage(await editor.image.toRawPixelDataAsync());
      }),

    recognizeText: (view = {}) =>
      withView(source, view, async ({image}) => {
        if (Math.min(image.width, image.height) < MIN_OCR_SIDE) {
          return [];
        }
        const lines = await recognizeLines(image);
        return lines.map(({text, corners}) => ({
          text,
          corners: corners.map(corner =>
            mapViewPointToFrame(corner, view, frameSize),
          ) as Quadrilateral,
        }));
      }),

    encodeJpeg: (maxSide, view = {}) =>
      withView(source, view, async editor => {
        const {width, height} = editor.image;
        const scale = Math.min(1, maxSide / Math.max(width, height));
        await editor.resize({width: width * scale, height: height * scale});
        const {buffer} = await editor.image.toEncodedImageDataAsync(
          'jpg',
          JPEG_QUALITY,
        );
        return new Uint8Array(buffer);
      }),
  };
}

/** Passes the upright `image` to `handleFrame`, then disposes of it. */
export async function consumeImage<Result>(
  image: Image,
  handleFrame: (frame: Frame) => Promise<Result>,
): Promise<Result> {
  try {
    return await handleFrame(createImageFrame(image));
  } finally {
    image.dispose();
  }
}
