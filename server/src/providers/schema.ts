import {bigint, pgTable, text} from 'drizzle-orm/pg-core';

/** One row for each provider. Times are epoch milliseconds. */
export const providerLimits = pgTable('provider_limits', {
  provider: text().primaryKey(),
  /** The requests of the last minute, oldest first. */
  requestTimes: bigint({mode: 'number'}).array().notNull().default([]),
  pausedUntil: bigint({mode: 'number'}).notNull().default(0),
});
