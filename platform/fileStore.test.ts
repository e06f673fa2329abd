import ReactNativeBlobUtil from 'react-native-blob-util';
import {DiskFullError} from '../services/files';
import {phoneFileStore} from './fileStore';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {DocumentDir: '/my files'},
    writeFile: jest.fn(),
    exists: jest.fn(),
    unlink: jest.fn(),
    ls: jest.fn(),
  },
  ios: {excludeFromBackupKey: jest.fn()},
}));

const {fs, ios} = ReactNativeBlobUtil;

function writePhoto() {
  return phoneFileStore.writeFile('spines/a.jpg', Uint8Array.of(255, 216, 0));
}

beforeEach(() => jest.resetAllMocks());

it('writes bytes as base64 inside the store', async () => {
  await writePhoto();

  expect(fs.writeFile).toHaveBeenCalledWith(
    '/my files/riffle-files/spines/a.jpg',
    '/9gA',
    'base64',
  );
});

it('excludes the store from iCloud backup', async () => {
  await writePhoto();

  expect(ios.excludeFromBackupKey).toHaveBeenCalledWith(
    '/my%20files/riffle-files',
  );
});

it.each([
  'write failed: ENOSPC (No space left on device)',
  "File 'a' could not be written; error: Error Domain=NSCocoaErrorDomain Code=640",
])('rejects with DiskFullError for "%s"', async message => {
  fs.writeFile.mockRejectedValue(new Error(message));

  await expect(writePhoto()).rejects.toBeInstanceOf(DiskFullError);
});

it('passes on any other write error', async () => {
  fs.writeFile.mockRejectedValue(new Error('EACCES'));

  await expect(writePhoto()).rejects.toThrow('EACCES');
});

it.each([
  [true, [['/my files/riffle-files/a.jpg']]],
  [false, []],
])('unlinks a file when its existence is %s', async (exists, expectedCalls) => {
  fs.exists.mockResolvedValue(exists);

  await phoneFileStore.removeFile('a.jpg');

  expect(fs.unlink.mock.calls).toEqual(expectedCalls);
});

it('lists files by their relative paths', async () => {
  fs.exists.mockResolvedValue(true);
  fs.ls.mockResolvedValue(['a.jpg']);

  expect(await phoneFileStore.listFiles('spines')).toEqual(['spines/a.jpg']);
});

it('lists nothing in a missing directory', async () => {
  fs.exists.mockResolvedValue(false);

  expect(await phoneFileStore.listFiles('spines')).toEqual([]);
});

it('gives an encoded file URI', () => {
  expect(phoneFileStore.getUri('a.jpg')).toBe(
    'file:///my%20files/riffle-files/a.jpg',
  );
});
