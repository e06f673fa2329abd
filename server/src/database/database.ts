import {DrizzleQueryError} from 'drizzle-orm';
import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import pg from 'pg';

/** Drizzle's query builder, on the pool or inside a transaction. */
export type Queries = Omit<NodePgDatabase, 'transaction'>;

export type Database = Queries & {$client: pg.Pool};

const CONNECTION_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 30_000;
const DRIZZLE_OPTIONS = {casing: 'snake_case'} as const;

/** Connects on the first query. */
export function createDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  });
  // A dropped connection rejects its query and leaves the pool. It also emits
  // `error`, which ends the process unless a listener exists.
  const ignoreError = () => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', client => client.on('error', ignoreError));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/**
 * Replaces Drizzle's pooled `transaction`, which never releases its connection
 * when `begin` fails, so that each outage would shrink the pool.
 */
export async function runInTransaction<Result>(
  database: Database,
  work: (transaction: Queries) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch(error => {
    throw new DrizzleQueryError('begin', [], error);
  });
  try {
    return await drizzle(client, DRIZZLE_OPTIONS).transaction(work);
  } finally {
    client.release();
  }
}
