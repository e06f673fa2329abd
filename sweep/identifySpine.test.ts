import {createTestCatalog} from '../dev/testing/testCatalog';
import {createTestDatabase} from '../dev/testing/testDatabase';
import {createDraft} from '../dev/testing/testRecords';
import {TEST_RELEASES} from '../dev/testing/testShelf';
import {createAlbum} from '../identification/albums';
import {resolveAlbums} from '../identification/resolveAlbums';
import {identifySpine, toCaptureMatch} from './identifySpine';

const createSources = async () => ({
  catalog: await createTestCatalog(TEST_RELEASES),
  database: await createTestDatabase(),
});

describe('identifySpine', () => {
  it('takes the second direction when only that one matches', async () => {
    const {reading} = await identifySpine(await createSources(), [
      {text: 'NOOW XNId 3XVHO XOIN', direction: 'down'},
      {text: 'NICK DRAKE PINK MOON', direction: 'up'},
    ]);

    expect(reading.direction).toBe('up');
  });
});

describe('toCaptureMatch', () => {
  it('makes a score of 0.6 unsure, with the best three candidates', async () => {
    const groups = [0.6, 0.2, 0.1, 0.05].map((score, index) => ({
      score,
      albums: [createAlbum(createDraft(TEST_RELEASES[index]), score)],
    }));

    const match = toCaptureMatch(
      await resolveAlbums(await createSources(), groups),
    );

    expect(match).toMatchObject({
      resolution: 'unsure',
      selection: null,
      candidates: [{score: 0.6}, {score: 0.2}, {score: 0.1}],
    });
  });
});
