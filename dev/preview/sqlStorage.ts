import type {Database as WasmDatabase} from '@sqlite.org/sqlite-wasm';
import {get, set} from 'idb-keyval';
import type {SqlRow} from '../../recognition/sql';
import type {SqlDriver, SqlStorage} from '../../services/sql';

const USER_DATABASE_KEY = 'userDatabase';

function getHammingDistance(first: Uint8Array, second: Uint8Array): number {
  let distance = 0;
  for (let index = 0; index < first.length; index++) {
    for (
      let bits = first[index] ^ second[index];
      bits !== 0;
      bits &= bits - 1
    ) {
      distance++;
    }
  }
  return distance;
}

async function openInMemory(
  bytes: Uint8Array | undefined,
): Promise<WasmDatabase> {
  const {oo1, capi, wasm} = await window.sqliteReady;
  const database = new oo1.DB(':memory:');
  if (bytes !== undefined) {
    database.checkRc(
      capi.sqlite3_deserialize(
        database,
        'main',
        wasm.allocFromTypedArray(bytes),
        bytes.length,
        bytes.length,
        capi.SQLITE_DESERIALIZE_FREEONCLOSE |
          capi.SQLITE_DESERIALIZE_RESIZEABLE,
      ),
    );
  }
  // The phone gets these two from the sqlite-vec extension.
  database.createFunction('vec_bit', (_context, code) => code, {
    arity: 1,
    deterministic: true,
  });
  database.createFunction(
    'vec_distance_hamming',
    (_context, first, second) =>
      getHammingDistance(first as Uint8Array, second as Uint8Array),
    {arity: 2, deterministic: true},
  );
  return database;
}

function createDriver(database: WasmDatabase): SqlDriver {
  return {
    execute: async (sql, parameters = []) =>
      database.selectArrays(
        sql,
        parameters.length > 0 ? [...parameters] : undefined,
      ) as SqlRow[],
  };
}

export const browserSqlStorage: SqlStorage = {
  /** Saves the whole database to IndexedDB on each commit, to survive a reload. */
  async openUserDatabase() {
    const {capi} = await window.sqliteReady;
    const database = await openInMemory(await get(USER_DATABASE_KEY));
    const driver = createDriver(database);
    return {
      async execute(sql, parameters) {
        const rows = await driver.execute(sql, parameters);
        if (sql === 'commit') {
          await set(USER_DATABASE_KEY, capi.sqlite3_js_db_export(database));
        }
        return rows;
      },
    };
  },

  async openCatalog() {
    const response = await fetch('/catalog.sqlite');
    return createDriver(
      await openInMemory(new Uint8Array(await response.arrayBuffer())),
    );
  },
};
