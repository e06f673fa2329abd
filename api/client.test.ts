import {FakeSecureStore} from '../dev/fakes/device';
import {createApi, readData} from './client';

const UNAUTHORIZED_BODY = {code: 'unauthorized', message: 'no session'};

function createClient(respond) {
  const fetch = jest.fn(respond);
  const api = createApi({
    apiUrl: 'http://localhost',
    fetch,
    secureStore: new FakeSecureStore(),
  });
  return {
    api,
    getAuthorization: () => fetch.mock.lastCall[0].headers.get('authorization'),
  };
}

function waitForAbort(_request, {signal}) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('aborted'))),
  );
}

it('returns the body of a reply', async () => {
  const {api} = createClient(async () => Response.json({status: 'ok'}));

  expect(await readData(api.anonymous.GET('/health'))).toEqual({status: 'ok'});
});

it.each([
  ['bearer', 'Bearer token'],
  ['anonymous', null],
])('sends the %s client with authorization %s', async (name, expected) => {
  const {api, getAuthorization} = createClient(async () => Response.json({}));
  await api.setSessionToken('token');

  await api[name].GET('/health');

  expect(getAuthorization()).toBe(expected);
});

it("rejects with the server's code and Retry-After", async () => {
  const {api} = createClient(async () =>
    Response.json(
      {code: 'rateLimited'},
      {status: 429, headers: {'retry-after': '3'}},
    ),
  );

  await expect(api.anonymous.GET('/health')).rejects.toMatchObject({
    code: 'rateLimited',
    retryAfterMs: 3000,
    isRetryable: true,
  });
});

it.each([
  ["a proxy's error page", 502],
  ["a captive portal's page", 200],
])('rejects %s as an invalid response', async (_name, status) => {
  const {api} = createClient(async () => new Response('<html>', {status}));

  await expect(readData(api.anonymous.GET('/health'))).rejects.toMatchObject({
    code: 'invalidResponse',
    isRetryable: true,
  });
});

it('rejects with network when no reply arrives', async () => {
  const {api} = createClient(() =>
    Promise.reject(new TypeError('Network request failed')),
  );

  await expect(api.anonymous.GET('/health')).rejects.toMatchObject({
    code: 'network',
    status: null,
  });
});

it('rejects with timeout after timeoutMs', async () => {
  const {api} = createClient(waitForAbort);

  await expect(
    api.anonymous.GET('/health', {timeoutMs: 1}),
  ).rejects.toMatchObject({code: 'timeout'});
});

it('sends nothing when the caller has already aborted', async () => {
  const respond = jest.fn();
  const {api} = createClient(respond);

  await expect(
    api.bearer.GET('/health', {signal: AbortSignal.abort()}),
  ).rejects.toMatchObject({code: 'aborted'});
  expect(respond).not.toHaveBeenCalled();
});

it('reports a refused session token', async () => {
  const {api} = createClient(async () =>
    Response.json(UNAUTHORIZED_BODY, {status: 401}),
  );
  const listener = jest.fn();
  api.onSessionExpired(listener);

  await api.bearer.GET('/health').catch(() => {});

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not report a refused token that a sign-in has since replaced', async () => {
  const {api} = createClient(async () => {
    await api.setSessionToken('new token');
    return Response.json(UNAUTHORIZED_BODY, {status: 401});
  });
  const listener = jest.fn();
  api.onSessionExpired(listener);

  await api.bearer.GET('/health').catch(() => {});

  expect(listener).not.toHaveBeenCalled();
});
