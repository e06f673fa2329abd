import type {SqlConnection} from '../sql';
import {getOverlapLength, MATCH_SCORE} from './align';
import {
  explainText,
  MIN_ALIGNMENT_SCORE,
  type Explanation,
} from './explainText';
import {
  createFieldMatcher,
  type FieldMatch,
  type FieldMatcher,
} from './fieldMatcher';
import type {PreparedText} from './preparedText';
import {addPressingDetails, type Name} from './retrieveNames';
import type {TextKind} from './types';

const SHORTLIST_LENGTHS: Record<TextKind, number> = {
  typed: 20,
  spine: 10,
  label: 14,
  sleeve: 14,
};

const CATALOG_NO_HIT_SCORE = 8 * MATCH_SCORE;

/** Discounts an alignment that covers little of its field. */
function getFieldScore({field, alignment, weightedScore}: FieldMatch): number {
  if (alignment === null) {
    return 0;
  }
  const {start, end} = field.core;
  const coverage =
    getOverlapLength(alignment.fieldRange, field.core) /
    Math.max(1, end - start);
  const isChance = alignment.score < MIN_ALIGNMENT_SCORE && coverage < 1;
  return isChance ? 0 : (weightedScore * (2 + coverage)) / 3;
}

/** A cheap estimate of how much of the text `name` accounts for. */
function estimateScore(matcher: FieldMatcher, name: Name): number {
  const artist = matcher.matchArtist(name);
  const title = matcher.matchTitle(name);
  const scores = [getFieldScore(artist), getFieldScore(title)];
  const overlapLength =
    artist.alignment && title.alignment
      ? getOverlapLength(artist.alignment.textRange, title.alignment.textRange)
      : 0;
  return (
    Math.max(...scores, scores[0] + scores[1] - overlapLength * MATCH_SCORE) +
    (name.hasCatalogNoHit ? CATALOG_NO_HIT_SCORE : 0)
  );
}

/** Keeps the likeliest of `names`, and aligns all their fields with `text`. */
export async function explainShortlist(
  connection: SqlConnection,
  text: PreparedText,
  names: readonly Name[],
): Promise<Explanation[]> {
  const matcher = createFieldMatcher(text);
  const shortlist = names
    .map(name => ({name, score: estimateScore(matcher, name)}))
    .sort((first, second) => second.score - first.score)
    .slice(0, SHORTLIST_LENGTHS[text.kind])
    .map(({name}) => name);
  const detailedNames = await addPressingDetails(connection, shortlist);
  return detailedNames.map(name => explainText(text, matcher, name));
}
