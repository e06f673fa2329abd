import {createTestApp} from '../../dev/testing/testApp';
import {setUpTestDatabase} from '../../dev/testing/testDatabase';
import {emailRoutes} from './emailRoutes';
import {emailCodes} from './schema';

const EMAIL = 'ada@example.com';
const database = setUpTestDatabase();

async function createClient(options?) {
  const mailer = {send: vi.fn(async () => {})};
  const app = await createTestApp(database, options);
  app.register(emailRoutes, {mailer});
  const getMailedCode = () =>
    mailer.send.mock.lastCall[0].text.match(/\d{6}/)[0];
  return {
    mailer,
    getMailedCode,
    getWrongCode: () => (getMailedCode() === '000000' ? '000001' : '000000'),
    requestCode: (email = EMAIL, remoteAddress = '127.0.0.1') =>
      app.inject({
        method: 'POST',
        url: '/auth/email/request',
        payload: {email},
        remoteAddress,
      }),
    verifyCode: (code, email = EMAIL) =>
      app.inject({
        method: 'POST',
        url: '/auth/email/verify',
        payload: {email, code},
      }),
  };
}

function runInParallel(count, send) {
  return Promise.all(Array.from({length: count}, (_, index) => send(index)));
}

function countStatus(responses, statusCode) {
  return responses.filter(response => response.statusCode === statusCode)
    .length;
}

it('signs in with the mailed code', async () => {
  const client = await createClient();
  await client.requestCode();

  const response = await client.verifyCode(client.getMailedCode());

  expect(response.json().account).toMatchObject({
    provider: 'email',
    displayName: EMAIL,
  });
});

it('ignores the case of the address', async () => {
  const client = await createClient();
  await client.requestCode('Ada@Example.com');

  expect((await client.verifyCode(client.getMailedCode())).statusCode).toBe(
    200,
  );
});

it('accepts the right code after a wrong one', async () => {
  const client = await createClient();
  await client.requestCode();
  await client.verifyCode(client.getWrongCode());

  expect((await client.verifyCode(client.getMailedCode())).statusCode).toBe(
    200,
  );
});

it('refuses the code of another address', async () => {
  const client = await createClient();
  await client.requestCode();

  const response = await client.verifyCode(
    client.getMailedCode(),
    'other@example.com',
  );

  expect(response.statusCode).toBe(400);
});

it('refuses an expired code', async () => {
  const client = await createClient();
  await client.requestCode();
  await database.update(emailCodes).set({expiresAt: new Date(Date.now() - 1)});

  const response = await client.verifyCode(client.getMailedCode());

  expect(response.json().code).toBe('expiredCode');
});

it('accepts a code once when it is sent in parallel', async () => {
  const client = await createClient();
  await client.requestCode();

  const responses = await runInParallel(5, () =>
    client.verifyCode(client.getMailedCode()),
  );

  expect(countStatus(responses, 200)).toBe(1);
});

it('checks only five of many parallel attempts', async () => {
  const client = await createClient();
  await client.requestCode();

  const responses = await runInParallel(30, () =>
    client.verifyCode(client.getWrongCode()),
  );

  expect(
    responses.filter(response => response.json().code === 'invalidCode'),
  ).toHaveLength(5);
});

it('refuses the right code after five wrong ones', async () => {
  const client = await createClient();
  await client.requestCode();
  await runInParallel(5, () => client.verifyCode(client.getWrongCode()));

  const response = await client.verifyCode(client.getMailedCode());

  expect(response.json().code).toBe('expiredCode');
});

it('stores neither the code nor the address', async () => {
  const client = await createClient();
  await client.requestCode();

  const storedText = JSON.stringify(await database.select().from(emailCodes));

  expect(storedText).not.toMatch(
    new RegExp(`${client.getMailedCode()}|${EMAIL}`),
  );
});

it('replies the same whether or not the account exists', async () => {
  const client = await createClient();
  const beforeSignUp = await client.requestCode();
  await client.verifyCode(client.getMailedCode());

  const afterSignUp = await client.requestCode();

  expect([afterSignUp.statusCode, afterSignUp.body]).toEqual([
    beforeSignUp.statusCode,
    beforeSignUp.body,
  ]);
});

it('sends five codes an hour to one address, whichever client asks', async () => {
  const client = await createClient();

  const responses = await runInParallel(8, index =>
    client.requestCode(EMAIL, `192.0.2.${index}`),
  );

  expect(countStatus(responses, 429)).toBe(3);
});

it('sends twenty codes an hour for one client, whichever address it names', async () => {
  const client = await createClient();

  const responses = await runInParallel(22, index =>
    client.requestCode(`user${index}@example.com`),
  );

  expect(countStatus(responses, 429)).toBe(2);
});

it.each([
  '',
  'ada',
  'a@example.com, b@example.com',
  'a@example.com\nBcc: b@example.com',
])('refuses the address %j', async email => {
  const client = await createClient();

  expect((await client.requestCode(email)).statusCode).toBe(400);
});

it('reports a mail that could not be sent', async () => {
  const client = await createClient();
  client.mailer.send.mockRejectedValue(new Error('connection refused'));

  expect((await client.requestCode()).json().code).toBe('mailFailed');
});

it('logs no code, token or address', async () => {
  const lines = [];
  const client = await createClient({
    log: {level: 'trace', stream: {write: line => lines.push(line)}},
  });
  await client.requestCode();

  const {token} = (await client.verifyCode(client.getMailedCode())).json();

  expect(lines.join()).toContain('/auth/email/verify');
  expect(lines.join()).not.toMatch(
    new RegExp(`"${client.getMailedCode()}|${token}|${EMAIL}`),
  );
});
