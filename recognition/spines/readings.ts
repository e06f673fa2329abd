import {normalizeText} from '../text/normalize';
import {findMaxBy, getSum} from './statistics';
import {countSharedTrigrams, getTrigrams} from './textSimilarity';

const MAX_READING_COUNT = 5;
/** A word that shares this much of its trigrams with a text is a variant of it. */
const MIN_VARIANT_OVERLAP = 0.4;

interface Word {
  text: string;
  key: string;
  /** The number of readings that contain the word. */
  voteCount: number;
}

function countVotes(readings: readonly string[]): Word[][] {
  const wordLists = readings.map(reading =>
    reading
      .split(/\s+/)
      .map(text => ({text, key: normalizeText(text), voteCount: 0})),
  );
  const keySets = wordLists.map(words => new Set(words.map(({key}) => key)));
  for (const word of wordLists.flat()) {
    word.voteCount = getSum(keySets, keys => (keys.has(word.key) ? 1 : 0));
  }
  return wordLists;
}

/** Prefers complete readings, and among them those that others confirm. */
function getSupport(words: Word[]): number {
  return getSum(words, word => word.key.length * word.voteCount);
}

/** True if the words differ in at most a third of their characters. */
function isMisreading(a: string, b: string): boolean {
  const shorterLength = Math.min(a.length, b.length);
  let prefixLength = 0;
  while (prefixLength < shorterLength && a[prefixLength] === b[prefixLength]) {
    prefixLength++;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < shorterLength &&
    a[a.length - 1 - suffixLength] === b[b.length - 1 - suffixLength]
  ) {
    suffixLength++;
  }
  return 3 * (prefixLength + suffixLength) >= 2 * Math.max(a.length, b.length);
}

function isRepresented(word: Word, words: Word[]): boolean {
  const text = words.map(({key}) => key).join('');
  const trigrams = getTrigrams(word.key);
  return (
    text.includes(word.key) ||
    words.some(({key}) => isMisreading(key, word.key)) ||
    countSharedTrigrams(trigrams, getTrigrams(text)) >
      MIN_VARIANT_OVERLAP * trigrams.size
  );
}

/**
 * Votes on the readings of one spine, word by word. It starts from the best
 * supported reading, replaces its outvoted words, and inserts the words that it
 * lacks and at least two other readings contain.
 */
export function combineReadings(readings: readonly string[]): string {
  const wordLists = countVotes(readings);
  const baseWords = findMaxBy(wordLists, getSupport) ?? [];
  const baseKeys = new Set(baseWords.map(({key}) => key));
  const alternatives = wordLists.flat().filter(({key}) => !baseKeys.has(key));
  const combined = baseWords.map(
    word =>
      findMaxBy(
        [word, ...alternatives.filter(({key}) => isMisreading(key, word.key))],
        variant => variant.voteCount,
      ) ?? word,
  );
  for (const words of wordLists) {
    let insertionIndex = 0;
    for (const word of words) {
      const index = combined.findIndex(({key}) => key === word.key);
      if (index >= 0) {
        insertionIndex = index + 1;
      } else if (word.voteCount >= 2 && !isRepresented(word, combined)) {
        combined.splice(insertionIndex++, 0, word);
      }
    }
  }
  return combined.map(({text}) => text).join(' ');
}

/** Appends `reading`. Past the limit, drops the least supported older one. */
export function addReading(
  readings: readonly string[],
  reading: string,
): string[] {
  const allReadings = [...readings, reading];
  if (allReadings.length <= MAX_READING_COUNT) {
    return allReadings;
  }
  const supports = countVotes(allReadings).slice(0, -1).map(getSupport);
  const droppedIndex = supports.indexOf(Math.min(...supports));
  return allReadings.filter((_, index) => index !== droppedIndex);
}
