type RouteHandler = (body: unknown) => Response | Promise<Response>;

interface SentRequest {
  route: string;
  authorization: string | null;
  body: unknown;
}

export const EMPTY_SYNC_ROUTES: Record<string, RouteHandler> = {
  'GET /sync/pull': () =>
    Response.json({
      changes: [],
      syncedAt: 0,
      hasMore: false,
      serverTime: Date.now(),
    }),
  'POST /sync/push': () =>
    Response.json({
      previousSyncedAt: 0,
      syncedAt: 0,
      superseded: [],
      rejected: [],
    }),
};

export function replyWithError(status: number, code: string): RouteHandler {
  return () => Response.json({code, message: code}, {status});
}

/** A `fetch` that answers routes such as `GET /health`. Others fail as if offline. */
export function createScriptedFetch(routes: Record<string, RouteHandler>) {
  const requests: SentRequest[] = [];
  const scriptedFetch: typeof fetch = async (input, options) => {
    const request = new Request(input, options);
    const route = `${request.method} ${new URL(request.url).pathname}`;
    const text = await request.text();
    const body = text === '' ? null : JSON.parse(text);
    requests.push({
      route,
      authorization: request.headers.get('authorization'),
      body,
    });
    if (!(route in routes)) {
      throw new TypeError('Network request failed');
    }
    return routes[route](body);
  };
  return {
    fetch: scriptedFetch,
    getRequests: (route: string) =>
      requests.filter(request => request.route === route),
  };
}
