import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {phoneSharing} from './sharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-blob-util', () => ({
  fs: {dirs: {CacheDir: '/cache'}, writeFile: jest.fn()},
}));

const {fs} = ReactNativeBlobUtil;

beforeEach(() => jest.resetAllMocks());

it('shares text without treating a cancel as an error', async () => {
  await phoneSharing.shareText('Pink Moon');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'Pink Moon',
    failOnCancel: false,
  });
});

it('shares a CSV file from the cache directory', async () => {
  await phoneSharing.shareCsvFile('shelf.csv', 'a,b');

  expect(fs.writeFile).toHaveBeenCalledWith(
    '/cache/exports/shelf.csv',
    'a,b',
    'utf8',
  );
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/exports/shelf.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

it('opens no share sheet when the file cannot be written', async () => {
  fs.writeFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(phoneSharing.shareCsvFile('shelf.csv', 'a,b')).rejects.toThrow();

  expect(Share.open).not.toHaveBeenCalled();
});
