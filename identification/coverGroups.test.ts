import {createDraft} from '../dev/testing/testRecords';
import {MATCH_THRESHOLD} from '../recognition/match';
import {createAlbum} from './albums';
import {combineCoverAndText, createCoverGroups} from './coverGroups';

function createGroup(score, ...masterIds) {
  return {
    score,
    albums: masterIds.map(masterId =>
      createAlbum(createDraft({masterId}), score),
    ),
  };
}

it('matches when a weak cover and weak text agree', () => {
  const [leader] = combineCoverAndText(
    [createGroup(0.55, 1)],
    [createGroup(0.55, 1)],
  );

  expect(leader.score).toBeGreaterThanOrEqual(MATCH_THRESHOLD);
});

it('stays unsure when a weak cover and weak text disagree', () => {
  const [leader] = combineCoverAndText(
    [createGroup(0.55, 1)],
    [createGroup(0.55, 2)],
  );

  expect(leader.score).toBeLessThan(MATCH_THRESHOLD);
});

it('stays unsure when a strong cover candidate contradicts sure text', () => {
  const [leader] = combineCoverAndText(
    [createGroup(0.7, 1)],
    [createGroup(0.95, 2)],
  );

  expect(leader.score).toBeLessThan(MATCH_THRESHOLD);
});

it('lets a strong cover candidate choose among albums of one name', () => {
  const [leader] = combineCoverAndText(
    [createGroup(0.7, 2)],
    [createGroup(0.95, 1, 2)],
  );

  expect(leader.albums.map(album => album.release.masterId)).toEqual([2]);
});

it('keeps both albums when two covers of one name are tied', () => {
  const [leader] = combineCoverAndText(
    [createGroup(0.7, 1), createGroup(0.7, 2)],
    [createGroup(0.95, 1, 2)],
  );

  expect(leader.albums).toHaveLength(2);
});

describe('tied covers', () => {
  function createTiedCandidates(...titles) {
    return titles.map((title, index) => ({
      release: createDraft({releaseId: index + 1, title}),
      recordId: null,
      score: 0.7,
    }));
  }

  it('are sure of a name that they share', () => {
    const groups = createCoverGroups(
      createTiedCandidates('Pink Moon', 'Pink Moon'),
    );

    expect(groups).toMatchObject([{score: MATCH_THRESHOLD, albums: [{}, {}]}]);
  });

  it('stay unsure when one has another name', () => {
    const [leader] = createCoverGroups(
      createTiedCandidates('Volume 1', 'Volume 1', 'Volume 2'),
    );

    expect(leader.score).toBeLessThan(MATCH_THRESHOLD);
  });
});
