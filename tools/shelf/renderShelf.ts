import type {Point, Size} from '../../recognition/frame';
import {escapeMarkup} from '../escapeMarkup';
import {END_MARGIN, SLEEVE_HEIGHT, type ShelfSpine} from './shelfLayout';

export interface ShelfCamera extends Size {
  /** The point at the frame's centre, in millimetres. The shelf board is y = 0 and y points down. */
  target: Point;
  pixelsPerMillimeter: number;
  rollDegrees: number;
}

const BACKGROUND = '#17120f';
const BOARD = '#2b2019';

function renderSpine(spine: ShelfSpine): string {
  const {width, height, fontSize} = spine;
  const textTransform =
    spine.direction === 'down'
      ? `translate(${width / 2} ${-height}) rotate(90)`
      : `translate(${width / 2} 0) rotate(-90)`;
  const baseline = 0.33 * fontSize;
  const pieces = spine.pieces.map(
    (piece, index) =>
      `<tspan dx="${index === 0 ? 0 : spine.pieceGap}">${escapeMarkup(piece)}</tspan>`,
  );
  return `<g transform="translate(${spine.left} 0) rotate(${spine.leanDegrees})">
    <rect y="${-height}" width="${width}" height="${height}" rx="${width / 8}" fill="${spine.background}"/>
    <g transform="${textTransform}" fill="${spine.ink}" font-family="${spine.fontFamily}"
      font-size="${fontSize}" font-weight="${spine.isBold ? 700 : 400}" text-rendering="geometricPrecision">
      <text x="${spine.margin}" y="${baseline}">${pieces.join('')}</text>
      <text x="${height - END_MARGIN}" y="${baseline}" text-anchor="end">${escapeMarkup(spine.endPiece)}</text>
    </g>
  </g>`;
}

/** Returns the camera's view as SVG, which both sharp and a browser can draw. */
export function renderShelfSvg(
  spines: readonly ShelfSpine[],
  camera: ShelfCamera,
): string {
  const {width, height, target, pixelsPerMillimeter} = camera;
  const reach = width / 2 / pixelsPerMillimeter + SLEEVE_HEIGHT / 6;
  const visibleSpines = spines.filter(
    spine => Math.abs(spine.left - target.x) < reach,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${BACKGROUND}"/>
    <g transform="translate(${width / 2} ${height / 2}) rotate(${camera.rollDegrees})
      scale(${pixelsPerMillimeter}) translate(${-target.x} ${-target.y})">
      <rect x="${target.x - reach}" width="${2 * reach}" height="18" fill="${BOARD}"/>
      ${visibleSpines.map(renderSpine).join('')}
    </g>
  </svg>`;
}

/** Returns the shelf point, in millimetres, that appears at frame `pixel`. */
export function getShelfPoint(camera: ShelfCamera, pixel: Point): Point {
  const roll = (camera.rollDegrees * Math.PI) / 180;
  const x = (pixel.x - camera.width / 2) / camera.pixelsPerMillimeter;
  const y = (pixel.y - camera.height / 2) / camera.pixelsPerMillimeter;
  return {
    x: camera.target.x + x * Math.cos(roll) + y * Math.sin(roll),
    y: camera.target.y - x * Math.sin(roll) + y * Math.cos(roll),
  };
}
