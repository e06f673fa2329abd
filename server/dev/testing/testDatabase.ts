import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, beforeEach} from 'vitest';
import {createDatabase, type Database} from '../../src/database/database';
import {dropDatabase, getDatabaseUrl, prepareDatabase} from '../databases';

const EMPTY_TABLES_STATEMENT = `
  do $$ declare name text; begin
    for name in select tablename from pg_tables where schemaname = 'public' loop
      execute format('delete from %I', name);
    end loop;
  end $$`;

export type TestDatabase = Database & {url: string};

/**
 * Call at the top level of a test file. The file gets a migrated database of
 * its own, which is emptied before each test and dropped after the last.
 */
export function setUpTestDatabase(): TestDatabase {
  const url = getDatabaseUrl(`riffle_test_${randomUUID().replaceAll('-', '')}`);
  const database = createDatabase(url);

  beforeAll(() => prepareDatabase(url));
  beforeEach(async () => {
    await database.$client.query(EMPTY_TABLES_STATEMENT);
  });
  afterAll(async () => {
    await database.$client.end();
    await dropDatabase(url);
  });
  return Object.assign(database, {url});
}
