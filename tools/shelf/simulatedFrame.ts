import type {
  Frame,
  Point,
  Quadrilateral,
  RgbaImage,
  Size,
  TextLine,
} from '../../recognition/frame';
import type {ShelfCamera} from './renderShelf';
import {
  CHARACTER_WIDTH,
  END_MARGIN,
  getSpineCenterX,
  SLEEVE_HEIGHT,
  type ShelfSpine,
} from './shelfLayout';

export interface SimulationOptions {
  /** Returns both directions in each pass, as ML Kit can. */
  readsUpsideDown?: boolean;
  /** Returns what OCR reads for a piece of print; empty for nothing. */
  readText?: (text: string) => string;
  /** In pixels of a patch: the width of the strokes that sharpness is measured on. */
  blur?: number;
}

function getPieceCorners(
  spine: ShelfSpine,
  start: number,
  length: number,
): Point[] {
  const sign = spine.direction === 'down' ? 1 : -1;
  const getCorner = (along: number, across: number) => {
    const altitude = spine.direction === 'down' ? spine.height - along : along;
    return {x: getSpineCenterX(spine, altitude) + sign * across, y: -altitude};
  };
  const half = 0.4 * spine.fontSize;
  return [
    getCorner(start, half),
    getCorner(start + length, half),
    getCorner(start + length, -half),
    getCorner(start, -half),
  ];
}

/** Returns the spine's pieces of print, with corners in millimetres. */
function getPrint(spine: ShelfSpine): {text: string; corners: Point[]}[] {
  const getLength = (text: string) =>
    CHARACTER_WIDTH * spine.fontSize * text.length;
  let start = spine.margin;
  const pieces = spine.pieces.map(text => {
    const corners = getPieceCorners(spine, start, getLength(text));
    start += getLength(text) + spine.pieceGap;
    return {text, corners};
  });
  const endLength = getLength(spine.endPiece);
  const endCorners = getPieceCorners(
    spine,
    spine.height - END_MARGIN - endLength,
    endLength,
  );
  return [...pieces, {text: spine.endPiece, corners: endCorners}];
}

function createImage(
  {width, height}: Size,
  getColor: (column: number) => number,
): RgbaImage {
  const data = new Uint8Array(4 * width * height);
  for (let column = 0; column < width; column++) {
    const color = getColor(column);
    for (let row = 0; row < height; row++) {
      data.set(
        [color >> 16, color >> 8, color, 255],
        4 * (row * width + column),
      );
    }
  }
  return {width, height, data};
}

/**
 * A frame whose OCR result is computed from the layout, without rendering, for
 * tests and for timing the code after OCR. It ignores the camera's roll. Its
 * "JPEG" is one byte that holds `blur`.
 */
export function createSimulatedFrame(
  spines: readonly ShelfSpine[],
  {width, height, target, pixelsPerMillimeter}: ShelfCamera,
  {
    readsUpsideDown = false,
    readText = text => text,
    blur = 1,
  }: SimulationOptions = {},
): Frame {
  const toPixel = ({x, y}: Point) => ({
    x: width / 2 + (x - target.x) * pixelsPerMillimeter,
    y: height / 2 + (y - target.y) * pixelsPerMillimeter,
  });
  const getPixelX = (spine: ShelfSpine) =>
    toPixel({x: getSpineCenterX(spine, SLEEVE_HEIGHT / 2), y: 0}).x;
  const visibleSpines = spines.filter(
    spine => getPixelX(spine) > 0 && getPixelX(spine) < width,
  );
  const linesByDirection: Record<ShelfSpine['direction'], TextLine[]> = {
    down: [],
    up: [],
  };
  for (const spine of visibleSpines) {
    linesByDirection[spine.direction].push(
      ...getPrint(spine).map(({text, corners}) => ({
        text: text && readText(text),
        corners: corners.map(toPixel) as Quadrilateral,
      })),
    );
  }
  const getBackground = (x: number) => {
    const spine = visibleSpines.find(
      candidate =>
        Math.abs(getPixelX(candidate) - x) <
        (candidate.width * pixelsPerMillimeter) / 2,
    );
    return spine ? parseInt(spine.background.slice(1), 16) : 0;
  };

  return {
    width,
    height,
    readPixels: async (size, region) =>
      createImage(size, column =>
        region?.width === width
          ? getBackground(((column + 0.5) * width) / size.width)
          : 0x010101 * Math.round(128 + 100 * Math.sin(column / blur)),
      ),
    recognizeText: async view =>
      readsUpsideDown
        ? [...linesByDirection.down, ...linesByDirection.up]
        : linesByDirection[view?.rotation === 270 ? 'down' : 'up'],
    encodeJpeg: async () => Uint8Array.of(blur),
  };
}
