import type {Image} from 'react-native-nitro-image';
import {
  createBarcodeScanner,
  type BarcodeScanner,
} from 'react-native-vision-camera-barcode-scanner';
import type {ScannedBarcode} from '../../services/camera';

const BARCODE_FORMATS: ScannedBarcode['format'][] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
];

let scanner: BarcodeScanner | undefined;

/**
 * Reads the image that the other matchers get. The library's own camera output
 * would be a second analysis stream, which not every Android camera supports.
 */
export async function scanBarcodes(image: Image): Promise<ScannedBarcode[]> {
  scanner ??= createBarcodeScanner({barcodeFormats: BARCODE_FORMATS});
  const results = await scanner.scanCodesInImageAsync(image);
  return results.flatMap(result => {
    const format = BARCODE_FORMATS.find(name => name === result.format);
    const value = result.rawValue;
    return format && value ? [{format, value}] : [];
  });
}
