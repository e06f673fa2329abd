import {NativeModules} from 'react-native';

const performRequest = jest.fn();
NativeModules.RNAppleAuthModule = {
  isSupported: true,
  performRequest,
  addListener() {},
  removeListeners() {},
};
// The library reads its native module when it loads.
const {phoneAppleSignIn} = require('./appleSignIn');

const CREDENTIAL = {
  identityToken: 'token',
  nonce: 'nonce',
  authorizationCode: 'code',
};

it('returns the token, nonce and code, and nothing else about the user', async () => {
  performRequest.mockResolvedValue({...CREDENTIAL, email: 'ada@example.com'});

  expect(await phoneAppleSignIn.requestCredential()).toEqual(CREDENTIAL);
});

it('asks for a nonce and the email only', async () => {
  performRequest.mockResolvedValue(CREDENTIAL);

  await phoneAppleSignIn.requestCredential();

  expect(performRequest).toHaveBeenLastCalledWith({
    nonceEnabled: true,
    requestedOperation: 1,
    requestedScopes: [0],
  });
});

it('returns null when the user cancels', async () => {
  performRequest.mockRejectedValue({code: '1001'});

  expect(await phoneAppleSignIn.requestCredential()).toBeNull();
});

it('rejects when Apple fails', async () => {
  performRequest.mockRejectedValue({code: '1004'});

  await expect(phoneAppleSignIn.requestCredential()).rejects.toEqual({
    code: '1004',
  });
});

it('rejects a reply without a token', async () => {
  performRequest.mockResolvedValue({...CREDENTIAL, identityToken: null});

  await expect(phoneAppleSignIn.requestCredential()).rejects.toThrow(
    'identityToken',
  );
});
