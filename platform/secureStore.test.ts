import {setGenericPassword} from 'react-native-keychain';
import {phoneSecureStore} from './secureStore';

jest.mock('react-native-keychain', () => {
  const passwords = new Map();
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly'},
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'noAuthentication'},
    setGenericPassword: jest.fn(async (_username, password, {service}) =>
      passwords.set(service, password),
    ),
    getGenericPassword: async ({service}) =>
      passwords.has(service) && {password: passwords.get(service)},
    resetGenericPassword: async ({service}) => passwords.delete(service),
  };
});

it('keeps each key separately', async () => {
  await phoneSecureStore.setItem('first', 'a');
  await phoneSecureStore.setItem('second', 'b');

  expect(await phoneSecureStore.getItem('first')).toBe('a');
});

it('returns null for a removed key', async () => {
  await phoneSecureStore.setItem('key', 'value');

  await phoneSecureStore.removeItem('key');

  expect(await phoneSecureStore.getItem('key')).toBeNull();
});

it('binds an item to this device without a biometric prompt', async () => {
  await phoneSecureStore.setItem('key', 'value');

  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'thisDeviceOnly',
    storage: 'noAuthentication',
  });
});

it('rejects when the keychain does not store the item', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(phoneSecureStore.setItem('key', 'value')).rejects.toThrow(
    'did not store',
  );
});
