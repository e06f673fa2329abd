import {
  selectDiscogsConnection,
  selectOwnImport,
  setOwnImport,
  setServerUnreachable,
  type DiscogsConnection,
} from '../../store/discogs';
import type {AppRuntime} from '../../store/runtime';
import type {RootState} from '../../store/store';
import {requestSync, selectLastSyncedAt} from '../../store/syncStatus';
import {runWhileSignedIn} from '../accountTask';
import {observeStore} from '../observeStore';
import {startRetryingTask} from '../retryingTask';
import {applyImport} from './applyImport';
import {
  deleteImport,
  refreshStatus,
  requestImport,
  syncWantlist,
} from './connection';

const POLL_INTERVAL_MS = 1_000;
const DELAYED_POLL_INTERVAL_MS = 10_000;

function isNewConnection({wantlist, collectionImport}: DiscogsConnection) {
  return (
    wantlist.readAt === null && !wantlist.isReading && collectionImport === null
  );
}

/** Null when the server has no work in progress, or the phone none to apply. */
function selectPollIntervalMs(state: RootState): number | null {
  const connection = selectDiscogsConnection(state);
  if (connection === null || connection.isRevoked) {
    return null;
  }
  const {wantlist, collectionImport, delay} = connection;
  const isBusy =
    isNewConnection(connection) ||
    wantlist.isReading ||
    wantlist.pendingReleaseIds.length > 0 ||
    collectionImport?.isFinished === false ||
    (collectionImport !== null &&
      collectionImport.id === selectOwnImport(state)?.id);
  if (!isBusy) {
    return null;
  }
  return delay === null ? POLL_INTERVAL_MS : DELAYED_POLL_INTERVAL_MS;
}

async function finishOwnImport(
  runtime: AppRuntime,
  {collectionImport}: DiscogsConnection,
  signal: AbortSignal,
): Promise<void> {
  const ownImport = selectOwnImport(runtime.store.getState());
  if (!collectionImport?.isFinished || collectionImport.id !== ownImport?.id) {
    return;
  }
  if (ownImport.summary === null) {
    const summary = await applyImport(runtime, collectionImport, signal);
    runtime.store.dispatch(setOwnImport({id: ownImport.id, summary}));
  }
  await deleteImport(runtime, ownImport.id, signal);
}

function startAccountTask(runtime: AppRuntime): () => void {
  const {store} = runtime;
  let mirroredSyncedAt: number | null = null;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  async function advanceConnection(signal: AbortSignal): Promise<void> {
    const {connection} = await refreshStatus(runtime, signal);
    const syncedAt = selectLastSyncedAt(store.getState());
    // Before the first account sync, neither side has all the records to
    // compare, and an import would add duplicates.
    if (connection === null || connection.isRevoked || syncedAt === null) {
      return;
    }
    if (isNewConnection(connection)) {
      await requestImport(runtime, signal);
    } else if (syncedAt !== mirroredSyncedAt) {
      await syncWantlist(runtime, {isManual: false, signal});
    }
    mirroredSyncedAt = syncedAt;
    await finishOwnImport(runtime, connection, signal);
  }

  function schedulePoll(): void {
    clearTimeout(pollTimer);
    const state = store.getState();
    const intervalMs = selectPollIntervalMs(state);
    if (intervalMs !== null && selectLastSyncedAt(state) !== null) {
      pollTimer = setTimeout(task.requestRun, intervalMs);
    }
  }

  const task = startRetryingTask(store, async signal => {
    try {
      await advanceConnection(signal);
      schedulePoll();
    } catch (error) {
      clearTimeout(pollTimer);
      if (!signal.aborted) {
        store.dispatch(setServerUnreachable());
      }
      throw error;
    }
  });

  const stopFunctions = [
    task.stop,
    () => clearTimeout(pollTimer),
    observeStore(store, selectPollIntervalMs, schedulePoll),
    observeStore(store, selectLastSyncedAt, () => {
      if (selectDiscogsConnection(store.getState()) !== null) {
        task.requestRun();
      }
    }),
    observeStore(
      store,
      state => selectDiscogsConnection(state)?.wantlist.revision ?? 0,
      () => store.dispatch(requestSync()),
    ),
  ];
  return () => stopFunctions.forEach(stop => stop());
}

/**
 * After each account sync, asks the server to mirror the wantlist. Follows the
 * server's progress, pulls what Discogs changed and applies a finished import.
 */
export function startDiscogsSync(runtime: AppRuntime): () => void {
  return runWhileSignedIn(runtime.store, () => startAccountTask(runtime));
}
