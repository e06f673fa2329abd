import type {ImportDraft} from '../database/recordsImport';
import {
  MAX_RATING,
  MAX_RELEASE_ID,
  MAX_YEAR,
  MIN_YEAR,
  RECORD_TEXT_LIMITS,
} from '../database/recordsLimits';
import {records, type RecordStatus} from '../database/schema/records';
import {parseBarcode} from '../recognition/barcode';
import {stripArtistSuffix} from '../recognition/text/normalize';
import {COLUMN_HEADERS, type ColumnName, type CsvCells} from './columns';
import {parseDateAdded, type DateOrder} from './dates';
import {getMedium} from './formats';
import type {CsvRow} from './readTable';

export type SkipReason =
  | 'notVinyl'
  | 'missingName'
  | 'extraCells'
  | 'notUtf8'
  | 'tooLong'
  | 'invalidId';

export type WarningReason = 'unknownMedium' | 'invalidValue';

export interface RowIssue<Reason = SkipReason | WarningReason> {
  reason: Reason;
  rowNumber: number;
  artist: string;
  title: string;
  header: string;
  value: string;
}

export type ParsedRow =
  | {draft: ImportDraft; warnings: RowIssue<WarningReason>[]}
  | {draft: null; skip: RowIssue<SkipReason>};

export interface RowOptions {
  /** For a row without a Riffle Status. */
  status: RecordStatus;
  dateOrder: DateOrder;
}

const LIMITED_COLUMNS = Object.keys(
  RECORD_TEXT_LIMITS,
) as (keyof typeof RECORD_TEXT_LIMITS)[];
const ID_COLUMNS = ['releaseId', 'masterId'] as const;
// Spreadsheets may add thousands separators or a zero fraction.
const INTEGER_PATTERN = /^(\d+|\d{1,3}(?:[,.\s'’]\d{3})+)(?:[.,]00?)?$/;
const ZERO_PATTERN = /^(?:0(?:[.,]0+)?)?$/;

function parseInteger(text: string, min: number, max: number): number | null {
  const digits = INTEGER_PATTERN.exec(text)?.[1].replace(/\D/g, '');
  const value = Number(digits);
  return value >= min && value <= max ? value : null;
}

function parseId(text: string): number | null {
  return parseInteger(text, 1, MAX_RELEASE_ID);
}

function parseYear(text: string): number | null {
  return parseInteger(/\b\d{4}\b/.exec(text)?.[0] ?? text, MIN_YEAR, MAX_YEAR);
}

function parseConfidence(text: string): number {
  const confidence = Number.parseFloat(text.replace(',', '.'));
  return confidence >= 0 && confidence <= 1 ? confidence : 1;
}

function parseOption<Option extends string>(
  text: string,
  options: readonly Option[],
): Option | undefined {
  return options.find(option => option === text.toLowerCase());
}

/** Discogs repeats a label for each of its numbers, and writes "none". */
function cleanList(text: string): string {
  const entries = text
    .split(', ')
    .map(entry => stripArtistSuffix(entry.trim()))
    .filter(entry => entry !== '' && entry.toLowerCase() !== 'none');
  return [...new Set(entries)].join(', ');
}

function getDiscogsFields(cells: CsvCells) {
  return {
    artist: stripArtistSuffix(cells.artist),
    label: cleanList(cells.label) || null,
    catalogNo: cleanList(cells.catalogNo) || null,
    source: 'import',
    isPressingConfirmed: parseId(cells.releaseId) !== null,
  } as const;
}

function getRiffleFields(cells: CsvCells) {
  return {
    exportedId: cells.id,
    artist: cells.artist,
    label: cells.label || null,
    catalogNo: cells.catalogNo || null,
    source: parseOption(cells.source, records.source.enumValues) ?? 'import',
    confidence: parseConfidence(cells.confidence),
    isPressingConfirmed: cells.isPressingConfirmed.toLowerCase() === 'yes',
    manuallyCorrected: cells.manuallyCorrected.toLowerCase() === 'yes',
    importKey: cells.importKey || null,
  };
}

function findSkipCause({
  cells,
  hasExtraCells,
}: CsvRow): [SkipReason, ColumnName] | undefined {
  if (hasExtraCells) {
    return ['extraCells', 'title'];
  }
  if (cells.artist === '' || cells.title === '') {
    return ['missingName', cells.artist === '' ? 'artist' : 'title'];
  }
  if (cells.id === '' && getMedium(cells.format) === 'other') {
    return ['notVinyl', 'format'];
  }
  for (const name of LIMITED_COLUMNS) {
    if (cells[name].length > RECORD_TEXT_LIMITS[name]) {
      return ['tooLong', name];
    }
    if (cells.id === '' && cells[name].includes('\uFFFD')) {
      return ['notUtf8', name];
    }
  }
  const invalidIdColumn = ID_COLUMNS.find(
    name => parseId(cells[name]) === null && !ZERO_PATTERN.test(cells[name]),
  );
  return invalidIdColumn && ['invalidId', invalidIdColumn];
}

export function parseRow(row: CsvRow, options: RowOptions): ParsedRow {
  const {cells, rowNumber} = row;
  const createIssue = <Reason>(reason: Reason, column: ColumnName) => ({
    reason,
    rowNumber,
    artist: cells.artist,
    title: cells.title,
    header: COLUMN_HEADERS[column],
    value: cells[column],
  });
  const skipCause = findSkipCause(row);
  if (skipCause) {
    return {draft: null, skip: createIssue(...skipCause)};
  }

  const warnings: RowIssue<WarningReason>[] = [];
  const readOptional = <Value>(
    column: ColumnName,
    parseValue: (text: string) => Value | null,
  ) => {
    if (ZERO_PATTERN.test(cells[column])) {
      return null;
    }
    const value = parseValue(cells[column]);
    if (value === null) {
      warnings.push(createIssue('invalidValue', column));
    }
    return value;
  };
  if (cells.id === '' && getMedium(cells.format) === 'unknown') {
    warnings.push(createIssue('unknownMedium', 'format'));
  }
  const draft: ImportDraft = {
    ...(cells.id === '' ? getDiscogsFields(cells) : getRiffleFields(cells)),
    status:
      parseOption(cells.status, records.status.enumValues) ?? options.status,
    releaseId: parseId(cells.releaseId),
    masterId: parseId(cells.masterId),
    title: cells.title,
    format: cells.format || null,
    country: cells.country || null,
    notes: cells.notes || null,
    mediaCondition: cells.mediaCondition || null,
    sleeveCondition: cells.sleeveCondition || null,
    collectionFolder: cells.collectionFolder || null,
    year: readOptional('year', parseYear),
    rating: readOptional('rating', text => parseInteger(text, 1, MAX_RATING)),
    barcode: readOptional('barcode', text => {
      const result = parseBarcode(text);
      return result.status === 'valid' ? result.barcode : null;
    }),
    createdAt:
      readOptional('createdAt', text =>
        parseDateAdded(text, options.dateOrder),
      ) ?? undefined,
  };
  return {draft, warnings};
}
