import {randomBytes} from 'node:crypto';
import type {FastifyPluginAsyncTypebox} from '@fastify/type-provider-typebox';
import {and, eq, gt} from 'drizzle-orm';
import {Type, type Static} from 'typebox';
import {
  getSession,
  requireSession,
  SESSION_SECURITY,
  signIn,
  SignInSchema,
} from '../auth/sessions';
import {MINUTE_MS} from '../durations';
import {HttpError} from '../errors';
import {isProviderError} from '../providers/providerError';
import {getClientKey} from '../rate-limit/rateLimit';
import {saveConnection, type DiscogsContext} from './connections';
import {discogsAttempts} from './schema';
import {getStatus, StatusReply} from './status';

export interface OAuthOptions {
  /** The origin at which Discogs sends the user's browser back to the server. */
  publicUrl: string;
  isReturnUrlAllowed(returnUrl: string): boolean;
}

const CALLBACK_PATH = '/auth/discogs/callback';
// Discogs refuses a verifier after 15 minutes.
const ATTEMPT_LIFETIME_MS = 15 * MINUTE_MS;
const RATE_LIMIT = {max: 10};

const ShortText = Type.String({minLength: 1, maxLength: 200});

// Only the phone that started the attempt has the secret, and only the device
// whose browser gave consent has the verifier. Finishing takes both.
const Authorization = Type.Object({
  attemptSecret: ShortText,
  verifier: ShortText,
});

function createRefusalError(): HttpError {
  return new HttpError(
    400,
    'discogsAuthorizationRefused',
    'attemptSecret and verifier must belong to one unexpired, unused attempt',
  );
}

export const oauthRoutes: FastifyPluginAsyncTypebox<
  OAuthOptions & {context: DiscogsContext}
> = async (app, {context, publicUrl, isReturnUrlAllowed}) => {
  const {database, secrets, discogs} = context;
  const isUnexpired = () => gt(discogsAttempts.expiresAt, Date.now());

  async function finishAttempt(authorization: Static<typeof Authorization>) {
    const secretDigest = secrets.getDigest(authorization.attemptSecret);
    const [attempt] = await database
      .delete(discogsAttempts)
      .where(and(eq(discogsAttempts.secretDigest, secretDigest), isUnexpired()))
      .returning();
    if (attempt === undefined) {
      throw createRefusalError();
    }
    const requestTokens = {
      token: attempt.requestToken,
      secret: secrets.decrypt(attempt.encryptedTokenSecret),
    };
    const tokens = await discogs
      .createAccessToken(requestTokens, authorization.verifier)
      .catch(error => {
        throw isProviderError(error, 'refused', 'unauthorized')
          ? createRefusalError()
          : error;
      });
    const {id, username} = await discogs.getIdentity(tokens);
    return {id, username, tokens};
  }

  app.post(
    '/auth/discogs/attempts',
    {
      config: {rateLimit: RATE_LIMIT},
      schema: {
        summary: 'Starts a Discogs authorization, to sign in or to connect',
        body: Type.Object({returnUrl: ShortText}),
        response: {
          200: Type.Object({
            authorizeUrl: Type.String(),
            attemptSecret: Type.String(),
          }),
        },
      },
    },
    async request => {
      const {returnUrl} = request.body;
      if (!isReturnUrlAllowed(returnUrl)) {
        throw new HttpError(
          400,
          'invalidRequest',
          "returnUrl must be the app's",
        );
      }
      const {tokens, authorizeUrl} = await discogs.createRequestToken(
        publicUrl + CALLBACK_PATH,
        getClientKey(request),
      );
      const attemptSecret = randomBytes(32).toString('base64url');
      await database.insert(discogsAttempts).values({
        secretDigest: secrets.getDigest(attemptSecret),
        requestToken: tokens.token,
        encryptedTokenSecret: secrets.encrypt(tokens.secret),
        returnUrl,
        expiresAt: Date.now() + ATTEMPT_LIFETIME_MS,
      });
      return {authorizeUrl, attemptSecret};
    },
  );

  app.get(
    CALLBACK_PATH,
    {
      schema: {
        summary: 'Redirects the browser from Discogs to the app',
        querystring: Type.Object({
          oauth_token: Type.Optional(ShortText),
          oauth_verifier: Type.Optional(ShortText),
          denied: Type.Optional(ShortText),
        }),
      },
    },
    async ({query}, reply) => {
      const requestToken = query.oauth_token ?? query.denied ?? '';
      const [attempt] = await database
        .select()
        .from(discogsAttempts)
        .where(
          and(eq(discogsAttempts.requestToken, requestToken), isUnexpired()),
        );
      if (attempt === undefined) {
        return reply
          .code(400)
          .type('text/plain')
          .send('This link has expired. Go back to Riffle and try again.');
      }
      const url = new URL(attempt.returnUrl);
      if (query.oauth_verifier !== undefined) {
        url.searchParams.set('oauth_verifier', query.oauth_verifier);
      }
      return reply.redirect(url.href);
    },
  );

  app.post(
    '/auth/discogs',
    {
      config: {rateLimit: RATE_LIMIT},
      schema: {
        summary: 'Signs in with Discogs and connects it',
        body: Authorization,
        response: {200: SignInSchema},
      },
    },
    async ({body}) => {
      const user = await finishAttempt(body);
      const session = await signIn(database, {
        provider: 'discogs',
        subject: String(user.id),
        displayName: user.username,
      });
      await saveConnection(context, session.account.userId, user);
      return session;
    },
  );

  app.put(
    '/discogs',
    {
      onRequest: requireSession,
      config: {rateLimit: RATE_LIMIT},
      schema: {
        summary: 'Connects Discogs to the signed-in account',
        security: SESSION_SECURITY,
        body: Authorization,
        response: {200: StatusReply},
      },
    },
    async request => {
      const {accountId} = getSession(request);
      await saveConnection(
        context,
        accountId,
        await finishAttempt(request.body),
      );
      return getStatus(database, accountId);
    },
  );
};
