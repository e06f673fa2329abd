import {randomUUID} from 'node:crypto';
import {EventEmitter, once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {createProxiedDatabase} from '../../dev/testing/proxiedDatabase';
import {setUpTestDatabase} from '../../dev/testing/testDatabase';
import {createJobQueue} from './jobQueue';

const database = setUpTestDatabase();

const WAIT_OPTIONS = {timeout: 15_000};

async function startQueue(
  runJob,
  {taskName = `task_${randomUUID()}`, queueDatabase = database} = {},
) {
  const log = {error: vi.fn()};
  const queue = createJobQueue(queueDatabase, taskName);
  await queue.start(runJob, log);
  onTestFinished(() => queue.stop());
  return {queue, log};
}

it('replaces the delayed job of a key', async () => {
  const runJob = vi.fn(async () => {});
  const {queue} = await startQueue(runJob);
  await queue.enqueue('account', 3_600_000);

  await queue.enqueue('account');

  await vi.waitFor(
    () => expect(runJob.mock.calls).toEqual([['account']]),
    WAIT_OPTIONS,
  );
});

it('lets a job enqueue its successor', async () => {
  const runJob = vi
    .fn(async () => {})
    .mockImplementationOnce(key => queue.enqueue(key));
  const {queue} = await startQueue(runJob);

  await queue.enqueue('account');

  await vi.waitFor(() => expect(runJob).toHaveBeenCalledTimes(2), WAIT_OPTIONS);
});

it('runs a waiting job after a restart', async () => {
  const firstQueue = createJobQueue(database, 'restart');
  await firstQueue.start(async () => {}, {error: vi.fn()});
  await firstQueue.enqueue('account', 1_500);
  await firstQueue.stop();
  const runJob = vi.fn(async () => {});

  await startQueue(runJob, {taskName: 'restart'});

  await vi.waitFor(
    () => expect(runJob).toHaveBeenCalledWith('account'),
    WAIT_OPTIONS,
  );
});

it('logs a failed job', async () => {
  const error = new Error('step failed');
  const {queue, log} = await startQueue(() => Promise.reject(error));

  await queue.enqueue('account');

  await vi.waitFor(
    () => expect(log.error).toHaveBeenCalledWith({err: error}, 'job failed'),
    WAIT_OPTIONS,
  );
});

describe('after a PostgreSQL outage', () => {
  const OUTAGE_MS = 500;
  const WORKER_COUNT = 4;

  it('runs new jobs although every worker was busy during it', async () => {
    const {proxied, state, dropConnections} = await createProxiedDatabase(
      database.url,
    );
    const outageStart = new EventEmitter();
    const runJob = vi.fn(
      async key => key === 'later' || once(outageStart, 'start'),
    );
    const {queue} = await startQueue(runJob, {queueDatabase: proxied});
    await Promise.all(
      Array.from({length: WORKER_COUNT}, (_, index) =>
        queue.enqueue(`busy${index}`),
      ),
    );
    await vi.waitFor(
      () => expect(runJob).toHaveBeenCalledTimes(WORKER_COUNT),
      WAIT_OPTIONS,
    );
    state.isDown = true;
    dropConnections();
    outageStart.emit('start');
    await sleep(OUTAGE_MS);
    state.isDown = false;

    await queue.enqueue('later');

    await vi.waitFor(
      () => expect(runJob).toHaveBeenCalledWith('later'),
      WAIT_OPTIONS,
    );
  });

  it('runs new jobs although the queue was started during it', async () => {
    const {proxied, state} = await createProxiedDatabase(database.url);
    const runJob = vi.fn(async () => {});
    state.isDown = true;
    const {queue} = await startQueue(runJob, {queueDatabase: proxied});
    state.isDown = false;

    await vi.waitFor(() => queue.enqueue('later'), WAIT_OPTIONS);

    await vi.waitFor(
      () => expect(runJob).toHaveBeenCalledWith('later'),
      WAIT_OPTIONS,
    );
  });
});
