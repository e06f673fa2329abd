import {AppStoreServerAPIClient} from '@apple/app-store-server-library';
import {androidpublisher, auth} from '@googleapis/androidpublisher';
import {Type} from 'typebox';
import {PemKey, readEnvironment, RequiredText} from '../environment';
import {createAppStoreVerifier} from './appStore';
import {createPlayStoreVerifier} from './playStore';
import type {ReceiptVerifiers} from './routes';

const PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const PLAY_TIMEOUT_MS = 10_000;

const EntitlementsConfigSchema = Type.Object({
  APPLE_BUNDLE_ID: RequiredText,
  APP_STORE_APP_ID: Type.Integer(),
  APP_STORE_ISSUER_ID: RequiredText,
  APP_STORE_KEY_ID: RequiredText,
  APP_STORE_PRIVATE_KEY: PemKey,
  /** Apple's root certificates, each as base64 DER, separated by commas. */
  APP_STORE_ROOT_CERTIFICATES: RequiredText,
  PLAY_PACKAGE_NAME: RequiredText,
  PLAY_CLIENT_EMAIL: RequiredText,
  PLAY_PRIVATE_KEY: PemKey,
});

/** Creates the real store clients from the environment. */
export function loadReceiptVerifiers(): ReceiptVerifiers {
  const config = readEnvironment(EntitlementsConfigSchema);
  return {
    apple: createAppStoreVerifier({
      rootCertificates: config.APP_STORE_ROOT_CERTIFICATES.split(',').map(
        certificate => Buffer.from(certificate, 'base64'),
      ),
      bundleId: config.APPLE_BUNDLE_ID,
      appAppleId: config.APP_STORE_APP_ID,
      createClient: environment =>
        new AppStoreServerAPIClient(
          config.APP_STORE_PRIVATE_KEY,
          config.APP_STORE_KEY_ID,
          config.APP_STORE_ISSUER_ID,
          config.APPLE_BUNDLE_ID,
          environment,
        ),
    }),
    google: createPlayStoreVerifier({
      packageName: config.PLAY_PACKAGE_NAME,
      client: androidpublisher({
        version: 'v3',
        timeout: PLAY_TIMEOUT_MS,
        auth: new auth.JWT({
          email: config.PLAY_CLIENT_EMAIL,
          key: config.PLAY_PRIVATE_KEY,
          scopes: [PLAY_SCOPE],
        }),
      }),
    }),
  };
}
