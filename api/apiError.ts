interface ApiErrorDetails {
  status?: number;
  retryAfterMs?: number;
}

/**
 * `code` is the server's error code, or one of the client's own: `network`,
 * `timeout`, `aborted` and `invalidResponse`.
 */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: string;
  /** Null when no reply arrived. */
  readonly status: number | null;
  readonly retryAfterMs: number | null;

  constructor(code: string, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.code = code;
    this.status = details.status ?? null;
    this.retryAfterMs = details.retryAfterMs ?? null;
  }

  /** True when the same request may succeed later. */
  get isRetryable(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}
