// The index holds two kinds of token for a name: the 4-grams of its artist and
// title, with `_` at the edges of each field, and its catalogue numbers after
// `#`. Both ignore spaces and fold look-alikes.
import {normalizeCatalogNo} from '../text/normalize';
import {foldLookAlikes, getSearchWords, splitScripts} from '../text/searchText';

export const GRAM_LENGTH = 4;
export const FIELD_EDGE = '_';

/** Shorter catalogue numbers, such as `1`, identify nothing. */
export const MIN_CATALOG_NO_LENGTH = 3;

/** Returns `text` itself when it is shorter than a gram. */
export function getGrams(text: string): string[] {
  const grams = [text.slice(0, GRAM_LENGTH)];
  for (let end = GRAM_LENGTH + 1; end <= text.length; end++) {
    grams.push(text.slice(end - GRAM_LENGTH, end));
  }
  return grams;
}

export function getCatalogNoToken(catalogNoKey: string): string {
  return `#${foldLookAlikes(catalogNoKey)}`;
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
): string[] {
  const catalogNoTokens = catalogNos
    .map(normalizeCatalogNo)
    .filter(key => key.length >= MIN_CATALOG_NO_LENGTH)
    .map(getCatalogNoToken);
  const fieldTokens = fields.flatMap(splitScripts).flatMap(getFieldTokens);
  return [...new Set([...fieldTokens, ...catalogNoTokens])];
}
