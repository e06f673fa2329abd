export interface AppleCredential {
  identityToken: string;
  /** The unhashed nonce; the token's `nonce` claim is its SHA-256. */
  nonce: string;
  /** Exchanged by the server for the token that account deletion revokes. */
  authorizationCode: string;
}

export interface AppleSignIn {
  /** False on Android, which has no native Sign in with Apple. */
  isAvailable: boolean;
  /** Resolves to null when the user cancels. */
  requestCredential(): Promise<AppleCredential | null>;
}

export interface GoogleCredential {
  idToken: string;
}

export interface GoogleSignIn {
  /** Resolves to null when the user cancels. */
  requestCredential(): Promise<GoogleCredential | null>;
}
