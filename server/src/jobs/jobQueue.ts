import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {sql} from 'drizzle-orm';
import type {FastifyBaseLogger} from 'fastify';
import {Logger, run, runMigrations} from 'graphile-worker';
import type {Database} from '../database/database';

type JobRunner = (key: string) => Promise<void>;

/** A persistent queue that holds at most one waiting job for each key. */
export interface JobQueue {
  start(runJob: JobRunner, log: FastifyBaseLogger): Promise<void>;
  /** Replaces the waiting job of `key`, if there is one. */
  enqueue(key: string, delayMs?: number): Promise<void>;
  /** Waits for the running jobs. */
  stop(): Promise<void>;
}

const WORKER_COUNT = 4;
const RESTART_DELAY_MS = 2_000;

const ignoreAbort = () => undefined;

/** graphile-worker creates and migrates its own PostgreSQL schema on start. */
export function createJobQueue(database: Database, taskName: string): JobQueue {
  const sharedOptions = {
    pgPool: database.$client,
    // Its messages may quote a failed query with its parameters.
    logger: new Logger(() => () => undefined),
  };
  const stopController = new AbortController();
  const {signal} = stopController;
  let supervisor: Promise<void> | undefined;

  /** Resolves when the queue is stopped or one of the workers has exited. */
  async function runWorkers(runJob: JobRunner, log: FastifyBaseLogger) {
    const runner = await run({
      ...sharedOptions,
      concurrency: WORKER_COUNT,
      noHandleSignals: true,
      parsedCronItems: [],
      taskList: {[taskName]: key => runJob(String(key))},
    });
    runner.events.on('job:error', ({error}) =>
      log.error({err: error}, 'job failed'),
    );
    await once(runner.events, 'worker:fatalError', {signal}).then(
      ([{error}]) => log.error({err: error}, 'job worker exited'),
      ignoreAbort,
    );
    await runner.stop();
  }

  /**
   * A worker exits when it cannot store a job's result, as in a PostgreSQL
   * outage, and graphile-worker does not replace it.
   */
  async function superviseWorkers(runJob: JobRunner, log: FastifyBaseLogger) {
    while (!signal.aborted) {
      await runWorkers(runJob, log).catch(error =>
        log.error({err: error}, 'job workers failed to start'),
      );
      await sleep(RESTART_DELAY_MS, undefined, {signal}).catch(ignoreAbort);
    }
  }

  return {
    async start(runJob, log) {
      // `enqueue` needs the schema. After a failure, `run` migrates it later.
      await runMigrations(sharedOptions).catch(error =>
        log.error({err: error}, 'job queue migration failed'),
      );
      supervisor = superviseWorkers(runJob, log);
    },

    async enqueue(key, delayMs = 0) {
      await database.execute(sql`
        select graphile_worker.add_job(
          ${taskName},
          ${JSON.stringify(key)}::json,
          run_at => now() + ${delayMs} * interval '1 millisecond',
          job_key => ${`${taskName}:${key}`}
        )`);
    },

    async stop() {
      stopController.abort();
      await supervisor;
    },
  };
}
