import {getOverlapLength, MATCH_SCORE, type Range} from './align';
import type {FieldReading} from './explainText';
import {getFullRange} from './field';
import {getMean, type PreparedText} from './preparedText';
import {foldLookAlikes} from './searchText';

/** A volume or part number, which may be all that tells two titles apart. */
const NUMBER_PATTERN = /^(?:\d{1,4}|[ivx]{2,4}|one|two|three|four)$/;

/** Maps a count of 0 to 0, and of about 20 to 1. */
export function scaleCount(count: number): number {
  return Math.log1p(count) / 3;
}

export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function getLength({start, end}: Range): number {
  return end - start;
}

function getCoveredLength({alignments}: FieldReading, range: Range): number {
  return sumBy(alignments, ({fieldRange}) =>
    getOverlapLength(fieldRange, range),
  );
}

/** Counts the unexplained characters that adjoin `edge` within its segment. */
function countAdjoining(
  text: PreparedText,
  explainedMask: Uint8Array,
  edge: number,
  step: 1 | -1,
): number {
  const offset = step === 1 ? 0 : -1;
  let index = edge;
  while (
    !text.segmentStarts[index] &&
    !explainedMask[index + offset] &&
    !text.fillerMask[index + offset]
  ) {
    index += step;
  }
  return Math.abs(index - edge);
}

/** The features of any field. All are 0 when the text lacks the field. */
export function getPresenceFeatures(text: PreparedText, reading: FieldReading) {
  const {field, alignments} = reading;
  const [best] = alignments;
  const coreCoverage =
    getCoveredLength(reading, field.core) / Math.max(1, getLength(field.core));
  const errorCount = sumBy(alignments, alignment => alignment.errorCount);
  const startsWord = best ? text.wordStarts[best.textRange.start] : 0;
  const endsWord = best ? text.wordStarts[best.textRange.end] : 0;
  return [
    scaleCount(sumBy(alignments, ({score}) => score / MATCH_SCORE)),
    coreCoverage,
    Number(coreCoverage === 1 && errorCount === 0) * startsWord * endsWord,
    errorCount / (errorCount + (best?.matchCount ?? 1)),
    startsWord,
    endsWord,
    best ? getMean(text.weights, best.textRange) : 0,
  ];
}

/** The further features of an artist or a title. */
export function getNameFieldFeatures(
  text: PreparedText,
  reading: FieldReading,
  explainedMask: Uint8Array,
): number[] {
  const {field, alignments} = reading;
  const coreLength = getLength(field.core);
  const lengthFeatures = [
    scaleCount(coreLength),
    scaleCount(coreLength - getCoveredLength(reading, field.core)),
    scaleCount(
      field.text.length - getCoveredLength(reading, getFullRange(field)),
    ),
  ];
  if (alignments.length === 0) {
    return [...lengthFeatures, ...new Array<number>(14).fill(0)];
  }

  const inFieldOrder = [...alignments].sort(
    (a, b) => a.fieldRange.start - b.fieldRange.start,
  );
  const first = inFieldOrder[0];
  const last = inFieldOrder[inFieldOrder.length - 1];
  const {start} = first.textRange;
  const {end} = last.textRange;
  const missingBefore = Math.max(0, first.fieldRange.start - field.core.start);
  const missingAfter = Math.max(0, field.core.end - last.fieldRange.end);
  const extraBefore = countAdjoining(text, explainedMask, start, -1);
  const extraAfter = countAdjoining(text, explainedMask, end, 1);
  const readText = foldLookAlikes(
    alignments
      .map(({textRange}) => text.text.slice(textRange.start, textRange.end))
      .join(' '),
  );
  const {textRange} = alignments[0];

  return [
    ...lengthFeatures,
    scaleCount(missingBefore),
    scaleCount(extraBefore),
    scaleCount(extraAfter),
    // The text goes on with other characters than the field does.
    scaleCount(
      Math.min(missingBefore, extraBefore) + Math.min(missingAfter, extraAfter),
    ),
    // The text is cut off inside the field.
    Number(missingBefore > 0 && start <= 1),
    Number(
      last.fieldRange.end < field.text.length && end >= text.text.length - 1,
    ),
    text.segmentStarts[start] + text.segmentStarts[end],
    alignments.length - 1,
    scaleCount(sumBy(alignments, alignment => alignment.errorCount)),
    Number(
      field.words.some(
        word =>
          NUMBER_PATTERN.test(word) && !readText.includes(foldLookAlikes(word)),
      ),
    ),
    Number(extraAfter > 0 && NUMBER_PATTERN.test(text.wordAt[end].text)),
    getMean(text.fillerMask, textRange),
    Number(text.wordAt[textRange.start].line.isDetail),
    textRange.start / text.text.length,
  ];
}
