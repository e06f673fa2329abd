// The index holds three kinds of token for a name. All ignore spaces and fold
// look-alikes.
// - The 4-grams of its artist and title, with `_` at the edges of each field.
// - After `#`, its catalogue numbers, and both ends of the long ones.
// - After `@`, the first characters of its labels.
import {normalizeCatalogNo} from '../text/normalize';
import {foldLookAlikes, getSearchWords, splitScripts} from '../text/searchText';

export const GRAM_LENGTH = 4;
export const FIELD_EDGE = '_';

/** Shorter catalogue numbers, such as `1`, identify nothing. */
export const MIN_CATALOG_NO_LENGTH = 3;

const CATALOG_NO_END_LENGTH = 5;
const LABEL_PREFIX_LENGTH = 6;

/** Returns `text` itself when it is shorter than a gram. */
export function getGrams(text: string, length = GRAM_LENGTH): string[] {
  const grams = [text.slice(0, length)];
  for (let end = length + 1; end <= text.length; end++) {
    grams.push(text.slice(end - length, end));
  }
  return grams;
}

export function getCatalogNoToken(catalogNoKey: string): string {
  return `#${foldLookAlikes(catalogNoKey)}`;
}

/** One end of a long number survives a misread character in the other. */
export function getCatalogNoEndTokens(catalogNoKey: string): string[] {
  return catalogNoKey.length <= CATALOG_NO_END_LENGTH + 1
    ? []
    : [
        catalogNoKey.slice(0, CATALOG_NO_END_LENGTH),
        catalogNoKey.slice(-CATALOG_NO_END_LENGTH),
      ]
        .filter(end => /\d.*\d/.test(end))
        .map(getCatalogNoToken);
}

/** `searchText` starts with the label's first word. */
export function getLabelToken(searchText: string): string {
  return `@${foldLookAlikes(searchText.slice(0, LABEL_PREFIX_LENGTH))}`;
}

function getFieldTokens(field: string): string[] {
  const words = getSearchWords(field);
  if (words.length === 0) {
    return [];
  }
  const getFieldGrams = (fieldWords: string[]) =>
    getGrams(foldLookAlikes(FIELD_EDGE + fieldWords.join('') + FIELD_EDGE));
  return words[0] === 'the' && words.length > 1
    ? [...getFieldGrams(words), ...getFieldGrams(words.slice(1))]
    : getFieldGrams(words);
}

/** `fields` are the title and each spelling of the artist. */
export function getNameTokens(
  fields: readonly string[],
  catalogNos: readonly string[],
  labels: readonly string[],
): string[] {
  const fieldTokens = fields.flatMap(splitScripts).flatMap(getFieldTokens);
  const catalogNoTokens = [...new Set(catalogNos)]
    .map(normalizeCatalogNo)
    .filter(key => key.length >= MIN_CATALOG_NO_LENGTH)
    .flatMap(key => [getCatalogNoToken(key), ...getCatalogNoEndTokens(key)]);
  const labelTokens = [...new Set(labels)]
    .filter(label => !label.startsWith('Not On Label'))
    .map(label => getLabelToken(getSearchWords(label).join('')));
  return [...new Set([...fieldTokens, ...catalogNoTokens, ...labelTokens])];
}
