import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {syncedColumns} from './syncedColumns';

/** Maps recognized text to the release, or hand-typed record, the user chose. */
export const corrections = sqliteTable(
  'corrections',
  {
    ...syncedColumns,
    ocrTextNormalized: text().notNull(),
    releaseId: integer(),
    recordId: text(),
  },
  table => [index('corrections_text').on(table.ocrTextNormalized)],
);

export type Correction = typeof corrections.$inferSelect;
