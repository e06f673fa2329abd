import {createRemoteJWKSet} from 'jose';
import {Type} from 'typebox';
import {PemKey, readEnvironment, RequiredText} from '../environment';
import {createAppleTokenClient} from './appleTokenClient';
import {createSmtpMailer} from './mailer';
import type {AuthOptions} from './routes';

const APPLE_ORIGIN = 'https://appleid.apple.com';
const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

const AuthConfigSchema = Type.Object({
  SMTP_URL: Type.String({pattern: '^smtps?://'}),
  MAIL_FROM: RequiredText,
  APPLE_BUNDLE_ID: RequiredText,
  APPLE_TEAM_ID: RequiredText,
  APPLE_SIGN_IN_KEY_ID: RequiredText,
  APPLE_SIGN_IN_PRIVATE_KEY: PemKey,
  GOOGLE_CLIENT_IDS: RequiredText,
});

/** Creates the real clients from the environment. */
export function loadAuthOptions(): AuthOptions {
  const config = readEnvironment(AuthConfigSchema);
  return {
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    apple: {
      getKey: createRemoteJWKSet(new URL('/auth/keys', APPLE_ORIGIN)),
      audiences: [config.APPLE_BUNDLE_ID],
    },
    google: {
      getKey: createRemoteJWKSet(new URL(GOOGLE_KEYS_URL)),
      audiences: config.GOOGLE_CLIENT_IDS.split(',').map(id => id.trim()),
    },
    appleTokenClient: createAppleTokenClient({
      origin: APPLE_ORIGIN,
      clientId: config.APPLE_BUNDLE_ID,
      teamId: config.APPLE_TEAM_ID,
      keyId: config.APPLE_SIGN_IN_KEY_ID,
      privateKeyPem: config.APPLE_SIGN_IN_PRIVATE_KEY,
    }),
  };
}
