import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import type {ReleaseFields} from '../../recognition/release';

export interface SpineCandidate {
  release: ReleaseFields;
  /** The user's record, when it and not a catalog release was matched. */
  recordId: string | null;
  score: number;
  isPressingConfirmed: boolean;
}

/** Sweeps and their captures are not synced. */
export const sweeps = sqliteTable('sweeps', {
  id: text().primaryKey(),
  startedAt: integer().notNull(),
  endedAt: integer(),
  spineCount: integer().notNull().default(0),
});

/** A capture exists from the moment its spine is read until Review ends. */
export const spineCaptures = sqliteTable(
  'spine_captures',
  {
    id: text().primaryKey(),
    sweepId: text().notNull(),
    /** The order in which the spines were first seen. */
    sequenceNumber: integer().notNull(),
    photoPath: text().notNull(),
    ocrText: text().notNull(),
    /** Best first. Empty until `isIdentified`. */
    candidates: text({mode: 'json'}).$type<SpineCandidate[]>().notNull(),
    isIdentified: integer({mode: 'boolean'}).notNull().default(false),
    resolution: text({enum: ['matched', 'unsure', 'skipped']}).notNull(),
    /** The best candidate of a match, or the user's choice. Kept when skipped. */
    selection: text({mode: 'json'}).$type<SpineCandidate>(),
    isUserSelection: integer({mode: 'boolean'}).notNull().default(false),
    /** The user said that this is not the copy that is already on the shelf. */
    isAnotherCopy: integer({mode: 'boolean'}).notNull().default(false),
  },
  table => [
    index('spine_captures_sweep_id').on(table.sweepId, table.sequenceNumber),
  ],
);

export type SpineCapture = typeof spineCaptures.$inferSelect;
