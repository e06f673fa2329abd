import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {countRecords} from '../../database/recordsList';
import {claimRows} from '../../database/syncOwner';
import {getQueuedChanges, rejectChanges} from '../../database/syncQueue';
import {pressSheetButton, renderScreen} from '../../dev/testing/renderScreen';
import {createStubServer, replyWithError} from '../../dev/testing/stubServer';
import {addTestRecords} from '../../dev/testing/testRecords';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {expireSession} from '../../store/account';
import {completeSync, setSyncPhase} from '../../store/syncStatus';
import {completeSignIn} from '../../sync/session';
import {Account} from './Account';

const REPLY = {
  token: 'token',
  account: {userId: 'user', provider: 'google', displayName: 'ada@example.com'},
};
const SIGNED_OUT_TITLE = 'Your shelf on every phone';

async function renderAccount({
  routes = {},
  services = {},
  isOnline = true,
  isSignedIn = false,
} = {}) {
  const server = createStubServer(routes);
  const runtime = await createTestRuntime({
    isOnline,
    services: {fetch: server.fetch, ...services},
  });
  if (isSignedIn) {
    await completeSignIn(runtime, REPLY);
  }
  const {navigator} = await renderScreen(<Account />, runtime);
  return {
    ...server,
    runtime,
    navigator,
    dispatch: action => act(async () => runtime.store.dispatch(action)),
  };
}

const pressButton = name =>
  act(async () => {
    fireEvent.press(screen.getByText(name));
  });

describe('signed out', () => {
  const googleSignIn = {requestCredential: async () => ({idToken: 'id'})};

  it.each([
    [
      'Apple',
      'POST /auth/apple',
      {appleSignIn: {isAvailable: true, requestCredential: async () => ({})}},
    ],
    ['Google', 'POST /auth/google', {googleSignIn}],
  ])('signs in with %s', async (name, route, services) => {
    await renderAccount({
      routes: {[route]: () => Response.json(REPLY)},
      services,
    });

    await pressButton(`Continue with ${name}`);

    expect(await screen.findByText('ada@example.com')).toBeOnTheScreen();
  });

  it('shows no error when the user cancels', async () => {
    await renderAccount({
      services: {googleSignIn: {requestCredential: async () => null}},
    });

    await pressButton('Continue with Google');

    await waitFor(() =>
      expect(screen.getByLabelText('Continue with Google')).toBeEnabled(),
    );
    expect(screen.queryByText(/try again/i)).toBeNull();
  });

  it.each([
    [
      'refuses',
      {'POST /auth/google': replyWithError(401, 'invalidCredential')},
      /didn’t finish/,
    ],
    ['is unreachable', {}, /can’t be reached/],
  ])('explains when the server %s', async (_name, routes, expectedText) => {
    await renderAccount({routes, services: {googleSignIn}});

    await pressButton('Continue with Google');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('hides Apple where it is unavailable', async () => {
    await renderAccount({services: {appleSignIn: {isAvailable: false}}});

    expect(screen.queryByText('Continue with Apple')).toBeNull();
  });

  it('disables sign-in while offline', async () => {
    await renderAccount({isOnline: false});

    expect(screen.getByLabelText('Continue with email')).toBeDisabled();
  });
});

describe('signed in', () => {
  const renderSignedIn = options =>
    renderAccount({isSignedIn: true, ...options});

  it.each([
    [setSyncPhase('syncing'), 'Syncing'],
    [setSyncPhase('failed'), 'Couldn’t sync'],
    [completeSync(0), 'Up to date'],
    [expireSession(), 'Sign in again'],
  ])('after %j shows %s', async (action, expectedText) => {
    const {dispatch} = await renderSignedIn();

    await dispatch(action);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('counts the changes that wait while offline', async () => {
    const {runtime} = await renderSignedIn({isOnline: false});

    await act(() => addTestRecords(runtime.database, {}, {}));

    expect(await screen.findByText(/2 changes are safe/)).toBeOnTheScreen();
  });

  it('counts the changes that the server refused', async () => {
    const {runtime} = await renderSignedIn();
    await act(() => addTestRecords(runtime.database, {}));

    await act(() =>
      runtime.database.write(async transaction =>
        rejectChanges(transaction, await getQueuedChanges(transaction, 1)),
      ),
    );

    expect(
      await screen.findByText(/1 change wasn’t accepted/),
    ).toBeOnTheScreen();
  });

  it('revokes and erases the token on sign-out', async () => {
    const {runtime, getRequests} = await renderSignedIn();

    await pressButton('Sign out');
    await pressSheetButton('Sign out');

    await screen.findByText(SIGNED_OUT_TITLE);
    expect(getRequests('DELETE /auth/session')).toMatchObject([
      {authorization: 'Bearer token'},
    ]);
    expect(runtime.services.secureStore.items.size).toBe(0);
  });

  it('stays signed in when deletion fails', async () => {
    await renderSignedIn();

    await pressButton('Delete account');
    await pressSheetButton('Delete account');

    expect(await screen.findByText(/couldn’t delete/)).toBeOnTheScreen();
    expect(screen.getByText('ada@example.com')).toBeOnTheScreen();
  });

  it('says how to finish when Apple’s token was not revoked', async () => {
    await renderSignedIn({
      routes: {
        'DELETE /account': () => Response.json({needsManualRevocation: true}),
      },
    });

    await pressButton('Delete account');
    await pressSheetButton('Delete account');

    expect(await screen.findByText(/One step is left/)).toBeOnTheScreen();
  });

  it("removes another account's spine photos with its records", async () => {
    const {runtime, dispatch} = await renderSignedIn();
    const {fileStore} = runtime.services;
    await fileStore.writeFile('spines/a.jpg', new Uint8Array(1));
    await act(() =>
      addTestRecords(runtime.database, {spinePhotoPath: 'spines/a.jpg'}),
    );
    await dispatch(setSyncPhase('ownerConflict'));

    await pressButton('Remove them from this phone');
    await pressSheetButton('Remove');

    expect(await fileStore.listFiles('spines')).toEqual([]);
  });

  it("keeps another account's records when their removal is cancelled", async () => {
    const {runtime, dispatch} = await renderSignedIn();
    await act(() => addTestRecords(runtime.database, {}));
    await act(() =>
      runtime.database.write(transaction => claimRows(transaction, 'other')),
    );
    await dispatch(setSyncPhase('ownerConflict'));

    await pressButton('Remove them from this phone');
    await pressSheetButton('Cancel');

    expect(await countRecords(runtime.database.reader, {status: 'owned'})).toBe(
      1,
    );
  });
});
