export type BarcodeFormat = 'ean-13' | 'ean-8' | 'upc-a' | 'upc-e';

export type ParsedBarcode =
  /** `barcode` has 8 digits for EAN-8 and 13 for the other formats. */
  | {status: 'valid'; barcode: string}
  | {status: 'badCheckDigit'}
  | {status: 'malformed'};

/** Returns the GS1 check digit that follows `digits`. */
export function getCheckDigit(digits: string): string {
  const sum = [...digits]
    .reverse()
    .reduce(
      (total, digit, index) => total + Number(digit) * (index % 2 ? 1 : 3),
      0,
    );
  return String((10 - (sum % 10)) % 10);
}

function hasValidCheckDigit(digits: string): boolean {
  return digits.endsWith(getCheckDigit(digits.slice(0, -1)));
}

/** Restores the zeros that UPC-E suppresses, giving 13 digits. */
function expandUpcE(digits: string): string {
  const [system, a, b, c, d, e, mode, checkDigit] = digits;
  let body = `${a}${b}${c}${d}${e}0000${mode}`;
  if (mode <= '2') {
    body = `${a}${b}${mode}0000${c}${d}${e}`;
  } else if (mode === '3') {
    body = `${a}${b}${c}00000${d}${e}`;
  } else if (mode === '4') {
    body = `${a}${b}${c}${d}00000${e}`;
  }
  return `0${system}${body}${checkDigit}`;
}

/** Returns the codes that `digits` can stand for, the likeliest first. */
function getReadings(digits: string, format?: BarcodeFormat): string[] {
  if (digits.length === 8) {
    if (format === 'ean-8' || digits[0] > '1') {
      return [digits];
    }
    const upcA = expandUpcE(digits);
    if (format === 'upc-e') {
      return [upcA];
    }
    // An EAN-8 code that starts with 0 is for use inside one shop.
    return digits[0] === '0' ? [upcA, digits] : [digits, upcA];
  }
  return /^(\d{12,13}|0\d{13})$/.test(digits)
    ? [digits.padStart(13, '0').slice(-13)]
    : [];
}

/**
 * Parses an EAN-13, EAN-8, UPC-A or UPC-E code. `text` may hold spaces,
 * dashes, dots, quiet-zone marks and a leading zero. `format` tells the two
 * 8-digit formats apart.
 */
export function parseBarcode(
  text: string,
  format?: BarcodeFormat,
): ParsedBarcode {
  const digits = text.replace(/[\s.<>\u2010-\u2015-]/g, '');
  const readings = /^\d+$/.test(digits) ? getReadings(digits, format) : [];
  if (readings.length === 0) {
    return {status: 'malformed'};
  }
  const barcode = readings.find(hasValidCheckDigit);
  return barcode === undefined
    ? {status: 'badCheckDigit'}
    : {status: 'valid', barcode};
}
