import type {Services} from '../services/services';
import {phoneAppleSignIn} from './appleSignIn';
import {audioPlayer} from './audioPlayer';
import {billing} from './billing';
import {phoneCamera} from './camera/camera';
import {phoneConfig} from './config';
import {phoneConnectivity} from './connectivity';
import {createPhoneCoverEmbedder} from './cover/coverEmbedder';
import {createPhoneCoverImageProcessor} from './cover/coverImageProcessor';
import {phoneFilePicker} from './filePicker';
import {phoneFileStore} from './fileStore';
import {globalErrors} from './globalErrors';
import {phoneGoogleSignIn} from './googleSignIn';
import {phoneHaptics} from './haptics';
import {phoneImageLoader} from './image/imageLoader';
import {phoneKeepAwake} from './keepAwake';
import {phoneLinks} from './links';
import {oauthBrowser} from './oauthBrowser';
import {phoneSecureStore} from './secureStore';
import {phoneSharing} from './sharing';
import {phoneSqlStorage} from './sql/sqlStorage';

export function createPhoneServices(): Services {
  return {
    config: phoneConfig,
    fetch,
    sqlStorage: phoneSqlStorage,
    camera: phoneCamera,
    imageLoader: phoneImageLoader,
    coverEmbedder: createPhoneCoverEmbedder(),
    coverImageProcessor: createPhoneCoverImageProcessor(),
    haptics: phoneHaptics,
    keepAwake: phoneKeepAwake,
    connectivity: phoneConnectivity,
    secureStore: phoneSecureStore,
    fileStore: phoneFileStore,
    filePicker: phoneFilePicker,
    sharing: phoneSharing,
    links: phoneLinks,
    audioPlayer,
    oauthBrowser,
    appleSignIn: phoneAppleSignIn,
    googleSignIn: phoneGoogleSignIn,
    billing,
    globalErrors,
  };
}
