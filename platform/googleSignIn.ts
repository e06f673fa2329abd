import {GoogleSignin} from '@react-native-google-signin/google-signin';
import type {GoogleSignIn} from '../services/signIn';
import {buildSettings} from './config';

export const phoneGoogleSignIn: GoogleSignIn = {
  async requestCredential() {
    GoogleSignin.configure({
      webClientId: buildSettings.googleWebClientId,
      iosClientId: buildSettings.googleIosClientId,
    });
    await GoogleSignin.hasPlayServices({showPlayServicesUpdateDialog: true});
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') {
      return null;
    }
    // Riffle has its own session. If Google's stayed, the next sign-in on
    // Android would skip the account chooser.
    await GoogleSignin.signOut();
    const {idToken} = response.data;
    if (idToken === null) {
      throw new Error('idToken must not be null; check googleWebClientId');
    }
    return {idToken};
  },
};
