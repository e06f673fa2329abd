import {Linking} from 'react-native';
import type {Links} from '../services/files';

export const phoneLinks: Links = {
  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
