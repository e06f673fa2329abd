import {createHash} from 'node:crypto';
import {errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey} from 'jose';
import type {Identity} from '../account/accounts';
import {HttpError} from '../errors';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const CLOCK_TOLERANCE_SECONDS = 30;

export interface IdTokenOptions {
  /** Finds a key in the provider's key set. */
  getKey: JWTVerifyGetKey;
  audiences: string[];
}

/** The failures that the token causes. Any other is one of loading the keys. */
const TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

function createCredentialError(reason: string): HttpError {
  return new HttpError(401, 'invalidCredential', `ID token refused: ${reason}`);
}

async function verifyIdToken(
  token: string,
  issuer: string | string[],
  {getKey, audiences}: IdTokenOptions,
) {
  try {
    const {payload} = await jwtVerify<{sub: string}>(token, getKey, {
      algorithms: ['RS256'],
      issuer,
      audience: audiences,
      requiredClaims: ['sub', 'exp'],
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    return payload;
  } catch (error) {
    if (TOKEN_ERRORS.some(TokenError => error instanceof TokenError)) {
      throw createCredentialError((error as Error).message);
    }
    throw new HttpError(
      503,
      'providerUnavailable',
      "the provider's signing keys could not be loaded",
    );
  }
}

/** Apple sends `email_verified` as a boolean or as a string. */
function getVerifiedEmail({email, email_verified}: JWTPayload): string | null {
  return typeof email === 'string' && String(email_verified) === 'true'
    ? email
    : null;
}

export async function verifyAppleToken(
  token: string,
  nonce: string,
  options: IdTokenOptions,
): Promise<Identity> {
  const claims = await verifyIdToken(token, APPLE_ISSUER, options);
  if (claims.nonce !== createHash('sha256').update(nonce).digest('hex')) {
    throw createCredentialError('"nonce" claim must be the SHA-256 of nonce');
  }
  return {
    provider: 'apple',
    subject: claims.sub,
    displayName: getVerifiedEmail(claims),
  };
}

export async function verifyGoogleToken(
  token: string,
  options: IdTokenOptions,
): Promise<Identity> {
  const claims = await verifyIdToken(token, GOOGLE_ISSUERS, options);
  return {
    provider: 'google',
    subject: claims.sub,
    displayName: getVerifiedEmail(claims),
  };
}
