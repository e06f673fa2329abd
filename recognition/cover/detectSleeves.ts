import type {RgbaImage} from '../frame';
import {findEdges} from './detection/edges';
import {findLines} from './detection/lines';
import {findQuadrilaterals, type Detection} from './detection/quadrilaterals';
import {getCornerError} from './geometry';

export type {Detection};

/** The thresholds of detection suit an image with this short side. */
export const DETECTION_SHORT_SIDE = 144;

const MAX_DETECTION_COUNT = 12;
const MAX_COMPARED_COUNT = 200;
/** Outlines closer than this give much the same embedding. */
const SAME_OUTLINE_CORNER_ERROR = 0.07;

/**
 * Returns distinct outlines that may be a sleeve, most likely first. Corners
 * are measured from the centre of `image`, in no particular order.
 */
export function detectSleeves(image: RgbaImage): Detection[] {
  'worklet';
  const outlines = findQuadrilaterals(findLines(findEdges(image)), image);
  const detections: Detection[] = [];
  for (const outline of outlines.slice(0, MAX_COMPARED_COUNT)) {
    const isDistinct = detections.every(
      ({corners}) =>
        getCornerError(outline.corners, corners) > SAME_OUTLINE_CORNER_ERROR,
    );
    if (isDistinct && detections.push(outline) === MAX_DETECTION_COUNT) {
      break;
    }
  }
  return detections;
}
