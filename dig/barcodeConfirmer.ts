import {parseBarcode} from '../recognition/barcode';
import type {ScannedBarcode} from '../services/camera';

/** One misread frame can pass the check digit, so two in a row must agree. */
export class BarcodeConfirmer {
  private previousBarcodes: string[] = [];

  /** Returns the valid codes that this frame shares with the previous one. */
  confirm(scannedBarcodes: ScannedBarcode[]): string[] {
    const barcodes = scannedBarcodes
      .map(({value, format}) => parseBarcode(value, format))
      .flatMap(parsed => (parsed.status === 'valid' ? [parsed.barcode] : []));
    const confirmed = barcodes.filter(barcode =>
      this.previousBarcodes.includes(barcode),
    );
    this.previousBarcodes = barcodes;
    return confirmed;
  }
}
