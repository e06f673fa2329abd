import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {phoneGoogleSignIn} from './googleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('expo-constants', () => ({
  expoConfig: {
    extra: {
      apiUrl: 'https://example.com',
      googleWebClientId: 'web',
      googleIosClientId: 'ios',
    },
  },
}));

beforeEach(() => {
  jest.resetAllMocks();
  GoogleSignin.signIn.mockResolvedValue({
    type: 'success',
    data: {idToken: 'token'},
  });
});

it("returns an ID token requested for the build's clients", async () => {
  expect(await phoneGoogleSignIn.requestCredential()).toEqual({
    idToken: 'token',
  });
  expect(GoogleSignin.configure).toHaveBeenCalledWith({
    webClientId: 'web',
    iosClientId: 'ios',
  });
});

it("ends Google's own session", async () => {
  await phoneGoogleSignIn.requestCredential();

  expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
});

it('returns null when the user cancels', async () => {
  GoogleSignin.signIn.mockResolvedValue({type: 'cancelled', data: null});

  expect(await phoneGoogleSignIn.requestCredential()).toBeNull();
});

it('rejects without Play services', async () => {
  GoogleSignin.hasPlayServices.mockRejectedValue(
    new Error('Play services not available'),
  );

  await expect(phoneGoogleSignIn.requestCredential()).rejects.toThrow(
    'Play services',
  );
});

it('rejects a reply without a token', async () => {
  GoogleSignin.signIn.mockResolvedValue({
    type: 'success',
    data: {idToken: null},
  });

  await expect(phoneGoogleSignIn.requestCredential()).rejects.toThrow(
    'googleWebClientId',
  );
});
