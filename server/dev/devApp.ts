import cors from '@fastify/cors';
import type {FastifyInstance} from 'fastify';
import {buildApp} from '../src/app';
import {createDatabase} from '../src/database/database';
import {createFakeAuth} from './auth/fakeAuth';
import {devAuthRoutes} from './auth/routes';
import {
  createDevProviderOptions,
  devProviderRoutes,
} from './discogs/devProviders';
import {fakeReceiptVerifiers} from './entitlements/fakeReceipts';
import {createDevRecognition} from './naming/devRecognition';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

interface DevAppOptions {
  databaseUrl: string;
  /** The origin at which browsers and phones reach this server. */
  publicUrl: string;
}

/** The app with a fake for every external service, and routes under /dev. */
export async function buildDevApp({
  databaseUrl,
  publicUrl,
}: DevAppOptions): Promise<FastifyInstance> {
  const database = createDatabase(databaseUrl);
  const auth = await createFakeAuth();
  const app = await buildApp({
    database,
    secretKey: 'development-secret-key-that-protects-nothing',
    log: {level: 'warn'},
    // Browser tests and benchmarks all come from one address.
    rateLimitMultiplier: 1000,
    auth,
    providers: createDevProviderOptions(database, publicUrl),
    recognition: createDevRecognition(),
    receiptVerifiers: fakeReceiptVerifiers,
  });
  app.register(cors, {
    origin: PREVIEW_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
  });
  app.register(devAuthRoutes, auth);
  app.register(devProviderRoutes, {publicUrl});
  return app;
}
