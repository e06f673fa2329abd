import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';
import {detectSleeves} from '../../recognition/cover/detectSleeves';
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
  const getRuntime = () => (runtime ??= createWorkletRuntime({name: 'cover'}));
  return {
    detectSleeves: image =>
      runOnRuntimeAsync(getRuntime(), detectSleeves, image),

    async warpView(image, quadrilateral) {
      const buffer = await runOnRuntimeAsync(
        getRuntime(),
        warpViewToBuffer,
        image,
        quadrilateral,
      );
      return new Float32Array(buffer);
    },
  };
}
