import type {FastifyPluginAsyncTypebox} from '@fastify/type-provider-typebox';
import sharp from 'sharp';
import {Type} from 'typebox';
import {PremiumHeaders, type PremiumProofs} from '../entitlements/premiumProof';
import {HttpError} from '../errors';
import type {RecognitionOptions} from '../naming/config';
import {NamingReplySchema} from '../naming/replySchema';
import {createTaskRunner} from '../naming/workerPool';

interface LookCloserOptions {
  recognition: RecognitionOptions;
  requirePremium: PremiumProofs['requirePremium'];
}

const PHOTO_TYPE = 'image/jpeg';
const MAX_BYTE_COUNT = 2 * 1024 * 1024;
const MIN_SIDE = 128;
const MAX_SIDE = 2048;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

const createInvalidPhotoError = () =>
  new HttpError(400, 'invalidPhoto', 'body must be a complete JPEG image');

/** Reads only the header, so that an oversized photo is never decoded. */
async function validatePhoto(photo: Buffer | undefined): Promise<Buffer> {
  // The signature keeps other formats away from their decoders.
  if (!photo?.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw createInvalidPhotoError();
  }
  const {width, height} = await sharp(photo, {limitInputPixels: false})
    .metadata()
    .catch(() => Promise.reject(createInvalidPhotoError()));
  if (
    Math.min(width, height) < MIN_SIDE ||
    Math.max(width, height) > MAX_SIDE
  ) {
    throw new HttpError(
      400,
      'invalidPhoto',
      `photo sides must be between ${MIN_SIDE} and ${MAX_SIDE} pixels, received ${width}x${height}`,
    );
  }
  return photo;
}

export const lookCloserRoutes: FastifyPluginAsyncTypebox<
  LookCloserOptions
> = async (app, {recognition, requirePremium}) => {
  const identifyPhoto = createTaskRunner(app, recognition, 'identifyPhoto', {
    maxTasksPerThread: 3,
    timeoutMs: 45_000,
  });
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(PHOTO_TYPE, {parseAs: 'buffer'}, (_, body, done) =>
    done(null, body),
  );

  app.post(
    '/look-closer',
    {
      onRequest: requirePremium,
      bodyLimit: MAX_BYTE_COUNT,
      config: {rateLimit: {max: 20, timeWindow: 60_000}},
      schema: {
        summary: 'Names a sleeve from one photo, which is not stored',
        headers: PremiumHeaders,
        consumes: [PHOTO_TYPE],
        body: Type.Unsafe<Buffer | undefined>(
          Type.Unknown({description: 'The bytes of the photo.'}),
        ),
        response: {200: NamingReplySchema},
      },
    },
    async ({body}) => {
      const reply = await identifyPhoto(await validatePhoto(body));
      if (reply === null) {
        throw createInvalidPhotoError();
      }
      return reply;
    },
  );
};
