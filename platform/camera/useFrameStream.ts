import {useCallback, useEffect, useRef, useState} from 'react';
import {Platform} from 'react-native';
import {
  HybridFrameConverter,
  useFrameOutput,
  type CameraFrameOutput,
  type Frame as CameraFrame,
} from 'react-native-vision-camera';
import {createSynchronizable, scheduleOnRN} from 'react-native-worklets';
import type {CameraViewProps} from '../../services/camera';
import {consumeImage} from '../image/imageFrame';
import {PROFILE_SETTINGS} from './profiles';

function ignoreDroppedFrame(): void {}

/** Copies the pixels, so that the camera gets its buffer back at once. */
async function convertToImage(cameraFrame: CameraFrame) {
  try {
    return await HybridFrameConverter.convertFrameToImageAsync(cameraFrame);
  } finally {
    cameraFrame.dispose();
  }
}

/** Returns an output that calls `onFrame` with one upright frame at a time. */
export function useFrameStream({
  profile,
  onFrame,
  onError,
}: CameraViewProps): CameraFrameOutput {
  const [isBusy] = useState(() => createSynchronizable(false));
  const handlers = useRef({onFrame, onError});
  useEffect(() => {
    handlers.current = {onFrame, onError};
    return () => {
      handlers.current = {onFrame: undefined, onError};
    };
  }, [onFrame, onError]);

  const deliverFrame = useCallback(
    async (cameraFrame: CameraFrame) => {
      try {
        await consumeImage(await convertToImage(cameraFrame), async frame =>
          handlers.current.onFrame?.(frame),
        );
      } catch (error) {
        handlers.current.onError(error as Error);
      } finally {
        isBusy.setBlocking(false);
      }
    },
    [isBusy],
  );

  const forwardFrame = useCallback(
    (cameraFrame: CameraFrame) => {
      'worklet';
      if (isBusy.getBlocking()) {
        cameraFrame.dispose();
        return;
      }
      isBusy.setBlocking(true);
      scheduleOnRN(deliverFrame, cameraFrame);
    },
    [isBusy, deliverFrame],
  );

  return useFrameOutput({
    targetResolution: PROFILE_SETTINGS[profile].resolution,
    // 'rgb' would convert the dropped frames too, and Android cannot turn a
    // 'native' frame into a bitmap.
    pixelFormat: 'yuv',
    // The converter rotates the pixels on Android. On iOS it only sets an
    // orientation flag, which cropping ignores, so the camera rotates them.
    enablePhysicalBufferRotation: Platform.OS === 'ios',
    onFrame: onFrame === undefined ? undefined : forwardFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
}
