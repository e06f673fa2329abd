import {sql} from 'drizzle-orm';
import {index, integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {syncedColumns} from './syncedColumns';

const isLive = sql`deleted_at is null`;

export const records = sqliteTable(
  'records',
  {
    ...syncedColumns,
    releaseId: integer(),
    masterId: integer(),
    artist: text().notNull(),
    title: text().notNull(),
    label: text(),
    catalogNo: text(),
    barcode: text(),
    year: integer(),
    format: text(),
    country: text(),
    status: text({enum: ['owned', 'wanted']}).notNull(),
    source: text({enum: ['sweep', 'dig', 'manual', 'import']}).notNull(),
    confidence: real().notNull().default(1),
    manuallyCorrected: integer({mode: 'boolean'}).notNull().default(false),
    isPressingConfirmed: integer({mode: 'boolean'}).notNull().default(false),
    notes: text(),
    rating: integer(),
    mediaCondition: text(),
    sleeveCondition: text(),
    collectionFolder: text(),
    /** Identifies the imported row, so that it still matches after an edit. */
    importKey: text(),

    // The columns below never leave the phone.
    spinePhotoPath: text(),
    spineText: text(),
    /** Added by an import on this phone, and since neither edited nor pushed. */
    isUnpushedImport: integer({mode: 'boolean'}).notNull().default(false),
    // Derived from the synced columns by `getDerivedColumns`.
    nameKey: text().notNull(),
    searchText: text().notNull(),
    artistSortKey: text().notNull(),
    titleSortKey: text().notNull(),
  },
  table => [
    index('records_release_id').on(table.releaseId),
    index('records_master_id').on(table.masterId),
    index('records_barcode').on(table.barcode),
    index('records_name_key').on(table.nameKey),
    index('records_unpushed_imports')
      .on(table.importKey)
      .where(sql`is_unpushed_import`),
    // One index for each sort order. Each ends with `searchText`, so a search
    // reads only the rows that match.
    index('records_by_added')
      .on(table.status, table.createdAt, table.id, table.searchText)
      .where(isLive),
    index('records_by_artist')
      .on(
        table.status,
        table.artistSortKey,
        table.year,
        table.titleSortKey,
        table.id,
        table.searchText,
      )
      .where(isLive),
    index('records_by_title')
      .on(
        table.status,
        table.titleSortKey,
        table.artistSortKey,
        table.id,
        table.searchText,
      )
      .where(isLive),
    index('records_by_year')
      .on(
        table.status,
        sql`year desc`,
        table.artistSortKey,
        table.id,
        table.searchText,
      )
      .where(isLive),
  ],
);

/** The spec's Record; `Record` is a built-in TypeScript type. */
export type VinylRecord = typeof records.$inferSelect;
export type RecordStatus = VinylRecord['status'];
