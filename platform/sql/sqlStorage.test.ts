import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {open} from '@op-engineering/op-sqlite';
import {createFakeOpSqliteDatabase} from '../../dev/testing/fakeOpSqlite';
import {openNodeSqlDriver} from '../../tools/node/sqlDriver';
import {phoneSqlStorage} from './sqlStorage';

jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));
jest.mock('react-native-blob-util', () => ({
  fs: {dirs: {MainBundleDir: '/Riffle.app'}},
}));

let directory;
let connection;

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'riffle-sql-'));
  connection = openNodeSqlDriver(path.join(directory, 'test.sqlite'));
  await connection.execute('pragma foreign_keys = off');
  await connection.execute('pragma synchronous = off');
  open.mockReturnValue(createFakeOpSqliteDatabase(connection));
});

afterEach(() => {
  connection.close();
  rmSync(directory, {recursive: true});
});

it.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['foreign_keys', 1],
  ['temp_store', 2],
])('opens the user database with %s = %s', async (pragma, expected) => {
  const driver = await phoneSqlStorage.openUserDatabase();

  expect(await driver.execute(`pragma ${pragma}`)).toEqual([[expected]]);
});

it('returns each bound value with its type', async () => {
  const values = [7, 1.5, 'Björk', null, Uint8Array.of(1, 2)];
  const driver = await phoneSqlStorage.openUserDatabase();

  const rows = await driver.execute('select ?, ?, ?, ?, ?', values);

  expect(rows).toStrictEqual([values]);
});

it('opens the catalog read-only', async () => {
  await phoneSqlStorage.openCatalog();

  expect(open).toHaveBeenLastCalledWith({
    location: '/Riffle.app',
    name: 'catalog.sqlite',
    readOnly: true,
  });
});

it('opens the catalog with temp_store = 2', async () => {
  const driver = await phoneSqlStorage.openCatalog();

  expect(await driver.execute('pragma temp_store')).toEqual([[2]]);
});
