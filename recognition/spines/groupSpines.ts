import type {Point} from '../frame';
import {findMaxBy, getMedian, getSum} from './statistics';
import type {TextDirection, VerticalLine} from './verticalLines';

/** The centre line of a spine. */
export interface SpineAxis {
  origin: Point;
  /** Change of x per unit of y. */
  slope: number;
}

/** The lines of one spine in one frame. */
export interface Spine {
  /** Longest first. Lines of opposite directions can cover the same print. */
  lines: VerticalLine[];
  axis: SpineAxis;
  /** The text height of the longest line, in frame pixels. */
  thickness: number;
}

// Distances are multiples of the text height. Adjacent spines cannot be closer
// than 1, since their print would overlap.
const MAX_AXIS_DISTANCE = 0.7;
/** The estimated lean has the weight of a line of this length. */
const LEAN_PRIOR_LENGTH = 18;
/** A neighbour's say in the lean falls by a factor of e over this distance. */
const LEAN_DECAY_DISTANCE = 1.5;
/** How far OCR can misplace a line's end, across the line. */
const MAX_END_ERROR = 0.3;

export function getAxisX({origin, slope}: SpineAxis, y: number): number {
  return origin.x + slope * (y - origin.y);
}

export function getTop(line: VerticalLine): number {
  return line.center.y - line.length / 2;
}

export function getBottom(line: VerticalLine): number {
  return line.center.y + line.length / 2;
}

/** Records lean together, so long lines nearby correct a short line's slope. */
function estimateLean(
  line: VerticalLine,
  lines: readonly VerticalLine[],
  textHeight: number,
): number {
  let weightSum = 0;
  let slopeSum = 0;
  for (const {center, slope, length} of lines) {
    const distance = Math.abs(
      getAxisX({origin: center, slope}, line.center.y) - line.center.x,
    );
    const leansAlike =
      Math.abs(slope - line.slope) * line.length <= MAX_END_ERROR * textHeight;
    const weight = leansAlike
      ? length ** 3 * Math.exp(-distance / (LEAN_DECAY_DISTANCE * textHeight))
      : 0;
    weightSum += weight;
    slopeSum += weight * slope;
  }
  return slopeSum / weightSum;
}

/** Least squares through the end points of `lines`, with `lean` as a prior. */
function fitAxis(
  lines: VerticalLine[],
  lean: number,
  textHeight: number,
): SpineAxis {
  const origin = {
    x: getSum(lines, line => line.center.x) / lines.length,
    y: getSum(lines, line => line.center.y) / lines.length,
  };
  let variance = (LEAN_PRIOR_LENGTH * textHeight) ** 2 / 4;
  let covariance = lean * variance;
  for (const {center, length, slope} of lines) {
    const deltaY = center.y - origin.y;
    variance += deltaY ** 2 + length ** 2 / 4;
    covariance += deltaY * (center.x - origin.x) + (slope * length ** 2) / 4;
  }
  return {origin, slope: covariance / variance};
}

function getAxisDistance(spine: Spine, line: VerticalLine): number {
  const distance = Math.abs(
    getAxisX(spine.axis, line.center.y) - line.center.x,
  );
  return distance / ((spine.thickness + line.thickness) / 2);
}

function isSamePrint(a: VerticalLine, b: VerticalLine): boolean {
  const overlap =
    Math.min(getBottom(a), getBottom(b)) - Math.max(getTop(a), getTop(b));
  return (
    a.direction === b.direction && overlap > Math.min(a.length, b.length) / 2
  );
}

/**
 * Groups collinear lines. Long lines go first: their slopes are accurate
 * enough to reach a catalogue number at the far end of a leaning spine.
 */
export function groupSpines(lines: readonly VerticalLine[]): Spine[] {
  const textHeight = getMedian(lines.map(line => line.thickness));
  const groups: (Spine & {lean: number})[] = [];
  for (const line of [...lines].sort((a, b) => b.length - a.length)) {
    const nearest = findMaxBy(groups, group => -getAxisDistance(group, line));
    if (!nearest || getAxisDistance(nearest, line) > MAX_AXIS_DISTANCE) {
      const lean = estimateLean(line, lines, textHeight);
      const axis = fitAxis([line], lean, textHeight);
      groups.push({lines: [line], axis, thickness: line.thickness, lean});
    } else if (!nearest.lines.some(member => isSamePrint(member, line))) {
      nearest.lines.push(line);
      nearest.axis = fitAxis(nearest.lines, nearest.lean, textHeight);
    }
  }
  return groups;
}

/** Joins the lines that read in `direction`, in reading order. */
export function getSpineText(spine: Spine, direction: TextDirection): string {
  const sign = direction === 'down' ? 1 : -1;
  return spine.lines
    .filter(line => line.direction === direction)
    .sort((a, b) => sign * (a.center.y - b.center.y))
    .map(line => line.text)
    .join(' ');
}
