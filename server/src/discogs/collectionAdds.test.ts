import {getReleaseIds} from '../../dev/discogs/fakeAccounts';
import {setUpTestDatabase} from '../../dev/testing/testDatabase';
import {startConnectedApp} from '../../dev/testing/testDiscogs';
import {MAX_TEST_RELEASE_ID} from '../../dev/testing/testProviders';

const database = setUpTestDatabase();

const ADD_REQUEST = /^POST .*folders\/1/;

async function startCollectionApp(collection = []) {
  const context = await startConnectedApp(database, {collection});
  const requestCopy = async (method, releaseId = 1) =>
    (
      await context.sendRequest(method, `/discogs/collection/${releaseId}`)
    ).json();
  return {
    ...context,
    requestCopy,
    getCopyIds: () => getReleaseIds(context.remote.collection),
  };
}

it('adds one copy', async () => {
  const {requestCopy, getCopyIds} = await startCollectionApp();

  expect(await requestCopy('PUT')).toEqual({state: 'present'});
  expect(getCopyIds()).toEqual([1]);
});

it('adds nothing when only asked for the state', async () => {
  const {requestCopy, getCopyIds} = await startCollectionApp();

  expect(await requestCopy('GET')).toEqual({state: 'absent'});
  expect(getCopyIds()).toEqual([]);
});

it('adds nothing when Discogs already has a copy', async () => {
  const {requestCopy, getCopyIds} = await startCollectionApp([1]);

  await requestCopy('PUT');

  expect(getCopyIds()).toEqual([1]);
});

it('adds nothing on a second request while reads lag', async () => {
  const {requestCopy, getCopyIds} = await startCollectionApp();
  await requestCopy('PUT');

  expect(await requestCopy('PUT')).toEqual({state: 'present'});
  expect(getCopyIds()).toEqual([1]);
});

it('adds one copy for concurrent requests', async () => {
  const {requestCopy, getCopyIds} = await startCollectionApp();

  await Promise.all([
    requestCopy('PUT'),
    requestCopy('PUT'),
    requestCopy('PUT'),
  ]);

  expect(getCopyIds()).toEqual([1]);
});

describe('after an ambiguous failure', () => {
  async function failAdd({isAfterEffect}) {
    const context = await startCollectionApp();
    context.discogsTraffic.failOnce({
      pattern: ADD_REQUEST,
      status: 504,
      isAfterEffect,
    });
    await context.requestCopy('PUT');
    return context;
  }

  it('does not resend while the result is unknown', async () => {
    const {requestCopy, getCopyIds} = await failAdd({isAfterEffect: true});

    expect(await requestCopy('PUT')).toEqual({state: 'checking'});
    expect(getCopyIds()).toEqual([1]);
  });

  it('reports the copy once reads show it', async () => {
    const {requestCopy, jobQueue} = await failAdd({isAfterEffect: true});

    await jobQueue.runDueJobs(40_000);

    expect(await requestCopy('GET')).toEqual({state: 'present'});
  });

  it('reports absence after two minutes, without resending', async () => {
    const {requestCopy, jobQueue, discogsTraffic} = await failAdd({
      isAfterEffect: false,
    });

    await jobQueue.runDueJobs(120_000);

    expect(await requestCopy('GET')).toEqual({state: 'absent'});
    expect(discogsTraffic.getRequests(ADD_REQUEST)).toHaveLength(1);
  });

  it('accepts a new request after two minutes', async () => {
    const {requestCopy, jobQueue, getCopyIds} = await failAdd({
      isAfterEffect: false,
    });
    await jobQueue.runDueJobs(120_000);

    await requestCopy('PUT');

    expect(getCopyIds()).toEqual([1]);
  });
});

it('accepts a new request as soon as a 429 has passed', async () => {
  const {requestCopy, jobQueue, discogsTraffic} = await startCollectionApp();
  discogsTraffic.failOnce({
    pattern: ADD_REQUEST,
    status: 429,
    retryAfterSeconds: 5,
  });
  await requestCopy('PUT');
  await jobQueue.runDueJobs(5_000);

  expect(await requestCopy('PUT')).toEqual({state: 'present'});
});

it('reports a release that Discogs refuses', async () => {
  const {requestCopy} = await startCollectionApp();

  expect((await requestCopy('PUT', MAX_TEST_RELEASE_ID + 1)).code).toBe(
    'discogsRefused',
  );
});

it('marks the connection as revoked when the token is refused', async () => {
  const {requestCopy, remote, getConnection} = await startCollectionApp();
  remote.tokens = [];

  expect((await requestCopy('PUT')).code).toBe('discogsRevoked');
  expect((await getConnection()).isRevoked).toBe(true);
});
