import {inlineCoverImageProcessor} from '../../recognition/cover/imageProcessor';
import type {Services} from '../../services/services';
import {version} from '../../package.json';
import {SERVER_URL} from '../addresses';
import {FakeBilling} from '../fakes/billing';
import {FakeConnectivity, FakeHaptics, FakeKeepAwake} from '../fakes/device';
import {createFakeAppleSignIn, createFakeGoogleSignIn} from '../fakes/signIn';
import {createBrowserAudioPlayer} from './audioPlayer';
import {BrowserCamera} from './camera/BrowserCamera';
import {fetchImage} from './camera/canvas';
import {createCanvasFrame} from './camera/canvasFrame';
import {recognizeLines} from './camera/ocr';
import {createBrowserCoverEmbedder} from './coverEmbedder';
import {
  BrowserFileStore,
  browserFilePicker,
  browserLinks,
  browserSecureStore,
  browserSharing,
} from './files';
import {browserGlobalErrors} from './globalErrors';
import {createBrowserOAuthBrowser} from './oauthBrowser';
import {browserSqlStorage} from './sqlStorage';

export async function createBrowserServices() {
  const connectivity = new FakeConnectivity(
    !new URLSearchParams(location.search).has('offline'),
  );
  const fileStore = new BrowserFileStore();
  await fileStore.loadFiles();
  return {
    config: {apiUrl: SERVER_URL, appVersion: version, platform: 'ios'},
    fetch: connectivity.wrapFetch(fetch),
    sqlStorage: browserSqlStorage,
    camera: new BrowserCamera(),
    imageLoader: {
      withRemoteImage: async (url, handleFrame) =>
        handleFrame(createCanvasFrame(await fetchImage(url), recognizeLines)),
    },
    coverEmbedder: createBrowserCoverEmbedder(),
    coverImageProcessor: inlineCoverImageProcessor,
    haptics: new FakeHaptics(),
    keepAwake: new FakeKeepAwake(),
    connectivity,
    secureStore: browserSecureStore,
    fileStore,
    filePicker: browserFilePicker,
    sharing: browserSharing,
    links: browserLinks,
    audioPlayer: createBrowserAudioPlayer(),
    oauthBrowser: createBrowserOAuthBrowser(),
    appleSignIn: createFakeAppleSignIn(SERVER_URL),
    googleSignIn: createFakeGoogleSignIn(SERVER_URL),
    billing: new FakeBilling(browserSecureStore),
    globalErrors: browserGlobalErrors,
  } satisfies Services;
}
