import {getTableColumns} from 'drizzle-orm';
import type {SQLiteColumn} from 'drizzle-orm/sqlite-core';
import type {components} from '../api/schema';
import {corrections} from './schema/corrections';
import {digItems, digs} from './schema/digs';
import {records} from './schema/records';

/** The whole state of one row; `fields` is null once it is deleted. */
export type Change = components['schemas']['Change'];
export type SyncedTableName = Change['table'];

export const SYNCED_TABLES = {records, corrections, digs, digItems};
export const SYNCED_TABLE_NAMES = Object.keys(
  SYNCED_TABLES,
) as SyncedTableName[];

type FieldName<Name extends SyncedTableName> = keyof NonNullable<
  Extract<Change, {table: Name}>['fields']
> &
  keyof (typeof SYNCED_TABLES)[Name]['$inferSelect'];

/** The columns that leave the phone, besides `id` and `updatedAt`. */
const FIELD_NAMES: {[Name in SyncedTableName]: FieldName<Name>[]} = {
  records: [
    'createdAt',
    'releaseId',
    'masterId',
    'artist',
    'title',
    'label',
    'catalogNo',
    'barcode',
    'year',
    'format',
    'country',
    'status',
    'source',
    'confidence',
    'manuallyCorrected',
    'isPressingConfirmed',
    'notes',
    'rating',
    'mediaCondition',
    'sleeveCondition',
    'collectionFolder',
    'importKey',
  ],
  corrections: ['createdAt', 'ocrTextNormalized', 'releaseId', 'recordId'],
  digs: ['createdAt', 'place', 'startedAt', 'endedAt'],
  digItems: [
    'createdAt',
    'digId',
    'releaseId',
    'masterId',
    'recordId',
    'artist',
    'title',
    'year',
    'method',
    'outcome',
    'listenLater',
    'note',
    'at',
  ],
};

export function pickSyncedFields<Value>(
  tableName: SyncedTableName,
  row: Record<string, Value>,
): Record<string, Value> {
  return Object.fromEntries(
    FIELD_NAMES[tableName].map(name => [name, row[name]]),
  );
}

export function getFieldColumns(tableName: SyncedTableName) {
  return pickSyncedFields<SQLiteColumn>(
    tableName,
    getTableColumns(SYNCED_TABLES[tableName]),
  );
}
