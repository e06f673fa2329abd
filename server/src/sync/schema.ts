import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {accounts} from '../account/schema';
import type {Change} from './changeSchema';

/** A push locks its account's row here, so `syncedAt` follows commit order. */
export const syncStates = pgTable('sync_states', {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id, {onDelete: 'cascade'}),
  lastSyncedAt: bigint({mode: 'number'}).notNull().default(0),
  rowCount: integer().notNull().default(0),
});

export const syncRows = pgTable(
  'sync_rows',
  {
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, {onDelete: 'cascade'}),
    id: uuid().notNull(),
    tableName: text().$type<Change['table']>().notNull(),
    /** Epoch milliseconds, from the phone. Decides conflicts. */
    updatedAt: bigint({mode: 'number'}).notNull(),
    /** Epoch microseconds, from the server. Unique within an account. */
    syncedAt: bigint({mode: 'number'}).notNull(),
    /** Null once the row is deleted. */
    fields: jsonb().$type<Change['fields']>(),
  },
  table => [
    primaryKey({columns: [table.accountId, table.id, table.tableName]}),
    index().on(table.accountId, table.syncedAt),
  ],
);
