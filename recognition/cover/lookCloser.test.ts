import {combineMatches} from './lookCloser';

const createRelease = (releaseId, masterId = null) => ({
  releaseId,
  masterId,
  artist: 'Weezer',
  title: 'Weezer',
});

function createCoverResult(status, releaseId, score) {
  return {
    status,
    candidates: [{release: createRelease(releaseId), recordId: null, score}],
  };
}

function createTextMatch(status, score, ...releases) {
  return {status, candidates: [{score, releases}]};
}

const UNKNOWN_COVER = createCoverResult('unknown', 9, 0.1);

it('matches by text alone when the name is one album', () => {
  const text = createTextMatch(
    'matched',
    0.9,
    createRelease(1, 7),
    createRelease(2, 7),
  );

  expect(combineMatches(UNKNOWN_COVER, text)).toMatchObject({
    status: 'matched',
    candidates: [{release: {releaseId: 1}, score: 0.9}],
  });
});

it('asks when the name fits several albums', () => {
  const text = createTextMatch(
    'matched',
    0.99,
    createRelease(1),
    createRelease(2),
  );

  expect(combineMatches(UNKNOWN_COVER, text).status).toBe('unsure');
});

it('lets an unsure cover choose among albums of one name', () => {
  const text = createTextMatch(
    'matched',
    0.99,
    createRelease(1),
    createRelease(2),
  );

  const {status, candidates} = combineMatches(
    createCoverResult('unsure', 2, 0.6),
    text,
  );

  expect([status, candidates[0].release.releaseId]).toEqual(['matched', 2]);
});

it('asks when two albums share both their cover and their name', () => {
  const text = createTextMatch(
    'matched',
    0.99,
    createRelease(1),
    createRelease(2),
  );
  const candidates = [1, 2].flatMap(
    releaseId => createCoverResult('unsure', releaseId, 0.7).candidates,
  );

  expect(combineMatches({status: 'unsure', candidates}, text).status).toBe(
    'unsure',
  );
});

it('asks when an unsure cover and unsure text disagree', () => {
  const text = createTextMatch('unsure', 0.6, createRelease(1));

  const {status, candidates} = combineMatches(
    createCoverResult('unsure', 2, 0.6),
    text,
  );

  expect([status, candidates.length]).toEqual(['unsure', 2]);
});

it('offers nothing when both signals are unknown', () => {
  const text = createTextMatch('unknown', 0.01, createRelease(1));

  expect(combineMatches(UNKNOWN_COVER, text)).toEqual({
    status: 'unknown',
    candidates: [],
  });
});
