import {getGrams} from '../catalog/tokens';
import {MATCH_SCORE, type Alignment} from './align';
import {createField, getFullRange, type Field} from './field';
import {getMean, type PreparedText} from './preparedText';
import type {Name} from './name';
import {foldLookAlikes, splitScripts} from './searchText';

/** A field and its best alignment against the whole text. */
export interface FieldMatch {
  field: Field;
  alignment: Alignment | null;
  /** The alignment's score, scaled by the weight of the text that it covers. */
  weightedScore: number;
}

export interface FieldMatcher {
  matchArtist(name: Name): FieldMatch;
  matchTitle(name: Name): FieldMatch;
  matchLabel(name: Name): FieldMatch;
  matchCatalogNo(name: Name): FieldMatch;
}

/** A name can have hundreds of labels and numbers; only so many are aligned. */
const MAX_ALIGNED_VALUE_COUNT = 3;

const NO_MATCH: FieldMatch = {
  field: createField(''),
  alignment: null,
  weightedScore: 0,
};

export function isVarious(name: Name): boolean {
  return name.key.startsWith('_various_');
}

/** Finds the spelling of each field that fits `text` best, with a cache. */
export function createFieldMatcher(text: PreparedText): FieldMatcher {
  const matches = new Map<string, FieldMatch>();
  const foldedText = foldLookAlikes(text.text);

  const matchValue = (value: string): FieldMatch => {
    let match = matches.get(value);
    if (match === undefined) {
      const field = createField(value);
      const alignment = text.align(
        field,
        getFullRange(field),
        getFullRange(text),
      );
      const weightedScore = alignment
        ? alignment.score * getMean(text.weights, alignment.textRange)
        : 0;
      match = {field, alignment, weightedScore};
      matches.set(value, match);
    }
    return match;
  };

  // Of two values that align equally, the one with less left over wins.
  const getRank = ({field, weightedScore}: FieldMatch) =>
    weightedScore - field.text.length / MATCH_SCORE;

  const matchBestValue = (values: string[]): FieldMatch =>
    values.map(matchValue).sort((a, b) => getRank(b) - getRank(a))[0] ??
    NO_MATCH;

  const countSharedGrams = (value: string) =>
    getGrams(
      foldLookAlikes(value.toLowerCase().replace(/[ .,/-]/g, '')),
    ).filter(gram => foldedText.includes(gram)).length;

  const matchLikeliestValue = (values: string[]): FieldMatch =>
    matchBestValue(
      values.length <= MAX_ALIGNED_VALUE_COUNT
        ? values
        : values
            .map(value => ({
              value,
              rank: countSharedGrams(value) - value.length / 100,
            }))
            .sort((a, b) => b.rank - a.rank)
            .slice(0, MAX_ALIGNED_VALUE_COUNT)
            .map(({value}) => value),
    );

  return {
    matchArtist: name =>
      matchBestValue(
        isVarious(name)
          ? ['Various (Artists)']
          : name.artists.flatMap(splitScripts),
      ),
    matchTitle: name => matchBestValue(splitScripts(name.title)),
    matchLabel: name =>
      matchLikeliestValue(name.labels.flatMap(label => label.split(', '))),
    matchCatalogNo: name => matchLikeliestValue(name.catalogNos),
  };
}
