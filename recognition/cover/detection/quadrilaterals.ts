import type {Point, Quadrilateral, Size} from '../../frame';
import {getCosine, SAMPLE_SPACING, type Line} from './lines';

export interface Detection {
  corners: Quadrilateral;
  /** From 0 to 1: how much the outline looks like the sleeve being shown. */
  confidence: number;
}

/** Where a line meets another, with its support up to and around that point. */
interface Crossing extends Point {
  position: number;
  supportSum: number;
  supportBefore: number;
  supportAfter: number;
}

interface Side {
  start: Crossing;
  end: Crossing;
  length: number;
  quality: number;
}

/** Perspective makes opposite sides converge by up to about 33 degrees. */
const MIN_OPPOSITE_COSINE = 0.84;
/** Adjacent sides meet at 49 degrees or more. */
const MAX_ADJACENT_COSINE = 0.66;
/** These two are shares of the image's short side. */
const MIN_SIDE_LENGTH = 0.28;
const MAX_CORNER_OVERHANG = 0.15;
const MIN_SUPPORT = 0.25;
const OVERSHOOT_SAMPLE_COUNT = 4;
const OVERSHOOT_PENALTY = 0.22;
const MIN_ASPECT_RATIO = 0.45;

function findCrossing(line: Line, other: Line, size: Size): Crossing | null {
  'worklet';
  const cosine = getCosine(line, other);
  if (Math.abs(cosine) > MAX_ADJACENT_COSINE) {
    return null;
  }
  const position =
    (other.offset - line.offset * cosine) /
    (line.cos * other.sin - line.sin * other.cos);
  const x = line.offset * line.cos - position * line.sin;
  const y = line.offset * line.sin + position * line.cos;
  const overhang = MAX_CORNER_OVERHANG * Math.min(size.width, size.height);
  if (
    Math.abs(x) > size.width / 2 + overhang ||
    Math.abs(y) > size.height / 2 + overhang
  ) {
    return null;
  }
  const sums = line.supportSums;
  const lastIndex = sums.length - 1;
  const reach = OVERSHOOT_SAMPLE_COUNT + 1;
  const index = Math.min(
    Math.max(Math.round(position / SAMPLE_SPACING + lastIndex / 2), reach),
    lastIndex - reach,
  );
  return {
    x,
    y,
    position,
    supportSum: sums[index],
    supportBefore:
      (sums[index - 1] - sums[index - reach]) / OVERSHOOT_SAMPLE_COUNT,
    supportAfter:
      (sums[index + reach] - sums[index + 1]) / OVERSHOOT_SAMPLE_COUNT,
  };
}

/** Returns the stretch of a line between two crossings, if it can be a side. */
function findSide(
  start: Crossing | null,
  end: Crossing | null,
  minLength: number,
): Side | null {
  'worklet';
  if (start === null || end === null) {
    return null;
  }
  const span = end.position - start.position;
  const length = span > 0 ? span : -span;
  const support = (SAMPLE_SPACING * (end.supportSum - start.supportSum)) / span;
  if (length < minLength || support < MIN_SUPPORT) {
    return null;
  }
  // A true side ends at its corners; an edge that runs on is something else's.
  const overshoot =
    span > 0
      ? start.supportBefore + end.supportAfter
      : start.supportAfter + end.supportBefore;
  const quality = Math.min(support, 1) * (1 - OVERSHOOT_PENALTY * overshoot);
  return {start, end, length, quality};
}

/** Prefers clear outlines that are large, square, central and face the camera. */
function getConfidence(
  top: Side,
  bottom: Side,
  left: Side,
  right: Side,
  shortSide: number,
): number {
  'worklet';
  const width = (top.length + bottom.length) / 2;
  const height = (left.length + right.length) / 2;
  const aspectRatio = width < height ? width / height : height / width;
  if (aspectRatio < MIN_ASPECT_RATIO) {
    return 0;
  }
  const x = (top.start.x + bottom.end.x) / 2 / shortSide;
  const y = (top.start.y + bottom.end.y) / 2 / shortSide;
  const taper =
    Math.abs(top.length - bottom.length) / width +
    Math.abs(left.length - right.length) / height;
  const area = Math.min((width * height) / (shortSide * shortSide), 0.8);
  return (
    (top.quality * bottom.quality * left.quality * right.quality) ** 0.25 *
    area ** 0.07 *
    aspectRatio ** 0.15 *
    Math.exp(-2 * (x * x + y * y) - 0.7 * taper * taper)
  );
}

function canBeOpposite(first: Line, second: Line, minGap: number): boolean {
  'worklet';
  const cosine = getCosine(first, second);
  return (
    Math.abs(cosine) >= MIN_OPPOSITE_COSINE &&
    Math.abs(first.offset - Math.sign(cosine) * second.offset) >= minGap
  );
}

/**
 * Returns the outlines that four of `lines` form, best first. Corners are
 * measured from the centre of the image and may run either way round.
 */
export function findQuadrilaterals(lines: Line[], size: Size): Detection[] {
  'worklet';
  const shortSide = Math.min(size.width, size.height);
  const minLength = MIN_SIDE_LENGTH * shortSide;
  const crossings = lines.map(line =>
    lines.map(other => findCrossing(line, other, size)),
  );
  const isOpposite = lines.map(line =>
    lines.map(other => canBeOpposite(line, other, minLength)),
  );
  const detections: Detection[] = [];

  // "Top" is the outline's line of lowest index, so each is visited once.
  const addOutlines = (topIndex: number, bottomIndex: number) => {
    const topCrossings = crossings[topIndex];
    const bottomCrossings = crossings[bottomIndex];
    const lefts: {leftIndex: number; left: Side}[] = [];
    for (let index = topIndex + 1; index < lines.length; index++) {
      const row = crossings[index];
      const right = findSide(row[topIndex], row[bottomIndex], minLength);
      if (right === null) {
        continue;
      }
      lefts.forEach(({leftIndex, left}) => {
        if (!isOpposite[index][leftIndex]) {
          return;
        }
        const top = findSide(
          topCrossings[leftIndex],
          topCrossings[index],
          minLength,
        );
        const bottom =
          top &&
          findSide(
            bottomCrossings[leftIndex],
            bottomCrossings[index],
            minLength,
          );
        if (top !== null && bottom !== null) {
          detections.push({
            confidence: getConfidence(top, bottom, left, right, shortSide),
            corners: [top.start, top.end, bottom.end, bottom.start],
          });
        }
      });
      lefts.push({leftIndex: index, left: right});
    }
  };
  for (let topIndex = 0; topIndex < lines.length; topIndex++) {
    for (let index = topIndex + 1; index < lines.length; index++) {
      if (isOpposite[topIndex][index]) {
        addOutlines(topIndex, index);
      }
    }
  }
  // Sorting only the contenders is much cheaper than sorting them all.
  const bestConfidence = detections.reduce(
    (best, {confidence}) => Math.max(best, confidence),
    0,
  );
  return detections
    .filter(({confidence}) => confidence > 0.6 * bestConfidence)
    .sort((first, second) => second.confidence - first.confidence);
}
