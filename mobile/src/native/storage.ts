import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { chunk } from 'es-toolkit';
import type { KeyValueStorage } from '../device/storage';

// Before Android 12, SQLite binds at most 999 parameters in one statement.
const maxBatchSize = 500;

const database = createAsyncStorage('turnout');

export const storage: KeyValueStorage = {
  keys: () => database.getAllKeys(),
  async getMany(keys) {
    const batches = chunk(keys, maxBatchSize).map(batch =>
      database.getMany(batch),
    );
    return Object.assign({}, ...(await Promise.all(batches)));
  },
  setMany: entries => database.setMany(entries),
  async removeMany(keys) {
    await Promise.all(
      chunk(keys, maxBatchSize).map(batch => database.removeMany(batch)),
    );
  },
};
