import {createFakeAuth} from '../../dev/auth/fakeAuth';
import {createTestApp, createTestSession} from '../../dev/testing/testApp';
import {createRecordChange} from '../../dev/testing/testChanges';
import {setUpTestDatabase} from '../../dev/testing/testDatabase';
import {authRoutes} from '../auth/routes';
import {sessions} from '../auth/schema';
import {applyChanges} from '../sync/changes';
import {syncRows, syncStates} from '../sync/schema';
import {accountRoutes} from './routes';
import {accounts} from './schema';

const database = setUpTestDatabase();

async function createClient() {
  const auth = await createFakeAuth();
  const app = await createTestApp(database);
  app.register(authRoutes, auth);
  app.register(accountRoutes, auth);
  return {
    auth,
    deleteAccount: headers =>
      app.inject({method: 'DELETE', url: '/account', headers}),
    async signInWithApple() {
      const payload = await auth.createAppleCredential();
      const response = await app.inject({
        method: 'POST',
        url: '/auth/apple',
        payload,
      });
      return {authorization: `Bearer ${response.json().token}`};
    },
  };
}

async function createAccountWithRecord() {
  const session = await createTestSession(database);
  await applyChanges(database, session.accountId, [createRecordChange()]);
  return session;
}

it.each(Object.entries({accounts, sessions, syncRows, syncStates}))(
  "removes the account's %s and no other's",
  async (_name, table) => {
    const client = await createClient();
    const deleted = await createAccountWithRecord();
    const kept = await createAccountWithRecord();

    await client.deleteAccount(deleted.headers);

    const rows = await database.select().from(table);
    expect(rows.map(row => row.accountId ?? row.id)).toEqual([kept.accountId]);
  },
);

it('has no account_id column that outlives its account', async () => {
  const {rows} = await database.$client.query(`
    select table_name from information_schema.columns
    where table_schema = 'public' and column_name = 'account_id'
      and not exists (
        select from pg_constraint
        where conrelid = table_name::text::regclass and confdeltype = 'c'
      )`);

  expect(rows).toEqual([]);
});

it("revokes Apple's refresh token", async () => {
  const client = await createClient();

  const response = await client.deleteAccount(await client.signInWithApple());

  expect(client.auth.appleTokenClient.revokedTokens).toEqual([
    'refresh-token-of-test-user',
  ]);
  expect(response.json()).toEqual({needsManualRevocation: false});
});

it('deletes the account and asks for manual revocation when Apple fails', async () => {
  const client = await createClient();
  vi.spyOn(client.auth.appleTokenClient, 'revokeToken').mockRejectedValue(
    new Error('status 500'),
  );

  const response = await client.deleteAccount(await client.signInWithApple());

  expect(await database.$count(accounts)).toBe(0);
  expect(response.json()).toEqual({needsManualRevocation: true});
});

it('requires a session', async () => {
  const client = await createClient();

  expect((await client.deleteAccount({})).statusCode).toBe(401);
});
