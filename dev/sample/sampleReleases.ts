// The albums are real. Their catalogue numbers are illustrative, and their
// ids, reissues and barcodes are invented.
import {readFileSync} from 'node:fs';
import Papa from 'papaparse';
import {getCheckDigit} from '../../recognition/barcode';
import type {CatalogRelease} from '../../recognition/release';
import {FIRST_SAMPLE_RELEASE_ID} from '../../tools/catalog/sampleIds';

const IDS_PER_ALBUM = 10;

type AlbumRow = Record<
  'artist' | 'title' | 'year' | 'label' | 'catalogNo',
  string
>;

/** Codes that start with 20 are never assigned to a product. */
function createBarcode(releaseId: number): string {
  const digits = `200${releaseId}`;
  return digits + getCheckDigit(digits);
}

function createPressings(row: AlbumRow, albumIndex: number): CatalogRelease[] {
  const masterId = FIRST_SAMPLE_RELEASE_ID + albumIndex * IDS_PER_ALBUM;
  const year = Number(row.year);
  const original: CatalogRelease = {
    ...row,
    releaseId: masterId,
    masterId,
    year,
    format: 'LP, Album',
    country: 'US',
    barcodes: [],
  };
  const reissue: CatalogRelease = {
    ...original,
    releaseId: masterId + 1,
    year: Math.max(year + 3, 2008 + (albumIndex % 14)),
    catalogNo: `RV-${4100 + albumIndex * 7}`,
    format: 'LP, Album, Reissue, 180 Gram',
    country: 'Europe',
    barcodes: [createBarcode(masterId + 1)],
  };
  const pressings = [original, reissue];
  // These share the original's catalogue number, as exported pressings did.
  if (albumIndex % 2 === 0) {
    pressings.push(
      {...original, releaseId: masterId + 2, country: 'Canada'},
      {
        ...original,
        releaseId: masterId + 3,
        year: year + 2,
        format: 'LP, Album, Repress',
        country: 'UK',
      },
    );
  }
  if (albumIndex % 3 === 0) {
    pressings.push({
      ...reissue,
      releaseId: masterId + 4,
      catalogNo: `SIJP ${1000 + albumIndex}`,
      format: 'LP, Album, Reissue, Remastered',
      country: 'Japan',
      barcodes: [createBarcode(masterId + 4)],
    });
  }
  // This shares the reissue's barcode, as coloured editions often do.
  if (albumIndex % 7 === 6) {
    pressings.push({
      ...reissue,
      releaseId: masterId + 5,
      format: 'LP, Album, Limited Edition, Reissue, Clear',
      country: 'US',
    });
  }
  return pressings;
}

/** Returns each album's pressings, the original first. */
export function createSampleAlbums(): CatalogRelease[][] {
  const csv = readFileSync('dev/sample/albums.csv', 'utf8');
  return Papa.parse<AlbumRow>(csv, {
    header: true,
    skipEmptyLines: true,
  }).data.map(createPressings);
}
