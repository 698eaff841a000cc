import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { nativeSecureStorage, openNativeDatabase } from './storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

it('stores a value so that it is readable while the phone is locked', async () => {
  await nativeSecureStorage.setItem('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

it('rejects when the keychain is unreadable, unlike for a missing key', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Interaction not allowed'));

  await expect(nativeSecureStorage.getItem('token')).rejects.toThrow('Interaction not allowed');
});

it('opens the database traccia.db', async () => {
  await openNativeDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith('traccia.db');
});
