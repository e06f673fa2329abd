export type CsvErrorCode =
  | 'tooLarge'
  | 'notUtf8'
  | 'missingHeader'
  | 'noRows'
  | 'unbalancedQuote'
  | 'ambiguousDate';

/** A fault that stops the whole file from being imported. */
export class CsvError extends Error {
  override name = 'CsvError';

  constructor(
    readonly code: CsvErrorCode,
    readonly details: {rowNumber?: number; value?: string} = {},
  ) {
    super(`CSV rejected with code ${code}, details ${JSON.stringify(details)}`);
  }
}
