import {
  TypeBoxValidatorCompiler,
  type FastifyPluginAsyncTypebox,
} from '@fastify/type-provider-typebox';
import {Type} from 'typebox';
import {getSession, requireSession, SESSION_SECURITY} from '../auth/sessions';
import {runInTransaction} from '../database/database';
import {applyChanges, getChangePage} from './changes';
import {ChangeSchema, type Change} from './changeSchema';
import {partitionChanges} from './partitionChanges';

const MAX_CHANGE_COUNT = 1000;
const MAX_PUSH_BYTE_COUNT = 4 * 1024 * 1024;

const ChangeRef = Type.Unsafe<Change>(Type.Ref('Change'));
const SyncedAt = Type.Integer({minimum: 0, maximum: Number.MAX_SAFE_INTEGER});

const pushSchema = {
  summary: 'Stores changes; repeating a push is harmless',
  security: SESSION_SECURITY,
  body: Type.Object({
    changes: Type.Array(ChangeRef, {maxItems: MAX_CHANGE_COUNT}),
  }),
  response: {
    200: Type.Object({
      previousSyncedAt: SyncedAt,
      syncedAt: SyncedAt,
      superseded: Type.Array(ChangeRef),
      rejected: Type.Array(
        Type.Object({index: Type.Integer(), message: Type.String()}),
      ),
    }),
  },
};

/** The handler validates the changes themselves, one by one. */
const PushEnvelopeSchema = Type.Object({
  changes: Type.Array(Type.Unknown(), {maxItems: MAX_CHANGE_COUNT}),
});

const pullSchema = {
  summary: 'Returns one page of the changes stored after `since`',
  security: SESSION_SECURITY,
  querystring: Type.Object({since: SyncedAt}),
  response: {
    200: Type.Object({
      changes: Type.Array(ChangeRef),
      syncedAt: SyncedAt,
      hasMore: Type.Boolean(),
      serverTime: Type.Integer(),
    }),
  },
};

export const syncRoutes: FastifyPluginAsyncTypebox = async app => {
  app.addSchema(ChangeSchema);
  app.addHook('onRequest', requireSession);
  // The default serializer validates every row again to pick a union member.
  app.setSerializerCompiler(() => reply => JSON.stringify(reply));

  app.post(
    '/sync/push',
    {
      schema: pushSchema,
      bodyLimit: MAX_PUSH_BYTE_COUNT,
      validatorCompiler: route =>
        TypeBoxValidatorCompiler({...route, schema: PushEnvelopeSchema}),
    },
    async request => {
      const {accountId} = getSession(request);
      const {changes, rejected} = partitionChanges(request.body.changes);
      const result = await runInTransaction(app.database, transaction =>
        applyChanges(transaction, accountId, changes),
      );
      return {...result, rejected};
    },
  );

  app.get('/sync/pull', {schema: pullSchema}, async request => {
    const page = await getChangePage(
      app.database,
      getSession(request).accountId,
      request.query.since,
      MAX_CHANGE_COUNT,
    );
    return {...page, serverTime: Date.now()};
  });
};
