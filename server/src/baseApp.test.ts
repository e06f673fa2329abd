import {sql} from 'drizzle-orm';
import {Type} from 'typebox';
import {createTestApp} from '../dev/testing/testApp';
import {setUpTestDatabase} from '../dev/testing/testDatabase';
import {rateLimits} from './rate-limit/schema';

const database = setUpTestDatabase();

describe('errors', () => {
  async function createEchoApp(options?) {
    const app = await createTestApp(database, options);
    app.post(
      '/echo',
      {schema: {body: Type.Object({text: Type.String()})}},
      async ({body}) => {
        await database.execute(sql`select ${body.text}::text`);
        return body;
      },
    );
    app.get('/broken', () =>
      database.execute(sql`select ${'secret'} from missing_table`),
    );
    return app;
  }

  it.each([
    ['malformed JSON', '{', 400, 'invalidRequest'],
    ['a wrong type', '{"text":1}', 400, 'invalidRequest'],
    ['U+0000', '{"text":"\\u0000"}', 400, 'invalidRequest'],
    [
      'a large body',
      JSON.stringify({text: 'a'.repeat(70_000)}),
      413,
      'payloadTooLarge',
    ],
  ])('refuses %s', async (_name, payload, statusCode, code) => {
    const app = await createEchoApp();

    const response = await app.inject({
      method: 'POST',
      url: '/echo',
      headers: {'content-type': 'application/json'},
      payload,
    });

    expect([response.statusCode, response.json().code]).toEqual([
      statusCode,
      code,
    ]);
  });

  it('leaves the reply of a route without a schema alone', async () => {
    const app = await createTestApp(database);
    app.get('/plain', () => ({text: 'ok'}));

    expect((await app.inject('/plain')).json()).toEqual({text: 'ok'});
  });

  it('replies notFound for an unknown route', async () => {
    const app = await createEchoApp();

    expect((await app.inject('/missing')).json().code).toBe('notFound');
  });

  it('hides the cause of an internal error', async () => {
    const app = await createEchoApp();

    expect((await app.inject('/broken')).json()).toEqual({
      code: 'internal',
      message: 'the request failed',
    });
  });

  it('logs a failed query without its parameters or the query string', async () => {
    const lines = [];
    const app = await createEchoApp({
      log: {level: 'info', stream: {write: line => lines.push(line)}},
    });

    await app.inject('/broken?token=secret');

    expect(lines.join()).toContain('missing_table');
    expect(lines.join()).not.toContain('secret');
  });
});

describe('rate limits', () => {
  async function createLimitedApp(options?) {
    const app = await createTestApp(database, options);
    const config = {rateLimit: {max: 1, timeWindow: '1 minute'}};
    app.get('/first', {config}, () => 'ok');
    app.get('/second', {config}, () => 'ok');
    return app;
  }

  it('holds across instances', async () => {
    const [app, otherApp] = [
      await createLimitedApp(),
      await createLimitedApp(),
    ];
    await app.inject('/first');

    const response = await otherApp.inject('/first');

    expect([response.statusCode, response.json().code]).toEqual([
      429,
      'rateLimited',
    ]);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it.each([
    ['route', {url: '/second'}],
    ['client', {url: '/first', remoteAddress: '192.0.2.1'}],
  ])('counts another %s separately', async (_name, request) => {
    const app = await createLimitedApp();
    await app.inject('/first');

    expect((await app.inject(request)).statusCode).toBe(200);
  });

  it('starts again after the time window', async () => {
    const app = await createLimitedApp();
    await app.inject('/first');
    await database.update(rateLimits).set({resetsAt: new Date(0)});

    expect((await app.inject('/first')).statusCode).toBe(200);
  });

  it.each([
    [undefined, 429],
    ['127.0.0.1', 200],
  ])(
    'with trustedProxies %s, replies %i to another X-Forwarded-For',
    async (trustedProxies, statusCode) => {
      const app = await createLimitedApp({trustedProxies});
      await app.inject('/first');

      const response = await app.inject({
        url: '/first',
        headers: {'x-forwarded-for': '192.0.2.1'},
      });

      expect(response.statusCode).toBe(statusCode);
    },
  );
});
