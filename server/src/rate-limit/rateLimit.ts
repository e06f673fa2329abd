import {callbackify} from 'node:util';
import rateLimit, {
  normalizeIP,
  type FastifyRateLimitStore,
} from '@fastify/rate-limit';
import {lt, sql} from 'drizzle-orm';
import type {FastifyInstance, FastifyRequest, RouteOptions} from 'fastify';
import {MINUTE_MS} from '../durations';
import {HttpError} from '../errors';
import {addPeriodicTask} from '../periodicTask';
import {rateLimits} from './schema';

const DEFAULT_REQUESTS_PER_MINUTE = 300;
const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

interface Limit {
  max: number;
  timeWindowMs: number;
}

declare module 'fastify' {
  interface FastifyInstance {
    /** Counts one hit on `key`, and throws 429 `rateLimited` past the limit. */
    consumeRateLimit(key: string, limit: Limit): Promise<void>;
  }
}

/** Returns a digest of the client's IPv4 address or IPv6 /64. */
export function getClientKey(request: FastifyRequest): string {
  return request.server.secrets.getDigest(normalizeIP(request.ip));
}

function createRateLimitError(max: number, retryAfterMs: number): HttpError {
  const message = `request count must be at most ${max} per time window`;
  return new HttpError(429, 'rateLimited', message, retryAfterMs);
}

/**
 * Limits each route per client address, in fixed windows that all instances
 * share through PostgreSQL. `multiplier` scales every limit.
 */
export async function registerRateLimit(
  app: FastifyInstance,
  multiplier: number,
): Promise<void> {
  async function countHit(key: string, timeWindowMs: number) {
    const resetsAt = sql`now() + ${timeWindowMs} * interval '1 millisecond'`;
    const isExpired = sql`${rateLimits.resetsAt} <= now()`;
    const [{hitCount, ttl}] = await app.database
      .insert(rateLimits)
      .values({key: app.secrets.getDigest(key), hitCount: 1, resetsAt})
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: {
          hitCount: sql`case when ${isExpired} then 1 else ${rateLimits.hitCount} + 1 end`,
          resetsAt: sql`case when ${isExpired} then ${resetsAt} else ${rateLimits.resetsAt} end`,
        },
      })
      .returning({
        hitCount: rateLimits.hitCount,
        ttl: sql`extract(epoch from ${rateLimits.resetsAt} - now()) * 1000`.mapWith(
          Number,
        ),
      });
    return {current: Math.ceil(hitCount / multiplier), ttl};
  }

  class PostgresStore implements FastifyRateLimitStore {
    incr: FastifyRateLimitStore['incr'] = (key, callback, timeWindowMs) =>
      callbackify(countHit)(`${this.route} ${key}`, timeWindowMs, callback);

    private route = '';

    child(options: RouteOptions & {routeInfo?: RouteOptions}) {
      const store = new PostgresStore();
      store.route = `${options.routeInfo?.method} ${options.routeInfo?.url}`;
      return store;
    }
  }

  app.decorate('consumeRateLimit', async (key: string, limit: Limit) => {
    const {current, ttl} = await countHit(key, limit.timeWindowMs);
    if (current > limit.max) {
      throw createRateLimitError(limit.max, ttl);
    }
  });
  await app.register(rateLimit, {
    max: DEFAULT_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    store: PostgresStore,
    errorResponseBuilder: (_request, {max, ttl}) =>
      createRateLimitError(max, ttl),
  });
  addPeriodicTask(app, CLEANUP_INTERVAL_MS, () =>
    app.database.delete(rateLimits).where(lt(rateLimits.resetsAt, sql`now()`)),
  );
}
