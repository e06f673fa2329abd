import type {SqlConnection, SqlValue} from '../../recognition/sql';

const BATCH_ROW_COUNT = 200;

export async function executeAll(
  connection: SqlConnection,
  statements: readonly string[],
): Promise<void> {
  for (const statement of statements) {
    await connection.execute(statement);
  }
}

/** Runs `insertClause` followed by a `values` list, in one transaction. */
export async function insertRows(
  connection: SqlConnection,
  insertClause: string,
  rows: AsyncIterable<SqlValue[]>,
): Promise<void> {
  const batch: SqlValue[][] = [];
  const flushBatch = async () => {
    const tuples = batch.map(row => `(${row.map(() => '?').join()})`);
    await connection.execute(
      `${insertClause} values ${tuples.join()}`,
      batch.splice(0).flat(),
    );
  };
  await connection.execute('begin');
  for await (const row of rows) {
    batch.push(row);
    if (batch.length === BATCH_ROW_COUNT) {
      await flushBatch();
    }
  }
  if (batch.length > 0) {
    await flushBatch();
  }
  await connection.execute('commit');
}
