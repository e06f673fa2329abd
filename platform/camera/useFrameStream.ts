import {useCallback, useEffect, useRef, useState} from 'react';
import {Platform} from 'react-native';
import type {Image} from 'react-native-nitro-image';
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
import {scanBarcodes} from './scanBarcodes';

type FrameHandlers = Pick<
  CameraViewProps,
  'onFrame' | 'onBarcodes' | 'onError'
>;

function ignoreDroppedFrame(): void {}

/** Copies the pixels, so that the camera gets its buffer back at once. */
async function convertToImage(cameraFrame: CameraFrame) {
  try {
    return await HybridFrameConverter.convertFrameToImageAsync(cameraFrame);
  } finally {
    cameraFrame.dispose();
  }
}

/** Runs both handlers at once, and waits for both even if one rejects. */
async function processImage(
  image: Image,
  {onFrame, onBarcodes, onError}: FrameHandlers,
): Promise<void> {
  async function reportBarcodes() {
    const barcodes = onBarcodes ? await scanBarcodes(image) : [];
    if (barcodes.length > 0) {
      onBarcodes?.(barcodes);
    }
  }
  await consumeImage(image, frame =>
    Promise.all([
      reportBarcodes().catch(onError),
      onFrame?.(frame).catch(onError),
    ]),
  );
}

/** Returns an output that gives the handlers one upright frame at a time. */
export function useFrameStream({
  profile,
  onFrame,
  onBarcodes,
  onError,
}: CameraViewProps): CameraFrameOutput {
  const [isBusy] = useState(() => createSynchronizable(false));
  const handlersRef = useRef<FrameHandlers>({onError});
  useEffect(() => {
    handlersRef.current = {onFrame, onBarcodes, onError};
    return () => {
      handlersRef.current = {onError};
    };
  }, [onFrame, onBarcodes, onError]);

  const deliverFrame = useCallback(
    async (cameraFrame: CameraFrame) => {
      try {
        const image = await convertToImage(cameraFrame);
        await processImage(image, handlersRef.current);
      } catch (error) {
        handlersRef.current.onError(error as Error);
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
    onFrame: onFrame || onBarcodes ? forwardFrame : undefined,
    onFrameDropped: ignoreDroppedFrame,
  });
}
