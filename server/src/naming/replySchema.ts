import type {CoverResult} from '@riffle/recognition/cover/matchEmbedding';
import {Type, type Static, type TSchema} from 'typebox';

const createNullable = <Schema extends TSchema>(schema: Schema) =>
  Type.Union([schema, Type.Null()]);

export const NamingReplySchema = Type.Object({
  status: Type.Enum(['matched', 'unsure', 'unknown']),
  candidates: Type.Array(
    Type.Object({
      releaseId: createNullable(Type.Integer()),
      masterId: createNullable(Type.Integer()),
      artist: Type.String(),
      title: Type.String(),
      label: createNullable(Type.String()),
      catalogNo: createNullable(Type.String()),
      year: createNullable(Type.Integer()),
      format: createNullable(Type.String()),
      country: createNullable(Type.String()),
      score: Type.Number({description: 'From 0 to 1; 0.75 is a match.'}),
    }),
    {description: 'Up to three albums, best first. Empty when unknown.'},
  ),
});

export type NamingReply = Static<typeof NamingReplySchema>;

export function toNamingReply({status, candidates}: CoverResult): NamingReply {
  return {
    status,
    candidates:
      status === 'unknown'
        ? []
        : candidates.map(({release, score}) => ({...release, score})),
  };
}
