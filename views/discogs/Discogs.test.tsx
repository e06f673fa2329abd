import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressSheetButton, renderScreen} from '../../dev/testing/renderScreen';
import {createStubServer} from '../../dev/testing/stubServer';
import {
  createDiscogsStatus,
  setTestAccount,
} from '../../dev/testing/testDiscogs';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {selectAccount} from '../../store/account';
import {setServerUnreachable} from '../../store/discogs';
import {setSyncPhase} from '../../store/syncStatus';
import {Discogs} from './Discogs';

const DISCONNECTED = {connection: null};
const RUNNING_IMPORT = {
  id: 'import',
  isFinished: false,
  readCount: 100,
  totalCount: 250,
};

async function renderDiscogs({isSignedIn = true, status, routes} = {}) {
  const server = createStubServer({
    'POST /auth/discogs/attempts': () => ({
      authorizeUrl: 'https://discogs.test/authorize',
      attemptSecret: 'secret',
    }),
    'PUT /discogs': () => createDiscogsStatus(),
    ...routes,
  });
  const runtime = await createTestRuntime({
    isOnline: true,
    services: {fetch: server.fetch},
  });
  if (isSignedIn) {
    setTestAccount(runtime.store, status);
  }
  const {navigator} = await renderScreen(<Discogs />, runtime);
  return {...runtime, server, navigator};
}

it.each([DISCONNECTED, createDiscogsStatus()])(
  'shows the affiliation notice in state %#',
  async status => {
    await renderDiscogs({status});

    expect(
      screen.getByText(/not affiliated with, sponsored or endorsed by Discogs/),
    ).toBeOnTheScreen();
  },
);

it('signs in with Discogs when signed out', async () => {
  const account = {
    userId: 'user',
    provider: 'discogs',
    displayName: 'collector',
  };
  const routes = {'POST /auth/discogs': () => ({token: 'token', account})};
  const {store} = await renderDiscogs({isSignedIn: false, routes});

  fireEvent.press(screen.getByText('Sign in with Discogs'));

  await waitFor(() => expect(selectAccount(store.getState())).toEqual(account));
});

it('connects with the attempt secret and the verifier', async () => {
  const {server} = await renderDiscogs({status: DISCONNECTED});

  fireEvent.press(screen.getByText('Connect Discogs'));

  expect(await screen.findByText('collector')).toBeOnTheScreen();
  expect(server.getBodies('PUT /discogs')).toEqual([
    {attemptSecret: 'secret', verifier: 'verifier'},
  ]);
});

it.each([
  ['closes the browser', null],
  ['denies access', ''],
])('stays disconnected when the user %s', async (_name, returnQuery) => {
  const {server, services} = await renderDiscogs({status: DISCONNECTED});
  services.oauthBrowser.returnQuery = returnQuery;

  fireEvent.press(screen.getByText('Connect Discogs'));
  await waitFor(() => expect(services.oauthBrowser.openedUrls).toHaveLength(1));
  await waitFor(() =>
    expect(screen.getByLabelText('Connect Discogs')).toBeEnabled(),
  );

  expect(server.getBodies('PUT /discogs')).toEqual([]);
});

it('explains a refused authorization', async () => {
  const routes = {
    'PUT /discogs': () =>
      Response.json({code: 'discogsAuthorizationRefused'}, {status: 400}),
  };
  await renderDiscogs({status: DISCONNECTED, routes});

  fireEvent.press(screen.getByText('Connect Discogs'));

  expect(
    await screen.findByText(/didn’t confirm the connection/),
  ).toBeOnTheScreen();
});

it('reconnects a revoked connection', async () => {
  await renderDiscogs({status: createDiscogsStatus({isRevoked: true})});

  fireEvent.press(screen.getByText('Reconnect Discogs'));

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

it('shows a throttled import as unfinished', async () => {
  await renderDiscogs({
    status: createDiscogsStatus({
      delay: 'rateLimited',
      collectionImport: RUNNING_IMPORT,
    }),
  });

  expect(screen.getByText('100 of 250')).toBeOnTheScreen();
  expect(screen.getByText(/asked us to slow down/)).toBeOnTheScreen();
});

it('stops an import', async () => {
  await renderDiscogs({
    status: createDiscogsStatus({collectionImport: RUNNING_IMPORT}),
    routes: {'DELETE /discogs/imports/import': () => createDiscogsStatus()},
  });

  fireEvent.press(screen.getByText('Stop import'));

  expect(await screen.findByText('Not imported yet')).toBeOnTheScreen();
});

it('disconnects after confirmation', async () => {
  await renderDiscogs({
    status: createDiscogsStatus(),
    routes: {'DELETE /discogs': () => DISCONNECTED},
  });

  fireEvent.press(screen.getByText('Disconnect'));
  await pressSheetButton('Disconnect');

  expect(await screen.findByText('Connect Discogs')).toBeOnTheScreen();
});

it('loads the status on retry after a failure', async () => {
  const {store} = await renderDiscogs({
    routes: {'GET /discogs': () => createDiscogsStatus()},
  });
  act(() => store.dispatch(setServerUnreachable()));

  fireEvent.press(screen.getByText('Try again'));

  expect(await screen.findByText('collector')).toBeOnTheScreen();
});

it('leads to Account while an owner conflict blocks sync', async () => {
  const {store, navigator} = await renderDiscogs({
    status: createDiscogsStatus(),
  });
  await act(async () => store.dispatch(setSyncPhase('ownerConflict')));

  fireEvent.press(screen.getByLabelText('Choose'));

  expect(navigator.open).toHaveBeenCalledWith('Account', {});
});
