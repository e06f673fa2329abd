import {openAuthSessionAsync} from 'expo-web-browser';
import type {OAuthBrowser} from '../services/oauthBrowser';

// Must match the intent filter in AndroidManifest.xml and the server's
// APP_RETURN_URL.
const RETURN_URL = 'riffle://discogs';

export const oauthBrowser: OAuthBrowser = {
  returnUrl: RETURN_URL,
  async authorize(authorizeUrl) {
    const result = await openAuthSessionAsync(authorizeUrl, RETURN_URL);
    return result.type === 'success' ? result.url : null;
  },
};
