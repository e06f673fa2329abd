import type {Quadrilateral, RgbaImage} from '../frame';
import {warpView} from './warpView';

/** Runs the per-pixel work. The phone does it on a worklet runtime. */
export interface CoverImageProcessor {
  warpView(
    image: RgbaImage,
    quadrilateral: Quadrilateral,
  ): Promise<Float32Array>;
}

/** Does the work on the calling thread. */
export const inlineCoverImageProcessor: CoverImageProcessor = {
  warpView: async (image, quadrilateral) => warpView(image, quadrilateral),
};
