import {getCorners} from '../../recognition/cover/geometry';
import type {Frame} from '../../recognition/frame';
import type {Services} from '../../services/services';
import {createTestDig, createTextFrame} from './testDig';
import {createTestEmbedding} from './testEmbeddings';

/** Added to a sleeve's seed for any view that is not upright. */
export const TURNED_SEED_OFFSET = 1000;

/** These stand-ins pass a sleeve's seed from its first pixel to its embedding. */
const COVER_SERVICES: Pick<Services, 'coverEmbedder' | 'coverImageProcessor'> =
  {
    coverImageProcessor: {
      detectSleeves: async ({width, height}) => [
        {corners: getCorners({x: 0, y: 0, width, height}), confidence: 1},
      ],
      warpView: async ({data}, [first, , third]) => {
        const isUpright = first.x < third.x && first.y < third.y;
        return Float32Array.of(data[0] + (isUpright ? 0 : TURNED_SEED_OFFSET));
      },
    },
    coverEmbedder: {embed: async ([seed]) => createTestEmbedding(seed)},
  };

/** A sharp frame that embeds as `createTestEmbedding(seed)`; `seed` is 0 to 255. */
export function createCoverFrame(seed: number, texts: string[] = []): Frame {
  return {
    ...createTextFrame(texts),
    readPixels: async size => ({
      ...size,
      data: new Uint8Array(size.width * size.height * 4).map(
        (_, index) => seed + (index % 251) * 97,
      ),
    }),
  };
}

/** A dig in Cover mode with no model. It is online when `fetch` is given. */
export function createTestCoverDig(fetch?: Services['fetch']) {
  return createTestDig('cover', {
    isOnline: fetch !== undefined,
    services: {...COVER_SERVICES, ...(fetch && {fetch})},
  });
}

export function createNamingReply(release: object): Response {
  const candidate = {
    label: null,
    catalogNo: null,
    year: null,
    format: null,
    country: null,
    ...release,
    score: 0.95,
  };
  return Response.json({status: 'matched', candidates: [candidate]});
}
