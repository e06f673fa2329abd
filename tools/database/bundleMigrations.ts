// Writes the SQL migrations into one JSON file, which Metro can bundle.
import {writeFileSync} from 'node:fs';
import {readMigrationFiles} from 'drizzle-orm/migrator';

const migrationsFolder = 'database/migrations';
const migrations = readMigrationFiles({migrationsFolder}).map(migration =>
  migration.sql.map(statement => statement.trim()),
);

writeFileSync(
  `${migrationsFolder}/bundle.json`,
  `${JSON.stringify(migrations, null, 2)}\n`,
);
