import type {FastifyInstance} from 'fastify';
import {Piscina} from 'piscina';
import {HttpError} from '../errors';
import type {RecognitionOptions} from './config';
import type * as tasks from './recognitionWorker';

type Tasks = typeof tasks;

interface PoolLimits {
  /** The most tasks, running or queued, for each thread. */
  maxTasksPerThread: number;
  /** Counts from when the task is queued. Its thread is then terminated. */
  timeoutMs: number;
}

const RETRY_AFTER_MS = 2000;

/**
 * Returns a function that runs the task `name` on threads of its own, so that
 * neither the event loop nor the other task waits for it.
 */
export function createTaskRunner<
  Name extends 'identifyEmbedding' | 'identifyPhoto',
>(
  app: FastifyInstance,
  {workerUrl, catalogPath, modelPath, threadCount}: RecognitionOptions,
  name: Name,
  {maxTasksPerThread, timeoutMs}: PoolLimits,
) {
  let pool: Piscina | undefined;
  let taskCount = 0;
  app.addHook('onClose', () => pool?.destroy());

  const startPool = () => {
    const logError = (error: unknown) =>
      app.log.error({err: error}, `${name} worker failed`);
    const threads = new Piscina({
      filename: workerUrl.href,
      name,
      minThreads: threadCount,
      maxThreads: threadCount,
      workerData: {catalogPath, modelPath},
    }).on('error', logError);
    // Loading a large index is a task of its own, so that no timeout aborts it.
    for (let index = 0; index < threadCount; index++) {
      threads.run(null, {name: 'prepareThread'}).catch(logError);
    }
    return threads;
  };

  return async (
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> => {
    if (taskCount >= threadCount * maxTasksPerThread) {
      throw new HttpError(
        429,
        'busy',
        `the ${name} queue is full`,
        RETRY_AFTER_MS,
      );
    }
    pool ??= startPool();
    const signal = AbortSignal.timeout(timeoutMs);
    taskCount++;
    try {
      return await pool.run(input, {signal});
    } catch (error) {
      throw signal.aborted
        ? new HttpError(503, 'timeout', `${name} exceeded ${timeoutMs} ms`)
        : error;
    } finally {
      taskCount--;
    }
  };
}
