import {
  createSimilarEmbedding,
  createTestEmbedding,
} from '../../dev/testing/testEmbeddings';
import {MATCH_THRESHOLD} from '../match';
import {getCoverCode} from './embedding';
import {matchEmbedding} from './matchEmbedding';

const QUERY = createTestEmbedding(1);

function createCover(
  releaseId,
  similarity,
  {masterId = null, recordId = null} = {},
) {
  return {
    code: getCoverCode(createSimilarEmbedding(QUERY, similarity, -releaseId)),
    release: {
      releaseId,
      masterId,
      artist: 'Artist',
      title: `Title ${releaseId}`,
    },
    recordId,
  };
}

const createSource = (...covers) => ({findNearest: async () => covers});

it('matches a cover that stands out', async () => {
  const source = createSource(createCover(1, 0.2), createCover(2, 0.8));

  const match = await matchEmbedding([source], QUERY);

  expect(match.status).toBe('matched');
  expect(match.candidates[0].release.releaseId).toBe(2);
});

it('returns unknown for an empty index', async () => {
  expect(await matchEmbedding([createSource()], QUERY)).toMatchObject({
    status: 'unknown',
    candidates: [],
  });
});

it('does not match a look-alike that is the only cover indexed', async () => {
  const match = await matchEmbedding(
    [createSource(createCover(1, 0.45))],
    QUERY,
  );

  expect(match.status).not.toBe('matched');
});

it('asks when two albums have nearly the same cover', async () => {
  const source = createSource(createCover(1, 0.95), createCover(2, 0.94));

  const match = await matchEmbedding([source], QUERY);

  expect(match.status).toBe('unsure');
  expect(match.candidates[0].score).toBeLessThan(MATCH_THRESHOLD);
});

it('does not match the best of many similar covers', async () => {
  const lookAlikes = [2, 3, 4, 5].map(releaseId => createCover(releaseId, 0.6));

  const match = await matchEmbedding(
    [createSource(createCover(1, 0.74), ...lookAlikes)],
    QUERY,
  );

  expect(match.status).not.toBe('matched');
});

it('counts pressings of one master as one candidate', async () => {
  const source = createSource(
    createCover(1, 0.9, {masterId: 7}),
    createCover(2, 0.9, {masterId: 7}),
  );

  const match = await matchEmbedding([source], QUERY);

  expect(match).toMatchObject({status: 'matched', candidates: [{}]});
});

it('keeps the record of a personal cover when the bundled one is nearer', async () => {
  const bundled = createSource(createCover(1, 0.95));
  const personal = createSource(createCover(1, 0.7, {recordId: 'record'}));

  const match = await matchEmbedding([bundled, personal], QUERY);

  expect(match.candidates[0].recordId).toBe('record');
});

it('lets a confirmed photo settle a tie between bundled covers', async () => {
  const bundled = createSource(createCover(1, 0.75), createCover(2, 0.75));
  const personal = createSource(createCover(2, 0.95));

  const match = await matchEmbedding([bundled, personal], QUERY);

  expect(match.status).toBe('matched');
  expect(match.candidates[0].release.releaseId).toBe(2);
});
