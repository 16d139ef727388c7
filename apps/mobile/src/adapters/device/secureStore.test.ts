import NativeSecureStore from 'expo-secure-store/build/ExpoSecureStore';
import { secureStore } from './secureStore';

// Only the native module is replaced, so the library's own validation runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key: string) => items.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value: string, key: string) => void items.set(key, value)),
    deleteValueWithKeyAsync: async (key: string) => void items.delete(key),
  };
});

test('returns a stored value', async () => {
  await secureStore.setItem('session', '{"token":"abc"}');
  expect(await secureStore.getItem('session')).toBe('{"token":"abc"}');
});

test('returns null for a removed key', async () => {
  await secureStore.setItem('session', 'value');
  await secureStore.removeItem('session');
  expect(await secureStore.getItem('session')).toBeNull();
});

test('keeps a value readable on a locked phone, and out of backups', async () => {
  await secureStore.setItem('session', 'value');
  expect(NativeSecureStore.setValueWithKeyAsync).toHaveBeenLastCalledWith('value', 'session', {
    keychainAccessible: NativeSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('rejects a key that the keychain cannot hold', async () => {
  await expect(secureStore.setItem('user:1', 'value')).rejects.toThrow('Invalid key');
});
