import { Linking } from 'react-native';
import { announceFailure } from '@/components/ui/toasts';
import { shellWording } from '@/constants/shellWording';

/** Hands an address to the browser or another app, and says so if none takes it. */
export function openOutside(url: string, failure: string = shellWording.cannotOpenLink): void {
  // React Native's own Linking opens a new tab in a browser, where Expo's would leave the app.
  Linking.openURL(url).catch(() => announceFailure(failure));
}
