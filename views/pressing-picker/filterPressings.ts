import type {CatalogRelease} from '../../recognition/release';
import {normalizeText} from '../../recognition/text/normalize';

/** Keeps the pressings that hold every word of `filter`, oldest first. */
export function filterPressings(
  pressings: CatalogRelease[],
  filter: string,
): CatalogRelease[] {
  const words = normalizeText(filter).split(' ');
  return pressings
    .filter(({year, country, format, label, catalogNo}) => {
      const text = normalizeText(
        [year, country, format, label, catalogNo].join(' '),
      );
      const unspacedCatalogNo = normalizeText(catalogNo ?? '').replaceAll(
        ' ',
        '',
      );
      return words.every(word =>
        ` ${text} ${unspacedCatalogNo}`.includes(` ${word}`),
      );
    })
    .sort((first, second) => (first.year ?? 9999) - (second.year ?? 9999));
}
