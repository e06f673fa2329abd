module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/(server|e2e|build)/'],
  modulePathIgnorePatterns: ['<rootDir>/(server|build)/'],
  transform: {
    '\\.(js|mjs|ts|tsx)$': 'babel-jest',
    '\\.tflite$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  // These packages ship ES modules or untranspiled React Native source.
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@ant-design|@formatjs|@invertase|@litertjs|@op-engineering|@shopify|@reduxjs|expo|immer|intl-messageformat|react-intl|react-redux|uilib-native|uuid))',
  ],
  testTimeout: 30_000,
};
