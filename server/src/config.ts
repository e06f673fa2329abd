import {envSchema} from 'env-schema';
import {Type, type Static} from 'typebox';

const ConfigSchema = Type.Object({
  DATABASE_URL: Type.String({minLength: 1}),
  SECRET_KEY: Type.String({minLength: 32}),
  HOST: Type.String({default: '0.0.0.0'}),
  PORT: Type.Integer({default: 3000}),
  LOG_LEVEL: Type.String({default: 'info'}),
  TRUSTED_PROXIES: Type.Optional(Type.String({minLength: 1})),
  RATE_LIMIT_MULTIPLIER: Type.Integer({minimum: 1, default: 1}),
});

/** Throws an error that names each missing or invalid variable. */
export function loadConfig() {
  return envSchema<Static<typeof ConfigSchema>>({schema: {...ConfigSchema}});
}
