import {getReleaseIds} from '../../dev/discogs/fakeAccounts';
import {setUpTestDatabase} from '../../dev/testing/testDatabase';
import {startConnectedApp} from '../../dev/testing/testDiscogs';
import {MAX_TEST_RELEASE_ID} from '../../dev/testing/testProviders';

const database = setUpTestDatabase();

const ADD_REQUEST = /^POST .*folders\/1/;

async function startCollectionApp(collection = []) {
  const context = await startConnectedApp(database, {collection});
  const send = async (method, releaseId = 1) =>
    (await context.send(method, `/discogs/collection/${releaseId}`)).json();
  return {
    ...context,
    send,
    getCopyIds: () => getReleaseIds(context.remote.collection),
  };
}

it('adds one copy', async () => {
  const {send, getCopyIds} = await startCollectionApp();

  expect(await send('PUT')).toEqual({state: 'present'});
  expect(getCopyIds()).toEqual([1]);
});

it('adds nothing when only asked for the state', async () => {
  const {send, getCopyIds} = await startCollectionApp();

  expect(await send('GET')).toEqual({state: 'absent'});
  expect(getCopyIds()).toEqual([]);
});

it('adds nothing when Discogs already has a copy', async () => {
  const {send, getCopyIds} = await startCollectionApp([1]);

  await send('PUT');

  expect(getCopyIds()).toEqual([1]);
});

it('adds nothing on a second request while reads lag', async () => {
  const {send, getCopyIds} = await startCollectionApp();
  await send('PUT');

  expect(await send('PUT')).toEqual({state: 'present'});
  expect(getCopyIds()).toEqual([1]);
});

it('adds one copy for concurrent requests', async () => {
  const {send, getCopyIds} = await startCollectionApp();

  await Promise.all([send('PUT'), send('PUT'), send('PUT')]);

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
    await context.send('PUT');
    return context;
  }

  it('does not resend while the result is unknown', async () => {
    const {send, getCopyIds} = await failAdd({isAfterEffect: true});

    expect(await send('PUT')).toEqual({state: 'checking'});
    expect(getCopyIds()).toEqual([1]);
  });

  it('reports the copy once reads show it', async () => {
    const {send, jobQueue} = await failAdd({isAfterEffect: true});

    await jobQueue.runDueJobs(40_000);

    expect(await send('GET')).toEqual({state: 'present'});
  });

  it('reports absence after two minutes, without resending', async () => {
    const {send, jobQueue, discogsTraffic} = await failAdd({
      isAfterEffect: false,
    });

    await jobQueue.runDueJobs(120_000);

    expect(await send('GET')).toEqual({state: 'absent'});
    expect(discogsTraffic.getRequests(ADD_REQUEST)).toHaveLength(1);
  });

  it('accepts a new request after two minutes', async () => {
    const {send, jobQueue, getCopyIds} = await failAdd({isAfterEffect: false});
    await jobQueue.runDueJobs(120_000);

    await send('PUT');

    expect(getCopyIds()).toEqual([1]);
  });
});

it('accepts a new request as soon as a 429 has passed', async () => {
  const {send, jobQueue, discogsTraffic} = await startCollectionApp();
  discogsTraffic.failOnce({
    pattern: ADD_REQUEST,
    status: 429,
    retryAfterSeconds: 5,
  });
  await send('PUT');
  await jobQueue.runDueJobs(5_000);

  expect(await send('PUT')).toEqual({state: 'present'});
});

it('reports a release that Discogs refuses', async () => {
  const {send} = await startCollectionApp();

  expect((await send('PUT', MAX_TEST_RELEASE_ID + 1)).code).toBe(
    'discogsRefused',
  );
});

it('marks the connection as revoked when the token is refused', async () => {
  const {send, remote, getConnection} = await startCollectionApp();
  remote.tokens = [];

  expect((await send('PUT')).code).toBe('discogsRevoked');
  expect((await getConnection()).isRevoked).toBe(true);
});
