import {execFile, spawn} from 'node:child_process';
import {generateKeyPairSync, X509Certificate} from 'node:crypto';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {rootCertificates} from 'node:tls';
import {promisify} from 'node:util';
import {setUpTestRecognition} from '../dev/naming/testRecognition';
import {setUpTestDatabase} from '../dev/testing/testDatabase';

const runCommand = promisify(execFile);
const database = setUpTestDatabase();
const getRecognition = setUpTestRecognition();
const privateKey = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
}).privateKey.export({type: 'pkcs8', format: 'pem'});

function createEnvironment() {
  return {
    HOST: '127.0.0.1',
    PORT: '0',
    DATABASE_URL: database.url,
    SECRET_KEY: 'a'.repeat(32),
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'code@example.com',
    APPLE_BUNDLE_ID: 'com.example.riffle',
    APPLE_TEAM_ID: 'team',
    APPLE_SIGN_IN_KEY_ID: 'key',
    APPLE_SIGN_IN_PRIVATE_KEY: privateKey,
    GOOGLE_CLIENT_IDS: 'client',
    PUBLIC_URL: 'https://example.com',
    DISCOGS_CONSUMER_KEY: 'key',
    DISCOGS_CONSUMER_SECRET: 'secret',
    APP_STORE_APP_ID: '1',
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'key',
    APP_STORE_PRIVATE_KEY: privateKey,
    APP_STORE_ROOT_CERTIFICATES: new X509Certificate(
      rootCertificates[0],
    ).raw.toString('base64'),
    PLAY_PACKAGE_NAME: 'com.example.riffle',
    PLAY_CLIENT_EMAIL: 'play@example.com',
    PLAY_PRIVATE_KEY: privateKey,
    CATALOG_PATH: getRecognition().catalogPath,
  };
}

async function startBuiltServer() {
  const child = spawn(process.execPath, ['dist/server.js'], {
    env: createEnvironment(),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => {
    child.kill('SIGKILL');
  });
  const [firstLogLine] = await once(createInterface(child.stdout), 'line');
  return {child, url: firstLogLine.match(/http:[^"]+/)[0]};
}

beforeAll(() => runCommand('npm', ['run', 'build']));

it.each(['SECRET_KEY', 'APPLE_SIGN_IN_PRIVATE_KEY'])(
  'stops start-up and names a missing %s',
  async name => {
    const env = {...createEnvironment(), [name]: undefined};

    await expect(
      runCommand(process.execPath, ['dist/server.js'], {env}),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(name),
    });
  },
);

it('serves the health route and no development route', async () => {
  const {url} = await startBuiltServer();

  const responses = await Promise.all([
    fetch(`${url}/health`),
    fetch(`${url}/dev/mail`),
  ]);

  expect(responses.map(response => response.status)).toEqual([200, 404]);
});

it('exits cleanly on SIGTERM', async () => {
  const {child, url} = await startBuiltServer();
  await fetch(`${url}/health`);

  child.kill('SIGTERM');

  expect(await once(child, 'exit')).toEqual([0, null]);
});
