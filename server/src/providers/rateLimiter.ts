import {setTimeout as sleep} from 'node:timers/promises';
import DataLoader from 'dataloader';
import {eq, sql} from 'drizzle-orm';
import {runInTransaction, type Database} from '../database/database';
import {ProviderError} from './providerError';
import {providerLimits, type RecentRequest} from './schema';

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

/** The fraction of each priority's slots that one anonymous client may hold. */
const CLIENT_SHARE = 0.5;

export type Priority = keyof typeof PRIORITY_SHARES;

export interface Requester {
  priority: Priority;
  /** From `getClientKey`. Required on routes that need no session. */
  clientKey?: string;
}

export interface RateLimiter {
  /** Takes one request slot, or rejects with a `rateLimited` ProviderError. */
  acquire(requester: Requester): Promise<void>;
  /** Refuses every request, on every instance, for `durationMs`. */
  pause(durationMs: number): Promise<void>;
}

// The providers count on arrival, a little after the slot is taken.
const WINDOW_MS = 61_000;
const MAX_HIGH_PRIORITY_WAIT_MS = 3_000;

/** Returns when fewer than `slotCount` of `requests` will be in the window. */
function getFreeSlotTime(requests: RecentRequest[], slotCount: number): number {
  const blockingRequest = requests.at(-Math.ceil(slotCount));
  return blockingRequest === undefined ? 0 : blockingRequest.time + WINDOW_MS;
}

/** A moving-window limiter whose state all server instances share. */
export function createRateLimiter(
  database: Database,
  provider: string,
  requestsPerMinute: number,
): RateLimiter {
  function getAvailableAt(
    requests: RecentRequest[],
    {priority, clientKey}: Requester,
  ): number {
    const slotCount = requestsPerMinute * PRIORITY_SHARES[priority];
    const clientRequests =
      clientKey === undefined
        ? []
        : requests.filter(request => request.clientKey === clientKey);
    return Math.max(
      getFreeSlotTime(requests, slotCount),
      getFreeSlotTime(clientRequests, slotCount * CLIENT_SHARE),
    );
  }

  /** Resolves to each requester's wait in milliseconds; 0 means it has a slot. */
  const takeSlots = (requesters: readonly Requester[]) =>
    runInTransaction(database, async transaction => {
      // The upsert locks the row until the transaction ends.
      const [{recentRequests, pausedUntil}] = await transaction
        .insert(providerLimits)
        .values({provider})
        .onConflictDoUpdate({target: providerLimits.provider, set: {provider}})
        .returning();
      const now = Date.now();
      const requests = recentRequests.filter(
        ({time}) => time > now - WINDOW_MS,
      );
      const waitsMs: number[] = [];
      for (const requester of requesters) {
        const availableAt = Math.max(
          now,
          pausedUntil,
          getAvailableAt(requests, requester),
        );
        if (availableAt === now) {
          requests.push({time: now, clientKey: requester.clientKey});
        }
        waitsMs.push(availableAt - now);
      }
      await transaction
        .update(providerLimits)
        .set({recentRequests: requests})
        .where(eq(providerLimits.provider, provider));
      return waitsMs;
    });

  // One transaction for each requester of a batch of 50 releases would fill the
  // connection pool with waits for the row lock.
  const slotLoader = new DataLoader(takeSlots, {cache: false});

  return {
    async acquire(requester) {
      const {priority} = requester;
      let waitMs = await slotLoader.load(requester);
      if (
        priority === 'high' &&
        waitMs > 0 &&
        waitMs <= MAX_HIGH_PRIORITY_WAIT_MS
      ) {
        await sleep(waitMs + 1);
        waitMs = await slotLoader.load(requester);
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
