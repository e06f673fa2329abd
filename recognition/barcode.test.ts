import fc from 'fast-check';
import {getCheckDigit, parseBarcode} from './barcode';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 300};
const ean13 = fc
  .stringMatching(/^\d{12}$/)
  .map(digits => digits + getCheckDigit(digits));

describe('parseBarcode', () => {
  it.each([
    ['EAN-13 with a quiet-zone mark', '5 012093 712512 >', '5012093712512'],
    ['UPC-A with dashes', '0 9362-47555-2 4', '0093624755524'],
    ['UPC-A as iOS reports it', '0093624755524', '0093624755524'],
    ['UPC-A padded to 14 digits', '00093624755524', '0093624755524'],
    ['EAN-8', '9638-5074', '96385074'],
    ['UPC-E ending in 1', '04252614', '0042100005264'],
    ['UPC-E ending in 3', '01234531', '0012300000451'],
    ['UPC-E ending in 4', '01234543', '0012340000053'],
    ['UPC-E ending in 6', '01234565', '0012345000065'],
  ])('normalizes %s', (_name, text, barcode) => {
    expect(parseBarcode(text)).toEqual({status: 'valid', barcode});
  });

  it("follows the scanner's format for 8 digits that fit both", () => {
    expect(parseBarcode('01234565', 'ean-8')).toEqual({
      status: 'valid',
      barcode: '01234565',
    });
  });

  it.each(['', '12345', 'CS 8163', '50120937125X2', '150120937125121'])(
    'rejects %j as malformed',
    text => {
      expect(parseBarcode(text)).toEqual({status: 'malformed'});
    },
  );

  it('ignores a separator at any index', () => {
    fc.assert(
      fc.property(
        ean13,
        fc.nat(13),
        fc.constantFrom(' ', '-', '–'),
        (barcode, index, separator) => {
          const text =
            barcode.slice(0, index) + separator + barcode.slice(index);
          expect(parseBarcode(text)).toEqual({status: 'valid', barcode});
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('detects any one wrong digit', () => {
    fc.assert(
      fc.property(
        ean13,
        fc.nat(12),
        fc.integer({min: 1, max: 9}),
        (barcode, index, offset) => {
          const digits = [...barcode];
          digits[index] = String((Number(digits[index]) + offset) % 10);
          expect(parseBarcode(digits.join(''))).toEqual({
            status: 'badCheckDigit',
          });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
