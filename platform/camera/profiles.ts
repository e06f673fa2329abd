import type {Size} from '../../recognition/frame';
import type {CameraProfile} from '../../services/camera';

interface ProfileSettings {
  /** The target size of an upright frame. */
  resolution: Size;
  /**
   * Main cameras focus from as far as 20 cm. Zoom makes a small subject fill
   * the viewfinder from beyond that distance.
   */
  zoom: number;
}

// Dig's modes share this object, so a change of mode keeps the session running.
const FULL_HD = {width: 1080, height: 1920};

export const PROFILE_SETTINGS: Record<CameraProfile, ProfileSettings> = {
  cover: {resolution: FULL_HD, zoom: 1},
  barcode: {resolution: FULL_HD, zoom: 2},
  label: {resolution: FULL_HD, zoom: 1.5},
  // ML Kit needs 16 pixels a character, and spine capitals are 2 mm high.
  spine: {resolution: {width: 2160, height: 3840}, zoom: 1},
};
