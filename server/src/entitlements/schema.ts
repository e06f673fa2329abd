import {pgTable, text, timestamp} from 'drizzle-orm/pg-core';

/** Google purchase tokens that a later purchase replaced. */
export const replacedSubscriptions = pgTable('replaced_subscriptions', {
  idDigest: text().primaryKey(),
  replacedAt: timestamp({withTimezone: true}).notNull().defaultNow(),
});
