import type {ComponentType} from 'react';
import type {Frame} from '../recognition/frame';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

/** Selects the resolution and focus range. */
export type CameraProfile = 'cover' | 'barcode' | 'label' | 'spine';

export interface ScannedBarcode {
  /** The digits as the scanner reports them; iOS pads UPC-A with a zero. */
  value: string;
  format: 'ean-13' | 'ean-8' | 'upc-a' | 'upc-e';
}

/** The view fills its parent and shows the frame centred, scaled to cover. */
export interface CameraViewProps {
  profile: CameraProfile;
  isActive: boolean;
  isTorchOn: boolean;
  /**
   * Frames are dropped until the returned promise settles. The camera then
   * releases `frame`, so the handler must not keep it.
   */
  onFrame?: (frame: Frame) => Promise<void>;
  /** Called once for each frame that holds at least one barcode. */
  onBarcodes?: (barcodes: ScannedBarcode[]) => void;
  onError: (error: Error) => void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  View: ComponentType<CameraViewProps>;
}

export interface ImageLoader {
  /** Downloads `url`, passes it to `handleFrame`, then releases the frame. */
  withRemoteImage<Result>(
    url: string,
    handleFrame: (frame: Frame) => Promise<Result>,
  ): Promise<Result>;
}
