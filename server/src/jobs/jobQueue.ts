import type {FastifyBaseLogger} from 'fastify';
import {Logger, run, type Runner} from 'graphile-worker';
import type {Database} from '../database/database';

/** A persistent queue that holds at most one waiting job for each key. */
export interface JobQueue {
  start(
    runJob: (key: string) => Promise<void>,
    log: FastifyBaseLogger,
  ): Promise<void>;
  /** Replaces the waiting job of `key`, if there is one. */
  enqueue(key: string, delayMs?: number): Promise<void>;
  /** Waits for the running jobs. */
  stop(): Promise<void>;
}

const CONCURRENCY = 4;

/** graphile-worker creates and migrates its own PostgreSQL schema on start. */
export function createJobQueue(database: Database, taskName: string): JobQueue {
  let runner: Promise<Runner> | undefined;

  return {
    async start(runJob, log) {
      runner = run({
        pgPool: database.$client,
        concurrency: CONCURRENCY,
        noHandleSignals: true,
        parsedCronItems: [],
        // Its messages may quote a failed query with its parameters.
        logger: new Logger(() => () => undefined),
        taskList: {[taskName]: key => runJob(String(key))},
      });
      const {events} = await runner;
      events.on('job:error', ({error}) =>
        log.error({err: error}, 'job failed'),
      );
    },

    async enqueue(key, delayMs = 0) {
      if (runner === undefined) {
        throw new Error(`queue ${taskName} must be started before enqueue`);
      }
      await (
        await runner
      ).addJob(taskName, key, {
        jobKey: `${taskName}:${key}`,
        // Without runAt the job is due by the database's clock.
        runAt: delayMs > 0 ? new Date(Date.now() + delayMs) : undefined,
      });
    },

    async stop() {
      await (await runner)?.stop();
    },
  };
}
