import {
  getOverlapLength,
  MATCH_SCORE,
  type Alignment,
  type Range,
} from './align';
import {getFullRange, type Field} from './field';
import type {FieldMatch, FieldMatcher} from './fieldMatcher';
import type {PreparedText} from './preparedText';
import type {Name} from './name';

/** Shorter alignments occur by chance. */
export const MIN_ALIGNMENT_SCORE = 3 * MATCH_SCORE + 2;
const MIN_REMAINDER_SCORE = 4 * MATCH_SCORE + 2;
const MIN_REMAINDER_LENGTH = 4;

/** The parts of the text that one field accounts for, the best first. */
export interface FieldReading {
  field: Field;
  alignments: Alignment[];
}

/** How one name accounts for the text. No two alignments share a character. */
export interface Explanation {
  name: Name;
  artist: FieldReading;
  title: FieldReading;
  catalogNo: FieldReading;
  label: FieldReading;
  /** 1 at each index of the text that an alignment covers. */
  explainedMask: Uint8Array;
}

/** A part of a field that is still to be found in the text. */
interface Piece {
  reading: FieldReading;
  fieldRange: Range;
  alignment: Alignment | null;
  /** Whether the parts left over by an alignment are searched for too. */
  isDivisible: boolean;
}

function subtractRange(range: Range, removed: Range): Range[] {
  return [
    {start: range.start, end: Math.min(range.end, removed.start)},
    {start: Math.max(range.start, removed.end), end: range.end},
  ].filter(({start, end}) => end > start);
}

function getScore(alignment: Alignment | null): number {
  return alignment?.score ?? 0;
}

function isSignificant(
  text: PreparedText,
  {field, alignments}: FieldReading,
  {score, matchCount, fieldRange, textRange}: Alignment,
): boolean {
  if (alignments.length > 0) {
    return score >= MIN_REMAINDER_SCORE;
  }
  // A short alignment must be most of a short field, or a word being typed.
  const coreLength = field.core.end - field.core.start;
  const startsTogether =
    fieldRange.start <= field.core.start &&
    text.wordStarts[textRange.start] === 1;
  const isWholeWord =
    text.wordStarts[textRange.end] === 1 &&
    (fieldRange.end >= field.core.end || textRange.end === text.text.length);
  return (
    score >= MIN_ALIGNMENT_SCORE ||
    (startsTogether && isWholeWord) ||
    (score > 2 * MATCH_SCORE && matchCount >= 0.6 * coreLength)
  );
}

function createPiece(match: FieldMatch, isDivisible: boolean): Piece {
  return {
    reading: {field: match.field, alignments: []},
    fieldRange: getFullRange(match.field),
    alignment: match.alignment,
    isDivisible,
  };
}

/**
 * Assigns the text to a name's fields greedily: the best alignment claims its
 * characters, and the other fields are aligned against what is left. A divided
 * field can match out of order, or with words missing.
 */
export function explainText(
  text: PreparedText,
  matcher: FieldMatcher,
  name: Name,
): Explanation {
  const pieces = [
    createPiece(matcher.matchArtist(name), true),
    createPiece(matcher.matchTitle(name), true),
    createPiece(matcher.matchCatalogNo(name), false),
    createPiece(matcher.matchLabel(name), false),
  ];
  const [artist, title, catalogNo, label] = pieces.map(piece => piece.reading);
  const explainedMask = new Uint8Array(text.text.length);
  let freeRanges = [getFullRange(text)];

  const alignPiece = ({reading, fieldRange}: Omit<Piece, 'alignment'>) =>
    freeRanges
      .map(range => text.align(reading.field, fieldRange, range))
      .sort((a, b) => getScore(b) - getScore(a))[0] ?? null;

  while (pieces.length > 0) {
    pieces.sort((a, b) => getScore(b.alignment) - getScore(a.alignment));
    const [piece] = pieces.splice(0, 1);
    const {alignment, reading} = piece;
    if (alignment === null || !isSignificant(text, reading, alignment)) {
      continue;
    }
    const {textRange} = alignment;
    reading.alignments.push(alignment);
    explainedMask.fill(1, textRange.start, textRange.end);
    freeRanges = freeRanges.flatMap(range => subtractRange(range, textRange));
    for (const other of pieces) {
      if (
        other.alignment !== null &&
        (getOverlapLength(other.alignment.textRange, textRange) > 0 ||
          !isSignificant(text, other.reading, other.alignment))
      ) {
        other.alignment = alignPiece(other);
      }
    }
    const remainders = piece.isDivisible
      ? subtractRange(piece.fieldRange, alignment.fieldRange)
      : [];
    for (const fieldRange of remainders) {
      if (fieldRange.end - fieldRange.start >= MIN_REMAINDER_LENGTH) {
        const remainder = {...piece, fieldRange};
        pieces.push({...remainder, alignment: alignPiece(remainder)});
      }
    }
  }
  return {name, artist, title, catalogNo, label, explainedMask};
}
