import {fileURLToPath} from 'node:url';
import pg from 'pg';
import {migrateDatabase} from '../src/database/migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres@localhost:5432/riffle_dev';

/** Returns the URL of database `name` on the server of `DATABASE_URL`. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs `statement` from outside the app's databases. */
export async function runAdminQuery(statement: string, values?: string[]) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing, then migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const {rowCount} = await runAdminQuery(
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await runAdminQuery(`create database ${pg.escapeIdentifier(name)}`);
  }
  await migrateDatabase(databaseUrl, MIGRATIONS_DIRECTORY);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runAdminQuery(`drop database if exists ${name} with (force)`);
}
