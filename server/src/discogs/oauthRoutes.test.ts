import {getReleaseIds} from '../../dev/discogs/fakeAccounts';
import {setUpTestDatabase} from '../../dev/testing/testDatabase';
import {
  startConnectedApp,
  startDiscogsApp,
  USERNAME,
} from '../../dev/testing/testDiscogs';
import {discogsConnections, discogsWants} from './schema';

const database = setUpTestDatabase();

describe('signing in', () => {
  it('also connects Discogs', async () => {
    const {app, sendRequest, authorizeAttempt} =
      await startDiscogsApp(database);

    const reply = await sendRequest(
      'POST',
      '/auth/discogs',
      (await authorizeAttempt()).body,
    );

    const {token, account} = reply.json();
    const status = await app.inject({
      url: '/discogs',
      headers: {authorization: `Bearer ${token}`},
    });
    expect(account).toMatchObject({provider: 'discogs', displayName: USERNAME});
    expect(status.json().connection.username).toBe(USERNAME);
  });

  it('reaches the same account after the username changes', async () => {
    const {sendRequest, authorizeAttempt, remote} =
      await startDiscogsApp(database);
    const first = await sendRequest(
      'POST',
      '/auth/discogs',
      (await authorizeAttempt()).body,
    );
    remote.username = 'renamed';

    const second = await sendRequest(
      'POST',
      '/auth/discogs',
      (await authorizeAttempt()).body,
    );

    expect(second.json().account.userId).toBe(first.json().account.userId);
  });

  it('returns to the app with only the verifier in the URL', async () => {
    const {authorizeAttempt} = await startDiscogsApp(database);

    const {returnUrl, body} = await authorizeAttempt();

    expect(returnUrl.href).toBe(
      `riffle://discogs?oauth_verifier=${body.verifier}`,
    );
  });

  it('returns to the app without a verifier when the user denies', async () => {
    const {authorizeAttempt} = await startDiscogsApp(database);

    const {returnUrl} = await authorizeAttempt('deny=1');

    expect(returnUrl.href).toBe('riffle://discogs');
  });

  it("refuses a verifier from another phone's attempt", async () => {
    const {sendRequest, authorizeAttempt} = await startDiscogsApp(database);
    const {body: own} = await authorizeAttempt();
    const {body: other} = await authorizeAttempt();

    const reply = await sendRequest('POST', '/auth/discogs', {
      ...own,
      verifier: other.verifier,
    });

    expect(reply.json().code).toBe('discogsAuthorizationRefused');
  });

  it('refuses a verifier without the secret of its attempt', async () => {
    const {sendRequest, authorizeAttempt} = await startDiscogsApp(database);
    const {body} = await authorizeAttempt();

    const reply = await sendRequest('POST', '/auth/discogs', {
      ...body,
      attemptSecret: 'other',
    });

    expect(reply.json().code).toBe('discogsAuthorizationRefused');
  });

  it('refuses an attempt that was already used', async () => {
    const {sendRequest, authorizeAttempt} = await startDiscogsApp(database);
    const {body} = await authorizeAttempt();
    await sendRequest('POST', '/auth/discogs', body);

    expect((await sendRequest('POST', '/auth/discogs', body)).statusCode).toBe(
      400,
    );
  });

  it('refuses an attempt after 15 minutes', async () => {
    const {sendRequest, authorizeAttempt} = await startDiscogsApp(database);
    const {body} = await authorizeAttempt();
    vi.setSystemTime(Date.now() + 15 * 60_000);

    expect((await sendRequest('POST', '/auth/discogs', body)).statusCode).toBe(
      400,
    );
  });

  it("refuses a return URL that is not the app's", async () => {
    const {sendRequest} = await startDiscogsApp(database);

    const reply = await sendRequest('POST', '/auth/discogs/attempts', {
      returnUrl: 'other://discogs',
    });

    expect(reply.statusCode).toBe(400);
  });

  it('explains a callback that has no attempt', async () => {
    const {sendRequest} = await startDiscogsApp(database);

    const reply = await sendRequest(
      'GET',
      '/auth/discogs/callback?oauth_token=old',
    );

    expect(reply.body).toContain('This link has expired');
  });

  it.each([
    [500, 502, 'providerUnavailable'],
    [429, 429, 'providerBusy'],
  ])(
    'maps Discogs status %i to %i',
    async (status, expectedStatus, expectedCode) => {
      const {sendRequest, discogsTraffic} = await startDiscogsApp(database);
      discogsTraffic.failOnce({pattern: /request_token/, status});

      const reply = await sendRequest('POST', '/auth/discogs/attempts', {
        returnUrl: 'riffle://discogs',
      });

      expect([reply.statusCode, reply.json().code]).toEqual([
        expectedStatus,
        expectedCode,
      ]);
    },
  );
});

describe('the connection', () => {
  it.each([
    ['GET', '/discogs'],
    ['PUT', '/discogs'],
    ['POST', '/discogs/imports'],
    ['PUT', '/discogs/collection/1'],
  ])('requires a session for %s %s', async (method, url) => {
    const {app} = await startDiscogsApp(database);

    expect((await app.inject({method, url})).statusCode).toBe(401);
  });

  it('stores the token and its secret encrypted', async () => {
    const {remote} = await startConnectedApp(database);

    const rows = await database.select().from(discogsConnections);

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(remote.tokens[0]);
  });

  it('keeps the wanted records after disconnecting', async () => {
    const context = await startConnectedApp(database, {wantlist: [1]});
    await context.syncWantlist();

    await context.sendRequest('DELETE', '/discogs');

    expect(await context.getConnection()).toBeNull();
    expect(await database.select().from(discogsWants)).toEqual([]);
    expect(await context.getWantIds()).toEqual([1]);
  });

  it('is reported as revoked once Discogs refuses the token', async () => {
    const {remote, syncWantlist, getConnection} =
      await startConnectedApp(database);
    remote.tokens = [];

    await syncWantlist();

    expect((await getConnection()).isRevoked).toBe(true);
  });

  it('sends the waiting changes after reconnecting', async () => {
    const context = await startConnectedApp(database);
    await context.syncWantlist();
    context.remote.tokens = [];
    await context.pushWant(1);
    await context.syncWantlist();

    await context.connectDiscogs();
    await context.jobQueue.runDueJobs();

    expect(getReleaseIds(context.remote.wantlist)).toEqual([1]);
  });

  it('removes no record when another Discogs user is connected', async () => {
    const context = await startConnectedApp(database, {wantlist: [1]});
    await context.syncWantlist();

    await context.connectDiscogs('username=other');
    await context.syncWantlist();

    expect(await context.getWantIds()).toEqual([1]);
  });
});
