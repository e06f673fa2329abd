import {Platform} from 'react-native';

// Expo's own Babel preset inlines these variables. This app uses React
// Native's preset, so they are set before any Expo module loads.
process.env.EXPO_OS = Platform.OS;
// expo/fetch needs the ReadableStream polyfill of Expo's Metro configuration.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
