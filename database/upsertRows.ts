import {sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {SQLiteTable} from 'drizzle-orm/sqlite-core';
import type {Queries} from './database';

/**
 * Inserts `rows`, or updates those whose `id` exists. Every row has the same
 * keys; other columns are left alone. The rows travel as one JSON parameter,
 * because Drizzle's `values` spends longer on each value than SQLite does.
 */
export async function upsertRows(
  transaction: Queries,
  table: SQLiteTable,
  rows: readonly Record<string, unknown>[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const keys = Object.keys(rows[0]);
  const columns = keys.map(key => `"${toSnakeCase(key)}"`);
  const selections = keys.map((_, index) => `value ->> ${index}`);
  const assignments = columns
    .filter(column => column !== '"id"')
    .map(column => `${column} = excluded.${column}`);
  const json = JSON.stringify(rows.map(row => keys.map(key => row[key])));
  // Without `where`, SQLite would read `on` as the start of a join condition.
  await transaction.run(sql`
    insert into ${table} (${sql.raw(columns.join())})
    select ${sql.raw(selections.join())} from json_each(${json}) where true
    on conflict (id) do update set ${sql.raw(assignments.join())}`);
}
