import {and, eq, gt, lte} from 'drizzle-orm';
import {HttpError} from '../errors';
import {isProviderError} from '../providers/providerError';
import type {Priority} from '../providers/rateLimiter';
import {getDiscogsUser, READ_LAG_MS, type DiscogsContext} from './connections';
import {discogsCollectionAdds as adds, type Connection} from './schema';

/** `checking`: an add was sent, and Discogs has neither confirmed nor shown it. */
export const COLLECTION_STATES = ['present', 'absent', 'checking'] as const;

type CollectionState = (typeof COLLECTION_STATES)[number];

function matchAdd({accountId}: Connection, releaseId: number) {
  return and(eq(adds.accountId, accountId), eq(adds.releaseId, releaseId));
}

export async function getCollectionState(
  {database, secrets, discogs}: DiscogsContext,
  connection: Connection,
  releaseId: number,
  priority: Priority,
): Promise<CollectionState> {
  const [recentAdd] = await database
    .select()
    .from(adds)
    .where(
      and(
        matchAdd(connection, releaseId),
        gt(adds.sentAt, Date.now() - READ_LAG_MS),
      ),
    );
  if (recentAdd?.isAcknowledged) {
    return 'present';
  }
  const user = getDiscogsUser(secrets, connection);
  if ((await discogs.countCopies(user, releaseId, priority)) > 0) {
    return 'present';
  }
  return recentAdd === undefined ? 'absent' : 'checking';
}

/** Sends at most one add, and only if Discogs shows no copy and none is due. */
export async function addToCollection(
  context: DiscogsContext,
  connection: Connection,
  releaseId: number,
): Promise<CollectionState> {
  const {database, secrets, discogs} = context;
  const state = await getCollectionState(
    context,
    connection,
    releaseId,
    'high',
  );
  if (state !== 'absent') {
    return state;
  }

  // Written before the request, so that it also stops a concurrent tap.
  const claim = {sentAt: Date.now(), isAcknowledged: false};
  const claimedRows = await database
    .insert(adds)
    .values({accountId: connection.accountId, releaseId, ...claim})
    .onConflictDoUpdate({
      target: [adds.accountId, adds.releaseId],
      set: claim,
      setWhere: lte(adds.sentAt, claim.sentAt - READ_LAG_MS),
    })
    .returning();
  if (claimedRows.length === 0) {
    return 'checking';
  }

  try {
    await discogs.addCopy(getDiscogsUser(secrets, connection), releaseId);
  } catch (error) {
    if (isProviderError(error, 'unavailable')) {
      return 'checking';
    }
    await database.delete(adds).where(matchAdd(connection, releaseId));
    throw isProviderError(error, 'notFound', 'refused')
      ? new HttpError(422, 'discogsRefused', error.message)
      : error;
  }
  await database
    .update(adds)
    .set({isAcknowledged: true})
    .where(matchAdd(connection, releaseId));
  return 'present';
}
