import { deviceStore, type DeviceStore } from './deviceStore';

const ROOT = 'account/';

/** The part of the device's storage that belongs to one account. It is emptied when that account signs out. */
export function accountStore(accountId: string): DeviceStore {
  const prefix = `${ROOT}${accountId}/`;
  return {
    get: (key) => deviceStore.get(prefix + key),
    set(key, value) {
      try {
        deviceStore.set(prefix + key, value);
      } catch {
        // Storage is full. Having no copy is better than passing an old one off as the latest.
        deviceStore.remove(prefix + key);
      }
    },
    remove: (key) => deviceStore.remove(prefix + key),
    keys: () =>
      deviceStore
        .keys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export function wipeAccountStoresExcept(accountIds: string[]): void {
  for (const key of deviceStore.keys()) {
    if (key.startsWith(ROOT) && !accountIds.includes(key.split('/')[1])) deviceStore.remove(key);
  }
}

/** Removes an account's entries: all of them, or those whose key or value holds some text. */
export function wipeAccountStore(accountId: string, mentioning = ''): void {
  const store = accountStore(accountId);
  for (const key of store.keys()) {
    if (key.includes(mentioning) || store.get(key)?.includes(mentioning)) store.remove(key);
  }
}
