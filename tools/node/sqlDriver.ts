import SqliteDatabase from 'better-sqlite3';
import * as sqliteVec from 'sqlite-vec';
import type {SqlConnection, SqlRow} from '../../recognition/sql';

export interface NodeSqlDriver extends SqlConnection {
  close(): void;
}

/** Opens `path`, or `:memory:`, with the extensions that the phone has. */
export function openNodeSqlDriver(
  path: string,
  options?: SqliteDatabase.Options,
): NodeSqlDriver {
  const connection = new SqliteDatabase(path, options);
  sqliteVec.load(connection);
  return {
    async execute(sql, parameters = []) {
      const statement = connection.prepare(sql);
      // better-sqlite3 binds every number as REAL; op-sqlite binds integers.
      const values = parameters.map(value =>
        typeof value === 'number' && Number.isSafeInteger(value)
          ? BigInt(value)
          : value,
      );
      if (statement.reader) {
        return statement.raw().all(values) as SqlRow[];
      }
      statement.run(values);
      return [];
    },
    close: () => connection.close(),
  };
}
