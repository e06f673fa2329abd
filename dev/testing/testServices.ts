import type {Catalog} from '../../recognition/catalog/catalog';
import {inlineCoverImageProcessor} from '../../recognition/cover/imageProcessor';
import type {Services} from '../../services/services';
import {openNodeSqlDriver} from '../../tools/node/sqlDriver';
import {FakeAudioPlayer} from '../fakes/audioPlayer';
import {FakeBilling} from '../fakes/billing';
import {FakeCamera} from '../fakes/camera';
import {
  FakeConnectivity,
  FakeHaptics,
  FakeKeepAwake,
  FakeSecureStore,
} from '../fakes/device';
import {
  FakeFilePicker,
  FakeFileStore,
  FakeLinks,
  FakeSharing,
} from '../fakes/files';
import {FakeGlobalErrors} from '../fakes/globalErrors';
import {FakeOAuthBrowser} from '../fakes/oauthBrowser';

function createMissingService(name: string) {
  return () => Promise.reject(new Error(`the test must pass services.${name}`));
}

/** An offline phone with an empty database. */
export function createTestServices(catalog: Catalog) {
  const userDriver = openNodeSqlDriver(':memory:');
  return {
    config: {apiUrl: 'http://localhost', appVersion: '1.0.0', platform: 'ios'},
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    sqlStorage: {
      openUserDatabase: async () => userDriver,
      openCatalog: async () => catalog.connection,
    },
    camera: new FakeCamera(),
    imageLoader: {withRemoteImage: createMissingService('imageLoader')},
    coverEmbedder: {embed: createMissingService('coverEmbedder')},
    coverImageProcessor: inlineCoverImageProcessor,
    haptics: new FakeHaptics(),
    keepAwake: new FakeKeepAwake(),
    connectivity: new FakeConnectivity(false),
    secureStore: new FakeSecureStore(),
    fileStore: new FakeFileStore(),
    filePicker: new FakeFilePicker(),
    sharing: new FakeSharing(),
    links: new FakeLinks(),
    audioPlayer: new FakeAudioPlayer(),
    oauthBrowser: new FakeOAuthBrowser(),
    appleSignIn: {
      isAvailable: true,
      requestCredential: createMissingService('appleSignIn'),
    },
    googleSignIn: {requestCredential: createMissingService('googleSignIn')},
    billing: new FakeBilling(),
    globalErrors: new FakeGlobalErrors(),
  } satisfies Services;
}
