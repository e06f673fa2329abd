import {openNodeSqlDriver} from '../tools/node/sqlDriver';
import {migrateDatabase} from './migrate';
import migrations from './migrations/bundle.json';

it('keeps a record stored under the first schema', async () => {
  const driver = openNodeSqlDriver(':memory:');
  await migrateDatabase(driver, migrations.slice(0, 1));
  await driver.execute(
    `insert into records (id, created_at, updated_at, artist, title, status, source, name_key, search_text, artist_sort_key, title_sort_key)
     values ('a', 1, 1, 'Can', 'Tago Mago', 'owned', 'manual', 'can', 'can', 'can', 'tago mago')`,
  );

  await migrateDatabase(driver);

  expect(await driver.execute('select artist, title from records')).toEqual([
    ['Can', 'Tago Mago'],
  ]);
});

it('rolls back a migration that fails part-way', async () => {
  const driver = openNodeSqlDriver(':memory:');

  await expect(
    migrateDatabase(driver, [['create table first (id)', 'not sql']]),
  ).rejects.toMatchObject({code: 'SQLITE_ERROR'});

  expect(await driver.execute('select name from sqlite_schema')).toEqual([]);
});

it('refuses a database from a later release', async () => {
  const driver = openNodeSqlDriver(':memory:');
  await driver.execute('pragma user_version = 2');

  await expect(migrateDatabase(driver, [[]])).rejects.toThrow(
    'user_version must be at most 1, received 2',
  );
});
