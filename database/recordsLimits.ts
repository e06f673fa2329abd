/** In characters. The server's sync schema accepts at least these lengths. */
export const RECORD_TEXT_LIMITS = {
  artist: 500,
  title: 500,
  label: 500,
  catalogNo: 500,
  format: 500,
  country: 100,
  barcode: 32,
  notes: 5000,
  mediaCondition: 100,
  sleeveCondition: 100,
  collectionFolder: 200,
} as const;

export const MIN_YEAR = 1880;
export const MAX_YEAR = 2100;
export const MAX_RATING = 5;
/** PostgreSQL's largest `integer`. */
export const MAX_RELEASE_ID = 2 ** 31 - 1;
