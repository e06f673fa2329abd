import type {Field} from './field';
import {foldLookAlikes} from './searchText';

export const MATCH_SCORE = 4;
const LOOK_ALIKE_SCORE = 3;
const SIMILAR_SHAPE_SCORE = 0;
const MISMATCH_SCORE = -3;
const GAP_PENALTY = 3;
/** Added when a word of the field and a word of the text start together. */
const WORD_START_BONUS = 2;
/** Keeps an alignment from running into the next word for a chance match. */
const WORD_END_BONUS = 1;

/** Pairs that OCR confuses, but less often than look-alikes. */
const SIMILAR_SHAPES = new Set(
  'a4 g6 t7 z2 g9 b6 od oq oc oa ef ec eo cg rp rk hn hb mn uv vy lt lj tf'
    .split(' ')
    .flatMap(([first, second]) => [first + second, second + first]),
);

/** From `start` up to but not including `end`. */
export interface Range {
  start: number;
  end: number;
}

export interface Alignment {
  fieldRange: Range;
  textRange: Range;
  score: number;
  matchCount: number;
  errorCount: number;
}

/** Returns the best local alignment within the two ranges, or null. */
export type Aligner = (
  field: Field,
  fieldRange: Range,
  textRange: Range,
) => Alignment | null;

/** Reused by all alignments; grows to the largest one. */
let sharedMatrix = new Int16Array(0);

function getMatrix(cellCount: number): Int16Array {
  if (sharedMatrix.length < cellCount) {
    sharedMatrix = new Int16Array(cellCount * 2);
  }
  return sharedMatrix;
}

/** A profile holds the score of one field character at each text index. */
function createProfileCache(text: string, wordStarts: Uint8Array) {
  const foldedText = foldLookAlikes(text);
  const profiles = new Map<string, Int8Array>();

  const createProfile = (character: string, bonus: number) => {
    const foldedCharacter = foldLookAlikes(character);
    const profile = new Int8Array(text.length).fill(MISMATCH_SCORE);
    for (let index = 0; index < text.length; index++) {
      if (foldedText[index] === foldedCharacter) {
        profile[index] =
          (text[index] === character ? MATCH_SCORE : LOOK_ALIKE_SCORE) +
          bonus * wordStarts[index];
      } else if (SIMILAR_SHAPES.has(foldedText[index] + foldedCharacter)) {
        profile[index] = SIMILAR_SHAPE_SCORE;
      }
    }
    return profile;
  };

  return (field: Field, index: number): Int8Array => {
    const character = field.text[index];
    const bonus = field.wordStarts[index] * WORD_START_BONUS;
    const key = bonus === 0 ? character : ` ${character}`;
    let profile = profiles.get(key);
    if (profile === undefined) {
      profile = createProfile(character, bonus);
      profiles.set(key, profile);
    }
    return profile;
  };
}

/** Creates a Smith-Waterman aligner of fields against `text`. */
export function createAligner(text: string, wordStarts: Uint8Array): Aligner {
  const getProfile = createProfileCache(text, wordStarts);

  return (field, fieldRange, {start: textStart, end: textEnd}) => {
    // Row 0 and column 0 of the matrix are zero.
    const width = textEnd - textStart + 1;
    const matrix = getMatrix(width * (fieldRange.end - fieldRange.start + 1));
    matrix.fill(0, 0, width);
    let cell = width;
    let bestCell = 0;
    let bestRank = 0;
    for (let row = fieldRange.start; row < fieldRange.end; row++) {
      const profile = getProfile(field, row);
      let diagonal = 0;
      let score = 0;
      matrix[cell++] = 0;
      for (let column = textStart; column < textEnd; column++) {
        const above = matrix[cell - width];
        const substitution = diagonal + profile[column];
        score = (above > score ? above : score) - GAP_PENALTY;
        if (substitution > score) {
          score = substitution;
        }
        if (score < 0) {
          score = 0;
        } else if (score > 0 && score + WORD_END_BONUS > bestRank) {
          const rank = score + WORD_END_BONUS * wordStarts[column + 1];
          if (rank > bestRank) {
            bestRank = rank;
            bestCell = cell;
          }
        }
        matrix[cell++] = score;
        diagonal = above;
      }
    }
    if (bestRank === 0) {
      return null;
    }

    const fieldEnd = fieldRange.start + Math.floor(bestCell / width);
    const end = textStart + (bestCell % width);
    let row = fieldEnd;
    let column = end;
    let matchCount = 0;
    let stepCount = 0;
    for (cell = bestCell; matrix[cell] > 0; stepCount++) {
      const substitution = getProfile(field, row - 1)[column - 1];
      if (matrix[cell] === matrix[cell - width - 1] + substitution) {
        matchCount += substitution > 0 ? 1 : 0;
        row--;
        column--;
        cell -= width + 1;
      } else if (matrix[cell] === matrix[cell - width] - GAP_PENALTY) {
        row--;
        cell -= width;
      } else {
        column--;
        cell--;
      }
    }
    return {
      fieldRange: {start: row, end: fieldEnd},
      textRange: {start: column, end},
      score: matrix[bestCell],
      matchCount,
      errorCount: stepCount - matchCount,
    };
  };
}

export function getOverlapLength(first: Range, second: Range): number {
  return Math.max(
    0,
    Math.min(first.end, second.end) - Math.max(first.start, second.start),
  );
}
