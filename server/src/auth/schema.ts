import {
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import {accounts} from '../account/schema';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, {onDelete: 'cascade'}),
    expiresAt: timestamp({withTimezone: true}).notNull(),
  },
  table => [index().on(table.accountId)],
);

export const emailCodes = pgTable('email_codes', {
  emailDigest: text().primaryKey(),
  codeDigest: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({withTimezone: true}).notNull(),
});
