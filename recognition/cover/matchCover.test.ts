import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import {createTestCatalog} from '../../dev/testing/testCatalog';
import {
  buildTestCoverCatalog,
  renderTestSleeve,
  UNINDEXED_RELEASE_ID,
} from '../../dev/testing/testCoverCatalog';
import {renderCrateScene} from '../../tools/art/renderCrateScene';
import {openCatalogFile} from '../../tools/node/catalogFile';
import {loadNodeCoverEmbedder} from '../../tools/node/coverEmbedder';
import {loadImageFrame} from '../../tools/node/imageFrame';
import {
  getCoverCode,
  getEmbeddingSimilarity,
  SAME_SLEEVE_SIMILARITY,
} from './embedding';
import {getCornerError, getCorners} from './geometry';
import {inlineCoverImageProcessor} from './imageProcessor';
import {matchCover} from './matchCover';
import {embedArtwork} from './views';

const BACKGROUND = '#543';

let directory;
let matcher;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'riffle-test-'));
  matcher = {
    catalog: await openCatalogFile(await buildTestCoverCatalog(directory)),
    embedder: await loadNodeCoverEmbedder(),
    imageProcessor: inlineCoverImageProcessor,
  };
});

afterAll(() => rm(directory, {recursive: true}));

/** A 600-pixel sleeve in the middle of an 800 by 1200 frame. */
async function renderHeldSleeve(releaseId, degrees = 0) {
  const turned = await sharp(await renderTestSleeve(releaseId))
    .rotate(degrees, {background: BACKGROUND})
    .toBuffer();
  return sharp({
    create: {width: 800, height: 1200, channels: 3, background: BACKGROUND},
  })
    .composite([{input: turned}])
    .jpeg()
    .toBuffer();
}

async function matchImage(image, changes = {}, options = {}) {
  return matchCover(
    {...matcher, ...changes},
    await loadImageFrame(await image),
    options,
  );
}

async function createPersonalIndex(releaseId) {
  const frame = await loadImageFrame(await renderTestSleeve(releaseId));
  const code = getCoverCode(await embedArtwork(matcher, frame));
  const cover = {
    code,
    release: {releaseId, masterId: null},
    recordId: 'record',
  };
  return {
    catalog: await createTestCatalog([{}]),
    personalCovers: {findNearest: async () => [cover]},
  };
}

it.each([0, 20, 90, 180, 260])(
  'matches a sleeve turned %i degrees',
  async degrees => {
    const {status, candidates} = await matchImage(renderHeldSleeve(2, degrees));

    expect([status, candidates[0].release.releaseId]).toEqual(['matched', 2]);
  },
);

it('matches the front sleeve of a crate, not its neighbours', async () => {
  const {jpeg} = await renderCrateScene({
    seed: 1,
    cover: await renderTestSleeve(3),
    neighbors: [await renderTestSleeve(1), await renderTestSleeve(2)],
  });

  const {status, candidates} = await matchImage(jpeg);

  expect([status, candidates[0].release.releaseId]).toEqual(['matched', 3]);
});

it('matches art that fills the frame', async () => {
  const {status, candidates} = await matchImage(renderTestSleeve(4));

  expect([status, candidates[0].release.releaseId]).toEqual(['matched', 4]);
});

it('locates the sleeve in frame pixels', async () => {
  const expected = getCorners({x: 100, y: 300, width: 600, height: 600});

  const {quadrilateral} = await matchImage(renderHeldSleeve(2));

  expect(getCornerError(quadrilateral, expected)).toBeLessThan(0.1);
});

it('does not try other turns unless thorough', async () => {
  const match = await matchImage(
    renderHeldSleeve(2, 90),
    {},
    {isThorough: false},
  );

  expect(match.status).not.toBe('matched');
});

it('reports a sleeve that is not indexed as in view and unknown', async () => {
  const match = await matchImage(renderHeldSleeve(UNINDEXED_RELEASE_ID));

  expect(match).toMatchObject({status: 'unknown', isSleeveInView: true});
});

it('gives two frames of an unknown sleeve similar embeddings', async () => {
  const first = await matchImage(renderHeldSleeve(UNINDEXED_RELEASE_ID, -4));
  const second = await matchImage(renderHeldSleeve(UNINDEXED_RELEASE_ID, 6));

  expect(
    getEmbeddingSimilarity(first.embedding, second.embedding),
  ).toBeGreaterThan(SAME_SLEEVE_SIMILARITY);
});

it('matches a personal cover when the catalog has no covers', async () => {
  const {status, candidates} = await matchImage(
    renderHeldSleeve(1),
    await createPersonalIndex(1),
  );

  expect([status, candidates[0].recordId]).toEqual(['matched', 'record']);
});

it.each([2, 3, 4, 5])(
  'does not take sleeve %i for the only personal cover',
  async releaseId => {
    const match = await matchImage(
      renderHeldSleeve(releaseId),
      await createPersonalIndex(1),
    );

    expect(match.status).toBe('unknown');
  },
);

it('sees no sleeve in a blank frame', async () => {
  const blank = sharp({
    create: {width: 480, height: 640, channels: 3, background: BACKGROUND},
  });

  const match = await matchImage(blank.jpeg().toBuffer());

  expect(match).toMatchObject({isSleeveInView: false, quadrilateral: null});
});

it('sees no sleeve in a frame blurred by motion', async () => {
  const smeared = await sharp(await renderHeldSleeve(2))
    .resize(14, 1200, {fit: 'fill'})
    .toBuffer();

  const match = await matchImage(
    sharp(smeared).resize(800, 1200, {fit: 'fill'}).toBuffer(),
  );

  expect(match.isSleeveInView).toBe(false);
});

it('sees no sleeve in a sharp frame without an outline', async () => {
  const discs = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="640">
    <rect width="480" height="640" fill="${BACKGROUND}"/>
    <circle cx="150" cy="250" r="50" fill="white"/><circle cx="330" cy="400" r="70" fill="teal"/></svg>`;

  const match = await matchImage(Buffer.from(discs));

  expect(match.isSleeveInView).toBe(false);
});
