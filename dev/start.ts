// Starts the server, Metro and the browser preview.
import {existsSync} from 'node:fs';
import {resolve} from 'node:path';
import {concurrently} from 'concurrently';
import {
  METRO_PORT,
  METRO_URL,
  PREVIEW_URL,
  SERVER_PORT,
  SERVER_URL,
} from './addresses';
import {startPreviewServer} from './previewServer';
import {buildSample} from './sample/buildSample';

async function main(): Promise<void> {
  await buildSample();
  const catalogPath = resolve(
    process.env.CATALOG_PATH ?? 'build/sample/catalog.sqlite',
  );
  if (!existsSync(catalogPath)) {
    throw new Error(
      `CATALOG_PATH must name a catalog file, received ${catalogPath}`,
    );
  }
  await startPreviewServer(catalogPath);

  const metroCommand = {
    name: 'metro',
    command: `react-native start --config dev/metro.config.js --port ${METRO_PORT} --no-interactive`,
  };
  const serverCommand = {
    name: 'server',
    command: 'npm run dev --prefix server --silent',
    env: {PORT: String(SERVER_PORT), CATALOG_PATH: catalogPath},
  };
  const isServerInstalled = existsSync('server/node_modules');
  const serverStatus = isServerInstalled
    ? SERVER_URL
    : 'not started, so the app runs offline. Run: npm ci --prefix server';
  console.log(
    `\nPreview  ${PREVIEW_URL}\nMetro    ${METRO_URL}\nServer   ${serverStatus}\n`,
  );

  await concurrently(
    isServerInstalled ? [metroCommand, serverCommand] : [metroCommand],
    {killOthersOn: 'failure'},
  ).result;
  process.exit();
}

main().catch(error => {
  console.error(
    error instanceof Error ? error.message : 'Metro or the server failed.',
  );
  process.exit(1);
});
