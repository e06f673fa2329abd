import {createPrivateKey} from 'node:crypto';
import {decodeJwt, SignJWT} from 'jose';
import {APPLE_ISSUER} from './idTokens';

const REQUEST_TIMEOUT_MS = 8_000;

export interface AppleTokenClient {
  exchangeCode(code: string): Promise<{subject?: string; refreshToken: string}>;
  revokeToken(refreshToken: string): Promise<void>;
}

interface AppleTokenClientOptions {
  origin: string;
  clientId: string;
  teamId: string;
  keyId: string;
  privateKeyPem: string;
}

export function createAppleTokenClient(
  options: AppleTokenClientOptions,
): AppleTokenClient {
  const privateKey = createPrivateKey(options.privateKeyPem);

  function createClientSecret(): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({alg: 'ES256', kid: options.keyId})
      .setIssuer(options.teamId)
      .setSubject(options.clientId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
  }

  async function postForm(path: string, fields: Record<string, string>) {
    const response = await fetch(new URL(path, options.origin), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: options.clientId,
        client_secret: await createClientSecret(),
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(
        `Apple ${path} status must be 200, received ${response.status}`,
      );
    }
    return text;
  }

  return {
    async exchangeCode(code) {
      const tokens: {id_token: string; refresh_token: string} = JSON.parse(
        await postForm('/auth/token', {code, grant_type: 'authorization_code'}),
      );
      return {
        subject: decodeJwt(tokens.id_token).sub,
        refreshToken: tokens.refresh_token,
      };
    },
    async revokeToken(token) {
      await postForm('/auth/revoke', {token, token_type_hint: 'refresh_token'});
    },
  };
}
