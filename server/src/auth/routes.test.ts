import {createFakeAuth} from '../../dev/auth/fakeAuth';
import {createFakeIdentityProvider} from '../../dev/auth/fakeIdentityProvider';
import {createTestApp} from '../../dev/testing/testApp';
import {setUpTestDatabase} from '../../dev/testing/testDatabase';
import {accounts} from '../account/schema';
import {authRoutes} from './routes';

const database = setUpTestDatabase();
const auth = await createFakeAuth();

async function postJson(url, payload, overrides = {}) {
  const app = await createTestApp(database);
  app.register(authRoutes, {...auth, ...overrides});
  return app.inject({method: 'POST', url, payload});
}

async function getUserId(url, payload) {
  return (await postJson(url, payload)).json().account.userId;
}

describe.each([
  ['apple', auth.createAppleCredential],
  ['google', auth.createGoogleCredential],
])('POST /auth/%s', (provider, createCredential) => {
  const url = `/auth/${provider}`;

  it('returns a session for a valid token', async () => {
    const response = await postJson(url, await createCredential());

    expect(response.json()).toEqual({
      token: expect.stringMatching(/^[\w-]{43}$/),
      account: {
        userId: expect.any(String),
        provider,
        displayName: 'collector@example.com',
      },
    });
  });

  it.each([
    ['another issuer', {iss: 'https://example.com'}],
    ['another audience', {aud: 'another-app'}],
    ['an expiry in the past', {exp: Math.floor(Date.now() / 1000) - 120}],
    ['no expiry', {exp: undefined}],
    ['no subject', {sub: undefined}],
  ])('refuses a token with %s', async (_name, claims) => {
    const response = await postJson(url, await createCredential(claims));

    expect([response.statusCode, response.json().code]).toEqual([
      401,
      'invalidCredential',
    ]);
  });

  it('refuses a token signed with another key', async () => {
    const otherProvider = await createFakeIdentityProvider('unused');

    const response = await postJson(url, await createCredential(), {
      [provider]: otherProvider,
    });

    expect(response.json().code).toBe('invalidCredential');
  });

  it('replies 503 when the signing keys cannot be loaded', async () => {
    const getKey = () => Promise.reject(new TypeError('fetch failed'));

    const response = await postJson(url, await createCredential(), {
      [provider]: {getKey, audiences: []},
    });

    expect(response.statusCode).toBe(503);
  });

  it('returns the same account when the email of a subject changes', async () => {
    const firstUserId = await getUserId(url, await createCredential());

    const userId = await getUserId(
      url,
      await createCredential({email: 'new@example.com'}),
    );

    expect(userId).toBe(firstUserId);
  });

  it('does not show an unverified email', async () => {
    const response = await postJson(
      url,
      await createCredential({email_verified: 'false'}),
    );

    expect(response.json().account.displayName).toBeNull();
  });
});

it('refuses text that is not a token', async () => {
  const response = await postJson('/auth/google', {idToken: 'not a token'});

  expect(response.json().code).toBe('invalidCredential');
});

it("accepts Google's issuer without a scheme", async () => {
  const credential = await auth.createGoogleCredential({
    iss: 'accounts.google.com',
  });

  expect((await postJson('/auth/google', credential)).statusCode).toBe(200);
});

it('refuses an Apple token issued for another nonce', async () => {
  const credential = await auth.createAppleCredential();

  const response = await postJson('/auth/apple', {
    ...credential,
    nonce: 'another-nonce-of-valid-length',
  });

  expect(response.json().code).toBe('invalidCredential');
});

it('keeps the accounts of two providers apart when subject and email match', async () => {
  const appleUserId = await getUserId(
    '/auth/apple',
    await auth.createAppleCredential(),
  );

  const googleUserId = await getUserId(
    '/auth/google',
    await auth.createGoogleCredential(),
  );

  expect(googleUserId).not.toBe(appleUserId);
});

it("stores Apple's refresh token encrypted", async () => {
  await postJson('/auth/apple', await auth.createAppleCredential());

  const [account] = await database.select().from(accounts);
  expect(account.encryptedAppleRefreshToken).toMatch(/^[\w-]{16}\.[\w-]{22}\./);
});

it('does not store the refresh token of another subject', async () => {
  const credential = await auth.createAppleCredential();

  await postJson('/auth/apple', {
    ...credential,
    authorizationCode: 'other-user',
  });

  const [account] = await database.select().from(accounts);
  expect(account.encryptedAppleRefreshToken).toBeNull();
});

it("signs in when Apple's code exchange fails", async () => {
  const appleTokenClient = {
    exchangeCode: () => Promise.reject(new Error('status 500')),
  };

  const response = await postJson(
    '/auth/apple',
    await auth.createAppleCredential(),
    {appleTokenClient},
  );

  expect(response.statusCode).toBe(200);
});
