import {integer, text} from 'drizzle-orm/sqlite-core';

/** The columns of every synced table. Times are epoch milliseconds. */
export const syncedColumns = {
  id: text().primaryKey(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
  deletedAt: integer(),
};
