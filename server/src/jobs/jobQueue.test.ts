import {randomUUID} from 'node:crypto';
import {setUpTestDatabase} from '../../dev/testing/testDatabase';
import {createJobQueue} from './jobQueue';

const database = setUpTestDatabase();

const WAIT_OPTIONS = {timeout: 15_000};

async function startQueue(runJob, taskName = `task_${randomUUID()}`) {
  const log = {error: vi.fn()};
  const queue = createJobQueue(database, taskName);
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

  await startQueue(runJob, 'restart');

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
