import type {Static, TSchema} from 'typebox';
import Value from 'typebox/value';
import {ProviderError} from './providerError';
import type {RateLimiter, Requester} from './rateLimiter';

export interface Provider {
  name: string;
  rateLimiter: RateLimiter;
  /** The status codes with which the provider reports excess requests. */
  throttleStatuses: number[];
}

const REQUEST_TIMEOUT_MS = 8_000;
const DEFAULT_PAUSE_SECONDS = 60;

function getFailure(status: number) {
  if (status === 401) {
    return 'unauthorized';
  }
  if (status === 404) {
    return 'notFound';
  }
  return status >= 400 && status < 500 ? 'refused' : 'unavailable';
}

/** Sends one request, never repeating it, and resolves to the body's text. */
export async function requestProvider(
  {name, rateLimiter, throttleStatuses}: Provider,
  requester: Requester,
  url: string,
  init: RequestInit = {},
): Promise<string> {
  await rateLimiter.acquire(requester);
  let response: Response;
  let body: string;
  try {
    response = await fetch(url, {
      ...init,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    body = await response.text();
  } catch (error) {
    throw new ProviderError('unavailable', `${name} request failed: ${error}`);
  }
  const message = `${name} replied with status ${response.status}`;
  if (throttleStatuses.includes(response.status)) {
    const retryAfterSeconds = Number(response.headers.get('retry-after'));
    const pauseMs = Math.ceil(
      1000 *
        (retryAfterSeconds > 0 ? retryAfterSeconds : DEFAULT_PAUSE_SECONDS),
    );
    await rateLimiter.pause(pauseMs);
    throw new ProviderError('rateLimited', message, pauseMs);
  }
  if (!response.ok) {
    throw new ProviderError(getFailure(response.status), message);
  }
  return body;
}

/** PostgreSQL stores neither U+0000 nor an unpaired surrogate. */
function removeUnstorableCharacters(_key: string, value: unknown): unknown {
  return typeof value === 'string'
    ? value.replaceAll(/[\0\p{Surrogate}]/gu, '')
    : value;
}

export function parseReply<Schema extends TSchema>(
  schema: Schema,
  body: string,
): Static<Schema> {
  try {
    const reply: unknown = JSON.parse(body, removeUnstorableCharacters);
    Value.Assert(schema, reply);
    return reply;
  } catch (error) {
    throw new ProviderError('unavailable', `Malformed reply: ${error}`);
  }
}
