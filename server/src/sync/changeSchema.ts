import {Type, type Static, type TProperties} from 'typebox';
import {createNullable, DiscogsId, Uuid} from '../commonSchemas';

const MAX_DATE_MS = 8.64e15;

/** PostgreSQL stores neither U+0000 nor an unpaired surrogate. */
const createText = (maxLength: number) =>
  Type.String({pattern: `^[^\\u0000\\ud800-\\udfff]{0,${maxLength}}$`});

const Timestamp = Type.Integer({minimum: 0, maximum: MAX_DATE_MS});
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
      fields: createNullable(
        Type.Object(fields, {additionalProperties: false}),
      ),
    },
    {additionalProperties: false},
  );
}

/** The wantlist is the records whose `status` is `wanted`. */
const RecordChangeSchema = createChangeSchema('records', {
  createdAt: Timestamp,
  releaseId: createNullable(DiscogsId),
  masterId: createNullable(DiscogsId),
  artist: createText(1000),
  title: createText(1000),
  label: createNullable(createText(1000)),
  catalogNo: createNullable(createText(1000)),
  barcode: createNullable(createText(32)),
  year: createNullable(Year),
  format: createNullable(createText(1000)),
  country: createNullable(createText(100)),
  status: Type.Enum(['owned', 'wanted']),
  source: Type.Enum(['sweep', 'dig', 'manual', 'import']),
  confidence: Type.Number({minimum: 0, maximum: 1}),
  manuallyCorrected: Type.Boolean(),
  isPressingConfirmed: Type.Boolean(),
  notes: createNullable(createText(5000)),
  rating: createNullable(Type.Integer({minimum: 0, maximum: 5})),
  mediaCondition: createNullable(createText(100)),
  sleeveCondition: createNullable(createText(100)),
  collectionFolder: createNullable(createText(200)),
  importKey: createNullable(createText(2000)),
});

export const CHANGE_SCHEMAS = [
  RecordChangeSchema,
  createChangeSchema('corrections', {
    createdAt: Timestamp,
    ocrTextNormalized: createText(2000),
    releaseId: createNullable(DiscogsId),
    recordId: createNullable(Uuid),
  }),
  createChangeSchema('digs', {
    createdAt: Timestamp,
    place: createNullable(createText(1000)),
    startedAt: Timestamp,
    endedAt: createNullable(Timestamp),
  }),
  createChangeSchema('digItems', {
    createdAt: Timestamp,
    digId: Uuid,
    releaseId: createNullable(DiscogsId),
    masterId: createNullable(DiscogsId),
    recordId: createNullable(Uuid),
    artist: createText(1000),
    title: createText(1000),
    year: createNullable(Year),
    method: Type.Enum(['cover', 'barcode', 'label', 'typed', 'lookCloser']),
    outcome: Type.Enum(['owned', 'wanted', 'new', 'unknown']),
    listenLater: Type.Boolean(),
    note: createNullable(createText(5000)),
    at: Timestamp,
  }),
] as const;

export const ChangeSchema = Type.Union([...CHANGE_SCHEMAS], {$id: 'Change'});

/** The whole state of one row. */
export type Change = Static<typeof ChangeSchema>;
export type RecordChange = Static<typeof RecordChangeSchema>;
export type RecordFields = NonNullable<RecordChange['fields']>;
