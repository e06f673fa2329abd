import {waitFor} from '@testing-library/react-native';
import {countPendingChanges} from '../database/syncQueue';
import {createStubServer, replyWithError} from '../dev/testing/stubServer';
import {addTestRecords} from '../dev/testing/testRecords';
import {createTestRuntime} from '../dev/testing/testRuntime';
import {selectIsSessionExpired} from '../store/account';
import {
  requestSync,
  selectLastSyncedAt,
  selectSyncPhase,
} from '../store/syncStatus';
import {completeSignIn, signOut} from './session';
import {startSync} from './startSync';

const PUSH = 'POST /sync/push';
const PULL = 'GET /sync/pull';
const EMPTY_SYNC_ROUTES = {
  [PULL]: () => createPullReply([]),
  [PUSH]: () => ({
    previousSyncedAt: 0,
    syncedAt: 0,
    superseded: [],
    rejected: [],
  }),
};
const waitUntil = assertion => waitFor(assertion, {timeout: 10_000});

let stopSync;

afterEach(() => stopSync());

function createPullReply(changes) {
  return {changes, syncedAt: 0, hasMore: false, serverTime: Date.now()};
}

async function startPhone(overrides = {}) {
  const routes = {...EMPTY_SYNC_ROUTES, ...overrides};
  const server = createStubServer(routes);
  const runtime = await createTestRuntime({
    isOnline: true,
    services: {fetch: server.fetch},
  });
  stopSync = startSync(runtime);
  const selectState = selector => selector(runtime.store.getState());
  return {
    ...server,
    routes,
    runtime,
    selectState,
    signIn: (userId = 'first') =>
      completeSignIn(runtime, {
        token: userId,
        account: {userId, provider: 'email', displayName: null},
      }),
    waitForSync: () =>
      waitUntil(() => expect(selectState(selectLastSyncedAt)).not.toBeNull()),
  };
}

it('uploads what was added before sign-in', async () => {
  const phone = await startPhone();
  await addTestRecords(phone.runtime.database, {title: 'Offline'});

  await phone.signIn();
  await phone.waitForSync();

  expect(phone.getRequests(PUSH)).toMatchObject([
    {
      authorization: 'Bearer first',
      body: {changes: [{fields: {title: 'Offline'}}]},
    },
  ]);
});

it('syncs after a write', async () => {
  const phone = await startPhone();
  await phone.signIn();
  await phone.waitForSync();

  await addTestRecords(phone.runtime.database, {});

  await waitUntil(() => expect(phone.getRequests(PUSH)).toHaveLength(1));
});

it('syncs on request', async () => {
  const phone = await startPhone();
  await phone.signIn();
  await phone.waitForSync();

  phone.runtime.store.dispatch(requestSync());

  await waitUntil(() => expect(phone.getRequests(PULL)).toHaveLength(2));
});

it('reports a failure and keeps the queue when the server is unavailable', async () => {
  const phone = await startPhone({[PUSH]: replyWithError(503, 'unavailable')});
  await addTestRecords(phone.runtime.database, {});

  await phone.signIn();

  await waitUntil(() =>
    expect(phone.selectState(selectSyncPhase)).toBe('failed'),
  );
  expect(await countPendingChanges(phone.runtime.database.reader)).toBe(1);
});

it('sends the kept queue after an expired session is renewed', async () => {
  const phone = await startPhone({[PULL]: replyWithError(401, 'unauthorized')});
  await addTestRecords(phone.runtime.database, {});
  await phone.signIn();
  await waitUntil(() =>
    expect(phone.selectState(selectIsSessionExpired)).toBe(true),
  );
  Object.assign(phone.routes, EMPTY_SYNC_ROUTES);

  await phone.signIn();
  await phone.waitForSync();

  expect(phone.getRequests(PUSH)).toHaveLength(1);
});

it("does not push one account's rows to the next when the account changes mid-sync", async () => {
  const phone = await startPhone();
  await addTestRecords(phone.runtime.database, {});
  phone.routes[PULL] = async () => {
    await signOut(phone.runtime);
    await phone.signIn('second');
    return EMPTY_SYNC_ROUTES[PULL]();
  };

  await phone.signIn('first');

  await waitUntil(() =>
    expect(phone.selectState(selectSyncPhase)).toBe('ownerConflict'),
  );
  expect(phone.getRequests(PUSH)).toEqual([]);
});
