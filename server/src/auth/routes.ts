import type {FastifyPluginAsyncTypebox} from '@fastify/type-provider-typebox';
import {Type} from 'typebox';
import {HOUR_MS} from '../durations';
import {addPeriodicTask} from '../periodicTask';
import type {AppleTokenClient} from './appleTokenClient';
import {deleteExpiredEmailCodes} from './emailCodes';
import {emailRoutes} from './emailRoutes';
import {
  verifyAppleToken,
  verifyGoogleToken,
  type IdTokenOptions,
} from './idTokens';
import type {Mailer} from './mailer';
import {
  deleteExpiredSessions,
  getSession,
  requireSession,
  revokeSession,
  SESSION_SECURITY,
  signIn,
  SignInSchema,
} from './sessions';

const CLEANUP_INTERVAL_MS = HOUR_MS;
const SIGN_IN_RATE_LIMIT = {max: 30, timeWindow: '1 minute'};

const Token = Type.String({minLength: 1, maxLength: 8192});

export interface AuthOptions {
  mailer: Mailer;
  apple: IdTokenOptions;
  google: IdTokenOptions;
  appleTokenClient: AppleTokenClient;
}

export const authRoutes: FastifyPluginAsyncTypebox<AuthOptions> = async (
  app,
  {mailer, apple, google, appleTokenClient},
) => {
  /** The token serves only account deletion, so sign-in proceeds without it. */
  async function getEncryptedRefreshToken(code: string, subject: string) {
    try {
      const tokens = await appleTokenClient.exchangeCode(code);
      return tokens.subject === subject
        ? app.secrets.encrypt(tokens.refreshToken)
        : undefined;
    } catch (error) {
      app.log.warn({err: error}, 'Apple authorization code exchange failed');
      return undefined;
    }
  }

  app.register(emailRoutes, {mailer});

  app.post(
    '/auth/apple',
    {
      config: {rateLimit: SIGN_IN_RATE_LIMIT},
      schema: {
        summary: 'Signs in with an Apple identity token',
        body: Type.Object({
          identityToken: Token,
          nonce: Type.String({minLength: 16, maxLength: 256}),
          authorizationCode: Token,
        }),
        response: {200: SignInSchema},
      },
    },
    async ({body: {identityToken, nonce, authorizationCode}}) => {
      const identity = await verifyAppleToken(identityToken, nonce, apple);
      return signIn(app.database, {
        ...identity,
        encryptedAppleRefreshToken: await getEncryptedRefreshToken(
          authorizationCode,
          identity.subject,
        ),
      });
    },
  );

  app.post(
    '/auth/google',
    {
      config: {rateLimit: SIGN_IN_RATE_LIMIT},
      schema: {
        summary: 'Signs in with a Google ID token',
        body: Type.Object({idToken: Token}),
        response: {200: SignInSchema},
      },
    },
    async ({body}) =>
      signIn(app.database, await verifyGoogleToken(body.idToken, google)),
  );

  app.delete(
    '/auth/session',
    {
      onRequest: requireSession,
      schema: {
        summary: 'Signs out by revoking the bearer token',
        security: SESSION_SECURITY,
        response: {204: Type.Null()},
      },
    },
    async (request, reply) => {
      await revokeSession(app.database, getSession(request));
      return reply.code(204).send(null);
    },
  );

  addPeriodicTask(app, CLEANUP_INTERVAL_MS, async () => {
    await deleteExpiredSessions(app.database);
    await deleteExpiredEmailCodes(app.database);
  });
};
