import type {GlobalErrors} from '../services/globalErrors';

/** The longest that a fatal error waits for its listener. */
const FATAL_LISTENER_TIMEOUT_MS = 2000;

interface HermesRejectionTracking {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, rejection: unknown): void;
  }): void;
}

export const globalErrors: GlobalErrors = {
  subscribe(listener) {
    let isSubscribed = true;
    const defaultHandler = ErrorUtils.getGlobalHandler();

    ErrorUtils.setGlobalHandler((error, isFatal) => {
      // In a release build the default handler ends the process.
      void Promise.race([
        listener(error, isFatal ? 'fatal' : 'uncaught'),
        new Promise(resolve => setTimeout(resolve, FATAL_LISTENER_TIMEOUT_MS)),
      ]).finally(() => defaultHandler(error, isFatal));
    });

    // Hermes has one tracker. React Native sets it only in debug builds, to log
    // the rejection, which this one does too.
    (HermesInternal as HermesRejectionTracking).enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled(_id, rejection) {
        console.error('Unhandled promise rejection', rejection);
        if (isSubscribed) {
          void listener(rejection, 'unhandledRejection');
        }
      },
    });

    return () => {
      isSubscribed = false;
      ErrorUtils.setGlobalHandler(defaultHandler);
    };
  },
};
