import type {
  Frame,
  PhotoView,
  Quadrilateral,
  RgbaImage,
  Size,
  TextLine,
} from '../../../recognition/frame';
import {mapViewPointToFrame} from '../../../recognition/frameView';
import {createCanvasContext, readRgbaImage} from './canvas';

const JPEG_QUALITY = 0.85;

type ImageSource = HTMLCanvasElement | ImageBitmap;

function drawView(
  source: ImageSource,
  view: PhotoView,
  maxSide = Infinity,
): HTMLCanvasElement {
  const {x, y, width, height} = view.region ?? {
    x: 0,
    y: 0,
    width: source.width,
    height: source.height,
  };
  const rotation = view.rotation ?? 0;
  const size: Size =
    view.deskew?.size ??
    (rotation % 180 === 0 ? {width, height} : {width: height, height: width});
  const scale = Math.min(1, maxSide / Math.max(size.width, size.height));
  const context = createCanvasContext({
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  });
  context.translate(context.canvas.width / 2, context.canvas.height / 2);
  context.scale(scale, scale);
  context.rotate(((rotation + (view.deskew?.degrees ?? 0)) * Math.PI) / 180);
  context.drawImage(
    source,
    x,
    y,
    width,
    height,
    -width / 2,
    -height / 2,
    width,
    height,
  );
  return context.canvas;
}

export function createCanvasFrame(
  source: ImageSource,
  recognizeLines: (image: RgbaImage) => Promise<TextLine[]>,
): Frame {
  const frameSize = {width: source.width, height: source.height};
  return {
    ...frameSize,

    async readPixels(size, region = {x: 0, y: 0, ...frameSize}) {
      const context = createCanvasContext(size);
      context.drawImage(
        source,
        region.x,
        region.y,
        region.width,
        region.height,
        0,
        0,
        size.width,
        size.height,
      );
      return readRgbaImage(context.canvas);
    },

    async recognizeText(view = {}) {
      const lines = await recognizeLines(readRgbaImage(drawView(source, view)));
      return lines.map(({text, corners}) => ({
        text,
        corners: corners.map(corner =>
          mapViewPointToFrame(corner, view, frameSize),
        ) as Quadrilateral,
      }));
    },

    async encodeJpeg(maxSide, view = {}) {
      const canvas = drawView(source, view, maxSide);
      const blob = await new Promise<Blob | null>(resolve =>
        canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY),
      );
      return new Uint8Array(await (blob as Blob).arrayBuffer());
    },
  };
}
