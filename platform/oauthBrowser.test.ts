import {openAuthSessionAsync} from 'expo-web-browser';
import {oauthBrowser} from './oauthBrowser';

jest.mock('expo-web-browser', () => ({openAuthSessionAsync: jest.fn()}));

const AUTHORIZE_URL = 'https://discogs.test/oauth/authorize?oauth_token=token';

it('resolves to the redirect that ended the session', async () => {
  const url = 'riffle://discogs?oauth_verifier=verifier';
  openAuthSessionAsync.mockResolvedValue({type: 'success', url});

  expect(await oauthBrowser.authorize(AUTHORIZE_URL)).toBe(url);
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    AUTHORIZE_URL,
    'riffle://discogs',
  );
});

it.each(['cancel', 'dismiss'])('resolves to null on %s', async type => {
  openAuthSessionAsync.mockResolvedValue({type});

  expect(await oauthBrowser.authorize(AUTHORIZE_URL)).toBeNull();
});
