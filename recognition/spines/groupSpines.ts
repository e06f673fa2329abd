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
const MIN_RELIABLE_SLOPE_LENGTH = 8;
/** The neighbours' lean has the weight of a line of this length. */
const LEAN_PRIOR_LENGTH = 14;
const LEAN_SAMPLE_COUNT = 5;

export function getAxisX({origin, slope}: SpineAxis, y: number): number {
  return origin.x + slope * (y - origin.y);
}

export function getTop(line: VerticalLine): number {
  return line.center.y - line.length / 2;
}

export function getBottom(line: VerticalLine): number {
  return line.center.y + line.length / 2;
}

/** Records lean together, so nearby long lines predict a short line's slope. */
function estimateLean(line: VerticalLine, longLines: VerticalLine[]): number {
  const getDistance = (other: VerticalLine) =>
    Math.abs(
      other.center.x +
        other.slope * (line.center.y - other.center.y) -
        line.center.x,
    );
  const nearestSlopes = longLines
    .map(other => ({slope: other.slope, distance: getDistance(other)}))
    .sort((a, b) => a.distance - b.distance)
    .slice(0, LEAN_SAMPLE_COUNT)
    .map(({slope}) => slope);
  return nearestSlopes.length > 0 ? getMedian(nearestSlopes) : line.slope;
}

/** Least squares through the end points of `lines`, with `lean` as a prior. */
function fitAxis(lines: VerticalLine[], lean: number): SpineAxis {
  const origin = {
    x: getSum(lines, line => line.center.x) / lines.length,
    y: getSum(lines, line => line.center.y) / lines.length,
  };
  let variance = (LEAN_PRIOR_LENGTH * lines[0].thickness) ** 2 / 4;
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
  const longLines = lines.filter(
    line => line.length >= MIN_RELIABLE_SLOPE_LENGTH * line.thickness,
  );
  const groups: (Spine & {lean: number})[] = [];
  for (const line of [...lines].sort((a, b) => b.length - a.length)) {
    const nearest = findMaxBy(groups, group => -getAxisDistance(group, line));
    if (!nearest || getAxisDistance(nearest, line) > MAX_AXIS_DISTANCE) {
      const lean = estimateLean(line, longLines);
      const axis = fitAxis([line], lean);
      groups.push({lines: [line], axis, thickness: line.thickness, lean});
    } else if (!nearest.lines.some(member => isSamePrint(member, line))) {
      nearest.lines.push(line);
      nearest.axis = fitAxis(nearest.lines, nearest.lean);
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
