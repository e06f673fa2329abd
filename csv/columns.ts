/** The columns of a Discogs collection export, in its order, then Riffle's. */
export const COLUMN_HEADERS = {
  catalogNo: 'Catalog#',
  artist: 'Artist',
  title: 'Title',
  label: 'Label',
  format: 'Format',
  rating: 'Rating',
  year: 'Released',
  releaseId: 'release_id',
  collectionFolder: 'CollectionFolder',
  createdAt: 'Date Added',
  mediaCondition: 'Collection Media Condition',
  sleeveCondition: 'Collection Sleeve Condition',
  notes: 'Collection Notes',
  masterId: 'master_id',
  country: 'Country',
  barcode: 'Barcode',
  status: 'Riffle Status',
  source: 'Riffle Source',
  confidence: 'Riffle Confidence',
  isPressingConfirmed: 'Riffle Pressing Checked',
  manuallyCorrected: 'Riffle Edited',
  importKey: 'Riffle Import Key',
  id: 'Riffle ID',
} as const;

export type ColumnName = keyof typeof COLUMN_HEADERS;

export const COLUMN_NAMES = Object.keys(COLUMN_HEADERS) as ColumnName[];

/** One row's cells; a column that the file lacks is an empty string. */
export type CsvCells = Record<ColumnName, string>;

/**
 * Text that a spreadsheet would run as a formula, or alter by reading it as a
 * number or date. The export prefixes it with an apostrophe. Leading
 * apostrophes are part of the pattern, which makes the escape reversible.
 */
export const ESCAPED_TEXT_PATTERN =
  /^'*(?:[=+\-@\t\r]|(?:0\d+|\d{12,}|\d+(?:[-/.eE]\d+)+)$)/;

export function unescapeCell(cell: string): string {
  return cell.startsWith("'") && ESCAPED_TEXT_PATTERN.test(cell)
    ? cell.slice(1)
    : cell;
}
