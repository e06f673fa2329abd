import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderScreen} from '../../dev/testing/renderScreen';
import {createStubServer} from '../../dev/testing/stubServer';
import {
  createDiscogsStatus,
  setTestAccount,
} from '../../dev/testing/testDiscogs';
import {createDraft} from '../../dev/testing/testRecords';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {AddToCollectionButton} from './AddToCollectionButton';

const ADD_ROUTE = 'PUT /discogs/collection/1';
const ADD_LABEL = 'Add to Discogs collection';

async function renderButton({
  status = createDiscogsStatus(),
  fields,
  addReply,
  isOnline = true,
} = {}) {
  const server = createStubServer({
    'GET /discogs': () => createDiscogsStatus({isRevoked: true}),
    'GET /discogs/collection/1': () => ({state: 'absent'}),
    [ADD_ROUTE]: () => addReply,
  });
  const runtime = await createTestRuntime({
    isOnline,
    services: {fetch: server.fetch},
  });
  setTestAccount(runtime.store, status);
  const record = createDraft({
    releaseId: 1,
    isPressingConfirmed: true,
    ...fields,
  });
  await renderScreen(<AddToCollectionButton record={record} />, runtime);
  await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));
  return server;
}

it('adds nothing until it is pressed', async () => {
  const server = await renderButton();

  expect(server.getBodies(ADD_ROUTE)).toEqual([]);
});

it.each([
  [{state: 'present'}, 'In your Discogs collection'],
  [{state: 'checking'}, /checking whether it was added/],
  [Response.json({code: 'discogsRefused'}, {status: 422}), /didn’t accept/],
  [Response.json({code: 'discogsRevoked'}, {status: 409}), 'Reconnect Discogs'],
  [undefined, /won’t be added twice/],
])('sends one request and shows reply %#', async (addReply, expectedText) => {
  const server = await renderButton({addReply});

  fireEvent.press(screen.getByText(ADD_LABEL));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(server.getBodies(ADD_ROUTE)).toHaveLength(1);
});

it('is absent when Discogs is not connected', async () => {
  await renderButton({status: {connection: null}});

  expect(screen.queryByText(/Discogs/)).toBeNull();
});

it('asks for the pressing in place of adding a guess', async () => {
  await renderButton({fields: {isPressingConfirmed: false}});

  expect(screen.queryByText(ADD_LABEL)).toBeNull();
  expect(screen.getByText(/confirm which pressing/)).toBeOnTheScreen();
});

it('is disabled while offline', async () => {
  await renderButton({isOnline: false});

  expect(screen.getByLabelText(ADD_LABEL)).toBeDisabled();
});
