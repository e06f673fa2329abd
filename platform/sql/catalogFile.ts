import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {CATALOG_ASSET_NAME, CATALOG_HASH_ASSET_NAME} from './catalogAsset';

const {fs} = ReactNativeBlobUtil;

interface DatabaseFile {
  location: string;
  name: string;
}

/**
 * SQLite cannot open a file inside an APK, so each catalog is copied out once.
 * The copy gets its final name, the content hash, only when it is complete.
 */
async function extractAndroidCatalog(): Promise<DatabaseFile> {
  const hash = await fs.readFile(fs.asset(CATALOG_HASH_ASSET_NAME), 'utf8');
  const location = `${fs.dirs.DocumentDir}/catalog`;
  const name = `${hash}.sqlite`;
  if (await fs.exists(`${location}/${name}`)) {
    return {location, name};
  }

  // Frees the space of the previous version's copy, or of an interrupted one.
  if (await fs.exists(location)) {
    await fs.unlink(location);
  }
  await fs.mkdir(location);
  const partialPath = `${location}/partial`;
  await fs.cp(fs.asset(CATALOG_ASSET_NAME), partialPath);
  await fs.mv(partialPath, `${location}/${name}`);
  return {location, name};
}

/** Returns a file that holds the catalog of this version of the app. */
export async function prepareCatalogFile(): Promise<DatabaseFile> {
  return Platform.OS === 'ios'
    ? {location: fs.dirs.MainBundleDir, name: CATALOG_ASSET_NAME}
    : extractAndroidCatalog();
}
