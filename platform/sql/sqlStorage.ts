import {open, type DB, type Scalar} from '@op-engineering/op-sqlite';
import type {SqlValue} from '../../recognition/sql';
import type {SqlDriver, SqlStorage} from '../../services/sql';
import {prepareCatalogFile} from './catalogFile';

// Before Android 13 SQLite finds no temporary directory, so a large sort or
// statement journal would fail with SQLITE_IOERR_GETTEMPPATH.
const TEMP_STORE_PRAGMA = 'pragma temp_store = memory';

const USER_DATABASE_PRAGMAS = [
  TEMP_STORE_PRAGMA,
  'pragma journal_mode = wal',
  // A committed transaction survives a power loss.
  'pragma synchronous = full',
  'pragma foreign_keys = on',
];

/** op-sqlite returns a blob as an ArrayBuffer, and never returns a boolean. */
function toSqlValue(value: Scalar): SqlValue {
  return value instanceof ArrayBuffer
    ? new Uint8Array(value)
    : (value as SqlValue);
}

function createDriver(connection: DB): SqlDriver {
  return {
    async execute(sql, parameters = []) {
      const {rawRows} = await connection.executeRaw(sql, [...parameters]);
      return rawRows.map(row => row.map(toSqlValue));
    },
  };
}

export const phoneSqlStorage: SqlStorage = {
  async openUserDatabase() {
    // The default location is in the device backup on both platforms.
    const driver = createDriver(open({name: 'riffle.sqlite'}));
    for (const pragma of USER_DATABASE_PRAGMAS) {
      await driver.execute(pragma);
    }
    return driver;
  },

  async openCatalog() {
    const file = await prepareCatalogFile();
    const driver = createDriver(open({...file, readOnly: true}));
    await driver.execute(TEMP_STORE_PRAGMA);
    return driver;
  },
};
