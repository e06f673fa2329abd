import Constants from 'expo-constants';
import {Platform} from 'react-native';
import {version} from '../package.json';
import type {AppConfig} from '../services/services';

interface BuildSettings {
  apiUrl: string;
  googleWebClientId: string;
  googleIosClientId: string;
}

/** The values that app.config.js read from the native build's environment. */
export const buildSettings = Constants.expoConfig?.extra as BuildSettings;

export const phoneConfig: AppConfig = {
  apiUrl: new URL(buildSettings.apiUrl).origin,
  appVersion: version,
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
};
