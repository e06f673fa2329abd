import {keepLocalCopy, pick} from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {phoneFilePicker} from './filePicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  isErrorWithCode: error => 'code' in error,
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {
    csv: ['text/csv'],
    plainText: 'text/plain',
    xls: 'application/vnd.ms-excel',
  },
}));
jest.mock('react-native-blob-util', () => ({
  fs: {readFile: jest.fn(), unlink: jest.fn()},
}));

const {fs} = ReactNativeBlobUtil;

async function readPickedFile() {
  const file = await phoneFilePicker.pickCsvFile();
  return file.readText();
}

beforeEach(() => {
  jest.resetAllMocks();
  pick.mockResolvedValue([{uri: 'content://a/1', name: 'a.csv', size: 12}]);
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///my%20cache/import.csv'},
  ]);
  fs.readFile.mockImplementation(async path => `text of ${path}`);
});

it('reports the name and size before copying the file', async () => {
  const file = await phoneFilePicker.pickCsvFile();

  expect(file).toMatchObject({name: 'a.csv', byteCount: 12});
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it('reads the local copy by its decoded path', async () => {
  expect(await readPickedFile()).toBe('text of /my cache/import.csv');
});

it('removes the local copy after reading it', async () => {
  await readPickedFile();

  expect(fs.unlink).toHaveBeenCalledWith('/my cache/import.csv');
});

it('resolves to null when the user cancels', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await phoneFilePicker.pickCsvFile()).toBeNull();
});

it('rejects when the picker fails', async () => {
  pick.mockRejectedValue({code: 'NULL_PRESENTER'});

  await expect(phoneFilePicker.pickCsvFile()).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});

it('rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'offline'}]);

  await expect(readPickedFile()).rejects.toThrow('offline');
});

it('rejects a file that iOS cannot decode', async () => {
  fs.readFile.mockResolvedValue(null);

  await expect(readPickedFile()).rejects.toThrow('UTF-8');
});
