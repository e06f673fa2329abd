export type GlobalErrorKind = 'fatal' | 'uncaught' | 'unhandledRejection';

/** A fatal error ends the process only after the returned promise settles. */
export type GlobalErrorListener = (
  error: unknown,
  kind: GlobalErrorKind,
) => Promise<void>;

/** JavaScript errors that no `catch` and no error boundary handled. */
export interface GlobalErrors {
  subscribe(listener: GlobalErrorListener): () => void;
}
