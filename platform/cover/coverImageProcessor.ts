import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';
import type {CoverImageProcessor} from '../../recognition/cover/imageProcessor';
import {warpView} from '../../recognition/cover/warpView';
import type {Quadrilateral, RgbaImage} from '../../recognition/frame';

/** A typed array cannot leave a worklet runtime; its buffer can. */
function warpViewToBuffer(image: RgbaImage, quadrilateral: Quadrilateral) {
  'worklet';
  return warpView(image, quadrilateral).buffer;
}

/** Runs the per-pixel work on a thread of its own, started on first use. */
export function createPhoneCoverImageProcessor(): CoverImageProcessor {
  let runtime: WorkletRuntime | undefined;
  return {
    async warpView(image, quadrilateral) {
      runtime ??= createWorkletRuntime({name: 'cover'});
      return new Float32Array(
        await runOnRuntimeAsync(
          runtime,
          warpViewToBuffer,
          image,
          quadrilateral,
        ),
      );
    },
  };
}
