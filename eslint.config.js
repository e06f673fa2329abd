const reactNativeConfig = require('@react-native/eslint-config/flat');
const {createNodeResolver, importX} = require('eslint-plugin-import-x');

// A directory may import only from those after it.
const LAYERS = [
  'dev',
  'tools',
  'platform',
  'navigation',
  'views',
  'components',
  'dig',
  'sweep',
  'csv',
  'sync',
  'identification',
  'store',
  'helpers',
  'i18n',
  'database',
  'api',
  'services',
  'recognition',
];

const DEVICE_LIBRARIES = [
  '@invertase/*',
  '@op-engineering/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  '@react-native-google-signin/*',
  'expo',
  'expo-*',
  'react-native-blob-util',
  'react-native-fast-tflite',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-navigation',
  'react-native-nitro-*',
  'react-native-share',
  'react-native-vision-camera*',
];

const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = [
  {ignores: ['build/', 'android/', 'ios/', 'server/dist/', 'api/schema.d.ts']},
  // The Flow plugin does not load in ESLint 9, and the project has no Flow.
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  {
    files: ['**/*.{ts,tsx}'],
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
      'import-x/resolver-next': [
        createNodeResolver({
          extensions: ['.ts', '.tsx'],
        }),
      ],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'no-bitwise': 'off',
      'no-void': ['error', {allowAsStatement: true}],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            {target: './index.ts', from: ['./dev', './tools']},
            {target: './server/src', from: './server/dev'},
            ...LAYERS.slice(2).map((layer, index) => ({
              target: `./${layer}`,
              from: LAYERS.slice(0, index + 2).map(above => `./${above}`),
            })),
          ],
        },
      ],
    },
  },
  {files: ['dev/preview/**'], rules: {'no-alert': 'off'}},
  {
    files: LAYERS.slice(LAYERS.indexOf('navigation')).map(
      layer => `${layer}/**/*.{ts,tsx}`,
    ),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', {patterns: DEVICE_LIBRARIES}],
      'no-restricted-globals': ['error', 'document', 'window', 'Buffer'],
    },
  },
];
