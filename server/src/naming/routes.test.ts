import {inlineCoverImageProcessor} from '@riffle/recognition/cover/imageProcessor';
import {COVER_MODEL_VERSION} from '@riffle/recognition/cover/model';
import {embedArtwork} from '@riffle/recognition/cover/views';
import {renderTestSleeve} from '../../../dev/testing/testCoverCatalog';
import {createTestEmbedding} from '../../../dev/testing/testEmbeddings';
import {loadNodeCoverEmbedder} from '../../../tools/node/coverEmbedder';
import {loadImageFrame} from '../../../tools/node/imageFrame';
import {setUpTestRecognition} from '../../dev/naming/testRecognition';
import {createTestApp} from '../../dev/testing/testApp';
import {setUpTestDatabase} from '../../dev/testing/testDatabase';
import {namingRoutes} from './routes';

const database = setUpTestDatabase();
const getRecognition = setUpTestRecognition();

async function createApp() {
  const app = await createTestApp(database);
  app.register(namingRoutes, getRecognition());
  return app;
}

function postIdentify(app, changes = {}) {
  return app.inject({
    method: 'POST',
    url: '/identify',
    body: {
      modelVersion: COVER_MODEL_VERSION,
      embedding: [...createTestEmbedding(1)],
      ...changes,
    },
  });
}

async function embedTestSleeve(releaseId) {
  const model = {
    embedder: await loadNodeCoverEmbedder(getRecognition().modelPath),
    imageProcessor: inlineCoverImageProcessor,
  };
  const frame = await loadImageFrame(await renderTestSleeve(releaseId));
  return [...(await embedArtwork(model, frame))];
}

it('names an indexed cover with its catalog fields, without an account', async () => {
  const embedding = await embedTestSleeve(2);

  const reply = (await postIdentify(await createApp(), {embedding})).json();

  expect(reply.status).toBe('matched');
  expect(reply.candidates[0]).toEqual({
    releaseId: 2,
    masterId: null,
    artist: 'Joni Mitchell',
    title: 'Court And Spark',
    label: 'Test Records',
    catalogNo: 'TR 2',
    year: 1970,
    format: 'LP, Album',
    country: 'US',
    score: expect.closeTo(1, 1),
  });
});

it('offers no candidate for an unknown cover', async () => {
  const response = await postIdentify(await createApp());

  expect(response.json()).toEqual({status: 'unknown', candidates: []});
});

it('refuses an embedding from another model version', async () => {
  const response = await postIdentify(await createApp(), {
    modelVersion: COVER_MODEL_VERSION + 1,
  });

  expect(response.statusCode).toBe(409);
  expect(response.json().code).toBe('unsupportedModel');
});

it.each([
  ['a short embedding', {embedding: [1]}],
  ['an embedding that is not of unit length', {embedding: Array(512).fill(1)}],
  ['an embedding that overflows float32', {embedding: Array(512).fill(1e300)}],
  ['any other field', {photo: 'bytes'}],
])('refuses %s', async (_, changes) => {
  const response = await postIdentify(await createApp(), changes);

  expect(response.statusCode).toBe(400);
});
