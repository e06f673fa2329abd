import type {Quadrilateral} from '../frame';
import type {CoverSource} from './coverIndex';
import {DETECTION_SHORT_SIDE} from './detectSleeves';
import {getCenteredSquare, getCorners, insetSides} from './geometry';
import {
  detectOutlines,
  readScaledFrame,
  type CoverModel,
  type PixelSource,
} from './views';
import {ViewSearch, type ViewMatch} from './viewSearch';

const IMAGE_SHORT_SIDE = 320;
/** Each scale shows edges that the others miss. */
const DETECTION_SCALES = [1, 0.7, 1.4];
const OUTLINES_PER_SCALE = 6;
const CROP_INSETS = [0, 0.1, 0.2];
const REFINED_VIEW_COUNT = 3;
const REFINEMENT_STEPS = [0.12, 0.06, 0.06];

/** Returns the likeliest outline, and the best of up to about 160 views. */
export async function searchExhaustively(
  model: CoverModel,
  covers: CoverSource,
  frame: PixelSource,
): Promise<{outline: Quadrilateral; best: ViewMatch}> {
  const outlines: Quadrilateral[] = [];
  for (const scale of DETECTION_SCALES) {
    const detections = await detectOutlines(
      model,
      frame,
      DETECTION_SHORT_SIDE * scale,
    );
    outlines.push(
      ...detections.slice(0, OUTLINES_PER_SCALE).map(({corners}) => corners),
    );
  }
  const viewfinder = getCorners(getCenteredSquare(frame));
  outlines.push(
    ...CROP_INSETS.map(inset => insetSides(viewfinder, Array(4).fill(inset))),
  );

  const scaledFrame = await readScaledFrame(frame, IMAGE_SHORT_SIDE);
  const search = new ViewSearch(model, [covers], scaledFrame);
  await search.tryOutlines(outlines, [0]);
  await search.tryOutlines(outlines, [1, 3, 2]);
  await search.tryMeanView();
  if (search.getBestMatch().status !== 'matched') {
    const promisingViews = [...search.matches]
      .sort((first, second) => second.margin - first.margin)
      .slice(0, REFINED_VIEW_COUNT);
    for (const view of promisingViews) {
      await search.refineView(view, REFINEMENT_STEPS);
    }
    await search.tryMeanView();
  }
  return {outline: outlines[0], best: search.getBestMatch()};
}
