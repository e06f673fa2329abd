import {screen} from '@testing-library/react-native';
import {renderScreen} from '../../dev/testing/renderScreen';
import {
  createDiscogsStatus,
  setTestAccount,
} from '../../dev/testing/testDiscogs';
import {addTestRecords} from '../../dev/testing/testRecords';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {WantlistSyncBanner} from './WantlistSyncBanner';
import {WantlistSyncIcon} from './WantlistSyncIcon';

async function createRuntime(fields, isOnline = true) {
  const runtime = await createTestRuntime({isOnline});
  setTestAccount(runtime.store, createDiscogsStatus(fields));
  return runtime;
}

it('shows nothing while signed out', async () => {
  await renderScreen(<WantlistSyncBanner />, await createTestRuntime());

  expect(screen.queryByText(/Discogs/)).toBeNull();
});

it.each([
  [{}, 'In sync with Discogs'],
  [{wantlist: {isReading: true}}, 'Syncing with Discogs…'],
  [{wantlist: {pendingReleaseIds: [1, 2]}}, 'Sending 2 changes to Discogs…'],
  [
    {delay: 'rateLimited', wantlist: {pendingReleaseIds: [1]}},
    /Discogs is busy/,
  ],
  [
    {delay: 'unavailable', wantlist: {pendingReleaseIds: [1]}},
    /Can’t reach Discogs/,
  ],
  [{wantlist: {refusedReleaseIds: [1]}}, 'Discogs didn’t accept 1 record'],
  [{isRevoked: true}, 'Discogs needs reconnecting'],
])('describes the status %j', async (fields, expectedText) => {
  await renderScreen(<WantlistSyncBanner />, await createRuntime(fields));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('counts a want that was added offline', async () => {
  const runtime = await createRuntime({}, false);
  await addTestRecords(
    runtime.database,
    {releaseId: 1, status: 'wanted'},
    {releaseId: 2},
  );

  await renderScreen(<WantlistSyncBanner />, runtime);

  expect(
    await screen.findByText(/^1 change goes to Discogs/),
  ).toBeOnTheScreen();
});

it.each([
  [1, 'Waiting to sync with Discogs'],
  [2, 'Not accepted by Discogs'],
  [null, 'Not on Discogs: typed by hand'],
])('marks the row of release %j', async (releaseId, expectedLabel) => {
  const runtime = await createRuntime({
    wantlist: {pendingReleaseIds: [1], refusedReleaseIds: [2]},
  });

  await renderScreen(
    <WantlistSyncIcon record={{id: 'record', releaseId}} />,
    runtime,
  );

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});
