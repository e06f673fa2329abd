import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTE_COUNT = 12;
const CIPHER_OPTIONS = {authTagLength: 16};

export interface Secrets {
  /** Returns text to store in place of `plaintext`. */
  encrypt(plaintext: string): string;
  /** Throws if `stored` was altered or encrypted with another key. */
  decrypt(stored: string): string;
  /** A keyed hash, for values short enough to guess: codes and addresses. */
  getDigest(value: string): string;
  /** Returns 32 bytes that depend only on the secret key and `purpose`. */
  deriveKey(purpose: string): Buffer;
}

export function createSecrets(secretKey: string): Secrets {
  const deriveKey = (purpose: string) =>
    Buffer.from(hkdfSync('sha256', secretKey, '', purpose, 32));
  const cipherKey = deriveKey('encryption');
  const digestKey = deriveKey('digest');

  return {
    encrypt(plaintext) {
      const iv = randomBytes(IV_BYTE_COUNT);
      const cipher = createCipheriv(ALGORITHM, cipherKey, iv, CIPHER_OPTIONS);
      const data = Buffer.concat([cipher.update(plaintext), cipher.final()]);
      return [iv, cipher.getAuthTag(), data]
        .map(part => part.toString('base64url'))
        .join('.');
    },
    decrypt(stored) {
      const [iv, tag, data] = stored
        .split('.')
        .map(part => Buffer.from(part, 'base64url'));
      const cipher = createDecipheriv(ALGORITHM, cipherKey, iv, CIPHER_OPTIONS);
      cipher.setAuthTag(tag);
      return Buffer.concat([cipher.update(data), cipher.final()]).toString();
    },
    getDigest: value =>
      createHmac('sha256', digestKey).update(value).digest('base64url'),
    deriveKey,
  };
}
