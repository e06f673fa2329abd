import {randomUUID} from 'node:crypto';
import type {FastifyInstance} from 'fastify';
import {onTestFinished} from 'vitest';
import {signIn} from '../../src/auth/sessions';
import {createBaseApp, type BaseAppOptions} from '../../src/baseApp';
import type {Database} from '../../src/database/database';

/** An app without routes, closed after the test. Register the area under test. */
export async function createTestApp(
  database: Database,
  options?: Partial<BaseAppOptions>,
): Promise<FastifyInstance> {
  const app = await createBaseApp({
    database,
    secretKey: 'test-secret-key',
    log: {level: process.env.LOG_LEVEL ?? 'silent'},
    ...options,
  });
  onTestFinished(() => app.close());
  return app;
}

/** Signs in a new account. Pass `headers` to `inject`. */
export async function createTestSession(database: Database) {
  const {token, account} = await signIn(database, {
    provider: 'email',
    subject: `${randomUUID()}@example.com`,
  });
  return {
    accountId: account.userId,
    headers: {authorization: `Bearer ${token}`},
  };
}
