import fc from 'fast-check';
import {
  getNameKey,
  normalizeCatalogNo,
  normalizeText,
  stripArtistSuffix,
} from './normalize';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 500};
const anyText = fc.oneof(fc.string(), fc.string({unit: 'grapheme'}));

describe('normalizeText', () => {
  it.each([
    ['  KIND  OF\nBLUE! ', 'kind of blue'],
    ['Björk', 'bjork'],
    ['Vør, Heiðrik', 'vor heidrik'],
    ['Simon & Garfunkel', 'simon and garfunkel'],
    ['What’s Going On', 'whats going on'],
    ['Этажи = Etazhi', 'этажи etazhi'],
    ['ﾌﾟﾗｸﾞ', 'プラグ'],
    [':)', ''],
  ])('turns %j into %j', (text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(anyText, text => {
        expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('leaves only letters, digits, marks and single inner spaces', () => {
    fc.assert(
      fc.property(anyText, text => {
        expect(normalizeText(text)).toMatch(
          /^(?:[\p{L}\p{N}\p{M}]+(?: [\p{L}\p{N}\p{M}]+)*)?$/u,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives composed and decomposed text the same result', () => {
    fc.assert(
      fc.property(anyText, text => {
        expect(normalizeText(text.normalize('NFD'))).toBe(normalizeText(text));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('treats ASCII the same beside a non-ASCII character', () => {
    fc.assert(
      fc.property(fc.string(), text => {
        expect(normalizeText(`${text} •`)).toBe(normalizeText(text));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('stripArtistSuffix', () => {
  it.each([
    ['Sef (3)', 'Sef'],
    ['Sef (3), Nirvana (2) & Can', 'Sef, Nirvana & Can'],
    ['Sunn O)))', 'Sunn O)))'],
    ['Live Band (1969)', 'Live Band (1969)'],
  ])('turns %j into %j', (name, expectedName) => {
    expect(stripArtistSuffix(name)).toBe(expectedName);
  });
});

describe('getNameKey', () => {
  it.each([
    ['The Beatles', 'Beatles, The'],
    ['AC/DC', 'acdc'],
    ['Nirvana (2)', 'Nirvana'],
  ])('equates the artists %j and %j', (first, second) => {
    expect(getNameKey(first, 'Live')).toBe(getNameKey(second, 'Live'));
  });

  it('keeps titles of punctuation apart', () => {
    expect(getNameKey('Ed Sheeran', '÷')).not.toBe(
      getNameKey('Ed Sheeran', '×'),
    );
  });

  it('keeps the artist apart from the title', () => {
    expect(getNameKey('Can', 'Do')).not.toBe(getNameKey('Ca', 'Ndo'));
  });
});

describe('normalizeCatalogNo', () => {
  it.each(['M 3564', 'm-3564', 'M3564'])('reads %j as m3564', text => {
    expect(normalizeCatalogNo(text)).toBe('m3564');
  });

  it('reads the placeholder "none" as empty', () => {
    expect(normalizeCatalogNo('None')).toBe('');
  });
});
