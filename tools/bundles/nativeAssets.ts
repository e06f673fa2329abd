import {createHash} from 'node:crypto';
import {createReadStream, existsSync} from 'node:fs';
import {cp, mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {
  CATALOG_ASSET_NAME,
  CATALOG_HASH_ASSET_NAME,
} from '../../platform/sql/catalogAsset';
import {openCatalog} from '../../recognition/catalog/catalog';
import {FIRST_SAMPLE_RELEASE_ID} from '../catalog/sampleIds';
import {openNodeSqlDriver} from '../node/sqlDriver';

const SAMPLE_CATALOG_PATH = 'build/sample/catalog.sqlite';

const FONT_DIRECTORIES = [
  'assets/fonts',
  'node_modules/@ant-design/icons-react-native/fonts',
];

const SHARED_RELEASE_VARIABLES = [
  'CATALOG_PATH',
  'RIFFLE_API_URL',
  'RIFFLE_BUILD_NUMBER',
  'RIFFLE_GOOGLE_WEB_CLIENT_ID',
];

const RELEASE_VARIABLES = {
  ios: [...SHARED_RELEASE_VARIABLES, 'RIFFLE_GOOGLE_IOS_CLIENT_ID'],
  android: [
    ...SHARED_RELEASE_VARIABLES,
    'RIFFLE_KEYSTORE_PATH',
    'RIFFLE_KEYSTORE_PASSWORD',
    'RIFFLE_KEY_ALIAS',
    'RIFFLE_KEY_PASSWORD',
  ],
};

export interface NativeBuild {
  platform: keyof typeof RELEASE_VARIABLES;
  isRelease: boolean;
  environment: Record<string, string | undefined>;
  outputDirectory: string;
}

function checkReleaseEnvironment({platform, environment}: NativeBuild): void {
  const missingNames = RELEASE_VARIABLES[platform].filter(
    name => !environment[name],
  );
  if (missingNames.length > 0) {
    throw new Error(
      `A release build requires ${missingNames.join(', ')}; see docs/releasing.md`,
    );
  }
  if (!environment.RIFFLE_API_URL?.startsWith('https://')) {
    throw new Error(
      `RIFFLE_API_URL must start with https://, received ${environment.RIFFLE_API_URL}`,
    );
  }
}

async function checkCatalog(
  catalogPath: string,
  isRelease: boolean,
): Promise<void> {
  if (!existsSync(catalogPath)) {
    throw new Error(
      `No catalog at ${catalogPath}; \`npm run catalog:build\` builds a real one and \`npm run dev\` the sample`,
    );
  }
  const driver = openNodeSqlDriver(catalogPath, {readonly: true});
  try {
    // Rejects a file in another format version.
    await openCatalog(driver);
    const [[hasRealRelease]] = await driver.execute(
      'select exists (select 1 from releases where id < ?)',
      [FIRST_SAMPLE_RELEASE_ID],
    );
    if (isRelease && !hasRealRelease) {
      throw new Error(
        `CATALOG_PATH must name a catalog built from a Discogs dump, received the sample ${catalogPath}`,
      );
    }
  } finally {
    driver.close();
  }
}

async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

/** Copies the fonts with their licences. Android finds each by its file name. */
async function copyFonts(outputDirectory: string): Promise<void> {
  for (const directory of FONT_DIRECTORIES) {
    await cp(directory, path.join(outputDirectory, 'fonts'), {recursive: true});
  }
}

/** Checks `build`, then writes the catalog, its hash and the fonts. */
export async function stageNativeAssets(build: NativeBuild): Promise<void> {
  const {isRelease, environment, outputDirectory} = build;
  if (isRelease) {
    checkReleaseEnvironment(build);
  }
  const catalogPath = environment.CATALOG_PATH || SAMPLE_CATALOG_PATH;
  await checkCatalog(catalogPath, isRelease);

  await mkdir(outputDirectory, {recursive: true});
  await cp(catalogPath, path.join(outputDirectory, CATALOG_ASSET_NAME));
  await writeFile(
    path.join(outputDirectory, CATALOG_HASH_ASSET_NAME),
    await hashFile(catalogPath),
  );
  await copyFonts(outputDirectory);
}
