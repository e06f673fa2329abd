import {createTestEmbedding} from '../../dev/testing/testEmbeddings';
import {CODE_BYTE_COUNT, getCodeSimilarity} from './embedding';
import {getCorners} from './geometry';
import {inlineCoverImageProcessor} from './imageProcessor';
import {EMBEDDING_LENGTH} from './model';
import {ViewSearch} from './viewSearch';

const EMBEDDING = new Float32Array(EMBEDDING_LENGTH).fill(
  EMBEDDING_LENGTH ** -0.5,
);
const UNRELATED_EMBEDDING = createTestEmbedding(1);
const IMAGE = {width: 8, height: 8, data: new Uint8Array(8 * 8 * 4)};
const OUTLINE = getCorners({x: 0, y: 0, width: 8, height: 8});
/** The background similarity of an index with one cover. */
const BACKGROUND_SIMILARITY = 0.34;

/** Returns the least similar code that reaches `margin`; codes are 0.04 apart. */
function createCode(margin) {
  return Array.from({length: CODE_BYTE_COUNT}, (_, byteCount) =>
    new Uint8Array(CODE_BYTE_COUNT).fill(255, 0, byteCount),
  ).find(
    code =>
      getCodeSimilarity(EMBEDDING, code) - BACKGROUND_SIMILARITY >= margin,
  );
}

/** The model's first output is of the view, and its second of the half turn. */
async function getViewStatus({margin, turnCount = 0, isSymmetric = false}) {
  const embed = jest
    .fn()
    .mockResolvedValueOnce(EMBEDDING)
    .mockResolvedValueOnce(isSymmetric ? EMBEDDING : UNRELATED_EMBEDDING);
  const cover = {
    code: createCode(margin),
    release: {releaseId: 1, masterId: null},
    recordId: null,
  };
  const search = new ViewSearch(
    {embedder: {embed}, imageProcessor: inlineCoverImageProcessor},
    [{findNearest: async () => [cover]}],
    {image: IMAGE, scale: 1},
  );
  await search.tryOutlines([OUTLINE], [turnCount]);
  return search.getBestMatch().status;
}

it('returns unsure for a margin that a look-alike can reach', async () => {
  expect(await getViewStatus({margin: 0.16})).toBe('unsure');
});

it.each([0, 1, 3])(
  'matches a narrow margin at %i quarter turns',
  async turnCount => {
    expect(await getViewStatus({margin: 0.2, turnCount})).toBe('matched');
  },
);

it('returns unsure for a narrow margin on an upside-down view', async () => {
  expect(await getViewStatus({margin: 0.2, turnCount: 2})).toBe('unsure');
});

it('returns unsure for a narrow margin on a symmetric view', async () => {
  expect(await getViewStatus({margin: 0.2, isSymmetric: true})).toBe('unsure');
});

it('adds the penalties of a symmetric, upside-down view', async () => {
  expect(
    await getViewStatus({margin: 0.24, turnCount: 2, isSymmetric: true}),
  ).toBe('unsure');
});

it('matches a wide margin on a symmetric, upside-down view', async () => {
  expect(
    await getViewStatus({margin: 0.28, turnCount: 2, isSymmetric: true}),
  ).toBe('matched');
});
