import {DrizzleQueryError} from 'drizzle-orm';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import pg from 'pg';
import {Type} from 'typebox';

export const ErrorSchema = Type.Object(
  {code: Type.String(), message: Type.String()},
  {$id: 'Error', description: 'An error. Clients branch on `code`.'},
);

/** An error whose `code` and `message` are sent to the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}

const CODES_BY_STATUS: Record<number, string> = {
  404: 'notFound',
  413: 'payloadTooLarge',
  415: 'unsupportedMediaType',
  429: 'rateLimited',
};

// The SQLSTATEs for text that PostgreSQL cannot store, such as U+0000.
const INVALID_TEXT_STATES = ['22021', '22P05'];
// Connection exception, insufficient resources and operator intervention.
const OUTAGE_STATE_PATTERN = /^(08|53|57)/;

/** Drizzle's wrapper lists the query's parameters, which must not be logged. */
export function getRootError(error: Error): Error {
  return error instanceof DrizzleQueryError && error.cause instanceof Error
    ? error.cause
    : error;
}

function isDatabaseOutage(error: Error): boolean {
  const rootError = getRootError(error);
  return rootError instanceof pg.DatabaseError
    ? OUTAGE_STATE_PATTERN.test(rootError.code ?? '')
    : error instanceof DrizzleQueryError;
}

function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  const {statusCode = 500} = error;
  // Other libraries' errors may carry the status of an upstream reply.
  if (statusCode < 500 && error.code?.startsWith('FST_')) {
    const code = CODES_BY_STATUS[statusCode] ?? 'invalidRequest';
    return new HttpError(statusCode, code, error.message);
  }
  const rootError = getRootError(error);
  if (
    rootError instanceof pg.DatabaseError &&
    INVALID_TEXT_STATES.includes(rootError.code ?? '')
  ) {
    return new HttpError(400, 'invalidRequest', 'text must not contain U+0000');
  }
  return isDatabaseOutage(error)
    ? new HttpError(503, 'unavailable', 'the service is unavailable')
    : new HttpError(500, 'internal', 'the request failed');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {statusCode, code, message, retryAfterMs} = toHttpError(error);
  if (statusCode >= 500) {
    request.log.error({err: error}, 'request failed');
  }
  if (retryAfterMs !== undefined) {
    reply.header('retry-after', Math.ceil(retryAfterMs / 1000));
  }
  reply.code(statusCode).send({code, message});
}
