import {integer, sqliteTable, text, uniqueIndex} from 'drizzle-orm/sqlite-core';

/**
 * One entry for each row that the server has yet to acknowledge. Triggers write
 * it whenever a synced row is inserted or its `updatedAt` changes.
 */
export const syncQueue = sqliteTable(
  'sync_queue',
  {
    /** Renewed by each edit, so a push acknowledges only the state it sent. */
    sequenceNumber: integer().primaryKey({autoIncrement: true}),
    tableName: text({
      enum: ['records', 'corrections', 'digs', 'digItems'],
    }).notNull(),
    rowId: text().notNull(),
    /** The server refused this state of the row. */
    isRejected: integer({mode: 'boolean'}).notNull().default(false),
  },
  table => [uniqueIndex('sync_queue_row').on(table.tableName, table.rowId)],
);
