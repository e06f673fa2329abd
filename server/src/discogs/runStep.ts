import {and, eq, lte} from 'drizzle-orm';
import {HOUR_MS} from '../durations';
import {isProviderError, type ProviderError} from '../providers/providerError';
import {
  findConnection,
  getDiscogsUser,
  markRevoked,
  updateConnection,
  type DiscogsContext,
} from './connections';
import {getListReads, readNextPage} from './listReads';
import {discogsConnections, type Connection} from './schema';
import {getWantlistQueue, sendWantChanges} from './wantlistQueue';

// Longer than any step: ten requests that each take their full timeout.
const LEASE_MS = 90_000;
const LEASE_RETRY_DELAY_MS = 1_000;
const FIRST_BACKOFF_MS = 5_000;
const MAX_BACKOFF_MS = HOUR_MS;

async function acquireLease({database}: DiscogsContext, accountId: string) {
  const now = Date.now();
  const connections = await database
    .update(discogsConnections)
    .set({leasedUntil: now + LEASE_MS})
    .where(
      and(
        eq(discogsConnections.accountId, accountId),
        lte(discogsConnections.leasedUntil, now),
      ),
    )
    .returning();
  return connections.at(0);
}

/** Resolves to the most urgent piece of work, or to null when there is none. */
async function findWork(context: DiscogsContext, connection: Connection) {
  if (connection.isRevoked) {
    return null;
  }
  const {accountId} = connection;
  // Adding a want that Discogs already has may overwrite its notes, so no
  // change is sent before the first read.
  if (connection.wantlistReadAt !== null) {
    const {changes} = await getWantlistQueue(context.database, accountId);
    if (changes.length > 0) {
      return () => sendWantChanges(context, connection, changes);
    }
  }
  const {wantlist, collection} = await getListReads(
    context.database,
    accountId,
  );
  const read = [wantlist, collection].find(
    candidate => candidate?.finishedAt === null,
  );
  const user = getDiscogsUser(context.secrets, connection);
  return read ? () => readNextPage(context, user, read) : null;
}

/** Resolves to the delay before the next step. */
async function recordFailure(
  {database}: DiscogsContext,
  connection: Connection,
  error: ProviderError,
): Promise<number> {
  const {accountId, failureCount} = connection;
  switch (error.failure) {
    // A list that is not found means that the username has changed.
    case 'notFound':
    case 'unauthorized':
      await markRevoked(database, connection);
      return 0;
    case 'rateLimited':
      await updateConnection(database, accountId, {delay: 'rateLimited'});
      return error.retryAfterMs;
    default:
      await updateConnection(database, accountId, {
        delay: 'unavailable',
        failureCount: failureCount + 1,
      });
      return Math.min(FIRST_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  }
}

/** Resolves to the delay before the next step, or to null when none is due. */
async function runWork(context: DiscogsContext, connection: Connection) {
  const {database, jobQueue} = context;
  const work = await findWork(context, connection);
  if (work !== null) {
    // If this process dies, that job resumes the work once the lease ends.
    await jobQueue.enqueue(connection.accountId, LEASE_MS);
    try {
      await work();
    } catch (error) {
      if (isProviderError(error)) {
        return recordFailure(context, connection, error);
      }
      throw error;
    }
  }
  await updateConnection(database, connection.accountId, {
    delay: null,
    failureCount: 0,
  });
  return work === null ? null : 0;
}

/**
 * The job of one account: a few wantlist changes or one page, then the next
 * job. Short steps let accounts take turns at the shared rate limit.
 */
export async function runStep(
  context: DiscogsContext,
  accountId: string,
): Promise<void> {
  const {database, jobQueue} = context;
  const connection = await acquireLease(context, accountId);
  if (connection === undefined) {
    if ((await findConnection(database, accountId)) !== undefined) {
      await jobQueue.enqueue(accountId, LEASE_RETRY_DELAY_MS);
    }
    return;
  }
  const delayMs = await runWork(context, connection).finally(() =>
    updateConnection(database, accountId, {leasedUntil: 0}),
  );
  if (delayMs !== null) {
    await jobQueue.enqueue(accountId, delayMs);
  }
}
