import {isExists, isValid, parse, parseISO} from 'date-fns';
import {CsvError} from './csvError';
import type {CsvRow} from './readTable';

export type DateOrder = 'dayFirst' | 'monthFirst';

const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)$/;
const TIME_PATTERN = /[,\sT]+(\d\d?):(\d\d)(?::(\d\d)(?:\.\d+)?)?\s*([ap]m)?$/i;
const ZONED_TIME_PATTERN = /\d:\d\d(?:\.\d+)?(?:Z|[+-]\d\d:?\d\d)$/;
const MONTH_NAME_FORMATS = ['d MMMM yy', 'd MMMM y', 'MMMM d yy', 'MMMM d y'];
// Days since 1899-12-30, as a spreadsheet shows a date in an unformatted cell.
const SERIAL_DATE_PATTERN = /^\d{5}(?:[.,]\d+)?$/;
const SECONDS_PER_DAY = 86_400;

/**
 * Finds the order of dates such as 03/04/2020 from a row in which only one
 * order is possible. Throws `CsvError` when the order matters and none is.
 */
export function detectDateOrder(rows: readonly CsvRow[]): DateOrder {
  let ambiguousRow: CsvRow | undefined;
  for (const row of rows) {
    const dateText = row.cells.createdAt.replace(TIME_PATTERN, '');
    const match = YEAR_LAST_PATTERN.exec(dateText);
    if (match === null) {
      continue;
    }
    const [first, second] = [Number(match[1]), Number(match[3])];
    if (first > 12 || match[2] === '.') {
      return 'dayFirst';
    }
    if (second > 12) {
      return 'monthFirst';
    }
    if (first !== second) {
      ambiguousRow ??= row;
    }
  }
  if (ambiguousRow !== undefined) {
    throw new CsvError('ambiguousDate', {
      rowNumber: ambiguousRow.rowNumber,
      value: ambiguousRow.cells.createdAt,
    });
  }
  return 'dayFirst';
}

function createDate(year: number, month: number, day: number): Date | null {
  const fullYear = year < 100 ? 2000 + year : year;
  return isExists(fullYear, month - 1, day)
    ? new Date(fullYear, month - 1, day)
    : null;
}

function parseDay(text: string, order: DateOrder): Date | null {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text)?.map(Number);
  if (yearFirst) {
    return createDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  }
  const yearLast = YEAR_LAST_PATTERN.exec(text)?.map(Number);
  if (yearLast) {
    const [, first, , second, year] = yearLast;
    return order === 'dayFirst'
      ? createDate(year, second, first)
      : createDate(year, first, second);
  }
  const words = text.replace(/[\s,-]+/g, ' ');
  return (
    MONTH_NAME_FORMATS.map(format => parse(words, format, new Date())).find(
      isValid,
    ) ?? null
  );
}

function parseDateTime(text: string, order: DateOrder): Date | null {
  if (ZONED_TIME_PATTERN.test(text)) {
    return parseISO(text);
  }
  if (SERIAL_DATE_PATTERN.test(text)) {
    const dayCount = Number(text.replace(',', '.'));
    return new Date(1899, 11, 30, 0, 0, Math.round(dayCount * SECONDS_PER_DAY));
  }
  const time = TIME_PATTERN.exec(text);
  const date = parseDay(text.slice(0, time?.index), order);
  if (date !== null && time !== null) {
    const [, hours, minutes, seconds = '0', period] = time;
    const periodOffset = period?.toLowerCase() === 'pm' ? 12 : 0;
    date.setHours(
      period ? (Number(hours) % 12) + periodOffset : Number(hours),
      Number(minutes),
      Number(seconds),
    );
  }
  return date;
}

/** Returns epoch milliseconds, reading a time without a zone as local time. */
export function parseDateAdded(text: string, order: DateOrder): number | null {
  const time = parseDateTime(text, order)?.getTime() ?? NaN;
  return time >= 0 ? time : null;
}
