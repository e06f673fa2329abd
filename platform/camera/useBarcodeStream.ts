import type {CameraOutput} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import type {CameraViewProps, ScannedBarcode} from '../../services/camera';

// The hook creates a new output whenever this array's identity changes.
const BARCODE_FORMATS: ScannedBarcode['format'][] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
];

/** Returns an output that calls `onBarcodes` for each frame that holds any. */
export function useBarcodeStream({
  onBarcodes,
  onError,
}: CameraViewProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(results) {
      const barcodes = results.flatMap(result => {
        const format = BARCODE_FORMATS.find(name => name === result.format);
        const value = result.rawValue;
        return format && value ? [{format, value}] : [];
      });
      if (barcodes.length > 0) {
        onBarcodes?.(barcodes);
      }
    },
    onError,
  });
}
