import AsyncStorage from '@react-native-async-storage/async-storage';
import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { createNativeSecureStore } from './createNativeSecureStore';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async (key: string) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key: string, value: string) => mockKeychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key: string) => mockKeychain.delete(key)),
}));

const store = createNativeSecureStore(AsyncStorage);

beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
});

it('keeps a value across launches', async () => {
  await store.setItem('token', 'secret');
  expect(await createNativeSecureStore(AsyncStorage).getItem('token')).toBe('secret');
});

it('writes values that are readable while the phone is locked', async () => {
  await store.setItem('token', 'secret');
  expect(setItemAsync).toHaveBeenCalledWith('token', 'secret', { keychainAccessible: 1 });
});

it('removes a value', async () => {
  await store.setItem('token', 'secret');
  await store.removeItem('token');
  expect(await store.getItem('token')).toBeNull();
});

it('deletes a value from a previous installation', async () => {
  mockKeychain.set('token', 'stale');
  expect(await store.getItem('token')).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

it('keeps a value written after storage was cleared in the same process', async () => {
  await store.getItem('token');
  await AsyncStorage.clear();
  await store.setItem('token', 'secret');
  expect(await createNativeSecureStore(AsyncStorage).getItem('token')).toBe('secret');
});

it('orders a read after a concurrent first write', async () => {
  const [, value] = await Promise.all([store.setItem('token', 'secret'), store.getItem('token')]);
  expect(value).toBe('secret');
});

it('keeps the value when a read fails', async () => {
  await store.setItem('token', 'secret');
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('Keychain locked'));
  await expect(store.getItem('token')).rejects.toThrow('Keychain locked');
  expect(await store.getItem('token')).toBe('secret');
});
