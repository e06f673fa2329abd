import type {FastifyInstance} from 'fastify';

interface Failure {
  /** Tested against `METHOD url`. */
  pattern: RegExp;
  status: number;
  /** Carries the request out first, like a gateway that times out. */
  isAfterEffect?: boolean;
  retryAfterSeconds?: number;
}

/** The options of routes that a browser or phone loads directly. */
export const PUBLIC_ROUTE = {
  helmet: false,
  config: {rateLimit: false},
} as const;

export const PUBLIC_HEADERS = {
  'access-control-allow-origin': '*',
  'cross-origin-resource-policy': 'cross-origin',
};

const MAX_LOGGED_REQUEST_COUNT = 10_000;

/** The request log, throttling and scripted failures of a fake provider. */
export class FakeTraffic {
  requestsPerMinute = Infinity;
  private requests: {line: string; time: number}[] = [];
  private failures: Failure[] = [];

  constructor(private throttleStatus: number) {}

  /** Fails the next request that matches. */
  failOnce(failure: Failure): void {
    this.failures.push(failure);
  }

  /** Returns the `METHOD url` of each request that matches `pattern`. */
  getRequests(pattern: RegExp): string[] {
    return this.requests
      .map(({line}) => line)
      .filter(line => pattern.test(line));
  }

  attach(app: FastifyInstance): void {
    const pendingFailures = new WeakMap<object, Failure>();
    // The provider's replies follow none of this server's schemas.
    app.setSerializerCompiler(() => JSON.stringify);

    app.addHook('onRequest', async (request, reply) => {
      const line = `${request.method} ${request.url}`;
      const time = Date.now();
      this.requests.push({line, time});
      this.requests = this.requests.slice(-MAX_LOGGED_REQUEST_COUNT);
      const recentRequests = this.requests.filter(
        logged => logged.time > time - 60_000,
      );
      if (recentRequests.length > this.requestsPerMinute) {
        return reply.code(this.throttleStatus).send();
      }
      const failure = this.failures.find(({pattern}) => pattern.test(line));
      if (failure !== undefined) {
        this.failures = this.failures.filter(other => other !== failure);
        pendingFailures.set(request, failure);
        if (!failure.isAfterEffect) {
          return reply.send();
        }
      }
    });

    app.addHook('onSend', async (request, reply, payload) => {
      const failure = pendingFailures.get(request);
      if (failure === undefined) {
        return payload;
      }
      if (failure.retryAfterSeconds !== undefined) {
        reply.header('retry-after', failure.retryAfterSeconds);
      }
      reply.code(failure.status).type('text/html');
      return '<h1>Gateway error</h1>';
    });
  }
}
