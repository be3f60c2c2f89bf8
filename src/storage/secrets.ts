import * as SecureStore from 'expo-secure-store';

const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** Small values in the device's keychain or keystore. They stay out of backups. */
export const secrets = {
  read: (key: string): string | null => SecureStore.getItem(key, OPTIONS),
  write: (key: string, value: string): void => SecureStore.setItem(key, value, OPTIONS),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, OPTIONS),
};
