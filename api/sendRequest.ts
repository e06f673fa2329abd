import {ApiError} from './apiError';
import type {components} from './schema';

const DEFAULT_TIMEOUT_MS = 20_000;

/** openapi-fetch copies a call's unknown options onto its request. */
type ApiRequest = Request & {timeoutMs?: number};

function parseErrorBody(text: string): Partial<components['schemas']['Error']> {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    // A proxy in front of the server replies in HTML.
    return {};
  }
}

function createResponseError(response: Response, text: string): ApiError {
  const {code, message} = parseErrorBody(text);
  const retryAfterSeconds = Number(response.headers.get('retry-after'));
  return new ApiError(
    code ?? 'invalidResponse',
    message ?? `status must be 2xx, received ${response.status}`,
    {
      status: response.status,
      retryAfterMs:
        retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : undefined,
    },
  );
}

/** Reads the whole body, so that the timeout also covers a stalled download. */
async function fetchWithTimeout(send: typeof fetch, request: ApiRequest) {
  const {timeoutMs = DEFAULT_TIMEOUT_MS, signal: callerSignal} = request;
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  callerSignal.addEventListener('abort', abortRequest);
  try {
    if (callerSignal.aborted) {
      throw new Error('signal is already aborted');
    }
    const response = await send(request, {signal: controller.signal});
    return {response, text: await response.text()};
  } catch (error) {
    if (callerSignal.aborted) {
      throw new ApiError('aborted', 'request was aborted by its caller');
    }
    if (controller.signal.aborted) {
      throw new ApiError('timeout', `request exceeded timeoutMs ${timeoutMs}`);
    }
    throw new ApiError('network', `request failed: ${error}`);
  } finally {
    clearTimeout(timer);
    callerSignal.removeEventListener('abort', abortRequest);
  }
}

/** Resolves to a 2xx response; every failure rejects with `ApiError`. */
export async function sendRequest(
  send: typeof fetch,
  request: ApiRequest,
): Promise<Response> {
  const {response, text} = await fetchWithTimeout(send, request);
  if (!response.ok) {
    throw createResponseError(response, text);
  }
  // Every route replies with a JSON object or array, or with nothing.
  if (!/^([{[]|$)/.test(text)) {
    throw new ApiError('invalidResponse', 'response body must be JSON');
  }
  return new Response(text === '' ? null : text, {
    status: response.status,
    headers: response.headers,
  });
}
