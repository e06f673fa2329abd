import type {AppleSignIn, GoogleSignIn} from '../../services/signIn';

/** The dev server signs a credential for its test user with a local key. */
async function fetchTestCredential(
  apiUrl: string,
  provider: 'apple' | 'google',
) {
  const response = await fetch(`${apiUrl}/dev/credentials/${provider}`);
  return response.json();
}

export function createFakeAppleSignIn(apiUrl: string): AppleSignIn {
  return {
    isAvailable: true,
    requestCredential: () => fetchTestCredential(apiUrl, 'apple'),
  };
}

export function createFakeGoogleSignIn(apiUrl: string): GoogleSignIn {
  return {requestCredential: () => fetchTestCredential(apiUrl, 'google')};
}
