import {Type} from 'typebox';
import {readEnvironment, RequiredText} from './environment';

const ConfigSchema = Type.Object({
  DATABASE_URL: RequiredText,
  SECRET_KEY: Type.String({minLength: 32}),
  HOST: Type.String({default: '0.0.0.0'}),
  PORT: Type.Integer({default: 3000}),
  LOG_LEVEL: Type.String({default: 'info'}),
  TRUSTED_PROXIES: Type.Optional(RequiredText),
  RATE_LIMIT_MULTIPLIER: Type.Integer({minimum: 1, default: 1}),
});

export function loadConfig() {
  return readEnvironment(ConfigSchema);
}
