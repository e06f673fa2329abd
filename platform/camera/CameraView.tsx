import {useEffect, useReducer, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, type CameraRef} from 'react-native-vision-camera';
import type {CameraViewProps} from '../../services/camera';
import {PROFILE_SETTINGS} from './profiles';
import {useFrameStream} from './useFrameStream';

// CameraX rejects a request when a later one replaces it or the camera stops.
// The `zoom` and `torchMode` props would report that through `onError`.
function ignoreCancellation(): void {}

export function CameraView(props: CameraViewProps) {
  const {profile, isActive, isTorchOn, onError} = props;
  const cameraRef = useRef<CameraRef>(null);
  const [startCount, countStart] = useReducer((count: number) => count + 1, 0);
  const output = useFrameStream(props);

  // A stopped camera forgets both settings, so each start applies them again.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (startCount === 0 || controller === undefined) {
      return;
    }
    const zoom = Math.min(PROFILE_SETTINGS[profile].zoom, controller.maxZoom);
    controller.setZoom(zoom).catch(ignoreCancellation);
    if (controller.device.hasTorch) {
      controller
        .setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(ignoreCancellation);
    }
  }, [startCount, isTorchOn, profile]);

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isActive}
      outputs={[output]}
      // Without this the preview's resolution takes priority.
      constraints={[{resolutionBias: output}]}
      // The device's orientation is arbitrary while it points down at a crate.
      orientationSource="interface"
      resizeMode="cover"
      // A TextureView, which follows screen transitions and rounded corners.
      implementationMode="compatible"
      onPreviewStarted={countStart}
      onInterruptionEnded={countStart}
      onError={onError}
    />
  );
}
