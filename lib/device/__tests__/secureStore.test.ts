import * as SecureStore from 'expo-secure-store';

import { secureStore } from '../secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('binds a stored value to this device', async () => {
  await secureStore.setItem('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('treats a value that cannot be decrypted as absent', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Could not decrypt the value'));

  expect(await secureStore.getItem('token')).toBeNull();
});

test('rejects when a value cannot be stored', async () => {
  jest.mocked(SecureStore.setItemAsync).mockRejectedValue(new Error('Could not encrypt the value'));

  await expect(secureStore.setItem('token', 'secret')).rejects.toThrow('Could not encrypt');
});
