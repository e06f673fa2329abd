import {
  FIELD_EDGE,
  GRAM_LENGTH,
  getCatalogNoEndTokens,
  getCatalogNoToken,
  getGrams,
  getLabelToken,
} from '../catalog/tokens';
import {getCatalogNoRuns} from './catalogNos';
import type {PreparedText} from './preparedText';
import {foldLookAlikes} from './searchText';

// Each weight is relative to that of an ordinary gram.
const MAX_CATALOG_NO_WEIGHT = 6;
const CATALOG_NO_END_WEIGHT = 2;
const LABEL_WEIGHT = 2.5;
/** A field likelier starts or ends where a line does than at any word. */
const SEGMENT_EDGE_WEIGHT = 2;

type WeightedTokens = Map<string, number>;

function addToken(tokens: WeightedTokens, token: string, weight: number) {
  tokens.set(token, Math.max(weight, tokens.get(token) ?? 0));
}

/** Returns the grams of the text, with look-alikes not yet folded. */
export function getWeightedGrams({
  text,
  words,
  weights,
  segmentStarts,
}: PreparedText): WeightedTokens {
  const grams: WeightedTokens = new Map();
  getGrams(text).forEach((gram, start) => {
    const weight = Math.min(weights[start], weights[start + gram.length - 1]);
    addToken(grams, gram, weight);
  });
  const edgeLength = GRAM_LENGTH - 1;
  for (const {text: word, start, end} of words) {
    const getEdgeWeight = (edge: number) =>
      weights[start] * (segmentStarts[edge] ? SEGMENT_EDGE_WEIGHT : 1);
    const head = text.slice(start, start + edgeLength);
    const tail = text.slice(Math.max(0, end - edgeLength), end);
    addToken(grams, FIELD_EDGE + head, getEdgeWeight(start));
    addToken(grams, tail + FIELD_EDGE, getEdgeWeight(end));
    if (word.length < edgeLength) {
      const weight = Math.max(getEdgeWeight(start), getEdgeWeight(end));
      addToken(grams, FIELD_EDGE + word + FIELD_EDGE, weight);
    }
  }
  return grams;
}

/** Returns the index tokens that the text may hold, with their weights. */
export function getWeightedTokens(text: PreparedText): WeightedTokens {
  const tokens: WeightedTokens = new Map();
  getWeightedGrams(text).forEach((weight, gram) =>
    addToken(tokens, foldLookAlikes(gram), weight),
  );
  for (const run of getCatalogNoRuns(text)) {
    const weight = Math.min(run.length - 2, MAX_CATALOG_NO_WEIGHT);
    addToken(tokens, getCatalogNoToken(run), weight);
    for (const token of getCatalogNoEndTokens(run)) {
      addToken(tokens, token, CATALOG_NO_END_WEIGHT);
    }
  }
  for (const {text: word, start} of text.words) {
    const weight = Math.min(1, text.weights[start]) * LABEL_WEIGHT;
    addToken(tokens, getLabelToken(text.text.slice(start)), weight);
    addToken(tokens, getLabelToken(word), weight);
  }
  return tokens;
}

/** Returns an FTS5 query for a name or number that is only partly typed. */
export function getPrefixQuery({kind, text}: PreparedText): string {
  if (kind !== 'typed') {
    return '""';
  }
  const head = foldLookAlikes(text.slice(0, GRAM_LENGTH - 1));
  if (text.length <= GRAM_LENGTH) {
    return `"${FIELD_EDGE}${head}"*`;
  }
  return /\d/.test(text) ? `"${getCatalogNoToken(text)}"*` : '""';
}
