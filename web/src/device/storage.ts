import type { Keystore } from '@turnout/mobile/src/device/keystore';
import type { KeyValueStorage } from '@turnout/mobile/src/device/storage';
import * as idb from 'idb-keyval';

export function createStorage(database: string): KeyValueStorage {
  const store = idb.createStore(database, 'entries');
  return {
    keys: () => idb.keys<string>(store),
    async getMany(keys) {
      const values = await idb.getMany<string | undefined>(keys, store);
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: entries => idb.setMany(Object.entries(entries), store),
    removeMany: keys => idb.delMany(keys, store),
  };
}

/** A browser has no keystore: the secret is as private as the origin's other data. */
export function createKeystore(database: string): Keystore {
  const store = idb.createStore(database, 'entries');
  return {
    read: async () => (await idb.get<string>('secret', store)) ?? null,
    write: secret => idb.set('secret', secret, store),
    clear: () => idb.clear(store),
  };
}
