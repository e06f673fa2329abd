import type {FastifyPluginAsyncTypebox} from '@fastify/type-provider-typebox';
import {sql} from 'drizzle-orm';
import {Type} from 'typebox';

export const healthRoutes: FastifyPluginAsyncTypebox = async app => {
  app.get(
    '/health',
    {
      logLevel: 'silent',
      config: {rateLimit: false},
      schema: {
        summary: 'Replies 200 while PostgreSQL is reachable, otherwise 503',
        response: {200: Type.Object({status: Type.Literal('ok')})},
      },
    },
    async () => {
      await app.database.execute(sql`select 1`);
      return {status: 'ok' as const};
    },
  );
};
