import {HttpError} from '../errors';

/** After `unavailable`, a write may or may not have taken effect. */
type ProviderFailure =
  'rateLimited' | 'unauthorized' | 'notFound' | 'refused' | 'unavailable';

export class ProviderError extends Error {
  override name = 'ProviderError';

  constructor(
    readonly failure: ProviderFailure,
    message: string,
    /** Non-zero only for `rateLimited`. */
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

export function isProviderError(
  error: unknown,
  ...failures: ProviderFailure[]
): error is ProviderError {
  return (
    error instanceof ProviderError &&
    (failures.length === 0 || failures.includes(error.failure))
  );
}

/** Returns the reply for a ProviderError, and any other error unchanged. */
export function translateProviderError(error: unknown): unknown {
  if (isProviderError(error, 'rateLimited')) {
    return new HttpError(
      429,
      'providerBusy',
      error.message,
      error.retryAfterMs,
    );
  }
  return isProviderError(error)
    ? new HttpError(502, 'providerUnavailable', error.message)
    : error;
}
