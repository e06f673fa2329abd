import {selectSignedInUserId} from '../store/account';
import type {AppStore} from '../store/store';
import {observeStore} from './observeStore';

/**
 * Calls `startTask` whenever an account becomes signed in, and the function it
 * returns when that account no longer is.
 */
export function runWhileSignedIn(
  store: AppStore,
  startTask: (userId: string) => () => void,
): () => void {
  let stopTask: (() => void) | null = null;

  function switchAccount(userId: string | null): void {
    stopTask?.();
    stopTask = userId === null ? null : startTask(userId);
  }

  switchAccount(selectSignedInUserId(store.getState()));
  const stopObserving = observeStore(
    store,
    selectSignedInUserId,
    switchAccount,
  );
  return () => {
    stopObserving();
    switchAccount(null);
  };
}
