import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type {Sharing} from '../services/files';

const {fs} = ReactNativeBlobUtil;

export const phoneSharing: Sharing = {
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },

  async shareCsvFile(fileName, content) {
    // On Android the receiving app reads the file after `open` resolves, so it
    // stays in the cache directory, which the library's FileProvider serves.
    const path = `${fs.dirs.CacheDir}/exports/${fileName}`;
    await fs.writeFile(path, content, 'utf8');
    await Share.open({
      url: `file://${encodeURI(path)}`,
      type: 'text/csv',
      failOnCancel: false,
    });
  },
};
