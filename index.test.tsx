import {open} from '@op-engineering/op-sqlite';
import {renderAsync, screen, within} from '@testing-library/react-native';
import {
  ApplicationMock,
  mockNativeComponents,
  VISIBLE_SCREEN_TEST_ID,
} from 'react-native-navigation/Mock';
import {createFakeOpSqliteDatabase} from './dev/testing/fakeOpSqlite';
import {createTestCatalog} from './dev/testing/testCatalog';
import {openNodeSqlDriver} from './tools/node/sqlDriver';

// With an empty cache, the first render transpiles most of the app.
jest.setTimeout(180_000);

// Only device libraries are replaced. Every module of the app is the real one.
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {isSupported: true},
}));
jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));
jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener: listener => listener({isConnected: false}),
}));
jest.mock('@react-native-documents/picker', () => ({types: {}}));
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('expo', () => ({}));
jest.mock('expo-asset', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-constants', () => ({
  expoConfig: require('./app.config')({config: {}}),
}));
jest.mock('expo-keep-awake', () => ({}));
jest.mock('expo-web-browser', () => ({}));
jest.mock('react-native-blob-util', () => ({
  fs: {dirs: {MainBundleDir: '/Riffle.app'}, exists: async () => false},
}));
jest.mock('react-native-fast-tflite', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
}));
jest.mock('react-native-nitro-image', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));

require('react-native').NativeModules.StoreBilling = {
  getPurchases: async () => [],
  onPurchasesChange: () => ({remove() {}}),
  startObservingPurchases() {},
};
global.HermesInternal = {enablePromiseRejectionTracker() {}};

it("launches to the Shelf with the phone's services", async () => {
  jest.useFakeTimers();
  const catalog = await createTestCatalog([{}]);
  open.mockImplementation(({readOnly}) =>
    createFakeOpSqliteDatabase(
      readOnly ? catalog.connection : openNodeSqlDriver(':memory:'),
    ),
  );
  mockNativeComponents();

  await renderAsync(<ApplicationMock entryPoint={() => require('./index')} />);

  const visibleScreen = within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
  expect(
    await visibleScreen.findByRole('heading', {name: 'Shelf'}),
  ).toBeOnTheScreen();
});
