import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import {TypeBoxValidatorCompiler} from '@fastify/type-provider-typebox';
import fastify, {type FastifyInstance} from 'fastify';
import {AccountSchema} from './account/accounts';
import type {Database} from './database/database';
import {ErrorSchema, handleError, HttpError} from './errors';
import {getLoggerOptions, type LogOptions} from './logger';
import {registerRateLimit} from './rate-limit/rateLimit';
import {createSecrets, type Secrets} from './secrets';

const DEFAULT_BODY_BYTE_LIMIT = 64 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

declare module 'fastify' {
  interface FastifyInstance {
    database: Database;
    secrets: Secrets;
  }
}

export interface BaseAppOptions {
  database: Database;
  secretKey: string;
  log: LogOptions;
  /** The addresses or CIDR ranges, comma-separated, of the reverse proxies. */
  trustedProxies?: string;
  rateLimitMultiplier?: number;
}

/** Creates an app that has everything the areas share, and no routes. */
export async function createBaseApp(
  options: BaseAppOptions,
): Promise<FastifyInstance> {
  const app = fastify({
    logger: getLoggerOptions(options.log),
    trustProxy: options.trustedProxies ?? false,
    bodyLimit: DEFAULT_BODY_BYTE_LIMIT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  app.decorate('database', options.database);
  app.decorate('secrets', createSecrets(options.secretKey));

  // Unlike the default validator, this one does not coerce null to 0 or ''.
  app.setValidatorCompiler(TypeBoxValidatorCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'notFound', 'the route does not exist');
  });
  app.addSchema(ErrorSchema);
  app.addSchema(AccountSchema);
  app.addHook('onRoute', route => {
    const response = {
      '4xx': {$ref: 'Error'},
      '5xx': {$ref: 'Error'},
      ...(route.schema?.response as object | undefined),
    };
    route.schema = {...route.schema, response};
  });

  await app.register(helmet);
  await registerRateLimit(app, options.rateLimitMultiplier ?? 1);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Riffle API', version: '1.0.0'},
      components: {
        securitySchemes: {session: {type: 'http', scheme: 'bearer'}},
      },
    },
    refResolver: {buildLocalReference: schema => String(schema.$id)},
  });
  return app;
}
