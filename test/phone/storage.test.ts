import { keystore } from '@turnout/mobile/src/native/keystore';
import { storage } from '@turnout/mobile/src/native/storage';
import { nativeModules } from './support/native-modules';

describe('storage', () => {
  const keys = Array.from({ length: 2500 }, (_, index) => `key-${index}`);
  const entries = Object.fromEntries(keys.map(key => [key, `${key}-value`]));

  test('returns null for a missing key', async () => {
    expect(await storage.getMany(['missing'])).toEqual({ missing: null });
  });

  test("reads more keys than SQLite's parameter limit", async () => {
    await storage.setMany(entries);
    expect(await storage.getMany(keys)).toEqual(entries);
  });

  test("removes more keys than SQLite's parameter limit", async () => {
    await storage.setMany(entries);
    await storage.removeMany(keys);
    expect(await storage.keys()).toEqual([]);
  });
});

describe('keystore', () => {
  const keychain = nativeModules.RNKeychainManager;

  test('reads what was written', async () => {
    await keystore.write('secret');
    expect(await keystore.read()).toBe('secret');
  });

  test('returns null after clear', async () => {
    await keystore.write('secret');
    await keystore.clear();
    expect(await keystore.read()).toBeNull();
  });

  test('stores the secret so that a locked phone can read it', async () => {
    await keystore.write('secret');
    expect(
      keychain.setGenericPasswordForOptions.mock.lastCall[0],
    ).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  test('does not report a read failure as an empty store', async () => {
    keychain.getGenericPasswordForOptions.mockRejectedValue(
      new Error('locked'),
    );
    await expect(keystore.read()).rejects.toThrow('locked');
  });

  test('rejects when the library resolves a write with false', async () => {
    keychain.setGenericPasswordForOptions.mockResolvedValue(false);
    await expect(keystore.write('secret')).rejects.toThrow('returned false');
  });
});
