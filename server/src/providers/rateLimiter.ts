import {setTimeout as sleep} from 'node:timers/promises';
import {eq, sql} from 'drizzle-orm';
import {runInTransaction, type Database} from '../database/database';
import {ProviderError} from './providerError';
import {providerLimits} from './schema';

/**
 * The fraction of a minute's requests that may be in use for a request of each
 * priority to start. The rest is reserved for the priorities above it.
 */
const PRIORITY_SHARES = {
  /** A user tapped and is waiting. */
  high: 1,
  /** Art for rows on screen, and single wantlist changes. */
  normal: 0.8,
  /** Imports and bulk wantlist changes. */
  low: 0.6,
  /** Cover learning and refreshing of stored art URLs. */
  idle: 0.4,
};

export type Priority = keyof typeof PRIORITY_SHARES;

export interface RateLimiter {
  /** Takes one request slot, or rejects with a `rateLimited` ProviderError. */
  acquire(priority: Priority): Promise<void>;
  /** Refuses every request, on every instance, for `durationMs`. */
  pause(durationMs: number): Promise<void>;
}

// The providers count on arrival, a little after the slot is taken.
const WINDOW_MS = 61_000;
const MAX_HIGH_PRIORITY_WAIT_MS = 3_000;

/** A moving-window limiter whose state all server instances share. */
export function createRateLimiter(
  database: Database,
  provider: string,
  requestsPerMinute: number,
): RateLimiter {
  /** Resolves to 0 when it took a slot, else to the time until one frees. */
  const takeSlot = (priority: Priority) =>
    runInTransaction(database, async transaction => {
      // The upsert locks the row until the transaction ends.
      const [state] = await transaction
        .insert(providerLimits)
        .values({provider})
        .onConflictDoUpdate({target: providerLimits.provider, set: {provider}})
        .returning();
      const now = Date.now();
      const requestTimes = state.requestTimes.filter(
        time => time > now - WINDOW_MS,
      );
      const slotCount = Math.ceil(
        requestsPerMinute * PRIORITY_SHARES[priority],
      );
      const blockingTime = requestTimes.at(-slotCount) ?? -Infinity;
      const availableAt = Math.max(state.pausedUntil, blockingTime + WINDOW_MS);
      if (availableAt > now) {
        return availableAt - now;
      }
      await transaction
        .update(providerLimits)
        .set({requestTimes: [...requestTimes, now]})
        .where(eq(providerLimits.provider, provider));
      return 0;
    });

  return {
    async acquire(priority) {
      let waitMs = await takeSlot(priority);
      if (
        priority === 'high' &&
        waitMs > 0 &&
        waitMs <= MAX_HIGH_PRIORITY_WAIT_MS
      ) {
        await sleep(waitMs + 1);
        waitMs = await takeSlot(priority);
      }
      if (waitMs > 0) {
        throw new ProviderError(
          'rateLimited',
          `${provider} has no slot for priority ${priority} for ${waitMs} ms`,
          waitMs,
        );
      }
    },

    async pause(durationMs) {
      const pausedUntil = Date.now() + durationMs;
      await database
        .insert(providerLimits)
        .values({provider, pausedUntil})
        .onConflictDoUpdate({
          target: providerLimits.provider,
          set: {
            pausedUntil: sql`greatest(${providerLimits.pausedUntil}, ${pausedUntil})`,
          },
        });
    },
  };
}
