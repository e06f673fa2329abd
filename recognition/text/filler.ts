import {getGrams} from '../catalog/tokens';
import {MATCH_SCORE, type Aligner, type Range} from './align';
import {createField, getFullRange, type Field} from './field';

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

/** A reading needs this share of the phrase, and about one character more. */
function getMinScore({text}: Field): number {
  return (0.7 * text.length + 1.2) * MATCH_SCORE;
}

export function findFillerRanges(text: string, align: Aligner): Range[] {
  const likelyFields = FILLER_FIELDS.filter(field =>
    getGrams(field.text, 3).some(trigram => text.includes(trigram)),
  );
  return likelyFields.flatMap(field => {
    const alignment = align(field, getFullRange(field), getFullRange({text}));
    return alignment !== null && alignment.score >= getMinScore(field)
      ? [alignment.textRange]
      : [];
  });
}
