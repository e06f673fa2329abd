import {ANGLE_COUNT, type EdgeMap} from './edges';

/**
 * The points `offset * (cos, sin) + position * (-sin, cos)`, measured from the
 * centre of the image.
 */
export interface Line {
  cos: number;
  sin: number;
  offset: number;
  /** The running total of edge support; the middle entry is at position 0. */
  supportSums: Float32Array;
  /** The support of its best stretch, less the gaps in it. */
  score: number;
}

export const SAMPLE_SPACING = 2;

const OFFSET_SPACING = 1.5;
/** An edge pixel votes for lines up to this many angle steps from its own. */
const VOTE_SPREAD = 3;
/** It supports lines up to this many steps from its own. */
const SUPPORT_SPREAD = 12;
const MIN_VOTES = 12;
const PEAK_COUNT = 70;
const LINE_COUNT = 32;
/** A side that leaves the image is neither confirmed nor ruled out. */
const OUTSIDE_SUPPORT = 0.45;

/** Returns the cosine of the angle between two lines' normals. */
export function getCosine(first: Line, second: Line): number {
  'worklet';
  return first.cos * second.cos + first.sin * second.sin;
}

/** Half the length over which every line is sampled. */
function getRadius({width, height}: EdgeMap): number {
  'worklet';
  return Math.ceil(Math.hypot(width, height) / 2);
}

/** Runs a Hough transform in which each pixel votes near its own direction. */
function findPeaks(edges: EdgeMap): {angle: number; offset: number}[] {
  'worklet';
  const {width, height, strengths, angles, pixels} = edges;
  const angleCount = ANGLE_COUNT;
  const middle = Math.ceil(getRadius(edges) / OFFSET_SPACING) + 1;
  const rowLength = 2 * middle + 1;
  // Rows beyond half a turn on either side spare the loops any wrapping.
  const padding = VOTE_SPREAD + 1;
  const rowCount = angleCount + 2 * padding;
  const cosines = new Float32Array(rowCount);
  const sines = new Float32Array(rowCount);
  const origins = new Float32Array(rowCount);
  for (let row = 0; row < rowCount; row++) {
    const radians = ((row - padding) * Math.PI) / angleCount;
    cosines[row] = Math.cos(radians) / OFFSET_SPACING;
    sines[row] = Math.sin(radians) / OFFSET_SPACING;
    origins[row] = row * rowLength + middle + 0.5;
  }

  const votes = new Float32Array(rowCount * rowLength);
  const rowSpan = 2 * VOTE_SPREAD;
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    const x = (pixel % width) + 0.5 - width / 2;
    const y = ((pixel / width) | 0) + 0.5 - height / 2;
    const strength = strengths[pixel];
    const firstRow = angles[pixel] + 1;
    for (let row = firstRow + rowSpan; row >= firstRow; row--) {
      votes[(origins[row] + x * cosines[row] + y * sines[row]) | 0] += strength;
    }
  }
  // A padding row is the row half a turn away, with its offsets negated.
  for (let row = 0; row < 2 * padding; row++) {
    for (let column = 0; column < rowLength; column++) {
      const first = row * rowLength + column;
      const second = (row + angleCount + 1) * rowLength - 1 - column;
      votes[second] = votes[first] += votes[second];
    }
  }

  const peaks: number[] = [];
  const end = (padding + angleCount) * rowLength;
  const minVotes = MIN_VOTES;
  for (let cell = padding * rowLength; cell < end; cell++) {
    const count = votes[cell];
    if (
      count >= minVotes &&
      count > votes[cell - 1] &&
      count >= votes[cell + 1] &&
      count > votes[cell - rowLength] &&
      count >= votes[cell + rowLength] &&
      count >
        Math.max(votes[cell - rowLength - 1], votes[cell - rowLength + 1]) &&
      count >=
        Math.max(votes[cell + rowLength - 1], votes[cell + rowLength + 1])
    ) {
      peaks.push(cell);
    }
  }
  return peaks
    .sort((first, second) => votes[second] - votes[first])
    .slice(0, PEAK_COUNT)
    .map(cell => ({
      angle: Math.floor(cell / rowLength) - padding,
      offset: ((cell % rowLength) - middle) * OFFSET_SPACING,
    }));
}

/** Walks along a line and adds up the edges that run the same way. */
function traceLine(edges: EdgeMap, angle: number, offset: number): Line {
  'worklet';
  const {width, height, strengths, angles} = edges;
  const cos = Math.cos((angle * Math.PI) / ANGLE_COUNT);
  const sin = Math.sin((angle * Math.PI) / ANGLE_COUNT);
  const isAligned = new Uint8Array(ANGLE_COUNT);
  for (let spread = -SUPPORT_SPREAD; spread <= SUPPORT_SPREAD; spread++) {
    isAligned[(angle + spread + ANGLE_COUNT) % ANGLE_COUNT] = 1;
  }
  const across = Math.abs(cos) > Math.abs(sin) ? 1 : width;
  const halfCount = Math.ceil(getRadius(edges) / SAMPLE_SPACING);
  const supportSums = new Float32Array(2 * halfCount + 1);
  const stepX = -sin * SAMPLE_SPACING;
  const stepY = cos * SAMPLE_SPACING;
  let x = width / 2 + offset * cos - halfCount * stepX;
  let y = height / 2 + offset * sin - halfCount * stepY;
  let sum = 0;
  let stretchScore = 0;
  let score = 0;
  for (let index = 1; index < supportSums.length; index++) {
    x += stepX;
    y += stepY;
    if (x >= 1 && x < width - 1 && y >= 1 && y < height - 1) {
      const pixel = (y | 0) * width + (x | 0);
      const support =
        strengths[pixel] * isAligned[angles[pixel]] ||
        strengths[pixel - across] * isAligned[angles[pixel - across]] ||
        strengths[pixel + across] * isAligned[angles[pixel + across]];
      sum += support;
      stretchScore = (stretchScore > 0 ? stretchScore : 0) + support - 0.4;
      score = stretchScore > score ? stretchScore : score;
    } else {
      sum += OUTSIDE_SUPPORT;
    }
    supportSums[index] = sum;
  }
  return {cos, sin, offset, supportSums, score};
}

/** True when two lines stay within a few pixels of each other. */
function isSameLine(first: Line, second: Line): boolean {
  'worklet';
  const cosine = getCosine(first, second);
  return (
    Math.abs(cosine) > 0.997 &&
    Math.abs(first.offset - Math.sign(cosine) * second.offset) <
      2 * OFFSET_SPACING
  );
}

/** Returns the best straight edges, and the four borders of the image. */
export function findLines(edges: EdgeMap): Line[] {
  'worklet';
  const lines: Line[] = [];
  findPeaks(edges)
    .map(({angle, offset}) => traceLine(edges, angle, offset))
    .sort((first, second) => second.score - first.score)
    .forEach(line => {
      if (
        lines.length < LINE_COUNT &&
        !lines.some(other => isSameLine(line, other))
      ) {
        lines.push(line);
      }
    });
  return lines.concat(
    [-0.5, 0.5].flatMap(side => [
      traceLine(edges, 0, side * edges.width),
      traceLine(edges, ANGLE_COUNT / 2, side * edges.height),
    ]),
  );
}
