import {generateKeyPair, SignJWT, type JWTPayload} from 'jose';
import type {IdTokenOptions} from '../../src/auth/idTokens';

const AUDIENCE = 'riffle-dev';

export interface FakeIdentityProvider extends IdTokenOptions {
  /** Signs a valid ID token; `claims` override its defaults. */
  signToken(claims?: JWTPayload): Promise<string>;
}

export async function createFakeIdentityProvider(
  issuer: string,
): Promise<FakeIdentityProvider> {
  const {publicKey, privateKey} = await generateKeyPair('RS256');
  return {
    getKey: () => publicKey,
    audiences: [AUDIENCE],
    signToken: claims =>
      new SignJWT({
        iss: issuer,
        aud: AUDIENCE,
        sub: 'test-user',
        exp: Math.floor(Date.now() / 1000) + 600,
        email: 'collector@example.com',
        email_verified: true,
        ...claims,
      })
        .setProtectedHeader({alg: 'RS256'})
        .sign(privateKey),
  };
}
