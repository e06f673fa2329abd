import {envSchema} from 'env-schema';
import {Type, type Static, type TObject} from 'typebox';

export const RequiredText = Type.String({minLength: 1});
export const PemKey = Type.String({pattern: 'BEGIN PRIVATE KEY'});

/** Throws an error that names each missing or invalid variable. */
export function readEnvironment<Schema extends TObject>(schema: Schema) {
  return envSchema<Static<Schema>>({schema: {...schema}});
}
