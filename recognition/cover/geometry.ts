import type {Point, Quadrilateral, Rectangle, Size} from '../frame';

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

/** Moves the left, top, right and bottom sides inwards by shares of a side. */
export function insetSides(
  outline: Quadrilateral,
  [left, top, right, bottom]: number[],
): Quadrilateral {
  const homography = getHomography(outline);
  const inner = {
    x: left,
    y: top,
    width: 1 - left - right,
    height: 1 - top - bottom,
  };
  return mapCorners(getCorners(inner), corner =>
    projectPoint(homography, corner),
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

/** Numbers the corners clockwise, from the edge that points most nearly right. */
export function orientUpright(quadrilateral: Quadrilateral): Quadrilateral {
  const [p0, p1, p2, p3] = quadrilateral;
  const isClockwise =
    (p2.x - p0.x) * (p3.y - p1.y) > (p2.y - p0.y) * (p3.x - p1.x);
  const corners: Quadrilateral = isClockwise ? quadrilateral : [p3, p2, p1, p0];
  const tilts = corners.map((start, index) => {
    const end = corners[(index + 1) % 4];
    return Math.abs(Math.atan2(end.y - start.y, end.x - start.x));
  });
  return shiftCorners(corners, tilts.indexOf(Math.min(...tilts)));
}

/**
 * Returns the mean distance from each corner of `expected` to the nearest of
 * `actual`, as a share of the mean side of `expected`.
 */
export function getCornerError(
  actual: Quadrilateral,
  expected: Quadrilateral,
): number {
  'worklet';
  let distanceSum = 0;
  let perimeter = 0;
  for (let index = 0; index < 4; index++) {
    const {x, y} = expected[index];
    let nearestSquare = Infinity;
    for (let otherIndex = 0; otherIndex < 4; otherIndex++) {
      const other = actual[otherIndex];
      const square = (other.x - x) ** 2 + (other.y - y) ** 2;
      nearestSquare = square < nearestSquare ? square : nearestSquare;
    }
    const next = expected[(index + 1) % 4];
    distanceSum += Math.sqrt(nearestSquare);
    perimeter += Math.hypot(next.x - x, next.y - y);
  }
  return distanceSum / perimeter;
}
