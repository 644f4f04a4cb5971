import Storage from 'expo-sqlite/kv-store';

export interface DeviceStore {
  get(key: string): string | null;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
}

/** Small values that outlast the app, in SQLite. */
export const deviceStore: DeviceStore = {
  get: (key) => Storage.getItemSync(key),
  set: (key, value) => Storage.setItemSync(key, value),
  remove: (key) => void Storage.removeItemSync(key),
  keys: () => Storage.getAllKeysSync(),
};
