import {randomUUID} from 'node:crypto';
import {Type} from 'typebox';
import {isProviderError, ProviderError} from '../providers/providerError';
import {parseReply, requestProvider} from '../providers/providerRequest';
import type {Priority, RateLimiter, Requester} from '../providers/rateLimiter';
import {parseListPage, parseRelease} from './discogsReplies';

export interface TokenPair {
  token: string;
  secret: string;
}

export interface DiscogsUser {
  username: string;
  tokens: TokenPair;
}

const LIST_PATHS = {
  // Sorted by date added, so that additions do not shift earlier pages.
  collection: '/collection/folders/0/releases?sort=added&sort_order=asc&',
  wantlist: '/wants?',
};

export type ListName = keyof typeof LIST_PATHS;

interface DiscogsClientOptions {
  apiUrl: string;
  websiteUrl: string;
  consumer: {key: string; secret: string};
  userAgent: string;
  rateLimiter: RateLimiter;
}

const Identity = Type.Object({id: Type.Integer(), username: Type.String()});
const CopiesReply = Type.Object({releases: Type.Array(Type.Unknown())});

function parseTokenPair(body: string): TokenPair {
  const fields = new URLSearchParams(body);
  const token = fields.get('oauth_token');
  const secret = fields.get('oauth_token_secret');
  if (!token || !secret) {
    throw new ProviderError('unavailable', 'Reply has no oauth_token pair');
  }
  return {token, secret};
}

export type DiscogsClient = ReturnType<typeof createDiscogsClient>;

/** Every method rejects with a ProviderError when the request fails. */
export function createDiscogsClient(options: DiscogsClientOptions) {
  const {apiUrl, consumer, rateLimiter, userAgent, websiteUrl} = options;
  const provider = {name: 'Discogs', rateLimiter, throttleStatuses: [429]};

  /** Signs with PLAINTEXT, as in RFC 5849 section 3.4.4. */
  function getOAuthHeader(
    tokens: TokenPair | null,
    extraParameters: Record<string, string> = {},
  ): string {
    const parameters = {
      oauth_consumer_key: consumer.key,
      oauth_nonce: randomUUID(),
      oauth_timestamp: String(Math.floor(Date.now() / 1000)),
      oauth_signature_method: 'PLAINTEXT',
      oauth_signature: [consumer.secret, tokens?.secret ?? '']
        .map(encodeURIComponent)
        .join('&'),
      ...(tokens && {oauth_token: tokens.token}),
      ...extraParameters,
    };
    const pairs = Object.entries(parameters).map(
      ([name, value]) => `${name}="${encodeURIComponent(value)}"`,
    );
    return `OAuth ${pairs.join(', ')}`;
  }

  const sendRequest = (
    requester: Requester,
    method: string,
    path: string,
    authorization: string,
  ) =>
    requestProvider(provider, requester, apiUrl + path, {
      method,
      headers: {authorization, 'user-agent': userAgent},
    });

  const sendUserRequest = (
    priority: Priority,
    method: string,
    user: DiscogsUser,
    path: string,
  ) =>
    sendRequest(
      {priority},
      method,
      `/users/${encodeURIComponent(user.username)}${path}`,
      getOAuthHeader(user.tokens),
    );

  return {
    async createRequestToken(callbackUrl: string, clientKey: string) {
      const header = getOAuthHeader(null, {oauth_callback: callbackUrl});
      const tokens = parseTokenPair(
        await sendRequest(
          {priority: 'high', clientKey},
          'GET',
          '/oauth/request_token',
          header,
        ),
      );
      const query = new URLSearchParams({oauth_token: tokens.token});
      return {tokens, authorizeUrl: `${websiteUrl}/oauth/authorize?${query}`};
    },

    async createAccessToken(requestTokens: TokenPair, verifier: string) {
      const header = getOAuthHeader(requestTokens, {oauth_verifier: verifier});
      return parseTokenPair(
        await sendRequest(
          {priority: 'high'},
          'POST',
          '/oauth/access_token',
          header,
        ),
      );
    },

    async getIdentity(tokens: TokenPair) {
      const header = getOAuthHeader(tokens);
      return parseReply(
        Identity,
        await sendRequest({priority: 'high'}, 'GET', '/oauth/identity', header),
      );
    },

    async getRelease(releaseId: number, requester: Requester) {
      const header = `Discogs key=${consumer.key}, secret=${consumer.secret}`;
      return parseRelease(
        await sendRequest(requester, 'GET', `/releases/${releaseId}`, header),
      );
    },

    async getListPage(user: DiscogsUser, list: ListName, page: number) {
      const path = `${LIST_PATHS[list]}per_page=100&page=${page}`;
      return parseListPage(await sendUserRequest('low', 'GET', user, path));
    },

    async addWant(user: DiscogsUser, releaseId: number, priority: Priority) {
      await sendUserRequest(priority, 'PUT', user, `/wants/${releaseId}`);
    },

    async removeWant(user: DiscogsUser, releaseId: number, priority: Priority) {
      try {
        await sendUserRequest(priority, 'DELETE', user, `/wants/${releaseId}`);
      } catch (error) {
        if (!isProviderError(error, 'notFound')) {
          throw error;
        }
      }
    },

    async countCopies(
      user: DiscogsUser,
      releaseId: number,
      priority: Priority,
    ) {
      const path = `/collection/releases/${releaseId}`;
      const body = await sendUserRequest(priority, 'GET', user, path);
      return parseReply(CopiesReply, body).releases.length;
    },

    /** Not idempotent: each call adds another copy to Uncategorized. */
    async addCopy(user: DiscogsUser, releaseId: number) {
      const path = `/collection/folders/1/releases/${releaseId}`;
      await sendUserRequest('high', 'POST', user, path);
    },
  };
}
