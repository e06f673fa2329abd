import {fileURLToPath} from 'node:url';
import closeWithGrace from 'close-with-grace';
import {buildApp} from './app';
import {loadAuthOptions} from './auth/config';
import {loadConfig} from './config';
import {createDatabase} from './database/database';
import {migrateDatabase} from './database/migrate';
import {loadReceiptVerifiers} from './entitlements/config';
import {loadRecognitionOptions} from './naming/config';
import {loadProviderOptions} from './providers/config';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);
const SHUTDOWN_TIMEOUT_MS = 10_000;

async function startServer(): Promise<void> {
  const config = loadConfig();
  const database = createDatabase(config.DATABASE_URL);
  const app = await buildApp({
    database,
    secretKey: config.SECRET_KEY,
    log: {level: config.LOG_LEVEL},
    trustedProxies: config.TRUSTED_PROXIES,
    rateLimitMultiplier: config.RATE_LIMIT_MULTIPLIER,
    auth: loadAuthOptions(),
    receiptVerifiers: loadReceiptVerifiers(),
    providers: loadProviderOptions(database),
    recognition: await loadRecognitionOptions(
      new URL('recognitionWorker.js', import.meta.url),
    ),
  });
  await migrateDatabase(config.DATABASE_URL, MIGRATIONS_DIRECTORY);

  closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS}, async ({err: error}) => {
    if (error !== undefined) {
      app.log.fatal({err: error}, 'uncaught error');
    }
    await app.close();
    await database.$client.end();
  });
  await app.listen({host: config.HOST, port: config.PORT});
}

try {
  await startServer();
} catch (error) {
  const {message, code} = error as NodeJS.ErrnoException;
  console.error(`Server start-up failed: ${message || code}`);
  process.exit(1);
}
