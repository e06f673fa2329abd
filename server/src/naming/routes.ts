import type {FastifyPluginAsyncTypebox} from '@fastify/type-provider-typebox';
import {getEmbeddingSimilarity} from '@riffle/recognition/cover/embedding';
import {
  COVER_MODEL_VERSION,
  EMBEDDING_LENGTH,
} from '@riffle/recognition/cover/model';
import {Type} from 'typebox';
import {HttpError} from '../errors';
import type {RecognitionOptions} from './config';
import {NamingReplySchema} from './replySchema';
import {createTaskRunner} from './workerPool';

/** Allows for float16 inference and rounded digits. */
const NORM_TOLERANCE = 0.02;

const IdentifyBody = Type.Object(
  {
    modelVersion: Type.Integer(),
    embedding: Type.Array(Type.Number(), {
      minItems: EMBEDDING_LENGTH,
      maxItems: EMBEDDING_LENGTH,
      description: "The cover model's output, of unit length.",
    }),
  },
  {additionalProperties: false},
);

export const namingRoutes: FastifyPluginAsyncTypebox<
  RecognitionOptions
> = async (app, options) => {
  const identifyEmbedding = createTaskRunner(
    app,
    options,
    'identifyEmbedding',
    {
      maxTasksPerThread: 16,
      timeoutMs: 15_000,
    },
  );

  app.post(
    '/identify',
    {
      config: {rateLimit: {max: 120, timeWindow: 60_000}},
      schema: {
        summary: 'Names a sleeve from its embedding',
        body: IdentifyBody,
        response: {200: NamingReplySchema},
      },
    },
    async ({body}) => {
      if (body.modelVersion !== COVER_MODEL_VERSION) {
        throw new HttpError(
          409,
          'unsupportedModel',
          `modelVersion must be ${COVER_MODEL_VERSION}, received ${body.modelVersion}`,
        );
      }
      const embedding = Float32Array.from(body.embedding);
      const norm = Math.sqrt(getEmbeddingSimilarity(embedding, embedding));
      if (Math.abs(norm - 1) > NORM_TOLERANCE) {
        throw new HttpError(
          400,
          'invalidRequest',
          `embedding norm must be 1, received ${norm}`,
        );
      }
      return identifyEmbedding(embedding);
    },
  );
};
