import {Type, type TSchema} from 'typebox';
import {createNullable, DiscogsId, NullableText} from '../commonSchemas';

const MAX_BATCH_SIZE = 50;

const trackProperties = {
  position: NullableText,
  title: Type.String(),
  duration: NullableText,
};

const ProviderStatus = Type.Enum(['found', 'notFound', 'unavailable']);

export const MediaReply = Type.Object({
  discogsStatus: ProviderStatus,
  artUrl: NullableText,
  tracklist: Type.Array(
    Type.Object({
      ...trackProperties,
      isHeading: Type.Boolean(),
      subTracks: Type.Array(Type.Object(trackProperties)),
    }),
  ),
  previewStatus: ProviderStatus,
  preview: createNullable(
    Type.Object({
      previewUrl: Type.String(),
      trackTitle: Type.String(),
      appleMusicUrl: Type.String(),
    }),
  ),
});

export const ReleaseIdBatch = Type.Array(DiscogsId, {
  minItems: 1,
  maxItems: MAX_BATCH_SIZE,
});

export function createBatchReply<Result extends TSchema>(result: Result) {
  return Type.Object({
    results: Type.Array(result),
    retryAfterMs: Type.Integer({
      description: 'When to ask again for the ids that `results` lacks',
    }),
  });
}
