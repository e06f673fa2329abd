import {vi} from 'vitest';
import type {JobQueue} from '../../src/jobs/jobQueue';

const MAX_JOB_COUNT = 1_000;

/** Runs jobs only when the test asks. It needs Vitest's fake `Date`. */
export class FakeJobQueue implements JobQueue {
  private runTimesByKey = new Map<string, number>();
  private runJob = async (key: string): Promise<void> => {
    throw new Error(`the queue must be started before job ${key} runs`);
  };

  async start(runJob: (key: string) => Promise<void>) {
    this.runJob = runJob;
  }

  async enqueue(key: string, delayMs = 0) {
    this.runTimesByKey.set(key, Date.now() + delayMs);
  }

  async stop() {}

  /** Resolves to false if no job was due. */
  async runNextJob(): Promise<boolean> {
    const [key] =
      [...this.runTimesByKey].find(([, time]) => time <= Date.now()) ?? [];
    if (key === undefined) {
      return false;
    }
    this.runTimesByKey.delete(key);
    await this.runJob(key);
    return true;
  }

  /** Advances the clock, then runs jobs until none is due. */
  async runDueJobs(elapsedMs = 0): Promise<void> {
    vi.setSystemTime(Date.now() + elapsedMs);
    for (let jobCount = 0; await this.runNextJob(); jobCount++) {
      if (jobCount > MAX_JOB_COUNT) {
        throw new Error(`jobCount must be at most ${MAX_JOB_COUNT}`);
      }
    }
  }
}
