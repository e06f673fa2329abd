import {integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';

/** Crash reports and usage events that the server has not accepted yet. */
export const telemetryQueue = sqliteTable('telemetry_queue', {
  id: integer().primaryKey({autoIncrement: true}),
  kind: text({enum: ['crash', 'usage']}).notNull(),
  /** The request body, as JSON. */
  body: text().notNull(),
});

export type TelemetryEntry = typeof telemetryQueue.$inferSelect;
export type TelemetryKind = TelemetryEntry['kind'];
