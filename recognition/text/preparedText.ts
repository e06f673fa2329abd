import {createAligner, type Aligner, type Range} from './align';
import {getWordStarts} from './field';
import {findFillerRanges} from './filler';
import {getPrintedLines, type WeightedLine} from './printedLines';
import {getSearchWords} from './searchText';
import type {TextKind, TextQuery} from './types';

/** Input past these limits is ignored, which bounds the time of a query. */
const MAX_INPUT_LENGTH = 5000;
const MAX_LINE_COUNT = 200;
const MAX_SEARCH_LENGTH = 400;

const FILLER_WEIGHT = 0.2;
const DETAIL_WEIGHT = 0.35;

/** Punctuation that divides a line into fields. */
const SEPARATOR_PATTERN = /\s[-–—/|=+*»~]\s|:\s|[•·\n]/;

export interface Word extends Range {
  text: string;
  line: WeightedLine;
}

/** A query's text as one string without spaces, with facts about each index. */
export interface PreparedText {
  kind: TextKind;
  text: string;
  words: Word[];
  /** The word at each index. */
  wordAt: Word[];
  /** 1 where a word starts, and at the end of the text. */
  wordStarts: Uint8Array;
  /** 1 where a line or separated field starts, and at the end of the text. */
  segmentStarts: Uint8Array;
  fillerMask: Uint8Array;
  /** How telling each character is: 1 for ordinary text. */
  weights: Float32Array;
  align: Aligner;
}

function getLines(query: TextQuery): WeightedLine[] {
  if ('lines' in query) {
    return getPrintedLines(query.lines.slice(0, MAX_LINE_COUNT));
  }
  const text = query.text.slice(0, MAX_INPUT_LENGTH);
  return query.kind === 'label' || query.kind === 'sleeve'
    ? getPrintedLines(text)
    : [{text, size: 1, isDetail: false}];
}

function splitWords(lines: WeightedLine[]) {
  const words: Word[] = [];
  const segmentStartIndexes: number[] = [];
  let length = 0;
  for (const line of lines) {
    for (const segment of line.text.split(SEPARATOR_PATTERN)) {
      segmentStartIndexes.push(length);
      for (const fullWord of getSearchWords(segment)) {
        const text = fullWord.slice(0, MAX_SEARCH_LENGTH - length);
        if (text !== '') {
          words.push({text, start: length, end: length + text.length, line});
          length += text.length;
        }
      }
    }
  }
  return {words, segmentStartIndexes: [...segmentStartIndexes, length]};
}

export function prepareText(query: TextQuery): PreparedText {
  const {words, segmentStartIndexes} = splitWords(getLines(query));
  const wordTexts = words.map(word => word.text);
  const text = wordTexts.join('');
  const wordStarts = getWordStarts(wordTexts);
  const align = createAligner(text, wordStarts);

  const segmentStarts = new Uint8Array(text.length + 1);
  for (const index of segmentStartIndexes) {
    segmentStarts[index] = 1;
  }
  const wordAt = new Array<Word>(text.length);
  const weights = new Float32Array(text.length);
  for (const word of words) {
    const {isDetail, size} = word.line;
    wordAt.fill(word, word.start, word.end);
    weights.fill(isDetail ? DETAIL_WEIGHT : size, word.start, word.end);
  }
  const fillerMask = new Uint8Array(text.length);
  const fillerRanges =
    query.kind === 'typed' ? [] : findFillerRanges(text, align);
  for (const {start, end} of fillerRanges) {
    fillerMask.fill(1, start, end);
    weights.fill(FILLER_WEIGHT, start, end);
  }

  return {
    kind: query.kind,
    text,
    words,
    wordAt,
    wordStarts,
    segmentStarts,
    fillerMask,
    weights,
    align,
  };
}

export function getMean(
  values: Float32Array | Uint8Array,
  {start, end}: Range,
): number {
  let sum = 0;
  for (let index = start; index < end; index++) {
    sum += values[index];
  }
  return sum / Math.max(1, end - start);
}
