import {AppStoreServerAPIClient} from '@apple/app-store-server-library';
import {androidpublisher, auth} from '@googleapis/androidpublisher';
import {Type, type Static} from 'typebox';
import {createAppStoreVerifier} from './appStore';
import {createPlayStoreVerifier} from './playStore';
import type {ReceiptVerifiers} from './routes';

const PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const PLAY_TIMEOUT_MS = 10_000;

const RequiredString = Type.String({minLength: 1});

export const EntitlementsEnv = Type.Object({
  APP_STORE_BUNDLE_ID: RequiredString,
  APP_STORE_APP_ID: Type.Integer(),
  APP_STORE_ISSUER_ID: RequiredString,
  APP_STORE_KEY_ID: RequiredString,
  /** The In-App Purchase key, as PEM. */
  APP_STORE_PRIVATE_KEY: RequiredString,
  /** Apple's root certificates, each as base64 DER, separated by commas. */
  APP_STORE_ROOT_CERTIFICATES: RequiredString,
  PLAY_PACKAGE_NAME: RequiredString,
  PLAY_CLIENT_EMAIL: RequiredString,
  /** The service account's key, as PEM. */
  PLAY_PRIVATE_KEY: RequiredString,
});

export function createReceiptVerifiers(
  env: Static<typeof EntitlementsEnv>,
): ReceiptVerifiers {
  return {
    apple: createAppStoreVerifier({
      rootCertificates: env.APP_STORE_ROOT_CERTIFICATES.split(',').map(
        certificate => Buffer.from(certificate, 'base64'),
      ),
      bundleId: env.APP_STORE_BUNDLE_ID,
      appAppleId: env.APP_STORE_APP_ID,
      createClient: environment =>
        new AppStoreServerAPIClient(
          env.APP_STORE_PRIVATE_KEY,
          env.APP_STORE_KEY_ID,
          env.APP_STORE_ISSUER_ID,
          env.APP_STORE_BUNDLE_ID,
          environment,
        ),
    }),
    google: createPlayStoreVerifier({
      packageName: env.PLAY_PACKAGE_NAME,
      client: androidpublisher({
        version: 'v3',
        timeout: PLAY_TIMEOUT_MS,
        auth: new auth.JWT({
          email: env.PLAY_CLIENT_EMAIL,
          key: env.PLAY_PRIVATE_KEY,
          scopes: [PLAY_SCOPE],
        }),
      }),
    }),
  };
}
