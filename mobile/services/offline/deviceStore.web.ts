import type { DeviceStore } from './deviceStore';

// expo-sqlite's web build fails in a second tab.
export const deviceStore: DeviceStore = {
  get: (key) => localStorage.getItem(key),
  set: (key, value) => localStorage.setItem(key, value),
  remove: (key) => localStorage.removeItem(key),
  keys: () => Object.keys(localStorage),
};
