import type {RgbaImage, Size} from '../../../recognition/frame';

export function createCanvasContext({
  width,
  height,
}: Size): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d', {
    willReadFrequently: true,
  }) as CanvasRenderingContext2D;
  context.imageSmoothingQuality = 'high';
  return context;
}

export function readImageData(canvas: HTMLCanvasElement): ImageData {
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

export function readRgbaImage(canvas: HTMLCanvasElement): RgbaImage {
  const {width, height, data} = readImageData(canvas);
  return {width, height, data: new Uint8Array(data.buffer)};
}

export async function fetchImage(url: string): Promise<ImageBitmap> {
  const response = await fetch(url);
  return createImageBitmap(await response.blob());
}
