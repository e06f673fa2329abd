import type {FastifyRequest, FastifyServerOptions} from 'fastify';
import {getRootError} from './errors';

export interface LogOptions {
  level: string;
  /** Defaults to standard output. */
  stream?: {write(line: string): void};
}

/** Logs hold no header, body, query string, client address or SQL parameter. */
export function getLoggerOptions(
  options: LogOptions,
): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: {
      req: (request: FastifyRequest) => ({
        method: request.method,
        url: request.routeOptions.url,
      }),
      err(error: Error) {
        const {name, message, stack = ''} = getRootError(error);
        return {type: name, message, stack};
      },
    },
  };
}
