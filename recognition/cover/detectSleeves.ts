import type {Quadrilateral} from '../frame';
import {getCornerError, isConvex, mapCorners, orientUpright} from './geometry';
import {DETECTION_LENGTH} from './model';

export interface Detection {
  corners: Quadrilateral;
  /** From 0 to 1: how likely the corners are those of the foremost sleeve. */
  confidence: number;
}

const MIN_CONFIDENCE = 0.05;
const MAX_CELL_COUNT = 24;
/** Cells whose corners differ by less than this describe the same sleeve. */
const SAME_SLEEVE_CORNER_ERROR = 0.08;

function readCell(values: Float32Array, offset: number): Detection {
  const readCorner = (index: number) => ({
    x: values[offset + 1 + 2 * index],
    y: values[offset + 2 + 2 * index],
  });
  return {
    confidence: values[offset],
    corners: [readCorner(0), readCorner(1), readCorner(2), readCorner(3)],
  };
}

function averageCells(cells: Detection[]): Detection {
  const [best] = cells;
  const corners = mapCorners(best.corners, corner => {
    const distance = ({x, y}: typeof corner) =>
      Math.abs(x - corner.x) + Math.abs(y - corner.y);
    const sum = {x: 0, y: 0, weight: 0};
    for (const cell of cells) {
      // Cells may number the corners of a tilted sleeve differently.
      const nearest = cell.corners.reduce((first, second) =>
        distance(second) < distance(first) ? second : first,
      );
      sum.x += nearest.x * cell.confidence;
      sum.y += nearest.y * cell.confidence;
      sum.weight += cell.confidence;
    }
    return {x: sum.x / sum.weight, y: sum.y / sum.weight};
  });
  return {confidence: best.confidence, corners: orientUpright(corners)};
}

/**
 * Merges the model's detections, one for each cell of a grid over the view,
 * into distinct sleeves, most confident first. Corners are in view pixels.
 */
export function detectSleeves(values: Float32Array): Detection[] {
  const offsets: number[] = [];
  for (let offset = 0; offset < values.length; offset += DETECTION_LENGTH) {
    if (values[offset] >= MIN_CONFIDENCE) {
      offsets.push(offset);
    }
  }
  const cells = offsets
    .sort((first, second) => values[second] - values[first])
    .slice(0, MAX_CELL_COUNT)
    .map(offset => readCell(values, offset))
    .filter(cell => isConvex(cell.corners));

  const clusters: Detection[][] = [];
  for (const cell of cells) {
    const cluster = clusters.find(
      ([best]) =>
        getCornerError(cell.corners, best.corners) < SAME_SLEEVE_CORNER_ERROR,
    );
    if (cluster === undefined) {
      clusters.push([cell]);
    } else {
      cluster.push(cell);
    }
  }
  return clusters.map(averageCells);
}
