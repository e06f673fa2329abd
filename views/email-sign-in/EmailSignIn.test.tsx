import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderScreen} from '../../dev/testing/renderScreen';
import {createStubServer, replyWithError} from '../../dev/testing/stubServer';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {selectSignedInUserId} from '../../store/account';
import {EmailSignIn} from './EmailSignIn';

const REQUEST = 'POST /auth/email/request';
const VERIFY = 'POST /auth/email/verify';
const REPLY = {
  token: 'token',
  account: {userId: 'user', provider: 'email', displayName: null},
};

const pressButton = name =>
  act(async () => fireEvent.press(screen.getByLabelText(name)));
const typeText = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};

async function submitAddress(routes = {}, email = ' ada@example.com ') {
  const server = createStubServer({
    [REQUEST]: () => new Response(null, {status: 204}),
    ...routes,
  });
  const runtime = await createTestRuntime({
    isOnline: true,
    services: {fetch: server.fetch},
  });
  const {navigator} = await renderScreen(<EmailSignIn />, runtime);
  await typeText('Email address', email);
  await pressButton('Send code');
  return {...server, runtime, navigator};
}

it.each(['', 'ada', 'ada@example'])('refuses the address %j', async email => {
  const {getRequests} = await submitAddress({}, email);

  expect(await screen.findByText(/Enter an address/)).toBeOnTheScreen();
  expect(getRequests(REQUEST)).toEqual([]);
});

it('says how long to wait when rate limited', async () => {
  await submitAddress({
    [REQUEST]: () =>
      Response.json(
        {code: 'rateLimited'},
        {status: 429, headers: {'retry-after': '700'}},
      ),
  });

  expect(await screen.findByText(/Wait 12 minutes/)).toBeOnTheScreen();
});

it('signs in and closes once six digits are entered', async () => {
  const {runtime, navigator} = await submitAddress({
    [VERIFY]: () => Response.json(REPLY),
  });

  await typeText('Six-digit code', '123456');

  await waitFor(() => expect(navigator.close).toHaveBeenCalled());
  expect(selectSignedInUserId(runtime.store.getState())).toBe('user');
});

it('takes the digits from a pasted code', async () => {
  const {getRequests} = await submitAddress();

  await typeText('Six-digit code', 'Code: 123 456');

  await waitFor(() =>
    expect(getRequests(VERIFY)).toMatchObject([
      {body: {email: 'ada@example.com', code: '123456'}},
    ]),
  );
});

it.each([
  [
    'clears a refused code',
    {[VERIFY]: replyWithError(400, 'invalidCode')},
    /isn’t right/,
    '',
  ],
  [
    'keeps the code when the server is unreachable',
    {},
    /can’t be reached/,
    '123456',
  ],
])('%s', async (_name, routes, expectedText, expectedCode) => {
  await submitAddress(routes);

  await typeText('Six-digit code', '123456');

  await screen.findByText(expectedText);
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue(
    expectedCode,
  );
});

it('offers no new code during the resend delay', async () => {
  await submitAddress();

  await screen.findByText(/ask for a new code in/);
  expect(screen.queryByLabelText('Send a new code')).toBeNull();
});

it('sends a new code at once when the last has expired', async () => {
  const {getRequests} = await submitAddress({
    [VERIFY]: replyWithError(400, 'expiredCode'),
  });
  await typeText('Six-digit code', '123456');
  await screen.findByText(/has expired/);

  await pressButton('Send a new code');

  await screen.findByText('A new code is on its way');
  expect(getRequests(REQUEST)).toHaveLength(2);
});

it('keeps the address when going back to change it', async () => {
  await submitAddress();
  await screen.findByText('Check your email');

  await pressButton('Use another address');

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(
    'ada@example.com',
  );
});
