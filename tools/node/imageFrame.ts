import sharp, {type Sharp} from 'sharp';
import type {
  Frame,
  FrameView,
  PhotoView,
  Quadrilateral,
  Rectangle,
  RgbaImage,
} from '../../recognition/frame';
import {mapViewPointToFrame} from '../../recognition/frameView';
import {
  recognizeImageText,
  type ImageTextRecognizer,
} from '../ocr/recognizeImageText';
import {getTesseractWorker} from './tesseract';

const MAX_PIXEL_COUNT = 64_000_000;
const JPEG_QUALITY = 80;

const recognizeWithTesseract: ImageTextRecognizer = async image =>
  recognizeImageText(image, await getTesseractWorker());

async function toRgbaImage(pipeline: Sharp): Promise<RgbaImage> {
  const {data, info} = await pipeline
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return {width: info.width, height: info.height, data};
}

/** Rounds `region` to whole pixels inside the image. */
function cropImage(image: RgbaImage, region?: Rectangle): Sharp {
  const {width, height, data} = image;
  const pipeline = sharp(data, {raw: {width, height, channels: 4}});
  if (region === undefined) {
    return pipeline;
  }
  const clamp = (value: number, min: number, max: number) =>
    Math.min(max, Math.max(min, Math.round(value)));
  const left = clamp(region.x, 0, width - 1);
  const top = clamp(region.y, 0, height - 1);
  return pipeline.extract({
    left,
    top,
    width: clamp(region.x + region.width - left, 1, width - left),
    height: clamp(region.y + region.height - top, 1, height - top),
  });
}

function readView(image: RgbaImage, view: FrameView, extraDegrees = 0) {
  const degrees = (view.rotation ?? 0) + extraDegrees;
  return toRgbaImage(cropImage(image, view.region).rotate(degrees));
}

async function encodeView(image: RgbaImage, maxSide: number, view: PhotoView) {
  const turned = await readView(image, view, view.deskew?.degrees);
  const {width, height} = view.deskew?.size ?? turned;
  const x = (turned.width - width) / 2;
  const y = (turned.height - height) / 2;
  return cropImage(turned, {x, y, width, height})
    .resize(maxSide, maxSide, {fit: 'inside', withoutEnlargement: true})
    .jpeg({quality: JPEG_QUALITY})
    .toBuffer();
}

/**
 * Decodes an image file or its bytes, upright by its EXIF orientation. After
 * `recognizeText` with the default `recognizer`, call `stopTesseract` to exit.
 */
export async function loadImageFrame(
  pathOrBytes: string | Uint8Array,
  recognizer = recognizeWithTesseract,
): Promise<Frame> {
  const image = await toRgbaImage(
    sharp(pathOrBytes, {autoOrient: true, limitInputPixels: MAX_PIXEL_COUNT}),
  );
  return {
    width: image.width,
    height: image.height,

    readPixels: ({width, height}, region) =>
      toRgbaImage(
        cropImage(image, region).resize(width, height, {fit: 'fill'}),
      ),

    async recognizeText(view = {}) {
      const lines = await recognizer(await readView(image, view));
      return lines.map(({text, corners}) => ({
        text,
        corners: corners.map(corner =>
          mapViewPointToFrame(corner, view, image),
        ) as Quadrilateral,
      }));
    },

    encodeJpeg: (maxSide, view = {}) => encodeView(image, maxSide, view),
  };
}
