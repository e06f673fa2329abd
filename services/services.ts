import {createContext, useContext} from 'react';
import type {CoverEmbedder} from '../recognition/cover/embedder';
import type {CoverImageProcessor} from '../recognition/cover/imageProcessor';
import type {AudioPlayer} from './audio';
import type {Billing} from './billing';
import type {Camera, ImageLoader} from './camera';
import type {Connectivity, Haptics, KeepAwake, SecureStore} from './device';
import type {FilePicker, FileStore, Links, Sharing} from './files';
import type {GlobalErrors} from './globalErrors';
import type {OAuthBrowser} from './oauthBrowser';
import type {AppleSignIn, GoogleSignIn} from './signIn';
import type {SqlStorage} from './sql';

export interface AppConfig {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  platform: 'ios' | 'android';
}

/** Everything the app needs from a device. An entry point hands it in. */
export interface Services {
  config: AppConfig;
  fetch: typeof fetch;
  sqlStorage: SqlStorage;
  camera: Camera;
  imageLoader: ImageLoader;
  coverEmbedder: CoverEmbedder;
  coverImageProcessor: CoverImageProcessor;
  haptics: Haptics;
  keepAwake: KeepAwake;
  connectivity: Connectivity;
  secureStore: SecureStore;
  fileStore: FileStore;
  filePicker: FilePicker;
  sharing: Sharing;
  links: Links;
  audioPlayer: AudioPlayer;
  oauthBrowser: OAuthBrowser;
  appleSignIn: AppleSignIn;
  googleSignIn: GoogleSignIn;
  billing: Billing;
  globalErrors: GlobalErrors;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
