import type {ScannedBarcode} from '../../../services/camera';
import {readImageData} from './canvas';

const FORMATS: Record<string, ScannedBarcode['format']> = {
  EAN13: 'ean-13',
  EAN8: 'ean-8',
  UPCA: 'upc-a',
  UPCE: 'upc-e',
};

window.ZXingWASM.prepareZXingModule({
  overrides: {
    locateFile: () => '/vendor/zxing-wasm/dist/reader/zxing_reader.wasm',
  },
});

export async function scanBarcodes(
  canvas: HTMLCanvasElement,
): Promise<ScannedBarcode[]> {
  const results = await window.ZXingWASM.readBarcodes(readImageData(canvas), {
    formats: ['EAN13', 'EAN8', 'UPCA', 'UPCE'],
  });
  return results.map(({text, format}) => ({
    value: text,
    format: FORMATS[format],
  }));
}
