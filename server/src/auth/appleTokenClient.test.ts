import {generateKeyPairSync} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {jwtVerify, UnsecuredJWT} from 'jose';
import {createAppleTokenClient} from './appleTokenClient';

const {publicKey, privateKey} = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
});

async function startAppleServer(statusCode, replyBody?) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({
      path: request.url,
      ...Object.fromEntries(new URLSearchParams(await text(request))),
    });
    response.writeHead(statusCode).end(JSON.stringify(replyBody));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
  });
  const client = createAppleTokenClient({
    origin: `http://127.0.0.1:${server.address().port}`,
    clientId: 'com.example.riffle',
    teamId: 'TEAM',
    keyId: 'KEY',
    privateKeyPem: privateKey.export({type: 'pkcs8', format: 'pem'}),
  });
  return {client, requests};
}

it('exchanges a code for the refresh token and its subject', async () => {
  const {client, requests} = await startAppleServer(200, {
    id_token: new UnsecuredJWT({sub: 'user'}).encode(),
    refresh_token: 'refresh',
  });

  const tokens = await client.exchangeCode('code');

  expect(tokens).toEqual({subject: 'user', refreshToken: 'refresh'});
  expect(requests).toMatchObject([
    {path: '/auth/token', code: 'code', grant_type: 'authorization_code'},
  ]);
});

it('revokes a refresh token', async () => {
  const {client, requests} = await startAppleServer(200);

  await client.revokeToken('refresh');

  expect(requests).toMatchObject([
    {
      path: '/auth/revoke',
      client_id: 'com.example.riffle',
      token: 'refresh',
      token_type_hint: 'refresh_token',
    },
  ]);
});

it('authenticates with an ES256 client secret', async () => {
  const {client, requests} = await startAppleServer(200);

  await client.revokeToken('refresh');

  expect(await jwtVerify(requests[0].client_secret, publicKey)).toMatchObject({
    protectedHeader: {alg: 'ES256', kid: 'KEY'},
    payload: {
      iss: 'TEAM',
      sub: 'com.example.riffle',
      aud: 'https://appleid.apple.com',
    },
  });
});

it('rejects when Apple refuses the code', async () => {
  const {client} = await startAppleServer(400, {error: 'invalid_grant'});

  await expect(client.exchangeCode('code')).rejects.toThrow('received 400');
});
