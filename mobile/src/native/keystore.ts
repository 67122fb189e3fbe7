import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keystore } from '../device/keystore';

const service = 'turnout';

export const keystore: Keystore = {
  async read() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async write(secret) {
    const result = await setGenericPassword('tokens', secret, {
      service,
      // Tokens are refreshed while the phone is locked, and are excluded from backups.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error('setGenericPassword returned false.');
    }
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
