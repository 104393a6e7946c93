import { deleteItem, getItem, setItem } from 'react-native-sensitive-info';
import type { CredentialStorage } from '../credential-storage';

const ITEM_KEY = 'session';

// The library defaults to a biometric key. That would prompt at each token rotation, and a newly
// enrolled fingerprint would invalidate it.
const ITEM_OPTIONS = {
  service: 'org.teleexpertise.app',
  accessControl: 'none',
  iosSynchronizable: false,
} as const;

export function createPhoneCredentialStorage(): CredentialStorage {
  async function writeCredentials(value: string): Promise<void> {
    await setItem(ITEM_KEY, value, ITEM_OPTIONS);
  }
  return {
    createCredentials: writeCredentials,
    updateCredentials: writeCredentials,
    async readCredentials() {
      const item = await getItem(ITEM_KEY, { ...ITEM_OPTIONS, includeValue: true });
      return item?.value ? { status: 'available', value: item.value } : { status: 'empty' };
    },
    async deleteCredentials() {
      await deleteItem(ITEM_KEY, ITEM_OPTIONS);
    },
  };
}
