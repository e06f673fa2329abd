import {fromByteArray} from 'base64-js';
import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {DiskFullError, type FileStore} from '../services/files';

const {fs, ios} = ReactNativeBlobUtil;

// Android's backup rules exclude this directory by name.
const STORE_DIRECTORY_NAME = 'riffle-files';

// The library reports only the system's text: errno on Android, and
// NSFileWriteOutOfSpaceError (640) on iOS.
const DISK_FULL_PATTERN = /ENOSPC|No space left|NSCocoaErrorDomain Code=640/;

function getStorePath(): string {
  return `${fs.dirs.DocumentDir}/${STORE_DIRECTORY_NAME}`;
}

function getPath(relativePath: string): string {
  return `${getStorePath()}/${relativePath}`;
}

export const phoneFileStore: FileStore = {
  async writeFile(relativePath, bytes) {
    try {
      // Creates the parent directories on both platforms.
      await fs.writeFile(getPath(relativePath), fromByteArray(bytes), 'base64');
    } catch (error) {
      if (error instanceof Error && DISK_FULL_PATTERN.test(error.message)) {
        throw new DiskFullError(`No space left to write ${relativePath}`);
      }
      throw error;
    }
    if (Platform.OS === 'ios') {
      await ios.excludeFromBackupKey(encodeURI(getStorePath()));
    }
  },

  async removeFile(relativePath) {
    const path = getPath(relativePath);
    if (await fs.exists(path)) {
      await fs.unlink(path);
    }
  },

  async listFiles(relativeDirectory) {
    const path = getPath(relativeDirectory);
    const fileNames = (await fs.exists(path)) ? await fs.ls(path) : [];
    return fileNames.map(fileName => `${relativeDirectory}/${fileName}`);
  },

  getUri: relativePath => `file://${encodeURI(getPath(relativePath))}`,
};
