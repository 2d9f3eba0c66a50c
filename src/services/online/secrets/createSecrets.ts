import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Secrets } from './Secrets';

export const createSecrets = (): Secrets => ({
  async read(key) {
    const entry = await getGenericPassword({ service: key });
    return entry ? entry.password : null;
  },
  async write(key, secret) {
    // Never in a backup, and writable while locked: a refresh can end after the screen has gone dark.
    await setGenericPassword(key, secret, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async remove(key) {
    await resetGenericPassword({ service: key });
  },
});
