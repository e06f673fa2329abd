import {useEffect} from 'react';
import type {
  Camera,
  CameraPermission,
  CameraViewProps,
} from '../../services/camera';

/** A test delivers frames by calling the handlers in `viewProps`. */
export class FakeCamera implements Camera {
  permission: CameraPermission = 'granted';
  /** Null while no view is mounted. */
  viewProps: CameraViewProps | null = null;

  async getPermission(): Promise<CameraPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<CameraPermission> {
    return this.permission;
  }

  readonly View = createCameraView(this);
}

function createCameraView(camera: FakeCamera) {
  return function FakeCameraView(props: CameraViewProps) {
    useEffect(() => {
      camera.viewProps = props;
      return () => {
        camera.viewProps = null;
      };
    });
    return null;
  };
}
