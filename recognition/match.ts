/** A score at or above this is a match; below it the app asks. */
export const MATCH_THRESHOLD = 0.75;

export const MAX_CANDIDATE_COUNT = 3;

export type MatchStatus = 'matched' | 'unsure' | 'unknown';
