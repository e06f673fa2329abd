import {createCanvasContext} from './canvas';

/** What the preview's camera is pointed at. */
export interface CameraScene {
  /** Called once for each delivered frame. */
  drawFrame(): Promise<HTMLCanvasElement>;
  /** The picture between delivered frames, for a scene that moves. */
  drawLivePicture?(): HTMLCanvasElement;
}

const FRAME_SIZE = {width: 960, height: 1280};
const HELD_IMAGE_WIDTH = 640;

function drawShopBackground(): CanvasRenderingContext2D {
  const context = createCanvasContext(FRAME_SIZE);
  const gradient = context.createRadialGradient(480, 600, 60, 480, 600, 800);
  gradient.addColorStop(0, '#554333');
  gradient.addColorStop(1, '#14110F');
  context.fillStyle = gradient;
  context.fillRect(0, 0, FRAME_SIZE.width, FRAME_SIZE.height);
  return context;
}

function createStillScene(canvas: HTMLCanvasElement): CameraScene {
  return {drawFrame: async () => canvas};
}

export function createEmptyScene(): CameraScene {
  return createStillScene(drawShopBackground().canvas);
}

/** A sleeve, label or barcode held up in a dim shop. */
export function createHeldImageScene(
  image: ImageBitmap,
  tiltDegrees: number,
): CameraScene {
  const context = drawShopBackground();
  const height = (HELD_IMAGE_WIDTH * image.height) / image.width;
  context.translate(FRAME_SIZE.width / 2, FRAME_SIZE.height / 2);
  context.rotate((tiltDegrees * Math.PI) / 180);
  context.drawImage(
    image,
    -HELD_IMAGE_WIDTH / 2,
    -height / 2,
    HELD_IMAGE_WIDTH,
    height,
  );
  return createStillScene(context.canvas);
}

function copyToCanvas(source: ImageBitmap): HTMLCanvasElement {
  const context = createCanvasContext(source);
  context.drawImage(source, 0, 0);
  return context.canvas;
}

export function createPhotoScene(photo: ImageBitmap): CameraScene {
  return createStillScene(copyToCanvas(photo));
}

export async function createWebcamScene(): Promise<CameraScene> {
  const video = document.createElement('video');
  video.srcObject = await navigator.mediaDevices.getUserMedia({
    video: {facingMode: 'environment', width: 1280},
  });
  await video.play();
  return {drawFrame: async () => copyToCanvas(await createImageBitmap(video))};
}

/** A sleeve with no text, which no catalog holds. */
export function drawUnknownSleeve(): Promise<ImageBitmap> {
  const colors = ['#0F4C5C', '#E36414', '#F4EBD0', '#5F0F40', '#9A9E3B'];
  const tileSize = 100;
  const context = createCanvasContext({width: 600, height: 600});
  for (let index = 0; index < 36; index++) {
    const [x, y] = [(index % 6) * tileSize, Math.floor(index / 6) * tileSize];
    context.fillStyle =
      colors[(index * index + Math.floor(index / 4)) % colors.length];
    context.fillRect(x, y, tileSize, tileSize);
    context.fillStyle = colors[(index * 3 + 1) % colors.length];
    context.fill(
      new Path2D(`M${x} ${y}h${tileSize}l${-(index % 3) * 50} ${tileSize}z`),
    );
  }
  return createImageBitmap(context.canvas);
}
