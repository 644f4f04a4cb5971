import type { BuildSettings } from '@/services/buildSettings';

const USUAL_BUILD: BuildSettings = { hasAndroidMapKey: true };

type NetworkListener = (state: { isConnected: boolean }) => void;

/** The state of the pretend phone, which the mocks of native modules share with the tests. */
export const device = {
  serverUrl: '',
  build: USUAL_BUILD,
  connected: true,
  networkListeners: new Set<NetworkListener>(),
  linkListeners: new Set<(event: { url: string }) => void>(),
  launchUrl: null as string | null,
  keychain: new Map<string, string>(),
  storage: new Map<string, string>(),
  sockets: new Set<{ terminate(): void }>(),
};

export function resetDevice(): void {
  device.build = USUAL_BUILD;
  device.connected = true;
  device.launchUrl = null;
  device.keychain.clear();
  device.storage.clear();
}
