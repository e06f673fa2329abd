import Papa from 'papaparse';
import {
  COLUMN_HEADERS,
  COLUMN_NAMES,
  unescapeCell,
  type ColumnName,
  type CsvCells,
} from './columns';
import {CsvError} from './csvError';

export interface CsvRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  cells: CsvCells;
  /** True when a value lies beyond the last header, so columns have shifted. */
  hasExtraCells: boolean;
}

export interface CsvTable {
  rows: CsvRow[];
  /** True for the columns of a Discogs wantlist export. */
  hasWantlistHeader: boolean;
  ignoredHeaders: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 20;
const WANTLIST_NOTES_HEADER = 'notes';

function normalizeHeader(header: string): string {
  return header.toLowerCase().replace(/[\s_#.\-"]/g, '');
}

const COLUMN_BY_HEADER = new Map<string, ColumnName>([
  ...COLUMN_NAMES.map(
    name => [normalizeHeader(COLUMN_HEADERS[name]), name] as const,
  ),
  [WANTLIST_NOTES_HEADER, 'notes'],
]);

function isHeaderRow(values: readonly string[]): boolean {
  const headers = values.map(normalizeHeader);
  return headers.includes('artist') && headers.includes('title');
}

/** Papa Parse's own delimiter guess fails when a title row comes first. */
function findHeader(text: string) {
  for (const delimiter of DELIMITERS) {
    const {data} = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    const headerIndex = data.findIndex(isHeaderRow);
    if (headerIndex !== -1) {
      return {delimiter, headerIndex};
    }
  }
  throw new CsvError('missingHeader');
}

/** Splits CSV text into rows of named cells. Throws `CsvError`. */
export function readTable(fileText: string): CsvTable {
  // UTF-16 text and spreadsheet workbooks both hold zero bytes.
  if (fileText.includes('\0')) {
    throw new CsvError('notUtf8');
  }
  const text = fileText.replace(/\r\n?/g, '\n');
  const {delimiter, headerIndex} = findHeader(text);
  const {data, errors} = Papa.parse<string[]>(text, {delimiter, newline: '\n'});
  if (errors.length > 0) {
    throw new CsvError('unbalancedQuote', {
      rowNumber: (errors[0].row ?? 0) + 1,
    });
  }

  const headers = data[headerIndex];
  const headerKeys = headers.map(normalizeHeader);
  const columns = headerKeys.map(key => COLUMN_BY_HEADER.get(key));
  const columnIndexes = COLUMN_NAMES.map(name => columns.indexOf(name));
  const getCells = (values: string[]) =>
    Object.fromEntries(
      COLUMN_NAMES.map((name, index) => [
        name,
        unescapeCell(values[columnIndexes[index]]?.trim() ?? ''),
      ]),
    ) as CsvCells;
  const hasValue = (value: string) => value.trim() !== '';
  const headerLine = headers.join();

  const rows = data.flatMap((values, index) =>
    index > headerIndex && values.some(hasValue) && values.join() !== headerLine
      ? {
          rowNumber: index + 1,
          cells: getCells(values),
          hasExtraCells: values.slice(headers.length).some(hasValue),
        }
      : [],
  );
  if (rows.length === 0) {
    throw new CsvError('noRows');
  }
  return {
    rows,
    hasWantlistHeader:
      headerKeys.includes(WANTLIST_NOTES_HEADER) &&
      !headerKeys.some(key => key.startsWith('collection')),
    ignoredHeaders: headers.filter((header, index) => {
      const column = columns[index];
      return hasValue(header) && (!column || columns.indexOf(column) < index);
    }),
  };
}
