import Fastify from 'fastify';
import {createTestEmbedding} from '../../../dev/testing/testEmbeddings';
import {setUpTestRecognition} from '../../dev/naming/testRecognition';
import {createTaskRunner} from './workerPool';

const getRecognition = setUpTestRecognition();
const EMBEDDING = createTestEmbedding(1);

function createRunner(limits = {}, options = {}) {
  const app = Fastify();
  onTestFinished(() => app.close());
  return createTaskRunner(
    app,
    {...getRecognition(), ...options},
    'identifyEmbedding',
    {maxTasksPerThread: 1, timeoutMs: 25_000, ...limits},
  );
}

it('refuses a task while the queue is full', async () => {
  const runTask = createRunner();

  const results = await Promise.allSettled([
    runTask(EMBEDDING),
    runTask(EMBEDDING),
  ]);

  expect(results).toMatchObject([
    {status: 'fulfilled'},
    {status: 'rejected', reason: {statusCode: 429, code: 'busy'}},
  ]);
});

it('frees the queue slot of a task that fails', async () => {
  const runTask = createRunner({}, {catalogPath: 'missing.sqlite'});
  await runTask(EMBEDDING).catch(() => undefined);

  await expect(runTask(EMBEDDING)).rejects.toThrow('Cannot open catalog');
});

it('abandons a task at its timeout', async () => {
  const runTask = createRunner({timeoutMs: 1});

  await expect(runTask(EMBEDDING)).rejects.toMatchObject({code: 'timeout'});
});
