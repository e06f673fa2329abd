import type {SqlDriver} from '../services/sql';
import bundledMigrations from './migrations/bundle.json';
import {runInTransaction} from './transaction';

/** Applies the missing migrations. `user_version` counts those applied. */
export async function migrateDatabase(
  driver: SqlDriver,
  migrations: readonly string[][] = bundledMigrations,
): Promise<void> {
  const [[storedVersion]] = await driver.execute('pragma user_version');
  const appliedCount = Number(storedVersion);
  if (appliedCount > migrations.length) {
    throw new Error(
      `user_version must be at most ${migrations.length}, received ${appliedCount}`,
    );
  }
  for (let index = appliedCount; index < migrations.length; index++) {
    await runInTransaction(driver, async () => {
      for (const statement of migrations[index]) {
        await driver.execute(statement);
      }
      await driver.execute(`pragma user_version = ${index + 1}`);
    });
  }
}
