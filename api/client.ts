import {EventEmitter} from 'eventemitter3';
import createClient, {type Client} from 'openapi-fetch';
import type {SecureStore} from '../services/device';
import {ApiError} from './apiError';
import type {paths} from './schema';
import {sendRequest} from './sendRequest';

const SESSION_TOKEN_KEY = 'sessionToken';

/**
 * Both clients reject with `ApiError` unless the reply is 2xx. A call may pass
 * `timeoutMs` among its options.
 */
export interface Api {
  /** Sends the session token. */
  bearer: Client<paths>;
  /** Sends nothing that identifies an account. */
  anonymous: Client<paths>;
  /** Stores the token in the keychain; null removes it. */
  setSessionToken(token: string | null): Promise<void>;
  /** Calls `listener` when the server refuses the current session token. */
  onSessionExpired(listener: () => void): () => void;
}

interface ApiOptions {
  apiUrl: string;
  fetch: typeof fetch;
  secureStore: SecureStore;
}

export function createApi({apiUrl, fetch, secureStore}: ApiOptions): Api {
  const events = new EventEmitter<'sessionExpired'>();
  const getSessionToken = () => secureStore.getItem(SESSION_TOKEN_KEY);

  async function sendBearerRequest(request: Request): Promise<Response> {
    const token = await getSessionToken();
    if (token !== null) {
      request.headers.set('authorization', `Bearer ${token}`);
    }
    try {
      return await sendRequest(fetch, request);
    } catch (error) {
      const isRefused =
        error instanceof ApiError && error.code === 'unauthorized';
      // A sign-in during the request replaces the token that was refused.
      if (isRefused && token === (await getSessionToken())) {
        events.emit('sessionExpired');
      }
      throw error;
    }
  }

  return {
    bearer: createClient({baseUrl: apiUrl, fetch: sendBearerRequest}),
    anonymous: createClient({
      baseUrl: apiUrl,
      fetch: request => sendRequest(fetch, request),
    }),
    setSessionToken: token =>
      token === null
        ? secureStore.removeItem(SESSION_TOKEN_KEY)
        : secureStore.setItem(SESSION_TOKEN_KEY, token),
    onSessionExpired(listener) {
      events.on('sessionExpired', listener);
      return () => {
        events.off('sessionExpired', listener);
      };
    },
  };
}

/** Returns the body of a call whose route replies with one. */
export async function readData<Data>(
  call: Promise<{data?: Data; response: Response}>,
): Promise<Data> {
  const {data, response} = await call;
  if (data === undefined) {
    throw new ApiError('invalidResponse', 'response body must not be empty', {
      status: response.status,
    });
  }
  return data;
}
