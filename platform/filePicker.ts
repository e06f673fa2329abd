import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type {FilePicker} from '../services/files';

// Android providers also label CSV files as plain text or as Excel files.
const CSV_TYPES = [types.csv, types.plainText, types.xls].flat();

async function readDocumentText(uri: string): Promise<string> {
  // An Android content URI is not a path, and may name a file in the cloud.
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'import.csv'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
  try {
    const text: unknown = await ReactNativeBlobUtil.fs.readFile(path, 'utf8');
    // iOS resolves to null for bytes that are not UTF-8.
    if (typeof text !== 'string') {
      throw new Error('The picked file must be UTF-8 text');
    }
    return text;
  } finally {
    await ReactNativeBlobUtil.fs.unlink(path);
  }
}

export const phoneFilePicker: FilePicker = {
  async pickCsvFile() {
    try {
      const [{uri, name, size}] = await pick({type: CSV_TYPES});
      let pendingText: Promise<string> | undefined;
      return {
        name: name ?? '',
        byteCount: size ?? 0,
        // On iOS `keepLocalCopy` moves the file, so it can be read only once.
        readText: () => (pendingText ??= readDocumentText(uri)),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
