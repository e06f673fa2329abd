import {randomUUID} from 'node:crypto';
import {dropDatabase, getDatabaseUrl, runAdminQuery} from '../../dev/databases';
import {migrateDatabase} from './migrate';

it('migrates an empty database from several instances at once', async () => {
  const name = `riffle_test_${randomUUID().slice(0, 8)}`;
  const url = getDatabaseUrl(name);
  await runAdminQuery(`create database ${name}`);
  onTestFinished(() => dropDatabase(url));

  const results = await Promise.allSettled(
    [1, 2, 3].map(() => migrateDatabase(url, 'migrations')),
  );

  expect(results.map(result => result.status)).toEqual([
    'fulfilled',
    'fulfilled',
    'fulfilled',
  ]);
});
