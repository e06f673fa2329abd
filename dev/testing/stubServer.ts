/**
 * Returns the reply's body, or a `Response` for any status but 200. Undefined
 * fails the request with a network error.
 */
type RouteHandler = (request: {body: unknown; url: URL}) => unknown;

interface SentRequest {
  route: string;
  authorization: string | null;
  body: unknown;
}

export function replyWithError(status: number, code: string): RouteHandler {
  return () => Response.json({code, message: code}, {status});
}

/** A `fetch` that answers from `routes`, whose keys are `METHOD /path`. */
export function createStubServer(routes: Record<string, RouteHandler>) {
  const requests: SentRequest[] = [];

  async function sendRequest(input: RequestInfo | URL): Promise<Response> {
    const request = new Request(input);
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    const body: unknown = JSON.parse((await request.text()) || 'null');
    const authorization = request.headers.get('authorization');
    requests.push({route, authorization, body});
    const reply = await routes[route]?.({body, url});
    if (reply === undefined) {
      throw new TypeError(`the stub server has no reply for ${route}`);
    }
    return reply instanceof Response ? reply : Response.json(reply);
  }

  const getRequests = (route: string) =>
    requests.filter(request => request.route === route);

  return {
    fetch: sendRequest,
    routes,
    getRequests,
    getBodies: (route: string) => getRequests(route).map(({body}) => body),
  };
}
