import {randomUUID} from 'node:crypto';
import type {FastifyPluginAsync, FastifyRequest} from 'fastify';
import {PUBLIC_HEADERS, PUBLIC_ROUTE} from '../media/fakeProvider';
import type {FakeAccount} from './fakeAccounts';

export const FAKE_CONSUMER = {key: 'fakeKey', secret: 'fakeSecret'};
export const UNAUTHORIZED_REPLY = {
  message: 'You must authenticate to access this resource.',
};

interface RequestToken {
  callbackUrl: string;
  consent?: {username: string; verifier: string};
}

// Derived from the token, so that it needs no storage.
const getTokenSecret = (token: string) => `secret-of-${token}`;

const formatTokenPair = (token: string) =>
  `oauth_token=${token}&oauth_token_secret=${getTokenSecret(token)}`;

/** Returns the OAuth parameters of a correctly signed request, else null. */
export function verifySignature(request: FastifyRequest) {
  const header = request.headers.authorization ?? '';
  const parameters: Record<string, string | undefined> = Object.fromEntries(
    [...header.matchAll(/(\w+)="([^"]*)"/g)].map(([, name, value]) => [
      name,
      decodeURIComponent(value),
    ]),
  );
  const token = parameters.oauth_token;
  const signature = `${FAKE_CONSUMER.secret}&${token ? getTokenSecret(token) : ''}`;
  const isValid =
    header.startsWith('OAuth ') &&
    parameters.oauth_consumer_key === FAKE_CONSUMER.key &&
    parameters.oauth_signature_method === 'PLAINTEXT' &&
    parameters.oauth_signature === signature &&
    parameters.oauth_nonce !== undefined &&
    parameters.oauth_timestamp !== undefined;
  return isValid ? parameters : null;
}

function renderConsentPage(token: string): string {
  return `<!doctype html>
    <meta name="viewport" content="width=device-width">
    <title>Fake Discogs</title>
    <form action="consent" style="font: 16px sans-serif; display: grid; gap: 12px">
      <h1>Fake Discogs</h1>
      <p>Riffle asks for access to your account. Any username works.</p>
      <input type="hidden" name="oauth_token" value="${token}">
      <label>Username <input name="username" value="sample-collector" required></label>
      <button>Authorize</button>
      <button name="deny" value="1">Deny</button>
    </form>`;
}

export const fakeOAuthRoutes: FastifyPluginAsync<{
  getAccount(username: string): FakeAccount;
}> = async (app, {getAccount}) => {
  const requestTokens = new Map<string, RequestToken>();

  app.get('/oauth/request_token', PUBLIC_ROUTE, (request, reply) => {
    const callbackUrl = verifySignature(request)?.oauth_callback;
    if (callbackUrl === undefined) {
      return reply.code(401).send(UNAUTHORIZED_REPLY);
    }
    const token = randomUUID();
    requestTokens.set(token, {callbackUrl});
    return `${formatTokenPair(token)}&oauth_callback_confirmed=true`;
  });

  app.get<{Querystring: {oauth_token: string}}>(
    '/oauth/authorize',
    PUBLIC_ROUTE,
    ({query}, reply) =>
      requestTokens.has(query.oauth_token)
        ? reply
            .type('text/html')
            .headers(PUBLIC_HEADERS)
            .send(renderConsentPage(query.oauth_token))
        : reply.code(400).send('Invalid request token.'),
  );

  app.get<{
    Querystring: {oauth_token: string; username: string; deny?: string};
  }>(
    '/oauth/consent',
    PUBLIC_ROUTE,
    ({query: {oauth_token: token, username, deny}}, reply) => {
      const requestToken = requestTokens.get(token);
      if (requestToken === undefined) {
        return reply.code(400).send('Invalid request token.');
      }
      if (deny !== undefined) {
        return reply.redirect(`${requestToken.callbackUrl}?denied=${token}`);
      }
      const verifier = randomUUID();
      requestToken.consent = {username, verifier};
      return reply.redirect(
        `${requestToken.callbackUrl}?oauth_token=${token}&oauth_verifier=${verifier}`,
      );
    },
  );

  app.post('/oauth/access_token', PUBLIC_ROUTE, (request, reply) => {
    const {oauth_token: token = '', oauth_verifier: verifier} =
      verifySignature(request) ?? {};
    const consent = requestTokens.get(token)?.consent;
    if (consent === undefined || consent.verifier !== verifier) {
      return reply.code(400).send('Invalid request token or verifier.');
    }
    requestTokens.delete(token);
    const accessToken = randomUUID();
    getAccount(consent.username).tokens.push(accessToken);
    return formatTokenPair(accessToken);
  });
};
