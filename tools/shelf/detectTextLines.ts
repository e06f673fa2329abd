import type {Point, RgbaImage} from '../../recognition/frame';

/** A horizontal line of print, in image pixels. */
export interface TextBox {
  center: Point;
  /** Change of y per unit of x. */
  slope: number;
  width: number;
  height: number;
}

/** A horizontal run of stroke pixels, with the gaps between letters filled. */
interface Run {
  y: number;
  left: number;
  right: number;
  strokeCount: number;
  parent: Run | null;
}

/** Detection reads every second row and column. */
const STEP = 2;
const MIN_STROKE_CONTRAST = 70;
const MAX_WORD_GAP = 20;
const MIN_HEIGHT = 10;
const MAX_HEIGHT = 120;
const MIN_ASPECT_RATIO = 1.3;

function getColorDistance(data: Uint8Array, a: number, b: number): number {
  return (
    Math.abs(data[a] - data[b]) +
    Math.abs(data[a + 1] - data[b + 1]) +
    Math.abs(data[a + 2] - data[b + 2])
  );
}

/** Letter strokes change colour along the line; spine edges only across it. */
function findRuns({data, width}: RgbaImage, y: number): Run[] {
  const runs: Run[] = [];
  const columnStride = 4 * STEP;
  const rowStride = columnStride * width;
  for (let x = 1; x < width / STEP - 2; x++) {
    const index = y * rowStride + x * columnStride;
    const along = getColorDistance(
      data,
      index - columnStride,
      index + columnStride,
    );
    if (
      along > MIN_STROKE_CONTRAST &&
      2 * along > getColorDistance(data, index - rowStride, index + rowStride)
    ) {
      const run = runs.at(-1);
      if (run && x - run.right <= MAX_WORD_GAP) {
        run.right = x;
        run.strokeCount++;
      } else {
        runs.push({y, left: x, right: x, strokeCount: 1, parent: null});
      }
    }
  }
  return runs.filter(run => run.strokeCount > 1);
}

function findRoot(run: Run): Run {
  let root = run;
  while (root.parent) {
    root = root.parent;
  }
  return root;
}

/** Returns the connected components of the runs. */
function findComponents(image: RgbaImage): Run[][] {
  const allRuns: Run[] = [];
  let previousRuns: Run[] = [];
  for (let y = 1; y < image.height / STEP - 2; y++) {
    const runs = findRuns(image, y);
    for (const run of runs) {
      for (const above of previousRuns) {
        const isTouching = above.left <= run.right && run.left <= above.right;
        if (isTouching && findRoot(above) !== findRoot(run)) {
          findRoot(run).parent = findRoot(above);
        }
      }
    }
    allRuns.push(...runs);
    previousRuns = runs;
  }
  const components = new Map<Run, Run[]>();
  for (const run of allRuns) {
    const root = findRoot(run);
    components.set(root, [...(components.get(root) ?? []), run]);
  }
  return [...components.values()];
}

/** Fits a line through the component's area, and a box around that line. */
function fitBox(runs: Run[]): TextBox {
  let area = 0;
  let sumX = 0;
  let sumY = 0;
  let sumXx = 0;
  let sumXy = 0;
  for (const {y, left, right} of runs) {
    const length = right - left + 1;
    const middle = (left + right) / 2;
    area += length;
    sumX += length * middle;
    sumY += length * y;
    sumXx += length * (middle ** 2 + length ** 2 / 12);
    sumXy += length * middle * y;
  }
  const slope = (sumXy - (sumX * sumY) / area) / (sumXx - sumX ** 2 / area);
  const offsets = runs.flatMap(({y, left, right}) => [
    y - slope * left,
    y - slope * right,
  ]);
  const top = Math.min(...offsets);
  const bottom = Math.max(...offsets);
  const left = Math.min(...runs.map(run => run.left));
  const right = Math.max(...runs.map(run => run.right));
  const x = (left + right) / 2;
  return {
    center: {x: STEP * x, y: STEP * ((top + bottom) / 2 + slope * x)},
    slope,
    width: STEP * (right - left + 1),
    height: STEP * (bottom - top + 1),
  };
}

/** Finds roughly horizontal print of any colour on any background. */
export function detectTextLines(image: RgbaImage): TextBox[] {
  return findComponents(image)
    .map(fitBox)
    .filter(
      ({width, height}) =>
        height >= MIN_HEIGHT &&
        height <= MAX_HEIGHT &&
        width >= MIN_ASPECT_RATIO * height,
    );
}
