import {and, eq, ne} from 'drizzle-orm';
import {
  runInTransaction,
  type Database,
  type Queries,
} from '../database/database';
import {MINUTE_MS} from '../durations';
import {HttpError} from '../errors';
import type {JobQueue} from '../jobs/jobQueue';
import type {Secrets} from '../secrets';
import type {DiscogsClient, DiscogsUser} from './discogsClient';
import {discogsConnections, type Connection} from './schema';

export interface DiscogsContext {
  database: Database;
  secrets: Secrets;
  discogs: DiscogsClient;
  /** Keyed by account id. */
  jobQueue: JobQueue;
}

/** An upper bound on how long Discogs takes to show a write in its reads. */
export const READ_LAG_MS = 2 * MINUTE_MS;

export async function findConnection(
  queries: Queries,
  accountId: string,
): Promise<Connection | undefined> {
  return (
    await queries
      .select()
      .from(discogsConnections)
      .where(eq(discogsConnections.accountId, accountId))
  ).at(0);
}

export function createRevokedError(): HttpError {
  return new HttpError(409, 'discogsRevoked', 'Discogs refused the token');
}

/** Throws 409 unless the account has a usable connection. */
export async function requireConnection(
  queries: Queries,
  accountId: string,
): Promise<Connection> {
  const connection = await findConnection(queries, accountId);
  if (connection === undefined) {
    throw new HttpError(
      409,
      'discogsNotConnected',
      'the account has no Discogs connection',
    );
  }
  if (connection.isRevoked) {
    throw createRevokedError();
  }
  return connection;
}

export async function updateConnection(
  queries: Queries,
  accountId: string,
  changes: Partial<Connection>,
): Promise<void> {
  await queries
    .update(discogsConnections)
    .set(changes)
    .where(eq(discogsConnections.accountId, accountId));
}

/** Has no effect if the user has reconnected since `connection` was read. */
export async function markRevoked(
  queries: Queries,
  connection: Connection,
): Promise<void> {
  await queries
    .update(discogsConnections)
    .set({isRevoked: true})
    .where(
      and(
        eq(discogsConnections.accountId, connection.accountId),
        eq(discogsConnections.encryptedToken, connection.encryptedToken),
      ),
    );
}

/** Reconnecting as the same Discogs user resumes the queue and the import. */
export async function saveConnection(
  {database, secrets, jobQueue}: DiscogsContext,
  accountId: string,
  user: DiscogsUser & {id: number},
): Promise<void> {
  const values = {
    discogsUserId: user.id,
    username: user.username,
    encryptedToken: secrets.encrypt(user.tokens.token),
    encryptedTokenSecret: secrets.encrypt(user.tokens.secret),
    isRevoked: false,
  };
  await runInTransaction(database, async transaction => {
    await transaction
      .delete(discogsConnections)
      .where(
        and(
          eq(discogsConnections.accountId, accountId),
          ne(discogsConnections.discogsUserId, user.id),
        ),
      );
    await transaction
      .insert(discogsConnections)
      .values({accountId, ...values})
      .onConflictDoUpdate({target: discogsConnections.accountId, set: values});
  });
  await jobQueue.enqueue(accountId);
}

export async function deleteConnection(
  queries: Queries,
  accountId: string,
): Promise<void> {
  await queries
    .delete(discogsConnections)
    .where(eq(discogsConnections.accountId, accountId));
}

export function getDiscogsUser(
  secrets: Secrets,
  connection: Connection,
): DiscogsUser {
  return {
    username: connection.username,
    tokens: {
      token: secrets.decrypt(connection.encryptedToken),
      secret: secrets.decrypt(connection.encryptedTokenSecret),
    },
  };
}
