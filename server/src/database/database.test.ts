import {sql} from 'drizzle-orm';
import {createProxiedDatabase} from '../../dev/testing/proxiedDatabase';
import {createTestApp, createTestSession} from '../../dev/testing/testApp';
import {createRecordChange} from '../../dev/testing/testChanges';
import {setUpTestDatabase} from '../../dev/testing/testDatabase';
import {healthRoutes} from '../health/routes';
import {applyChanges} from '../sync/changes';
import {syncRows} from '../sync/schema';
import {runInTransaction} from './database';

const database = setUpTestDatabase();

async function createAppThatDropsMidPush() {
  const {proxied, dropConnections} = await createProxiedDatabase(database.url);
  const {accountId} = await createTestSession(database);
  const app = await createTestApp(proxied);
  app.register(healthRoutes);
  app.get('/push', () =>
    runInTransaction(proxied, async transaction => {
      await applyChanges(transaction, accountId, [createRecordChange()]);
      dropConnections();
    }),
  );
  return app;
}

it('replies 503 when PostgreSQL drops mid-request', async () => {
  const app = await createAppThatDropsMidPush();

  const response = await app.inject('/push');

  expect([response.statusCode, response.json().code]).toEqual([
    503,
    'unavailable',
  ]);
});

it('stores nothing of a push that PostgreSQL dropped', async () => {
  const app = await createAppThatDropsMidPush();

  await app.inject('/push');

  expect(await database.$count(syncRows)).toBe(0);
});

it('serves the request after a dropped one', async () => {
  const app = await createAppThatDropsMidPush();
  await app.inject('/push');

  expect((await app.inject('/health')).statusCode).toBe(200);
});

it('reports unhealthy while PostgreSQL is unreachable', async () => {
  const {proxied, state} = await createProxiedDatabase(database.url);
  const app = await createTestApp(proxied);
  app.register(healthRoutes);
  state.isDown = true;

  expect((await app.inject('/health')).statusCode).toBe(503);
});

it('frees the connection of a transaction that fails to begin', async () => {
  const {proxied, dropConnections} = await createProxiedDatabase(database.url);
  await proxied.execute(sql`select 1`);
  dropConnections();

  await runInTransaction(proxied, async () => {}).catch(() => {});

  expect(proxied.$client.totalCount).toBe(0);
});
