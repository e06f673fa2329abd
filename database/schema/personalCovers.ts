import {
  customType,
  index,
  integer,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import type {ReleaseFields} from '../../recognition/release';

// Drizzle's own blob column needs Buffer, which Hermes lacks.
const bytes = customType<{data: Uint8Array}>({dataType: () => 'blob'});

/** Covers that this phone has learned. They are never synced. */
export const personalCovers = sqliteTable(
  'personal_covers',
  {
    id: text().primaryKey(),
    code: bytes().notNull(),
    modelVersion: integer().notNull(),
    /** Downloaded art, or a photographed sleeve that the user confirmed. */
    origin: text({enum: ['art', 'confirmed']}).notNull(),
    releaseId: integer(),
    recordId: text(),
    release: text({mode: 'json'}).$type<ReleaseFields>().notNull(),
  },
  table => [index('personal_covers_release_id').on(table.releaseId)],
);
