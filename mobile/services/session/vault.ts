import * as SecureStore from 'expo-secure-store';

const KEY = 'session';

/** Where the session is kept between starts. */
export interface SessionVault {
  read(): Promise<string | null>;
  write(session: string): Promise<void>;
  clear(): Promise<void>;
  /** Whether another window is using the same session, and would be signed out if it were revoked. */
  isShared(): Promise<boolean>;
  /** The ids of the accounts that other windows are using or would start with. Null when that can't be known. */
  otherAccounts(): Promise<string[] | null>;
}

export const vault: SessionVault = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (session) =>
    SecureStore.setItemAsync(KEY, session, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(KEY),
  isShared: async () => false,
  otherAccounts: async () => [],
};
