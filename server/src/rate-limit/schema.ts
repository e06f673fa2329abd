import {integer, pgTable, text, timestamp} from 'drizzle-orm/pg-core';

export const rateLimits = pgTable('rate_limits', {
  /** A digest, so that no client or email address is stored. */
  key: text().primaryKey(),
  hitCount: integer().notNull(),
  resetsAt: timestamp({withTimezone: true}).notNull(),
});
