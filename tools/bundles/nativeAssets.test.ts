import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createTestCatalog} from '../../dev/testing/testCatalog';
import {FIRST_SAMPLE_RELEASE_ID} from '../catalog/sampleIds';
import {stageNativeAssets} from './nativeAssets';

const RELEASE_ENVIRONMENT = {
  RIFFLE_API_URL: 'https://api.riffle.test',
  RIFFLE_BUILD_NUMBER: '7',
  RIFFLE_GOOGLE_WEB_CLIENT_ID: 'web.apps.googleusercontent.com',
  RIFFLE_GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
};

let directory;
const getOutputPath = name => path.join(directory, 'output', name);

async function writeCatalog(releaseId) {
  const catalogPath = path.join(directory, `${releaseId}.sqlite`);
  const {connection} = await createTestCatalog([{releaseId}]);
  await connection.execute('vacuum into ?', [catalogPath]);
  return catalogPath;
}

function stageAssets(variables, options = {}) {
  return stageNativeAssets({
    platform: 'ios',
    isRelease: true,
    environment: {...RELEASE_ENVIRONMENT, ...variables},
    outputDirectory: getOutputPath(''),
    ...options,
  });
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'riffle-assets-'));
});

afterEach(() => {
  rmSync(directory, {recursive: true});
});

it('packages a real catalog in a release', async () => {
  const catalogPath = await writeCatalog(1);

  await stageAssets({CATALOG_PATH: catalogPath});

  expect(readFileSync(getOutputPath('catalog.sqlite'))).toEqual(
    readFileSync(catalogPath),
  );
});

it('writes a different hash for a different catalog', async () => {
  await stageAssets({CATALOG_PATH: await writeCatalog(1)});
  const firstHash = readFileSync(getOutputPath('catalog.sha256'), 'utf8');

  await stageAssets({CATALOG_PATH: await writeCatalog(2)});

  expect(readFileSync(getOutputPath('catalog.sha256'), 'utf8')).not.toBe(
    firstHash,
  );
});

it('packages exactly the fonts that Info.plist lists', async () => {
  const infoPlist = readFileSync('ios/Riffle/Info.plist', 'utf8');

  await stageAssets({CATALOG_PATH: await writeCatalog(1)});

  const fontNames = readdirSync(getOutputPath('fonts')).filter(name =>
    name.endsWith('.ttf'),
  );
  expect(fontNames.sort()).toEqual(
    infoPlist.match(/(?<=fonts\/)[\w-]+\.ttf/g).sort(),
  );
});

it('packages the sample catalog in a debug build', async () => {
  const CATALOG_PATH = await writeCatalog(FIRST_SAMPLE_RELEASE_ID);

  await stageAssets({}, {isRelease: false, environment: {CATALOG_PATH}});

  expect(existsSync(getOutputPath('catalog.sqlite'))).toBe(true);
});

it('refuses the sample catalog in a release', async () => {
  const CATALOG_PATH = await writeCatalog(FIRST_SAMPLE_RELEASE_ID);

  await expect(stageAssets({CATALOG_PATH})).rejects.toThrow(
    'must name a catalog built from a Discogs dump',
  );
});

it.each([
  [{}, 'A release build requires CATALOG_PATH;'],
  [{CATALOG_PATH: 'missing.sqlite'}, 'No catalog at missing.sqlite'],
  [
    {CATALOG_PATH: 'catalog.sqlite', RIFFLE_API_URL: 'http://localhost:3000'},
    'RIFFLE_API_URL must start with https://',
  ],
])('refuses a release with %j', async (variables, expectedMessage) => {
  await expect(stageAssets(variables)).rejects.toThrow(expectedMessage);
});

it('refuses an Android release without a signing key', async () => {
  const result = stageAssets(
    {CATALOG_PATH: await writeCatalog(1)},
    {platform: 'android'},
  );

  await expect(result).rejects.toThrow('requires RIFFLE_KEYSTORE_PATH');
});
