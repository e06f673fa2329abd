import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {syncedColumns} from './syncedColumns';

export const digs = sqliteTable(
  'digs',
  {
    ...syncedColumns,
    place: text(),
    startedAt: integer().notNull(),
    endedAt: integer(),
  },
  table => [index('digs_started_at').on(table.startedAt)],
);

export const digItems = sqliteTable(
  'dig_items',
  {
    ...syncedColumns,
    digId: text().notNull(),
    releaseId: integer(),
    masterId: integer(),
    /** The user's record, when the sleeve matched one that has no release. */
    recordId: text(),
    artist: text().notNull(),
    title: text().notNull(),
    year: integer(),
    method: text({
      enum: ['cover', 'barcode', 'label', 'typed', 'lookCloser'],
    }).notNull(),
    outcome: text({enum: ['owned', 'wanted', 'new', 'unknown']}).notNull(),
    listenLater: integer({mode: 'boolean'}).notNull().default(false),
    note: text(),
    at: integer().notNull(),
  },
  table => [index('dig_items_dig_id').on(table.digId, table.at)],
);

export type Dig = typeof digs.$inferSelect;
export type DigItem = typeof digItems.$inferSelect;
