import type {Quadrilateral} from '../frame';
import {getAxisX, getBottom, getTop, type Spine} from './groupSpines';

// In text heights.
const MAX_OUTLINE_WIDTH = 2.4;
const OUTLINE_MARGIN = 4;

/**
 * Estimates the outline of each of `spines`, which are sorted by x. OCR finds
 * only print, so the row's print gives the height, and the neighbours the width.
 */
export function getSpineOutlines(spines: readonly Spine[]): Quadrilateral[] {
  const lines = spines.flatMap(spine => spine.lines);
  const top = Math.min(
    ...lines.map(line => getTop(line) - OUTLINE_MARGIN * line.thickness),
  );
  const bottom = Math.max(
    ...lines.map(line => getBottom(line) + OUTLINE_MARGIN * line.thickness),
  );
  const centers = spines.map(({axis}) => getAxisX(axis, (top + bottom) / 2));
  return spines.map(({axis, thickness}, index) => {
    const halfWidth =
      Math.min(
        MAX_OUTLINE_WIDTH * thickness,
        centers[index] - (centers[index - 1] ?? -Infinity),
        (centers[index + 1] ?? Infinity) - centers[index],
      ) / 2;
    return [
      {x: getAxisX(axis, top) - halfWidth, y: top},
      {x: getAxisX(axis, top) + halfWidth, y: top},
      {x: getAxisX(axis, bottom) + halfWidth, y: bottom},
      {x: getAxisX(axis, bottom) - halfWidth, y: bottom},
    ];
  });
}
