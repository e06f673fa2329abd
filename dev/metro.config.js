// Adds the `web` platform for the browser preview. Phone bundles are unaffected.
const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

const WEB_ALIASES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry':
    'react-native-web/dist/modules/AssetRegistry',
};

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  return context.resolveRequest(
    {
      ...context,
      preferNativePlatform: false,
      mainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: [],
    },
    WEB_ALIASES[moduleName] ?? moduleName,
    platform,
  );
}

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: [...phoneConfig.resolver.platforms, 'web'],
    resolveRequest,
  },
});
