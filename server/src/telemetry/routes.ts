import type {FastifyPluginAsyncTypebox} from '@fastify/type-provider-typebox';
import {Type} from 'typebox';
import {Uuid} from '../commonSchemas';
import {HOUR_MS} from '../durations';
import {addPeriodicTask} from '../periodicTask';
import {deleteExpiredTelemetry} from './retention';
import {crashReports, usageEvents} from './schema';

const RETENTION_INTERVAL_MS = HOUR_MS;

const Timestamp = Type.Integer({
  minimum: 0,
  maximum: Date.UTC(9999, 0),
  description: 'Epoch milliseconds.',
});

// There is no field for the error's message, which can quote the user's text.
const CrashReport = Type.Object(
  {
    kind: Type.Enum(['fatal', 'uncaught', 'unhandledRejection', 'render']),
    errorName: Type.String({maxLength: 100}),
    frames: Type.Array(Type.String({maxLength: 200}), {
      maxItems: 50,
      description: 'Each is `function@file:line:column`.',
    }),
    appVersion: Type.String({maxLength: 40}),
    platform: Type.Enum(['ios', 'android']),
    at: Timestamp,
  },
  {additionalProperties: false},
);

const UsageEvent = Type.Object(
  {
    event: Type.Enum([
      'digFinished',
      'sweepFinished',
      'paywallOpened',
      'purchaseFinished',
    ]),
    installId: Uuid,
    at: Timestamp,
  },
  {additionalProperties: false},
);

const NO_CONTENT = {204: Type.Null({description: 'Stored.'})};

export const telemetryRoutes: FastifyPluginAsyncTypebox = async app => {
  app.post(
    '/crash',
    {
      bodyLimit: 16 * 1024,
      config: {rateLimit: {max: 20, timeWindow: '1 minute'}},
      schema: {
        summary: 'Stores a crash report',
        body: CrashReport,
        response: NO_CONTENT,
      },
    },
    async ({body}, reply) => {
      await app.database
        .insert(crashReports)
        .values({...body, at: new Date(body.at)});
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/usage',
    {
      bodyLimit: 512,
      config: {rateLimit: {max: 120, timeWindow: '1 minute'}},
      schema: {
        summary: 'Stores an anonymous usage event',
        body: UsageEvent,
        response: NO_CONTENT,
      },
    },
    async ({body}, reply) => {
      await app.database
        .insert(usageEvents)
        .values({...body, at: new Date(body.at)})
        .onConflictDoNothing();
      return reply.code(204).send(null);
    },
  );

  addPeriodicTask(app, RETENTION_INTERVAL_MS, () =>
    deleteExpiredTelemetry(app.database),
  );
};
