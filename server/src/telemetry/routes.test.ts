import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {createTestApp} from '../../dev/testing/testApp';
import {setUpTestDatabase} from '../../dev/testing/testDatabase';
import {deleteExpiredTelemetry} from './retention';
import {telemetryRoutes} from './routes';
import {crashReports, usageEvents} from './schema';

const database = setUpTestDatabase();

const AT = Date.UTC(2027, 0, 10);
const CRASH_REPORT = {
  kind: 'fatal',
  errorName: 'TypeError',
  frames: ['renderShelf@main.jsbundle:1:4821'],
  appVersion: '1.0.0',
  platform: 'ios',
  at: AT,
};
const USAGE_EVENT = {event: 'digFinished', installId: randomUUID(), at: AT};

async function createPoster() {
  const app = await createTestApp(database);
  app.register(telemetryRoutes);
  return (url, payload) => app.inject({method: 'POST', url, payload});
}

describe.each([
  {url: '/crash', payload: CRASH_REPORT, table: crashReports, rateLimit: 20},
  {url: '/usage', payload: USAGE_EVENT, table: usageEvents, rateLimit: 120},
])('POST $url', ({url, payload, table, rateLimit}) => {
  it('stores the body without an account', async () => {
    const postJson = await createPoster();

    await postJson(url, payload);

    expect(await database.select().from(table)).toMatchObject([
      {...payload, at: new Date(AT)},
    ]);
  });

  it('refuses an extra field', async () => {
    const postJson = await createPoster();

    expect(
      (await postJson(url, {...payload, message: 'Blue'})).statusCode,
    ).toBe(400);
  });

  it('refuses an oversized body', async () => {
    const postJson = await createPoster();

    expect(
      (await postJson(url, {padding: 'x'.repeat(20_000)})).statusCode,
    ).toBe(413);
  });

  it('refuses the first request past the rate limit', async () => {
    const postJson = await createPoster();

    const responses = await Promise.all(
      Array.from({length: rateLimit + 1}, () => postJson(url, payload)),
    );

    expect(responses.filter(({statusCode}) => statusCode === 429)).toHaveLength(
      1,
    );
  });

  it.each([
    [89, 1],
    [91, 0],
  ])('after %i days, keeps %i row', async (ageDays, expectedRowCount) => {
    const receivedAt = new Date(Date.now() - ageDays * 86_400_000);
    await database
      .insert(table)
      .values({...payload, at: new Date(AT), receivedAt});

    await deleteExpiredTelemetry(database);

    expect(await database.$count(table)).toBe(expectedRowCount);
  });
});

it('counts a resent usage event once', async () => {
  const postJson = await createPoster();
  await postJson('/usage', USAGE_EVENT);

  const response = await postJson('/usage', USAGE_EVENT);

  expect([response.statusCode, await database.$count(usageEvents)]).toEqual([
    204, 1,
  ]);
});

it('refuses an unknown usage event', async () => {
  const postJson = await createPoster();

  expect(
    (await postJson('/usage', {...USAGE_EVENT, event: 'Kind Of Blue'}))
      .statusCode,
  ).toBe(400);
});
