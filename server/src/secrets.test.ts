import {createSecrets} from './secrets';

const secrets = createSecrets('key');

it('decrypts what it encrypted', () => {
  expect(secrets.decrypt(secrets.encrypt('tökén'))).toBe('tökén');
});

it('encrypts one value differently each time', () => {
  expect(secrets.encrypt('token')).not.toBe(secrets.encrypt('token'));
});

it('refuses a value encrypted with another key', () => {
  const stored = createSecrets('other key').encrypt('token');

  expect(() => secrets.decrypt(stored)).toThrow('unable to authenticate');
});

it('gives a digest that depends on the key', () => {
  expect(secrets.getDigest('123456')).not.toBe(
    createSecrets('other key').getDigest('123456'),
  );
});
