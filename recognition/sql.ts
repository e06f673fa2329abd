export type SqlValue = string | number | null | Uint8Array;

/** One row, as column values in select order. */
export type SqlRow = SqlValue[];

export interface SqlConnection {
  /** Runs one statement with positional `?` parameters. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
}
