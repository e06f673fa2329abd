import {Type, type Static, type TProperties, type TSchema} from 'typebox';

const MAX_INTEGER = 2 ** 31 - 1;
const MAX_DATE_MS = 8.64e15;

/** PostgreSQL stores neither U+0000 nor an unpaired surrogate. */
const Text = (maxLength: number) =>
  Type.String({pattern: `^[^\\u0000\\ud800-\\udfff]{0,${maxLength}}$`});
const Nullable = <Schema extends TSchema>(schema: Schema) =>
  Type.Union([schema, Type.Null()]);

const Uuid = Type.String({
  pattern: '^[0-9a-f]{8}-([0-9a-f]{4}-){3}[0-9a-f]{12}$',
});
const Timestamp = Type.Integer({minimum: 0, maximum: MAX_DATE_MS});
const DiscogsId = Type.Integer({minimum: 1, maximum: MAX_INTEGER});
const Year = Type.Integer({minimum: 0, maximum: 9999});

function createChangeSchema<Table extends string, Fields extends TProperties>(
  table: Table,
  fields: Fields,
) {
  return Type.Object(
    {
      table: Type.Literal(table),
      id: Uuid,
      updatedAt: Timestamp,
      /** Null deletes the row, and `updatedAt` is then the deletion time. */
      fields: Nullable(Type.Object(fields, {additionalProperties: false})),
    },
    {additionalProperties: false},
  );
}

/** The wantlist is the records whose `status` is `wanted`. */
const RecordChangeSchema = createChangeSchema('records', {
  createdAt: Timestamp,
  releaseId: Nullable(DiscogsId),
  masterId: Nullable(DiscogsId),
  artist: Text(1000),
  title: Text(1000),
  label: Nullable(Text(1000)),
  catalogNo: Nullable(Text(1000)),
  barcode: Nullable(Text(32)),
  year: Nullable(Year),
  format: Nullable(Text(1000)),
  country: Nullable(Text(100)),
  status: Type.Enum(['owned', 'wanted']),
  source: Type.Enum(['sweep', 'dig', 'manual', 'import']),
  confidence: Type.Number({minimum: 0, maximum: 1}),
  manuallyCorrected: Type.Boolean(),
  isPressingConfirmed: Type.Boolean(),
  notes: Nullable(Text(5000)),
  rating: Nullable(Type.Integer({minimum: 0, maximum: 5})),
  mediaCondition: Nullable(Text(100)),
  sleeveCondition: Nullable(Text(100)),
  collectionFolder: Nullable(Text(200)),
  importKey: Nullable(Text(2000)),
});

export const CHANGE_SCHEMAS = [
  RecordChangeSchema,
  createChangeSchema('corrections', {
    createdAt: Timestamp,
    ocrTextNormalized: Text(2000),
    releaseId: Nullable(DiscogsId),
    recordId: Nullable(Uuid),
  }),
  createChangeSchema('digs', {
    createdAt: Timestamp,
    place: Nullable(Text(1000)),
    startedAt: Timestamp,
    endedAt: Nullable(Timestamp),
  }),
  createChangeSchema('digItems', {
    createdAt: Timestamp,
    digId: Uuid,
    releaseId: Nullable(DiscogsId),
    masterId: Nullable(DiscogsId),
    recordId: Nullable(Uuid),
    artist: Text(1000),
    title: Text(1000),
    year: Nullable(Year),
    method: Type.Enum(['cover', 'barcode', 'label', 'typed', 'lookCloser']),
    outcome: Type.Enum(['owned', 'wanted', 'new', 'unknown']),
    listenLater: Type.Boolean(),
    note: Nullable(Text(5000)),
    at: Timestamp,
  }),
] as const;

export const ChangeSchema = Type.Union([...CHANGE_SCHEMAS], {$id: 'Change'});

/** The whole state of one row. */
export type Change = Static<typeof ChangeSchema>;
export type RecordChange = Static<typeof RecordChangeSchema>;
export type RecordFields = NonNullable<RecordChange['fields']>;
