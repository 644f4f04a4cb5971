import { act, cleanupAsync, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { SignedIn } from '#domain/accounts/api';
import { AppRoot } from '@/app/AppRoot';
import { navigationRef } from '@/app/navigation/actions';
import { queryClient } from '@/services/api/cache';
import { usePendingLink } from '@/stores/pendingLink';
import { useSession } from '@/stores/session';
import { refuseLooseText } from './looseText';
import { device } from './mocks/device';

const linkTo = (path: string): string => `rentalsearch://${path}`;

/** Starts the whole app, signed in as `person` or signed out, and opened by a link if there is a `path`. */
export async function openApp(person: SignedIn | null, path?: string): Promise<void> {
  device.keychain.clear();
  if (person) device.keychain.set('session', JSON.stringify({ token: person.token, user: person.user }));
  await restartApp(path);
}

/** Quits the app and starts it again. Only what it stored on the device is left. */
export async function restartApp(path?: string): Promise<void> {
  await cleanupAsync();
  queryClient.clear();
  useSession.setState(useSession.getInitialState());
  usePendingLink.setState({ path: null });
  device.launchUrl = path ? linkTo(path) : null;
  render(<AppRoot />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Opens a link while the app is running. */
export function followLink(path: string): void {
  act(() => device.linkListeners.forEach((listener) => listener({ url: linkTo(path) })));
}

function setConnected(isConnected: boolean): void {
  device.connected = isConnected;
  if (!isConnected) device.sockets.forEach((socket) => socket.terminate());
  act(() => device.networkListeners.forEach((listener) => listener({ isConnected })));
}

export const goOffline = (): void => setConnected(false);
export const goOnline = (): void => setConnected(true);

/** Waits for an enabled control with this accessible name, and presses it. */
export async function tap(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  refuseLooseText();
  fireEvent.press(control);
}

/** Waits for the tab bar, and presses a tab. */
export async function openTab(title: string): Promise<void> {
  const matches = await screen.findAllByLabelText(new RegExp(`^${title}(, \\d+ waiting)?$`));
  refuseLooseText();
  fireEvent.press(matches.at(-1)!);
}

/** Waits for the field with this label, and replaces its text. */
export async function fill(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
