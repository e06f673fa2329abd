import {ApiError} from '../api/apiError';
import {readData, type Api} from '../api/client';
import type {Database, Queries} from '../database/database';
import {setValue} from '../database/keyValues';
import {CLOCK_OFFSET_KEY} from '../database/syncedRows';
import {
  findDuplicateImports,
  hasUnpushedImports,
  markImportsPushed,
  mergeDuplicateImports,
} from '../database/syncImports';
import {claimRows, getSyncCursor, setSyncCursor} from '../database/syncOwner';
import {
  dequeueChanges,
  getQueuedChanges,
  purgeDeletedRows,
  rejectChanges,
  type QueuedChange,
} from '../database/syncQueue';
import {applyRemoteChanges} from '../database/syncRemoteChanges';

/** The server's limit on one push. */
const MAX_BATCH_SIZE = 1000;
/** At three bytes a character, this is within the server's 4 MiB. */
const MAX_BATCH_JSON_LENGTH = 1_000_000;
/** A full page is about 600 kB, which a slow connection needs time for. */
const REQUEST_TIMEOUT_MS = 60_000;

interface SyncContext {
  database: Database;
  api: Api;
  /** Aborted when the session ends; nothing is sent or written after that. */
  signal: AbortSignal;
}

function writeUnlessAborted(
  {database, signal}: SyncContext,
  work: (transaction: Queries) => Promise<void>,
): Promise<void> {
  return database.write(async transaction => {
    if (signal.aborted) {
      throw new ApiError('aborted', 'sync was aborted');
    }
    await work(transaction);
  });
}

async function pullChanges(context: SyncContext): Promise<void> {
  const {database, api, signal} = context;
  let hasMore = true;
  while (hasMore) {
    const since = await getSyncCursor(database.reader);
    const page = await readData(
      api.bearer.GET('/sync/pull', {
        params: {query: {since}},
        signal,
        timeoutMs: REQUEST_TIMEOUT_MS,
      }),
    );
    const clockOffsetMs = page.serverTime - Date.now();
    await writeUnlessAborted(context, async transaction => {
      const duplicates = await findDuplicateImports(transaction, page.changes);
      await applyRemoteChanges(transaction, page.changes);
      await mergeDuplicateImports(transaction, duplicates);
      await setSyncCursor(transaction, page.syncedAt);
      await setValue(transaction, CLOCK_OFFSET_KEY, String(clockOffsetMs));
    });
    hasMore = page.hasMore;
  }
}

async function pushBatch(
  context: SyncContext,
  batch: QueuedChange[],
): Promise<void> {
  const reply = await readData(
    context.api.bearer.POST('/sync/push', {
      body: {changes: batch.map(entry => entry.change)},
      signal: context.signal,
      timeoutMs: REQUEST_TIMEOUT_MS,
    }),
  );
  const rejectedIndexes = new Set(reply.rejected.map(({index}) => index));
  const rejected = batch.filter((_, index) => rejectedIndexes.has(index));
  const accepted = batch.filter((_, index) => !rejectedIndexes.has(index));
  await writeUnlessAborted(context, async transaction => {
    await rejectChanges(transaction, rejected);
    await dequeueChanges(transaction, accepted);
    await applyRemoteChanges(transaction, reply.superseded);
    await purgeDeletedRows(transaction, accepted);
    // With no other writer since the last pull, these rows need no download.
    if (reply.previousSyncedAt === (await getSyncCursor(transaction))) {
      await setSyncCursor(transaction, reply.syncedAt);
    }
  });
}

/** Halves a batch that would exceed the body limit, until its parts fit. */
async function pushInParts(
  context: SyncContext,
  batch: QueuedChange[],
): Promise<void> {
  if (JSON.stringify(batch).length <= MAX_BATCH_JSON_LENGTH) {
    await pushBatch(context, batch);
  } else if (batch.length === 1) {
    await context.database.write(transaction =>
      rejectChanges(transaction, batch),
    );
  } else {
    const middleIndex = Math.ceil(batch.length / 2);
    await pushInParts(context, batch.slice(0, middleIndex));
    await pushInParts(context, batch.slice(middleIndex));
  }
}

async function pushChanges(context: SyncContext): Promise<void> {
  const getBatch = () =>
    getQueuedChanges(context.database.reader, MAX_BATCH_SIZE);
  let batch = await getBatch();
  while (batch.length > 0) {
    // An unconditional write would request another sync and defeat the backoff.
    if (await hasUnpushedImports(context.database.reader)) {
      await writeUnlessAborted(context, markImportsPushed);
    }
    await pushInParts(context, batch);
    batch = await getBatch();
  }
}

/** Downloads the account's changes, then uploads the phone's queue. */
export async function syncAccount(
  context: SyncContext,
  userId: string,
): Promise<'synced' | 'ownerConflict'> {
  const isOwner = await context.database.write(transaction =>
    claimRows(transaction, userId),
  );
  if (!isOwner) {
    return 'ownerConflict';
  }
  await pullChanges(context);
  await pushChanges(context);
  return 'synced';
}
