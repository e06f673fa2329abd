import {useCallback, useDeferredValue} from 'react';
import {records} from '../database/schema/records';
import {useLiveQuery} from '../database/useLiveQuery';
import {identifyBarcode} from '../identification/identifyBarcode';
import {searchAlbums} from '../identification/identifyText';
import {parseBarcode} from '../recognition/barcode';
import {useRuntime} from '../store/runtime';

/** Searches by name, catalogue number or barcode as the user types. */
export function useAlbumSearch(text: string) {
  const runtime = useRuntime();
  const query = useDeferredValue(text.trim());
  const findAlbums = useCallback(async () => {
    const parsed = parseBarcode(query);
    const barcode = parsed.status === 'valid' ? parsed.barcode : null;
    const barcodeAlbums =
      barcode === null
        ? []
        : (await identifyBarcode(runtime, barcode)).candidates;
    // A catalogue number can also be all digits.
    const needsTextSearch = barcodeAlbums.length === 0 && query !== '';
    return {
      query,
      albums: needsTextSearch
        ? await searchAlbums(runtime, query)
        : barcodeAlbums,
      /** Set when `albums` were found by barcode. */
      barcode: needsTextSearch ? null : barcode,
      hasBadCheckDigit: parsed.status === 'badCheckDigit',
    };
  }, [runtime, query]);
  return useLiveQuery(findAlbums, [records]);
}
