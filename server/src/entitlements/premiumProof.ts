import type {FastifyRequest} from 'fastify';
import {jwtVerify, SignJWT} from 'jose';
import {Type} from 'typebox';
import {HOUR_MS} from '../durations';
import {HttpError} from '../errors';

const PROOF_HEADER = 'x-premium-proof';
const ALGORITHM = 'HS256';
const AUDIENCE = 'premium';
/** A proof needs no account, so this bounds the use of one that is shared. */
const SUBSCRIBER_LIMIT = {max: 300, timeWindowMs: HOUR_MS};

export const PremiumHeaders = Type.Object({
  [PROOF_HEADER]: Type.String({
    description: 'The `proof` from POST /entitlements/verify.',
  }),
});

export interface PremiumProofs {
  signProof(claims: {subscriberId: string; expiresAt: number}): Promise<string>;
  /** An `onRequest` hook that replies 402 unless the proof is valid. */
  requirePremium(request: FastifyRequest): Promise<void>;
}

export function createPremiumProofs(secret: string | Buffer): PremiumProofs {
  const key = Buffer.from(secret);
  return {
    signProof: ({subscriberId, expiresAt}) =>
      new SignJWT()
        .setProtectedHeader({alg: ALGORITHM})
        .setAudience(AUDIENCE)
        .setSubject(subscriberId)
        .setExpirationTime(new Date(expiresAt))
        .sign(key),

    async requirePremium(request) {
      const {payload} = await jwtVerify(
        String(request.headers[PROOF_HEADER]),
        key,
        {algorithms: [ALGORITHM], audience: AUDIENCE},
      ).catch(() => {
        throw new HttpError(
          402,
          'premiumRequired',
          `${PROOF_HEADER} must be an unexpired proof from /entitlements/verify`,
        );
      });
      await request.server.consumeRateLimit(
        `premium ${payload.sub}`,
        SUBSCRIBER_LIMIT,
      );
    },
  };
}
