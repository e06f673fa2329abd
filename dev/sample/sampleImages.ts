import {readFileSync} from 'node:fs';
import sharp from 'sharp';
import {prepareZXingModule, writeBarcode} from 'zxing-wasm/writer';
import type {CatalogRelease} from '../../recognition/release';
import {renderLabel} from '../../tools/labels/renderLabel';

const BARCODE_WIDTH = 600;
const BARCODE_MARGIN = 60;

// Without the local binary, zxing-wasm downloads one.
prepareZXingModule({
  overrides: {
    wasmBinary: new Uint8Array(
      readFileSync('node_modules/zxing-wasm/dist/writer/zxing_writer.wasm'),
    ).buffer,
  },
});

export async function renderBarcode(barcode: string): Promise<Buffer> {
  const {svg} = await writeBarcode(barcode, {
    format: 'EAN13',
    scale: -BARCODE_WIDTH,
    addHRT: true,
  });
  return sharp(Buffer.from(svg))
    .extend({
      top: BARCODE_MARGIN,
      bottom: BARCODE_MARGIN,
      left: BARCODE_MARGIN,
      right: BARCODE_MARGIN,
      background: 'white',
    })
    .png()
    .toBuffer();
}

export function renderSampleLabel(release: CatalogRelease): Promise<Buffer> {
  return renderLabel(
    release.releaseId,
    [
      {text: release.label?.toUpperCase() ?? '', size: 1.5},
      {text: release.artist, size: 1.9},
      {text: release.title, size: 1.9},
    ],
    [
      {text: release.catalogNo ?? '', size: 1.6},
      {text: 'SIDE ONE', size: 1.2},
      {text: 'STEREO', size: 1.2},
      {text: `© ${release.year}. All rights reserved.`, size: 0.9},
      {text: 'Unauthorised copying, public performance', size: 0.8},
      {text: 'and broadcasting prohibited.', size: 0.8},
    ],
  );
}
