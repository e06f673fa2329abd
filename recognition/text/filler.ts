import {MATCH_SCORE, type Aligner, type Range} from './align';
import {createField, getFullRange} from './field';

/** Wording that sleeves and labels print whatever the album. */
const FILLER_FIELDS = [
  'stereo',
  'stereophonic',
  'mono',
  'high fidelity',
  'long play',
  'long playing',
  'microgroove',
  '33 1/3 rpm',
  '45 rpm',
  '180 gram',
  '2 record set',
  'limited edition',
  'remastered',
  'digital recording',
  'all rights reserved',
  'side one',
  'side two',
  'side 1',
  'side 2',
  'side a',
  'side b',
  'records',
  'recordings',
  'printed in',
  'made in',
  'printed in usa',
  'made in usa',
  'made in england',
  'made in gt britain',
  'made in germany',
  'made in holland',
  'made in france',
  'made in japan',
  'made in the eu',
].map(createField);

/** The share of a perfect alignment's score that counts as a reading. */
const MIN_FILLER_SIMILARITY = 0.7;

function sharesTrigram(phrase: string, text: string): boolean {
  for (let end = 3; end <= phrase.length; end++) {
    if (text.includes(phrase.slice(end - 3, end))) {
      return true;
    }
  }
  return false;
}

export function findFillerRanges(text: string, align: Aligner): Range[] {
  return FILLER_FIELDS.filter(field => sharesTrigram(field.text, text)).flatMap(
    field => {
      const alignment = align(field, getFullRange(field), getFullRange({text}));
      const toleratedScore = field.text.length * MIN_FILLER_SIMILARITY + 1.2;
      return alignment && alignment.score >= toleratedScore * MATCH_SCORE
        ? [alignment.textRange]
        : [];
    },
  );
}
