import sharp from 'sharp';
import {
  renderTestSleeve,
  UNINDEXED_RELEASE_ID,
} from '../../../dev/testing/testCoverCatalog';
import {renderCrateScene} from '../../../tools/art/renderCrateScene';
import {setUpTestRecognition} from '../../dev/naming/testRecognition';
import {createTestApp} from '../../dev/testing/testApp';
import {setUpTestDatabase} from '../../dev/testing/testDatabase';
import {createPremiumProofs} from '../entitlements/premiumProof';
import {lookCloserRoutes} from './routes';

// A photo that matches nothing runs the whole search and OCR.
vi.setConfig({testTimeout: 60_000});

const database = setUpTestDatabase();
const getRecognition = setUpTestRecognition();
const {signProof, requirePremium} = createPremiumProofs('x'.repeat(32));

async function postPhoto(body, headers = {}) {
  const app = await createTestApp(database);
  app.register(lookCloserRoutes, {
    recognition: getRecognition(),
    requirePremium,
  });
  const proof = await signProof({
    subscriberId: 'subscriber',
    expiresAt: Date.now() + 60_000,
  });
  return app.inject({
    method: 'POST',
    url: '/look-closer',
    headers: {
      'content-type': 'image/jpeg',
      'x-premium-proof': proof,
      ...headers,
    },
    body,
  });
}

function createBlankImage(width, height) {
  return sharp({create: {width, height, channels: 3, background: 'gray'}});
}

it('names an indexed sleeve in a crate', async () => {
  const {jpeg} = await renderCrateScene({
    seed: 1,
    cover: await renderTestSleeve(3),
    neighbors: [await renderTestSleeve(1), await renderTestSleeve(2)],
  });

  const reply = (await postPhoto(jpeg)).json();

  expect(reply.status).toBe('matched');
  expect(reply.candidates[0]).toMatchObject({
    releaseId: 3,
    artist: 'Fela Kuti',
  });
});

it('names a sleeve that has no indexed cover by its printed text', async () => {
  const jpeg = await sharp(await renderTestSleeve(UNINDEXED_RELEASE_ID))
    .extend({top: 90, bottom: 90, left: 90, right: 90, background: '#654'})
    .rotate(110, {background: '#654'})
    .toBuffer();

  const reply = (await postPhoto(jpeg)).json();

  expect(reply.status).toBe('matched');
  expect(reply.candidates[0].releaseId).toBe(UNINDEXED_RELEASE_ID);
});

it('offers no candidate for a photo without a sleeve', async () => {
  const response = await postPhoto(
    await createBlankImage(480, 640).jpeg().toBuffer(),
  );

  expect(response.json()).toEqual({status: 'unknown', candidates: []});
});

it('refuses a user without Premium', async () => {
  const response = await postPhoto(await renderTestSleeve(1), {
    'x-premium-proof': 'invalid',
  });

  expect(response.statusCode).toBe(402);
});

it('refuses a body over 2 MiB', async () => {
  const response = await postPhoto(Buffer.alloc(2 * 1024 * 1024 + 1));

  expect(response.statusCode).toBe(413);
});

it('refuses another media type', async () => {
  const response = await postPhoto('{}', {'content-type': 'application/json'});

  expect(response.statusCode).toBe(415);
});

it.each([
  ['an empty body', async () => Buffer.alloc(0)],
  ['a PNG', () => createBlankImage(480, 640).png().toBuffer()],
  ['too many pixels', () => createBlankImage(2049, 640).jpeg().toBuffer()],
  ['too few pixels', () => createBlankImage(640, 8).jpeg().toBuffer()],
  [
    'a truncated JPEG',
    async () => (await renderTestSleeve(1)).subarray(0, 4000),
  ],
])('refuses %s as an invalid photo', async (_, createBody) => {
  const response = await postPhoto(await createBody());

  expect(response.statusCode).toBe(400);
  expect(response.json().code).toBe('invalidPhoto');
});
