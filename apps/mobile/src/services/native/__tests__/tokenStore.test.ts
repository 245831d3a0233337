import { tokenStore } from '../tokenStore';

const mockItems = new Map<string, { value: string; keychainAccessible: number }>();

// Only the native module is replaced: the library still validates the key and the value.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  __esModule: true,
  default: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key: string) => mockItems.get(key)?.value ?? null,
    setValueWithKeyAsync: async (
      value: string,
      key: string,
      options: { keychainAccessible: number },
    ) => void mockItems.set(key, { value, ...options }),
    deleteValueWithKeyAsync: async (key: string) => void mockItems.delete(key),
  },
}));

beforeEach(() => tokenStore.setToken('header.payload.signature'));

test('a stored token is read back', async () => {
  expect(await tokenStore.getToken()).toBe('header.payload.signature');
});

test('a deleted token reads as null', async () => {
  await tokenStore.deleteToken();
  expect(await tokenStore.getToken()).toBeNull();
});

test('the token is readable after the first unlock, on this device only', () => {
  expect([...mockItems.values()]).toMatchObject([{ keychainAccessible: 1 }]);
});
