type NetworkListener = (state: { isConnected: boolean }) => void;

/** The state of the pretend phone, which the mocks of native modules share with the tests. */
export const device = {
  serverUrl: '',
  connected: true,
  networkListeners: new Set<NetworkListener>(),
  linkListeners: new Set<(event: { url: string }) => void>(),
  launchUrl: null as string | null,
  keychain: new Map<string, string>(),
  storage: new Map<string, string>(),
  sockets: new Set<{ terminate(): void }>(),
};

export function resetDevice(): void {
  device.connected = true;
  device.launchUrl = null;
  device.keychain.clear();
  device.storage.clear();
}
