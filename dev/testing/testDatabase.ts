import {createDatabase, type Database} from '../../database/database';
import {migrateDatabase} from '../../database/migrate';
import {openNodeSqlDriver} from '../../tools/node/sqlDriver';

export async function createTestDatabase(): Promise<Database> {
  const driver = openNodeSqlDriver(':memory:');
  await migrateDatabase(driver);
  return createDatabase(driver);
}
