import {createStubServer} from '../../dev/testing/stubServer';
import {
  createDiscogsStatus,
  setTestAccount,
} from '../../dev/testing/testDiscogs';
import {createDraft} from '../../dev/testing/testRecords';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {clearAccount} from '../../store/account';
import {
  selectDiscogsConnection,
  selectIsServerUnreachable,
  selectOwnImport,
} from '../../store/discogs';
import {completeSync, selectSyncRequestCount} from '../../store/syncStatus';
import {startDiscogsSync} from './startDiscogsSync';

const STATUS_ROUTE = 'GET /discogs';
const SYNC_ROUTE = 'POST /discogs/wantlist/sync';
const START_ROUTE = 'POST /discogs/imports';
const RECORDS_ROUTE = 'GET /discogs/imports/import/records';
const ACKNOWLEDGE_ROUTE = 'DELETE /discogs/imports/import';
const NEW_CONNECTION = {wantlist: {readAt: null}};
const FINISHED_IMPORT = {
  collectionImport: {
    id: 'import',
    isFinished: true,
    readCount: 1,
    totalCount: 1,
  },
};

let stopTask;

beforeEach(() =>
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']}),
);
afterEach(() => {
  stopTask();
  jest.useRealTimers();
});

const advanceTime = (durationMs = 100) =>
  jest.advanceTimersByTimeAsync(durationMs);

async function startTask(initialFields, {hasSynced = true} = {}) {
  let status = createDiscogsStatus(initialFields);
  const setStatus = fields => (status = createDiscogsStatus(fields));
  const server = createStubServer({
    [STATUS_ROUTE]: () => status,
    [SYNC_ROUTE]: () => status,
    [START_ROUTE]: () => setStatus(FINISHED_IMPORT),
    [RECORDS_ROUTE]: () => ({
      records: [{...createDraft({releaseId: 1}), artUrl: null}],
      nextCursor: null,
    }),
    [ACKNOWLEDGE_ROUTE]: () => setStatus({importedAt: 1}),
  });
  const runtime = await createTestRuntime({
    isOnline: true,
    services: {fetch: server.fetch},
  });
  setTestAccount(runtime.store);
  if (hasSynced) {
    runtime.store.dispatch(completeSync(1));
  }
  stopTask = startDiscogsSync(runtime);
  await advanceTime();
  return {
    server,
    setStatus,
    store: runtime.store,
    countRequests: route => server.getBodies(route).length,
    select: selector => selector(runtime.store.getState()),
  };
}

it('mirrors the wantlist after each account sync', async () => {
  const {store, countRequests} = await startTask();

  store.dispatch(completeSync(2));
  await advanceTime();

  expect(countRequests(SYNC_ROUTE)).toBe(2);
});

it('starts nothing before the first account sync', async () => {
  const {countRequests} = await startTask(NEW_CONNECTION, {hasSynced: false});

  await advanceTime(5_000);

  expect([STATUS_ROUTE, SYNC_ROUTE, START_ROUTE].map(countRequests)).toEqual([
    1, 0, 0,
  ]);
});

it('imports a new connection and acknowledges the import', async () => {
  const {select, countRequests} = await startTask(NEW_CONNECTION);

  await advanceTime(5_000);

  expect(select(selectOwnImport).summary.addedCount).toBe(1);
  expect(countRequests(ACKNOWLEDGE_ROUTE)).toBe(1);
});

it('does not merge again when only the acknowledgement fails', async () => {
  const {server, countRequests} = await startTask(NEW_CONNECTION);
  server.routes[ACKNOWLEDGE_ROUTE] = () => undefined;

  await advanceTime(10_000);

  expect(countRequests(ACKNOWLEDGE_ROUTE)).toBeGreaterThan(1);
  expect(countRequests(RECORDS_ROUTE)).toBe(1);
});

it("does not apply another phone's import", async () => {
  const {countRequests} = await startTask(FINISHED_IMPORT);

  await advanceTime(5_000);

  expect(countRequests(RECORDS_ROUTE)).toBe(0);
});

it('polls until the server is idle', async () => {
  const {setStatus, countRequests} = await startTask({
    wantlist: {pendingReleaseIds: [1]},
  });

  setStatus({});
  await advanceTime(60_000);

  expect(countRequests(STATUS_ROUTE)).toBe(2);
});

it('pulls when Discogs has changed the wantlist', async () => {
  const {setStatus, select} = await startTask({wantlist: {isReading: true}});

  setStatus({wantlist: {revision: 1}});
  await advanceTime(2_000);

  expect(select(selectSyncRequestCount)).toBe(1);
});

it('does not poll a revoked connection', async () => {
  const {countRequests} = await startTask({
    isRevoked: true,
    wantlist: {pendingReleaseIds: [1]},
  });

  await advanceTime(60_000);

  expect(countRequests(STATUS_ROUTE)).toBe(1);
});

it('reports an unreachable server', async () => {
  const {server, select} = await startTask({wantlist: {isReading: true}});

  server.routes[STATUS_ROUTE] = () => undefined;
  await advanceTime(2_000);

  expect(select(selectIsServerUnreachable)).toBe(true);
});

it('clears the connection on sign-out', async () => {
  const {store, select} = await startTask({wantlist: {isReading: true}});

  store.dispatch(clearAccount());
  await advanceTime(5_000);

  expect(select(selectDiscogsConnection)).toBeNull();
});
