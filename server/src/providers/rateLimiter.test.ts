import {setUpTestDatabase} from '../../dev/testing/testDatabase';
import {createRateLimiter} from './rateLimiter';

const database = setUpTestDatabase();

beforeEach(() => vi.useFakeTimers({toFake: ['Date']}));
afterEach(() => vi.useRealTimers());

const createLimiter = (provider = 'discogs') =>
  createRateLimiter(database, provider, 10);

/** Resolves to how many of `attemptCount` concurrent attempts get a slot. */
async function countSlots(
  limiter,
  priority,
  {attemptCount = 12, clientKey} = {},
) {
  const results = await Promise.allSettled(
    Array.from({length: attemptCount}, () =>
      limiter.acquire({priority, clientKey}),
    ),
  );
  return results.filter(({status}) => status === 'fulfilled').length;
}

it.each([
  ['high', 10],
  ['normal', 8],
  ['low', 6],
  ['idle', 4],
])('gives priority %s %i of 10 slots', async (priority, expectedCount) => {
  expect(await countSlots(createLimiter(), priority)).toBe(expectedCount);
});

it.each([
  ['high', 5],
  ['normal', 4],
  ['idle', 2],
])(
  'gives one client at priority %s %i of 10 slots',
  async (priority, expectedCount) => {
    expect(
      await countSlots(createLimiter(), priority, {clientKey: 'client'}),
    ).toBe(expectedCount);
  },
);

it('keeps a slot for an import while one client takes its whole share', async () => {
  const limiter = createLimiter();
  await countSlots(limiter, 'high', {clientKey: 'client'});

  expect(await countSlots(limiter, 'low')).toBe(1);
});

it('keeps slots for a waiting user while an import runs', async () => {
  const limiter = createLimiter();
  await countSlots(limiter, 'low');

  expect(await countSlots(limiter, 'high')).toBe(4);
});

it('shares the slots between instances', async () => {
  const [firstCount, secondCount] = await Promise.all([
    countSlots(createLimiter(), 'high'),
    countSlots(createLimiter(), 'high'),
  ]);

  expect(firstCount + secondCount).toBe(10);
});

it('counts each provider separately', async () => {
  await countSlots(createLimiter('discogs'), 'high');

  expect(await countSlots(createLimiter('itunes'), 'high')).toBe(10);
});

it('frees only the slots that have left the moving window', async () => {
  const limiter = createLimiter();
  await countSlots(limiter, 'high', {attemptCount: 3});
  vi.setSystemTime(Date.now() + 30_000);
  await countSlots(limiter, 'high');

  vi.setSystemTime(Date.now() + 31_000);

  expect(await countSlots(limiter, 'high')).toBe(3);
});

it('tells a refused caller when a slot frees', async () => {
  const limiter = createLimiter();
  await countSlots(limiter, 'low');
  vi.setSystemTime(Date.now() + 20_000);

  await expect(limiter.acquire({priority: 'low'})).rejects.toMatchObject({
    retryAfterMs: 41_000,
  });
});

it('pauses every instance', async () => {
  await createLimiter().pause(60_000);

  expect(await countSlots(createLimiter(), 'high')).toBe(0);
});

it('lets a high priority request wait out a short pause', async () => {
  vi.useRealTimers();
  const limiter = createLimiter();
  await limiter.pause(200);

  expect(await countSlots(limiter, 'high', {attemptCount: 1})).toBe(1);
});
