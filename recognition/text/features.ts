import {MATCH_SCORE} from './align';
import type {Explanation, FieldReading} from './explainText';
import {
  getNameFieldFeatures,
  getPresenceFeatures,
  scaleCount,
  sumBy,
} from './fieldFeatures';
import {isVarious} from './fieldMatcher';
import {getMean, type PreparedText} from './preparedText';

const MIN_CONVINCING_SCORE = 5 * MATCH_SCORE;

/** Words that make another record of a title: `Heartbeat City Live`. */
const VARIANT_WORD_PATTERN =
  /^(?:live|(?:re)?mix(?:e[sd])?|dubs?|demos|instrumentals?|acoustic|sessions?|vol(?:ume)?|part|pt|i[il]{1,2}|two)$/;

/** Marks the text that is, in full, one of the `readings`. */
function getRecognizedMask(text: PreparedText, readings: FieldReading[]) {
  const mask = new Uint8Array(text.text.length);
  for (const {field, alignments} of readings) {
    const [best] = alignments;
    if (
      best?.score >= MIN_CONVINCING_SCORE &&
      best.matchCount >= 0.8 * (field.core.end - field.core.start)
    ) {
      mask.fill(1, best.textRange.start, best.textRange.end);
    }
  }
  return mask;
}

/** What is known of the text whichever name is being scored. */
function describeText(text: PreparedText, explanations: Explanation[]) {
  const numberMask = new Uint8Array(text.text.length);
  for (const word of text.words) {
    const digitCount = word.text.replace(/\D/g, '').length;
    if (digitCount >= Math.min(3, word.text.length / 2)) {
      numberMask.fill(1, word.start, word.end);
    }
  }
  const getMask = (fieldName: 'artist' | 'title' | 'catalogNo' | 'label') =>
    getRecognizedMask(
      text,
      explanations.map(explanation => explanation[fieldName]),
    );
  return {
    variantWords: text.words.filter(
      word => VARIANT_WORD_PATTERN.test(word.text) && !word.line.isDetail,
    ),
    numberMask,
    artistMask: getMask('artist'),
    titleMask: getMask('title'),
    catalogNoMask: getMask('catalogNo'),
    labelMask: getMask('label'),
  };
}

/** Measures the text that a name leaves unexplained, and who explains it. */
function getUnexplainedFeatures(
  text: PreparedText,
  masks: ReturnType<typeof describeText>,
  explainedMask: Uint8Array,
): number[] {
  const counts = {
    letter: 0,
    number: 0,
    large: 0,
    rivalArtist: 0,
    rivalTitle: 0,
    rivalCatalogNo: 0,
    rivalLabel: 0,
  };
  let runLength = 0;
  let longestRunLength = 0;
  for (let index = 0; index < explainedMask.length; index++) {
    if (explainedMask[index] || text.fillerMask[index]) {
      runLength = 0;
      continue;
    }
    const weight = text.weights[index];
    if (masks.numberMask[index]) {
      counts.number += weight;
      runLength = 0;
    } else {
      counts.letter += weight;
      runLength = (text.segmentStarts[index] ? 0 : runLength) + weight;
      longestRunLength = Math.max(longestRunLength, runLength);
    }
    counts.large += Math.max(0, weight - 1.2);
    counts.rivalArtist += weight * masks.artistMask[index];
    counts.rivalTitle += weight * masks.titleMask[index];
    counts.rivalCatalogNo += masks.catalogNoMask[index];
    counts.rivalLabel += weight * masks.labelMask[index];
  }
  return [
    ...Object.values(counts).map(scaleCount),
    scaleCount(longestRunLength),
    Number(
      masks.variantWords.some(
        word =>
          getMean(explainedMask, word) < 0.6 && !text.fillerMask[word.start],
      ),
    ),
    (counts.letter + counts.number) / text.text.length,
  ];
}

/** Counts the characters between the artist and the title in the text. */
function getGapLength({artist, title}: Explanation): number {
  const gaps = artist.alignments.flatMap(({textRange: first}) =>
    title.alignments.map(({textRange: second}) =>
      Math.max(first.start - second.end, second.start - first.end),
    ),
  );
  return gaps.length === 0 ? 0 : Math.min(...gaps);
}

function getCoreText({field}: FieldReading): string {
  return field.text.slice(field.core.start, field.core.end);
}

/** About how many characters the name explains, each by its weight. */
function getExplainedLength(text: PreparedText, explanation: Explanation) {
  const {artist, title, catalogNo, label} = explanation;
  return sumBy(
    [artist, title, catalogNo, label].flatMap(reading => reading.alignments),
    ({score, textRange}) =>
      (score / MATCH_SCORE) * Math.min(1, getMean(text.weights, textRange)),
  );
}

/** Measures a catalogue number that the text holds whole, as whole words. */
function getExactLength(text: PreparedText, {field, alignments}: FieldReading) {
  const isExact = alignments.some(
    ({matchCount, textRange}) =>
      matchCount === field.text.length &&
      text.wordStarts[textRange.start] &&
      text.wordStarts[textRange.end],
  );
  return isExact ? field.text.length : 0;
}

/**
 * Returns the model's input for each explanation. After changing a feature,
 * refit the weights with `npm run text-model:fit`.
 */
export function getFeatures(
  text: PreparedText,
  explanations: Explanation[],
): number[][] {
  const masks = describeText(text, explanations);
  const explainedLengths = explanations.map(explanation =>
    getExplainedLength(text, explanation),
  );
  const maxExplainedLength = Math.max(...explainedLengths);

  return explanations.map((explanation, index) => {
    const {name, catalogNo, label, explainedMask} = explanation;
    let {artist, title} = explanation;
    // A self-titled album often prints its name once, which serves as both.
    const isSelfTitled = getCoreText(artist) === getCoreText(title);
    const isNamedOnce =
      isSelfTitled && artist.alignments.length * title.alignments.length === 0;
    if (isNamedOnce) {
      artist = title = artist.alignments.length > 0 ? artist : title;
    }
    return [
      ...getPresenceFeatures(text, artist),
      ...getPresenceFeatures(text, title),
      ...getPresenceFeatures(text, catalogNo),
      ...getPresenceFeatures(text, label),
      ...getNameFieldFeatures(text, artist, explainedMask),
      ...getNameFieldFeatures(text, title, explainedMask),
      ...getUnexplainedFeatures(text, masks, explainedMask),
      scaleCount(explainedLengths[index]),
      scaleCount(maxExplainedLength - explainedLengths[index]),
      scaleCount(getExactLength(text, catalogNo)),
      scaleCount(getGapLength(explanation)),
      scaleCount(text.text.length),
      scaleCount(Math.max(0, name.releaseCount - 1)),
      Number(name.catalogNos.length > 0),
      Number(isVarious(name)),
      Number(isSelfTitled),
      Number(isNamedOnce),
      Number(title.field.text.includes(getCoreText(artist))),
      Number(title.field.text === 'untitled'),
      Number(text.kind === 'sleeve'),
    ];
  });
}
