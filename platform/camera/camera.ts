import {VisionCamera, type PermissionStatus} from 'react-native-vision-camera';
import type {Camera, CameraPermission} from '../../services/camera';
import {CameraView} from './CameraView';

const PERMISSIONS: Record<PermissionStatus, CameraPermission> = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

export const phoneCamera: Camera = {
  getPermission: async () => PERMISSIONS[VisionCamera.cameraPermissionStatus],
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
  View: CameraView,
};
