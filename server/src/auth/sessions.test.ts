import {createFakeAuth} from '../../dev/auth/fakeAuth';
import {createTestApp} from '../../dev/testing/testApp';
import {setUpTestDatabase} from '../../dev/testing/testDatabase';
import {authRoutes} from './routes';
import {sessions} from './schema';
import {getSession, requireSession, signIn} from './sessions';

const DAY_MS = 86_400_000;
const IDENTITY = {provider: 'email', subject: 'ada@example.com'};
const database = setUpTestDatabase();
const auth = await createFakeAuth();

async function sendRequest(token, method = 'GET', url = '/me') {
  const app = await createTestApp(database);
  app.register(authRoutes, auth);
  app.get(
    '/me',
    {onRequest: requireSession},
    request => getSession(request).accountId,
  );
  return app.inject({
    method,
    url,
    headers: token ? {authorization: `Bearer ${token}`} : {},
  });
}

it('identifies the account of a token', async () => {
  const {token, account} = await signIn(database, IDENTITY);

  expect((await sendRequest(token)).body).toBe(account.userId);
});

it.each([undefined, 'unknown-token'])('refuses the token %s', async token => {
  await signIn(database, IDENTITY);

  const response = await sendRequest(token);

  expect([response.statusCode, response.json().code]).toEqual([
    401,
    'unauthorized',
  ]);
});

it('does not store the token', async () => {
  const {token} = await signIn(database, IDENTITY);

  expect(JSON.stringify(await database.select().from(sessions))).not.toContain(
    token,
  );
});

it('refuses an expired session', async () => {
  const {token} = await signIn(database, IDENTITY);
  await database.update(sessions).set({expiresAt: new Date(Date.now() - 1)});

  expect((await sendRequest(token)).statusCode).toBe(401);
});

it('extends a session that is in use', async () => {
  const {token} = await signIn(database, IDENTITY);
  await database
    .update(sessions)
    .set({expiresAt: new Date(Date.now() + DAY_MS)});

  await sendRequest(token);

  const [session] = await database.select().from(sessions);
  expect(session.expiresAt.getTime()).toBeGreaterThan(
    Date.now() + 179 * DAY_MS,
  );
});

it('revokes the token on sign-out', async () => {
  const {token} = await signIn(database, IDENTITY);

  await sendRequest(token, 'DELETE', '/auth/session');

  expect((await sendRequest(token)).statusCode).toBe(401);
});

it("keeps the account's other sessions on sign-out", async () => {
  const first = await signIn(database, IDENTITY);
  const second = await signIn(database, IDENTITY);

  await sendRequest(first.token, 'DELETE', '/auth/session');

  expect((await sendRequest(second.token)).statusCode).toBe(200);
});
