const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

function createDirectoryPattern(directoryName) {
  const directoryPath = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${directoryPath.replace(/\W/g, '\\$&')}`);
}

/** @type {import('@react-native/metro-config').MetroConfig} */
module.exports = mergeConfig(defaultConfig, {
  resolver: {
    assetExts: [...defaultConfig.resolver.assetExts, 'tflite'],
    blockList: ['android', 'build', 'ios', 'server', 'test-results'].map(
      createDirectoryPattern,
    ),
  },
});
