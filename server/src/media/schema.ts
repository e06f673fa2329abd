import {index, jsonb, pgTable, text, timestamp} from 'drizzle-orm/pg-core';

/** Provider metadata that belongs to no account. It holds no image or audio. */
export const mediaCache = pgTable(
  'media_cache',
  {
    key: text().primaryKey(),
    value: jsonb(),
    expiresAt: timestamp({withTimezone: true}).notNull(),
  },
  table => [index().on(table.expiresAt)],
);
