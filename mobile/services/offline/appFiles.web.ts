import { WEB_BASE } from '@/constants/web';

const AFTER_FIRST_SCREEN_MS = 2000;

/** Starts the service worker that stores the app's files. Browsers allow one only on https and on localhost. */
export function keepAppFiles(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  setTimeout(() => {
    // Private windows may refuse, and then the app just needs a connection to start.
    navigator.serviceWorker.register(`${WEB_BASE}/service-worker.js`).catch(() => undefined);
  }, AFTER_FIRST_SCREEN_MS);
}
