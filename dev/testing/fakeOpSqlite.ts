import type {SqlConnection, SqlValue} from '../../recognition/sql';

function toScalar(value: SqlValue) {
  return ArrayBuffer.isView(value) ? Uint8Array.from(value).buffer : value;
}

/** Gives `connection` the `executeRaw` method and result shape of op-sqlite. */
export function createFakeOpSqliteDatabase(connection: SqlConnection) {
  return {
    async executeRaw(sql: string, parameters?: SqlValue[]) {
      const rows = await connection.execute(sql, parameters);
      return {rawRows: rows.map(row => row.map(toScalar))};
    },
  };
}
