import {pgTable, text, timestamp, unique, uuid} from 'drizzle-orm/pg-core';

export const PROVIDERS = ['apple', 'google', 'discogs', 'email'] as const;

/** Every table of user data references this one with `onDelete: 'cascade'`. */
export const accounts = pgTable(
  'accounts',
  {
    id: uuid().primaryKey().defaultRandom(),
    provider: text({enum: PROVIDERS}).notNull(),
    subject: text().notNull(),
    /** An email address or username. It is shown, and never identifies. */
    displayName: text(),
    encryptedAppleRefreshToken: text(),
    createdAt: timestamp({withTimezone: true}).notNull().defaultNow(),
  },
  table => [unique().on(table.provider, table.subject)],
);
