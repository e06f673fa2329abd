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
import {addPressingDetails, type Name} from './name';
import type {TextKind} from './types';

const SHORTLIST_LENGTHS: Record<TextKind, number> = {
  typed: 20,
  spine: 12,
  label: 14,
  sleeve: 14,
};

/** Added for each end of a whole field that meets a word or segment boundary. */
const BOUNDARY_BONUS = MATCH_SCORE;

/** Favours an alignment that covers its whole field, as whole words. */
function getFieldScore(
  text: PreparedText,
  {field, alignment, weightedScore}: FieldMatch,
): number {
  if (alignment === null) {
    return 0;
  }
  const coverage =
    getOverlapLength(alignment.fieldRange, field.core) /
    Math.max(1, field.core.end - field.core.start);
  if (coverage < 1) {
    const isChance = alignment.score < MIN_ALIGNMENT_SCORE;
    return isChance ? 0 : (weightedScore * (1 + coverage)) / 2;
  }
  const {start, end} = alignment.textRange;
  const boundaryCount =
    text.wordStarts[start] *
    text.wordStarts[end] *
    (2 + text.segmentStarts[start] + text.segmentStarts[end]);
  return weightedScore + boundaryCount * BOUNDARY_BONUS * text.weights[start];
}

/** A cheap estimate of how much of the text `name` accounts for. */
function estimateScore(text: PreparedText, matcher: FieldMatcher, name: Name) {
  const artist = matcher.matchArtist(name);
  const title = matcher.matchTitle(name);
  const [low, high] = [artist, title]
    .map(match => getFieldScore(text, match))
    .sort((first, second) => first - second);
  const overlapLength =
    artist.alignment && title.alignment
      ? getOverlapLength(artist.alignment.textRange, title.alignment.textRange)
      : 0;
  // Where both fields claim the same text, as in a self-titled album, the
  // weaker one still counts for a little.
  return (
    high +
    Math.max(low / 4, low - overlapLength * MATCH_SCORE * 1.5) +
    name.pressingHitLength * MATCH_SCORE * 1.25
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
    .map(name => ({name, score: estimateScore(text, matcher, name)}))
    .sort((first, second) => second.score - first.score)
    .slice(0, SHORTLIST_LENGTHS[text.kind])
    .map(({name}) => name);
  const detailedNames = await addPressingDetails(connection, shortlist);
  return detailedNames.map(name => explainText(text, matcher, name));
}
