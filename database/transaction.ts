import type {SqlDriver} from '../services/sql';

/** The caller must keep other statements off `driver` until this settles. */
export async function runInTransaction<Result>(
  driver: SqlDriver,
  work: () => Promise<Result>,
): Promise<Result> {
  await driver.execute('begin immediate');
  try {
    const result = await work();
    await driver.execute('commit');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and
    // this statement fails. The original error is the one to report.
    await driver.execute('rollback').catch(() => undefined);
    throw error;
  }
}
