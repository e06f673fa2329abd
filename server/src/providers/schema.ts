import {bigint, jsonb, pgTable, text} from 'drizzle-orm/pg-core';

export interface RecentRequest {
  time: number;
  clientKey?: string;
}

/** One row for each provider. Times are epoch milliseconds. */
export const providerLimits = pgTable('provider_limits', {
  provider: text().primaryKey(),
  /** The requests of the last minute, oldest first. */
  recentRequests: jsonb().$type<RecentRequest[]>().notNull().default([]),
  pausedUntil: bigint({mode: 'number'}).notNull().default(0),
});
