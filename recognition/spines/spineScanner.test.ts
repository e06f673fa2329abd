import {
  createTestFrame,
  createTestShelf,
  TEST_RELEASES,
} from '../../dev/testing/testShelf';
import {SpineScanner} from './spineScanner';

const shelf = createTestShelf(TEST_RELEASES);
const getNames = releases =>
  releases.map(({artist, title}) => `${artist} ${title}`);
const createFrames = (spines, indexes, options?) =>
  indexes.map(index => createTestFrame(spines, index, options));

async function scanFrames(frames, intervalMs = 1000) {
  const scanner = new SpineScanner();
  const textsByTrackId = new Map();
  let lastScan;
  for (const [index, frame] of frames.entries()) {
    lastScan = await scanner.scanFrame(frame, index * intervalMs);
    lastScan.removedTrackIds.forEach(trackId => textsByTrackId.delete(trackId));
    lastScan.spines.forEach(spine =>
      textsByTrackId.set(spine.trackId, spine.readings[0].text),
    );
  }
  return {texts: [...textsByTrackId.values()], lastScan};
}

describe('tracking', () => {
  it.each([
    ['pans right', [2, 4, 6]],
    ['pans left', [6, 4, 2]],
    ['pauses', [2, 4, 4, 4, 6]],
    ['goes back', [2, 4, 6, 4, 2, 4, 6]],
    ['jumps back', [2, 4, 6, 2]],
  ])('lists each spine once when the user %s', async (_, indexes) => {
    const {texts} = await scanFrames(createFrames(shelf, indexes));

    expect(texts.sort()).toEqual(getNames(TEST_RELEASES.slice(0, 9)).sort());
  });

  it('lists each spine once when OCR reads both directions in each pass', async () => {
    const {texts} = await scanFrames(
      createFrames(shelf, [2, 4], {readsUpsideDown: true}),
    );

    expect(texts).toEqual(getNames(TEST_RELEASES.slice(0, 7)));
  });

  it('lists each spine once when the camera moves away from the shelf', async () => {
    const {texts} = await scanFrames([
      createTestFrame(shelf, 2),
      createTestFrame(shelf, 3, {zoom: 0.85}),
    ]);

    expect(texts).toEqual(getNames(TEST_RELEASES.slice(0, 6)));
  });

  it('ignores a spine that leans out of the frame', async () => {
    const spines = shelf.slice(0, 2).map(spine => ({...spine, leanDegrees: 5}));

    const {texts} = await scanFrames([createTestFrame(spines, 0)]);

    expect(texts).toEqual(['Nick Drake Pink Moon']);
  });

  it('keeps two copies side by side as two', async () => {
    const releases = [0, 1, 2, 3, 3, 4, 5, 6, 7].map(
      index => TEST_RELEASES[index],
    );

    const {texts} = await scanFrames(
      createFrames(createTestShelf(releases), [1, 2, 4, 6, 5]),
    );

    expect(texts).toEqual(getNames(releases));
  });

  it('keeps a second copy further along the shelf', async () => {
    const releases = [0, 1, 2, 3, 4, 5, 6, 1, 7].map(
      index => TEST_RELEASES[index],
    );

    const {texts} = await scanFrames(
      createFrames(createTestShelf(releases), [2, 4, 6]),
    );

    expect(texts).toEqual(getNames(releases));
  });

  it('keeps albums with almost the same print apart', async () => {
    const releases = [1, 2, 3, 4, 5, 6, 7].map(volume => ({
      artist: 'Ella Fitzgerald',
      title: `Song Books Volume ${volume}`,
    }));

    const {texts} = await scanFrames(
      createFrames(createTestShelf(releases), [2, 3, 4]),
    );

    expect(texts).toEqual(getNames(releases));
  });

  it('recognizes a spine by its position when one frame reads it as noise', async () => {
    const readText = text =>
      ['Portishead', 'Dummy'].includes(text) ? 'Xqzv' : text;

    const {texts} = await scanFrames([
      createTestFrame(shelf, 2, {readText}),
      createTestFrame(shelf, 3),
    ]);

    expect(texts).toEqual(getNames(TEST_RELEASES.slice(0, 6)));
  });

  it('recognizes spines by the motion of the colours when no text agrees', async () => {
    const {texts} = await scanFrames([
      createTestFrame(shelf, 2, {readText: () => 'Xqzv'}),
      createTestFrame(shelf, 3),
    ]);

    expect(texts).toHaveLength(6);
  });

  it('lists each spine once when the user returns to a part that was skipped', async () => {
    const {texts} = await scanFrames(createFrames(shelf, [2, 9, 4, 6, 7, 9]));

    expect(texts.sort()).toEqual(getNames(TEST_RELEASES.slice(0, 12)).sort());
  });
});

describe('motion', () => {
  it('does not warn at a slow pan', async () => {
    const {lastScan} = await scanFrames(createFrames(shelf, [2, 3]));

    expect(lastScan.isTooFast).toBe(false);
  });

  it('measures the velocity in frame widths a second', async () => {
    const {lastScan} = await scanFrames(createFrames(shelf, [4, 3]));

    expect(lastScan.velocity).toBeCloseTo(-48 / 270);
  });

  it('warns when two frames do not overlap', async () => {
    const {lastScan} = await scanFrames(createFrames(shelf, [2, 8]));

    expect(lastScan.isTooFast).toBe(true);
  });

  it('warns and skips OCR when the shelf moves quickly between close frames', async () => {
    const {lastScan} = await scanFrames(createFrames(shelf, [2, 3]), 100);

    expect(lastScan).toMatchObject({isTooFast: true, spines: []});
  });

  it('does not warn in front of a blank wall', async () => {
    const wall = shelf.map(spine => ({
      ...spine,
      background: '#000000',
      pieces: [],
    }));

    const {lastScan} = await scanFrames(createFrames(wall, [2, 8]));

    expect(lastScan.isTooFast).toBe(false);
  });
});
