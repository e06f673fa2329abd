import type {UnknownAction} from '@reduxjs/toolkit';
import {countPendingChanges} from '../database/syncQueue';
import {SYNCED_TABLES} from '../database/syncedTables';
import {expireSession} from '../store/account';
import type {AppRuntime} from '../store/runtime';
import {
  completeSync,
  resetSyncStatus,
  selectSyncRequestCount,
  setSyncPhase,
} from '../store/syncStatus';
import {runWhileSignedIn} from './accountTask';
import {observeStore} from './observeStore';
import {startRetryingTask} from './retryingTask';
import {syncAccount} from './syncEngine';

/** Writes that follow each other this closely share one sync. */
const WRITE_DELAY_MS = 1_000;

function startAccountSync(
  {database, api, store}: AppRuntime,
  userId: string,
): () => void {
  const task = startRetryingTask(store, async signal => {
    const dispatchUnlessAborted = (action: UnknownAction) => {
      if (!signal.aborted) {
        store.dispatch(action);
      }
    };
    try {
      dispatchUnlessAborted(setSyncPhase('syncing'));
      const result = await syncAccount({database, api, signal}, userId);
      dispatchUnlessAborted(
        result === 'synced' ? completeSync(Date.now()) : setSyncPhase(result),
      );
    } catch (error) {
      dispatchUnlessAborted(setSyncPhase('failed'));
      throw error;
    }
  });

  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  const stopObservingWrites = database.subscribe(
    Object.values(SYNCED_TABLES),
    () => {
      writeTimer ??= setTimeout(async () => {
        writeTimer = undefined;
        // A pull's own writes queue nothing.
        if ((await countPendingChanges(database.reader)) > 0) {
          task.requestRun();
        }
      }, WRITE_DELAY_MS);
    },
  );
  const stopObservingRequests = observeStore(
    store,
    selectSyncRequestCount,
    task.requestRun,
  );

  return () => {
    task.stop();
    clearTimeout(writeTimer);
    stopObservingWrites();
    stopObservingRequests();
    store.dispatch(resetSyncStatus());
  };
}

/** Keeps the phone and the signed-in account in sync. */
export function startSync(runtime: AppRuntime): () => void {
  const {api, store} = runtime;
  const stopAccountSync = runWhileSignedIn(store, userId =>
    startAccountSync(runtime, userId),
  );
  const stopObservingSession = api.onSessionExpired(() =>
    store.dispatch(expireSession()),
  );

  return () => {
    stopObservingSession();
    stopAccountSync();
  };
}
