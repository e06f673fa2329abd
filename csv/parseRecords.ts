import type {ImportDraft} from '../database/recordsImport';
import type {RecordStatus} from '../database/schema/records';
import {detectDateOrder} from './dates';
import {
  parseRow,
  type RowIssue,
  type RowOptions,
  type SkipReason,
  type WarningReason,
} from './parseRow';
import {readTable} from './readTable';

/** Each overrides what the file's own contents suggest. */
export type ParseOptions = Partial<RowOptions>;

/** Every row with a value is in either `drafts` or `skippedRows`. */
export interface ParsedCsv {
  drafts: ImportDraft[];
  skippedRows: RowIssue<SkipReason>[];
  warnings: RowIssue<WarningReason>[];
  ignoredHeaders: string[];
  /** Where the rows go; null when each row names its own status. */
  status: RecordStatus | null;
}

/** Reads a Discogs or Riffle export. Throws `CsvError`. */
export function parseRecordsCsv(
  text: string,
  options: ParseOptions = {},
): ParsedCsv {
  const {rows, hasWantlistHeader, ignoredHeaders} = readTable(text);
  const rowOptions: RowOptions = {
    status: options.status ?? (hasWantlistHeader ? 'wanted' : 'owned'),
    dateOrder: options.dateOrder ?? detectDateOrder(rows),
  };
  const parsedRows = rows.map(row => parseRow(row, rowOptions));
  return {
    drafts: parsedRows.flatMap(row => row.draft ?? []),
    skippedRows: parsedRows.flatMap(row => (row.draft ? [] : row.skip)),
    warnings: parsedRows.flatMap(row => (row.draft ? row.warnings : [])),
    ignoredHeaders,
    status: rows.every(row => row.cells.status !== '')
      ? null
      : rowOptions.status,
  };
}
