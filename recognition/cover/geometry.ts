import type {Point, Quadrilateral, Rectangle, Size} from '../frame';
import {VIEW_MARGIN, VIEW_SIDE} from './model';

/** Maps (u, v) to ((a·u + b·v + c) / w, (d·u + e·v + f) / w), w = g·u + h·v + 1. */
export type Homography = Record<
  'a' | 'b' | 'c' | 'd' | 'e' | 'f' | 'g' | 'h',
  number
>;

/** Returns the homography that maps the unit square to `quadrilateral`. */
export function getHomography(quadrilateral: Quadrilateral): Homography {
  'worklet';
  const [p0, p1, p2, p3] = quadrilateral;
  const skewX = p0.x - p1.x + p2.x - p3.x;
  const skewY = p0.y - p1.y + p2.y - p3.y;
  const determinant =
    (p1.x - p2.x) * (p3.y - p2.y) - (p3.x - p2.x) * (p1.y - p2.y);
  const g = (skewX * (p3.y - p2.y) - skewY * (p3.x - p2.x)) / determinant;
  const h = (skewY * (p1.x - p2.x) - skewX * (p1.y - p2.y)) / determinant;
  return {
    a: p1.x - p0.x + g * p1.x,
    b: p3.x - p0.x + h * p3.x,
    c: p0.x,
    d: p1.y - p0.y + g * p1.y,
    e: p3.y - p0.y + h * p3.y,
    f: p0.y,
    g,
    h,
  };
}

export function projectPoint(
  {a, b, c, d, e, f, g, h}: Homography,
  {x, y}: Point,
): Point {
  const w = g * x + h * y + 1;
  return {x: (a * x + b * y + c) / w, y: (d * x + e * y + f) / w};
}

export function mapCorners(
  quadrilateral: Quadrilateral,
  mapCorner: (corner: Point, index: number) => Point,
): Quadrilateral {
  return quadrilateral.map(mapCorner) as Quadrilateral;
}

export function getCorners({x, y, width, height}: Rectangle): Quadrilateral {
  return [
    {x, y},
    {x: x + width, y},
    {x: x + width, y: y + height},
    {x, y: y + height},
  ];
}

export function getCenteredSquare({width, height}: Size): Rectangle {
  const side = Math.min(width, height);
  return {
    x: (width - side) / 2,
    y: (height - side) / 2,
    width: side,
    height: side,
  };
}

/** Converts corners in the view of `viewed` to the pixels of the image. */
export function projectViewCorners(
  corners: Quadrilateral,
  viewed: Quadrilateral,
): Quadrilateral {
  const homography = getHomography(viewed);
  const sleeveSide = VIEW_SIDE - 2 * VIEW_MARGIN;
  return mapCorners(corners, ({x, y}) =>
    projectPoint(homography, {
      x: (x - VIEW_MARGIN) / sleeveSide,
      y: (y - VIEW_MARGIN) / sleeveSide,
    }),
  );
}

/** Renumbers the corners so that the one at `firstIndex` comes first. */
export function shiftCorners(
  quadrilateral: Quadrilateral,
  firstIndex: number,
): Quadrilateral {
  return mapCorners(
    quadrilateral,
    (_, index) => quadrilateral[(index + firstIndex) % 4],
  );
}

/** Renumbers the corners so that the top edge points most nearly rightwards. */
export function orientUpright(quadrilateral: Quadrilateral): Quadrilateral {
  const tilts = quadrilateral.map((start, index) => {
    const end = quadrilateral[(index + 1) % 4];
    return Math.abs(Math.atan2(end.y - start.y, end.x - start.x));
  });
  return shiftCorners(quadrilateral, tilts.indexOf(Math.min(...tilts)));
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/**
 * Returns the mean distance from each corner of `expected` to the nearest of
 * `actual`, as a share of the mean side of `expected`.
 */
export function getCornerError(
  actual: Quadrilateral,
  expected: Quadrilateral,
): number {
  let distanceSum = 0;
  let perimeter = 0;
  expected.forEach((corner, index) => {
    distanceSum += Math.min(...actual.map(other => getDistance(corner, other)));
    perimeter += getDistance(corner, expected[(index + 1) % 4]);
  });
  return distanceSum / perimeter;
}

/** True when the corners run clockwise around a convex shape. */
export function isConvex(quadrilateral: Quadrilateral): boolean {
  return quadrilateral.every((start, index) => {
    const middle = quadrilateral[(index + 1) % 4];
    const end = quadrilateral[(index + 2) % 4];
    return (
      (middle.x - start.x) * (end.y - middle.y) >
      (middle.y - start.y) * (end.x - middle.x)
    );
  });
}
