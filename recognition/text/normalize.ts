/** Letters that NFKD does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ð: 'd',
  đ: 'd',
  þ: 'th',
  ß: 'ss',
  ł: 'l',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};

const REPLACED_LETTER_PATTERN = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);
const NON_ASCII_PATTERN = /[^ -~]/;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /['`´‘’ʼ]/g;

function normalizeUnicode(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(APOSTROPHE_PATTERN, '')
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, letter => LETTER_REPLACEMENTS[letter])
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .normalize('NFC');
}

/**
 * Lowercases `text`, folds accents, spells out `&`, strips punctuation and
 * leaves single spaces. Text that is only punctuation gives an empty string.
 */
export function normalizeText(text: string): string {
  const plainText = text.replace(APOSTROPHE_PATTERN, '').replace(/&/g, ' and ');
  // The Unicode property classes are slow on Hermes, and most names are ASCII.
  const normalizedText = NON_ASCII_PATTERN.test(plainText)
    ? normalizeUnicode(plainText)
    : plainText.toLowerCase().replace(/[^a-z0-9]+/g, ' ');
  return normalizedText.trim();
}

/** Removes the numbers that Discogs adds to tell names apart: `Sef (3)`. */
export function stripArtistSuffix(name: string): string {
  return name.replace(/ \(\d{1,3}\)(?=$|[ ,])/g, '');
}

function getFieldKey(text: string): string {
  const key = normalizeText(text).replace(/ /g, '');
  // A name that is only punctuation, such as `÷`, must stay distinct from `×`.
  return key === '' ? text.replace(/[\s_]/g, '') : key;
}

/**
 * Equal for all spellings of one artist and title. The form is
 * `_artist_title_`, without spaces, so that it holds the name's search grams.
 */
export function getNameKey(artist: string, title: string): string {
  const bareArtist = stripArtistSuffix(artist.trim()).replace(
    /^the (?=\S)|, the$/i,
    '',
  );
  return `_${getFieldKey(bareArtist)}_${getFieldKey(title)}_`;
}

/** `M 3564` and `m-3564` give `m3564`. The placeholder `none` gives ``. */
export function normalizeCatalogNo(text: string): string {
  const key = normalizeText(text).replace(/ /g, '');
  return key === 'none' ? '' : key;
}
