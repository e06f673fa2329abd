import {appleAuth} from '@invertase/react-native-apple-authentication';
import type {AppleSignIn} from '../services/signIn';

function isCancellation(error: unknown): boolean {
  return (error as {code?: string}).code === appleAuth.Error.CANCELED;
}

export const phoneAppleSignIn: AppleSignIn = {
  isAvailable: appleAuth.isSupported,

  async requestCredential() {
    try {
      // The library generates the nonce and sends Apple its SHA-256.
      const {identityToken, nonce, authorizationCode} =
        await appleAuth.performRequest({
          requestedOperation: appleAuth.Operation.LOGIN,
          requestedScopes: [appleAuth.Scope.EMAIL],
        });
      if (identityToken === null || authorizationCode === null) {
        throw new Error('identityToken and authorizationCode must not be null');
      }
      return {identityToken, nonce, authorizationCode};
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
};
