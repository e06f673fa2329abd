import {identifyBarcode} from '../identification/identifyBarcode';
import type {IdentificationSources} from '../identification/types';
import {isCardOfAlbum} from './cards';
import type {DigCard, Reading} from './types';

/**
 * Chooses among one frame's `barcodes`, of which there is at least one. That of
 * `reportedCard` wins, so that two sleeves in view do not alternate.
 */
export async function readBarcodes(
  sources: IdentificationSources,
  barcodes: string[],
  reportedCard: DigCard | null,
): Promise<Reading> {
  const readings = await Promise.all(
    barcodes.map(async (barcode): Promise<Reading> => ({
      method: 'barcode',
      evidence: {barcode},
      identification: await identifyBarcode(sources, barcode),
    })),
  );
  const known = readings.filter(
    ({identification}) => identification.status !== 'unknown',
  );
  const reading =
    known.find(({identification}) =>
      isCardOfAlbum(reportedCard, identification.candidates[0]),
    ) ??
    known.at(0) ??
    readings[0];
  // An unknown barcode beside a sure one is a shop's sticker on that sleeve.
  const stickers = reading.identification.isOutcomeCertain
    ? readings.filter(other => !known.includes(other))
    : [];
  return {...reading, otherViews: stickers.map(({evidence}) => evidence)};
}
