import type {Quadrilateral, RgbaImage} from '../frame';
import {detectSleeves, type Detection} from './detectSleeves';
import {warpView} from './warpView';

/** Runs the per-pixel work. The phone does it on a worklet runtime. */
export interface CoverImageProcessor {
  detectSleeves(image: RgbaImage): Promise<Detection[]>;
  warpView(
    image: RgbaImage,
    quadrilateral: Quadrilateral,
  ): Promise<Float32Array>;
}

/** Does the work on the calling thread. */
export const inlineCoverImageProcessor: CoverImageProcessor = {
  detectSleeves: async image => detectSleeves(image),
  warpView: async (image, quadrilateral) => warpView(image, quadrilateral),
};
