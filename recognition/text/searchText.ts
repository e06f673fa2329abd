import {normalizeText} from './normalize';

const LOOK_ALIKES: Record<string, string> = {
  0: 'o',
  1: 'l',
  i: 'l',
  5: 's',
  8: 'b',
};

/** Gives characters that OCR often confuses one spelling. */
export function foldLookAlikes(text: string): string {
  return text.replace(/[01i58]/g, character => LOOK_ALIKES[character]);
}

/**
 * Returns the normalized words, without `&` and `and`, which print often
 * omits. A lone `and` stays, since it may start a typed name.
 */
export function getSearchWords(text: string): string[] {
  const words = normalizeText(text.replace(/&/g, ' ')).split(' ');
  return words.filter(
    word => word !== '' && (word !== 'and' || words.length === 1),
  );
}

/** Splits a field that holds two scripts: `Этажи = Etazhi`. */
export function splitScripts(field: string): string[] {
  return field.split(' = ');
}
