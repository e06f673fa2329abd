import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {addTestRecords, createDraft} from '../dev/testing/testRecords';
import {openNodeSqlDriver} from '../tools/node/sqlDriver';
import {createDatabase} from './database';
import {migrateDatabase} from './migrate';
import {addRecords} from './records';

const directory = mkdtempSync(join(tmpdir(), 'riffle-'));

afterAll(() => rmSync(directory, {recursive: true}));

it('keeps committed records, and no part of a write, after a kill mid-write', async () => {
  const liveDirectory = mkdtempSync(join(directory, 'live-'));
  const killedDirectory = join(directory, 'killed');
  const driver = openNodeSqlDriver(join(liveDirectory, 'user.sqlite'));
  await driver.execute('pragma journal_mode = wal');
  // A small cache makes SQLite write uncommitted pages to the log.
  await driver.execute('pragma cache_size = 10');
  await migrateDatabase(driver);
  const database = createDatabase(driver);
  await addTestRecords(database, {title: 'Committed'});

  await database.write(async transaction => {
    await addRecords(transaction, Array(500).fill(createDraft()));
    // The copy is what a kill at this moment would leave on disk.
    cpSync(liveDirectory, killedDirectory, {recursive: true});
  });

  const reopened = openNodeSqlDriver(join(killedDirectory, 'user.sqlite'));
  expect(await reopened.execute('select title from records')).toEqual([
    ['Committed'],
  ]);
});
