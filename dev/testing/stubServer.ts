/** Returns the reply's body, or a `Response` for any status but 200. */
type RouteHandler = (request: {body: unknown; url: URL}) => unknown;

/** A `fetch` that answers from `routes`, whose keys are `METHOD /path`. */
export function createStubServer(routes: Record<string, RouteHandler>) {
  const requests: {route: string; body: unknown}[] = [];

  async function fetch(input: RequestInfo | URL): Promise<Response> {
    const request = new Request(input);
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    const body: unknown = JSON.parse((await request.text()) || 'null');
    requests.push({route, body});
    const reply = await routes[route]?.({body, url});
    if (reply === undefined) {
      throw new TypeError(`the stub server has no reply for ${route}`);
    }
    return reply instanceof Response ? reply : Response.json(reply);
  }

  return {
    fetch,
    routes,
    /** Returns the body of each request to `route`, in order. */
    getBodies: (route: string) =>
      requests.flatMap(request =>
        request.route === route ? [request.body] : [],
      ),
  };
}
