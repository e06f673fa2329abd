import type {FastifyPluginAsyncTypebox} from '@fastify/type-provider-typebox';
import {and, eq} from 'drizzle-orm';
import {Type} from 'typebox';
import {getSession, requireSession, SESSION_SECURITY} from '../auth/sessions';
import {NullableInteger, NullableText} from '../commonSchemas';
import {HttpError} from '../errors';
import {
  requireConnection,
  updateConnection,
  type DiscogsContext,
} from './connections';
import {getListedRecords, getListReads, startListRead} from './listReads';
import {discogsListReads} from './schema';
import {getStatus, StatusReply} from './status';

const RECORDS_PER_PAGE = 500;

const ImportParameters = Type.Object({importId: Type.String({format: 'uuid'})});

const RecordsReply = Type.Object({
  records: Type.Array(
    Type.Object({
      releaseId: Type.Integer(),
      masterId: NullableInteger,
      artist: Type.String(),
      title: Type.String(),
      label: NullableText,
      catalogNo: NullableText,
      year: NullableInteger,
      format: NullableText,
      rating: NullableInteger,
      addedAt: NullableInteger,
      artUrl: NullableText,
    }),
  ),
  nextCursor: NullableInteger,
});

export const importRoutes: FastifyPluginAsyncTypebox<{
  context: DiscogsContext;
}> = async (app, {context: {database, jobQueue}}) => {
  app.addHook('onRequest', requireSession);

  app.post(
    '/discogs/imports',
    {
      config: {rateLimit: {max: 10}},
      schema: {
        summary: 'Starts reading the wantlist and collection, unless running',
        security: SESSION_SECURITY,
        response: {200: StatusReply},
      },
    },
    async request => {
      const {accountId} = getSession(request);
      await requireConnection(database, accountId);
      await startListRead(database, accountId, 'wantlist');
      await startListRead(database, accountId, 'collection');
      await jobQueue.enqueue(accountId);
      return getStatus(database, accountId);
    },
  );

  app.get(
    '/discogs/imports/:importId/records',
    {
      schema: {
        summary: "Returns a page of a finished import's vinyl copies",
        security: SESSION_SECURITY,
        params: ImportParameters,
        querystring: Type.Object({
          cursor: Type.Integer({minimum: 0, maximum: Number.MAX_SAFE_INTEGER}),
        }),
        response: {200: RecordsReply},
      },
    },
    async request => {
      const {accountId} = getSession(request);
      const {collection} = await getListReads(database, accountId);
      if (collection?.id !== request.params.importId) {
        throw new HttpError(
          404,
          'notFound',
          'importId must be the current import',
        );
      }
      if (collection.finishedAt === null) {
        throw new HttpError(409, 'importRunning', 'the import is not finished');
      }
      const records = await getListedRecords(
        database,
        collection,
        request.query.cursor,
        RECORDS_PER_PAGE,
      );
      return {
        records,
        nextCursor: records.at(RECORDS_PER_PAGE - 1)?.rowId ?? null,
      };
    },
  );

  app.delete(
    '/discogs/imports/:importId',
    {
      schema: {
        summary: 'Cancels a running import, or acknowledges a finished one',
        security: SESSION_SECURITY,
        params: ImportParameters,
        response: {200: StatusReply},
      },
    },
    async request => {
      const {accountId} = getSession(request);
      const [read] = await database
        .delete(discogsListReads)
        .where(
          and(
            eq(discogsListReads.accountId, accountId),
            eq(discogsListReads.id, request.params.importId),
          ),
        )
        .returning();
      if (read?.finishedAt) {
        await updateConnection(database, accountId, {
          importedAt: read.finishedAt,
        });
      }
      return getStatus(database, accountId);
    },
  );
};
