import {and, eq, isNull} from 'drizzle-orm';
import {records} from '../database/schema/records';
import {getAlbumKey} from '../recognition/release';
import {createPressingAlbums} from './albums';
import {identifyByCorrection} from './identifyByCorrection';
import {isCopyOfAlbum} from './ownership';
import {resolveAlbums} from './resolveAlbums';
import type {Identification, IdentificationSources} from './types';

/** `barcode` is the normalized form that `parseBarcode` returns. */
export async function identifyBarcode(
  sources: IdentificationSources,
  barcode: string,
): Promise<Identification> {
  const albums = createPressingAlbums(
    await sources.catalog.findByBarcode(barcode),
    1,
  );
  const corrected = await identifyByCorrection(sources, barcode);
  if (corrected !== null) {
    // A Correction chooses the album; the barcode still gives its pressings.
    const [candidate] = corrected.candidates;
    const album = albums.find(
      ({release}) => getAlbumKey(release) === getAlbumKey(candidate.release),
    );
    return {...corrected, candidates: [{...candidate, ...album}]};
  }
  const barcodeRecords = await sources.database.reader
    .select()
    .from(records)
    .where(and(eq(records.barcode, barcode), isNull(records.deletedAt)));
  // A record that carries the barcode is the sleeve, even if it has no ids.
  const hasOnlyUnlinkedRecords =
    barcodeRecords.length > 0 &&
    !barcodeRecords.some(record =>
      albums.some(album => isCopyOfAlbum(record, album)),
    );
  return resolveAlbums(sources, [
    {
      score: 1,
      albums: hasOnlyUnlinkedRecords ? [] : albums,
      recordIds: barcodeRecords.map(record => record.id),
    },
  ]);
}
