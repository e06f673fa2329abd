export interface BatchResult {
  /** The releases that are no longer due, whether or not they gave anything. */
  learnedCount: number;
  /** Non-zero when the server postponed some of the batch. */
  retryAfterMs: number;
}
