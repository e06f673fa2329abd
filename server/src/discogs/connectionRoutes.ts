import type {FastifyPluginAsyncTypebox} from '@fastify/type-provider-typebox';
import {Type} from 'typebox';
import {getSession, requireSession, SESSION_SECURITY} from '../auth/sessions';
import {ReleaseParameters} from '../commonSchemas';
import {MINUTE_MS} from '../durations';
import {isProviderError} from '../providers/providerError';
import {
  addToCollection,
  COLLECTION_STATES,
  getCollectionState,
} from './collectionAdds';
import {
  createRevokedError,
  deleteConnection,
  findConnection,
  markRevoked,
  requireConnection,
  type DiscogsContext,
} from './connections';
import {deleteDuplicateWants} from './duplicateWants';
import {startListRead} from './listReads';
import type {Connection} from './schema';
import {getStatus, StatusReply} from './status';
import {requeueRefusedWants} from './wants';

const WANTLIST_MAX_AGE_MS = 15 * MINUTE_MS;

const CollectionReply = Type.Object({state: Type.Enum(COLLECTION_STATES)});

export const connectionRoutes: FastifyPluginAsyncTypebox<{
  context: DiscogsContext;
}> = async (app, {context}) => {
  const {database, jobQueue} = context;
  app.addHook('onRequest', requireSession);

  async function runWithConnection<Result>(
    accountId: string,
    work: (connection: Connection) => Promise<Result>,
  ): Promise<Result> {
    const connection = await requireConnection(database, accountId);
    try {
      return await work(connection);
    } catch (error) {
      if (isProviderError(error, 'unauthorized')) {
        await markRevoked(database, connection);
        throw createRevokedError();
      }
      throw error;
    }
  }

  app.get(
    '/discogs',
    {
      schema: {
        summary: 'Returns the connection, and the progress of its work',
        security: SESSION_SECURITY,
        response: {200: StatusReply},
      },
    },
    request => getStatus(database, getSession(request).accountId),
  );

  app.delete(
    '/discogs',
    {
      schema: {
        summary: "Deletes the connection's tokens and queues; records stay",
        security: SESSION_SECURITY,
        response: {200: StatusReply},
      },
    },
    async request => {
      await deleteConnection(database, getSession(request).accountId);
      return {connection: null};
    },
  );

  app.post(
    '/discogs/wantlist/sync',
    {
      schema: {
        summary: "Queues a two-way sync of the account's wanted records",
        security: SESSION_SECURITY,
        body: Type.Object({
          isManual: Type.Boolean({
            description: 'Reads Discogs now and retries refused changes',
          }),
        }),
        response: {200: StatusReply},
      },
    },
    async request => {
      const {accountId} = getSession(request);
      const connection = await findConnection(database, accountId);
      if (connection !== undefined && !connection.isRevoked) {
        const ageMs = Date.now() - (connection.wantlistReadAt ?? 0);
        if (request.body.isManual) {
          await requeueRefusedWants(database, accountId);
        }
        if (request.body.isManual || ageMs > WANTLIST_MAX_AGE_MS) {
          await startListRead(database, accountId, 'wantlist');
        }
        await deleteDuplicateWants(database, accountId);
        await jobQueue.enqueue(accountId);
      }
      return getStatus(database, accountId);
    },
  );

  app.get(
    '/discogs/collection/:releaseId',
    {
      config: {rateLimit: {max: 30}},
      schema: {
        summary: 'Returns whether the Discogs collection holds a release',
        security: SESSION_SECURITY,
        params: ReleaseParameters,
        response: {200: CollectionReply},
      },
    },
    request =>
      runWithConnection(getSession(request).accountId, async connection => ({
        state: await getCollectionState(
          context,
          connection,
          request.params.releaseId,
          'normal',
        ),
      })),
  );

  app.put(
    '/discogs/collection/:releaseId',
    {
      config: {rateLimit: {max: 20}},
      schema: {
        summary: 'Adds a release to the Discogs collection unless it is there',
        security: SESSION_SECURITY,
        params: ReleaseParameters,
        response: {200: CollectionReply},
      },
    },
    request =>
      runWithConnection(getSession(request).accountId, async connection => ({
        state: await addToCollection(
          context,
          connection,
          request.params.releaseId,
        ),
      })),
  );
};
