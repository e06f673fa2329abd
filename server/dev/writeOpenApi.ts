import {readFile, writeFile} from 'node:fs/promises';
import {DATABASE_URL} from './databases';
import {buildDevApp} from './devApp';

const OPENAPI_PATH = new URL('../openapi.json', import.meta.url);

// An app that never listens never connects to PostgreSQL.
const app = await buildDevApp({
  databaseUrl: DATABASE_URL,
  publicUrl: 'http://localhost',
});
await app.ready();
const {paths = {}, ...document} = app.swagger();
await app.close();

const productionPaths = Object.fromEntries(
  Object.entries(paths).filter(([path]) => !path.startsWith('/dev/')),
);
const text = `${JSON.stringify({...document, paths: productionPaths}, null, 2)}\n`;

if (!process.argv.includes('--check')) {
  await writeFile(OPENAPI_PATH, text);
} else if (text !== (await readFile(OPENAPI_PATH, 'utf8'))) {
  console.error('openapi.json is out of date; run `npm run api:generate`');
  process.exitCode = 1;
}
