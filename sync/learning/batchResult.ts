export interface BatchResult {
  /** The releases that are no longer due, with or without a result. */
  learnedCount: number;
  /** Non-zero when the server postponed some of the batch. */
  retryAfterMs: number;
}
