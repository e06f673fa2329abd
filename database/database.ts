import {Mutex} from 'async-mutex';
import {getTableName, type Table} from 'drizzle-orm';
import {drizzle, type SqliteRemoteDatabase} from 'drizzle-orm/sqlite-proxy';
import {EventEmitter} from 'eventemitter3';
import type {SqlDriver} from '../services/sql';
import {runInTransaction} from './transaction';

/** Drizzle's query builder. Repository functions take one as first argument. */
export type Queries = SqliteRemoteDatabase;

export interface Database {
  /**
   * For reads outside a transaction. Each waits for the transaction in
   * progress, so using it inside `write` deadlocks.
   */
  reader: Queries;
  /** The same reads as `reader`, in plain SQL. */
  sqlReader: SqlDriver;
  /** Runs `work` in a transaction, after every earlier one has ended. */
  write<Result>(
    work: (transaction: Queries) => Promise<Result>,
  ): Promise<Result>;
  /** Calls `listener` after each commit that wrote to one of `tables`. */
  subscribe(tables: readonly Table[], listener: () => void): () => void;
}

const WRITTEN_TABLE_PATTERN = /^\s*(?:insert into|update|delete from) "?(\w+)/i;

function createQueries(execute: SqlDriver['execute']): Queries {
  return drizzle(
    async (sql, parameters, method) => {
      const rows = await execute(sql, parameters);
      return {rows: method === 'get' ? rows[0] : rows};
    },
    undefined,
    {casing: 'snake_case'},
  );
}

export function createDatabase(driver: SqlDriver): Database {
  const mutex = new Mutex();
  const events = new EventEmitter<{commit: [tableNames: Set<string>]}>();
  const sqlReader: SqlDriver = {
    execute: (sql, parameters) =>
      mutex.runExclusive(() => driver.execute(sql, parameters)),
  };

  return {
    reader: createQueries(sqlReader.execute),
    sqlReader,

    async write(work) {
      const writtenTableNames = new Set<string>();
      const transaction = createQueries((sql, parameters) => {
        const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
        if (tableName !== undefined) {
          writtenTableNames.add(tableName);
        }
        return driver.execute(sql, parameters);
      });
      const result = await mutex.runExclusive(() =>
        runInTransaction(driver, () => work(transaction)),
      );
      events.emit('commit', writtenTableNames);
      return result;
    },

    subscribe(tables, listener) {
      const handleCommit = (writtenTableNames: Set<string>) => {
        if (tables.some(table => writtenTableNames.has(getTableName(table)))) {
          listener();
        }
      };
      events.on('commit', handleCommit);
      return () => {
        events.off('commit', handleCommit);
      };
    },
  };
}
