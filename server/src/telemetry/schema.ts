import {
  bigint,
  index,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

const eventColumns = {
  id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
  /** By the phone's clock. */
  at: timestamp({withTimezone: true}).notNull(),
  /** By the server's clock, which retention uses. */
  receivedAt: timestamp({withTimezone: true}).notNull().defaultNow(),
};

export const crashReports = pgTable(
  'crash_reports',
  {
    ...eventColumns,
    kind: text().notNull(),
    errorName: text().notNull(),
    frames: text().array().notNull(),
    appVersion: text().notNull(),
    platform: text().notNull(),
  },
  table => [index().on(table.receivedAt)],
);

export const usageEvents = pgTable(
  'usage_events',
  {
    ...eventColumns,
    event: text().notNull(),
    installId: uuid().notNull(),
  },
  table => [
    index().on(table.receivedAt),
    // The app resends an event when the reply to it was lost.
    uniqueIndex().on(table.installId, table.event, table.at),
  ],
);
