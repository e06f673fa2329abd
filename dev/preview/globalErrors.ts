import type {GlobalErrors} from '../../services/globalErrors';

export const browserGlobalErrors: GlobalErrors = {
  subscribe(listener) {
    const controller = new AbortController();
    const options = {signal: controller.signal};
    window.addEventListener(
      'error',
      event => listener(event.error, 'uncaught'),
      options,
    );
    window.addEventListener(
      'unhandledrejection',
      event => listener(event.reason, 'unhandledRejection'),
      options,
    );
    return () => controller.abort();
  },
};
