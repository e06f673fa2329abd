import type {
  GlobalErrorKind,
  GlobalErrorListener,
  GlobalErrors,
} from '../../services/globalErrors';

export class FakeGlobalErrors implements GlobalErrors {
  private listener: GlobalErrorListener | null = null;

  subscribe(listener: GlobalErrorListener): () => void {
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }

  async emitError(error: unknown, kind: GlobalErrorKind): Promise<void> {
    await this.listener?.(error, kind);
  }
}
