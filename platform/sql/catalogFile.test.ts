import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {prepareCatalogFile} from './catalogFile';

const mockFiles = new Map();

jest.mock('react-native-blob-util', () => {
  const findPaths = path =>
    [...mockFiles.keys()].filter(key => `${key}/`.startsWith(`${path}/`));
  return {
    fs: {
      dirs: {DocumentDir: '/files', MainBundleDir: '/Riffle.app'},
      asset: name => `bundle-assets://${name}`,
      readFile: async path => mockFiles.get(path),
      exists: async path => findPaths(path).length > 0,
      unlink: async path => findPaths(path).map(key => mockFiles.delete(key)),
      mkdir: jest.fn(),
      cp: jest.fn(async (from, to) => mockFiles.set(to, mockFiles.get(from))),
      async mv(from, to) {
        mockFiles.set(to, mockFiles.get(from)).delete(from);
      },
    },
  };
});

const {fs} = ReactNativeBlobUtil;

function installApp(hash) {
  mockFiles.set('bundle-assets://catalog.sha256', hash);
  mockFiles.set('bundle-assets://catalog.sqlite', `catalog ${hash}`);
}

function listCopies() {
  return [...mockFiles].filter(([path]) => path.startsWith('/files/'));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  mockFiles.clear();
  installApp('a1');
});

it('uses the file in the app bundle on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(await prepareCatalogFile()).toEqual({
    location: '/Riffle.app',
    name: 'catalog.sqlite',
  });
});

it('copies the catalog out of the APK on the first launch', async () => {
  const {location, name} = await prepareCatalogFile();

  expect(listCopies()).toEqual([[`${location}/${name}`, 'catalog a1']]);
});

it('does not copy the catalog on a later launch', async () => {
  await prepareCatalogFile();

  await prepareCatalogFile();

  expect(fs.cp).toHaveBeenCalledTimes(1);
});

it('replaces the copy after an update', async () => {
  await prepareCatalogFile();
  installApp('b2');

  await prepareCatalogFile();

  expect(listCopies()).toEqual([['/files/catalog/b2.sqlite', 'catalog b2']]);
});

it('starts again after an interrupted copy', async () => {
  fs.cp.mockImplementationOnce(async (_from, to) => {
    mockFiles.set(to, 'cata');
    throw new Error('ENOSPC');
  });
  await expect(prepareCatalogFile()).rejects.toThrow('ENOSPC');

  await prepareCatalogFile();

  expect(listCopies()).toEqual([['/files/catalog/a1.sqlite', 'catalog a1']]);
});
