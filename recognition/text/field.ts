import type {Range} from './align';
import {getSearchWords} from './searchText';

/** Longer fields are cut, which bounds the time of an alignment. */
const MAX_FIELD_LENGTH = 120;

/** An artist, title, label or catalogue number, prepared for alignment. */
export interface Field {
  /** The search words, joined without spaces. */
  text: string;
  words: string[];
  /** 1 at each index of `text` that starts a word. */
  wordStarts: Uint8Array;
  /** The part of `text` that even a shortened printing includes. */
  core: Range;
}

/** Starts a subtitle or a guest credit. */
const SUBTITLE_PATTERN = /\s[([]|:\s|\s(?:feat|featuring)\b/i;

const OPTIONAL_LAST_WORDS = new Set(
  'ep lp records recordings music productions'.split(' '),
);

export function getWordStarts(words: readonly string[]): Uint8Array {
  const wordStarts = new Uint8Array(words.join('').length + 1);
  let index = 0;
  for (const word of words) {
    wordStarts[index] = 1;
    index += word.length;
  }
  wordStarts[index] = 1;
  return wordStarts;
}

function getCore(value: string, words: string[]): Range {
  const subtitleIndex = value.search(SUBTITLE_PATTERN);
  const mainWords =
    subtitleIndex > 2 ? getSearchWords(value.slice(0, subtitleIndex)) : words;
  const lastWord = mainWords[mainWords.length - 1];
  const hasSeveralWords = mainWords.length > 1;
  const start = hasSeveralWords && mainWords[0] === 'the' ? 'the'.length : 0;
  const end = Math.min(mainWords.join('').length, MAX_FIELD_LENGTH);
  const hasOptionalEnd =
    OPTIONAL_LAST_WORDS.has(lastWord) && end - lastWord.length > start;
  return {start, end: hasOptionalEnd ? end - lastWord.length : end};
}

export function createField(value: string): Field {
  const words = getSearchWords(value);
  return {
    text: words.join('').slice(0, MAX_FIELD_LENGTH),
    words,
    wordStarts: getWordStarts(words),
    core: getCore(value, words),
  };
}

export function getFullRange({text}: {text: string}): Range {
  return {start: 0, end: text.length};
}
