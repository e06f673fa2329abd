import {createHash, randomUUID} from 'node:crypto';
import type {JWTPayload} from 'jose';
import type {AppleTokenClient} from '../../src/auth/appleTokenClient';
import {APPLE_ISSUER} from '../../src/auth/idTokens';
import type {Mail, Mailer} from '../../src/auth/mailer';
import {createFakeIdentityProvider} from './fakeIdentityProvider';

class FakeMailer implements Mailer {
  /** Newest first. */
  readonly mails: Mail[] = [];

  async send(mail: Mail): Promise<void> {
    this.mails.unshift(mail);
  }
}

/** An authorization code is the subject that it was issued for. */
class FakeAppleTokenClient implements AppleTokenClient {
  readonly revokedTokens: string[] = [];

  async exchangeCode(code: string) {
    return {subject: code, refreshToken: `refresh-token-of-${code}`};
  }

  async revokeToken(refreshToken: string): Promise<void> {
    this.revokedTokens.push(refreshToken);
  }
}

/** The options of `authRoutes`, and what a phone's sign-in sheets return. */
export async function createFakeAuth() {
  const [apple, google] = await Promise.all([
    createFakeIdentityProvider(APPLE_ISSUER),
    createFakeIdentityProvider('https://accounts.google.com'),
  ]);
  return {
    mailer: new FakeMailer(),
    apple,
    google,
    appleTokenClient: new FakeAppleTokenClient(),

    async createAppleCredential(claims?: JWTPayload) {
      const nonce = randomUUID();
      const identityToken = await apple.signToken({
        nonce: createHash('sha256').update(nonce).digest('hex'),
        ...claims,
      });
      return {
        identityToken,
        nonce,
        authorizationCode: claims?.sub ?? 'test-user',
      };
    },
    async createGoogleCredential(claims?: JWTPayload) {
      return {idToken: await google.signToken(claims)};
    },
  };
}

export type FakeAuth = Awaited<ReturnType<typeof createFakeAuth>>;
