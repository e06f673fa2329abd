import {Type, type TSchema} from 'typebox';

export function createNullable<Schema extends TSchema>(schema: Schema) {
  return Type.Union([schema, Type.Null()]);
}

export const NullableText = createNullable(Type.String());
export const NullableInteger = createNullable(Type.Integer());
export const OptionalText = Type.Optional(Type.String());

export const Uuid = Type.String({
  pattern: '^[0-9a-f]{8}-([0-9a-f]{4}-){3}[0-9a-f]{12}$',
});

/** A release or master id. */
export const DiscogsId = Type.Integer({minimum: 1, maximum: 2 ** 31 - 1});

export const ReleaseParameters = Type.Object({releaseId: DiscogsId});
