import * as Linking from 'expo-linking';
import { WEB_BASE } from '@/constants/web';
import { openLink } from './actions';

/** `scheme://join/X`, `https://host/app/join/X` and Expo Go's `exp://host/--/join/X` all give `join/X`. */
export function pathOfLink(url: string): string {
  const [, scheme, rest = ''] = /^([\w+.-]+):\/\/(.*)$/.exec(url) ?? [];
  if (/^exps?$/.test(scheme)) return rest.split('/--/')[1] ?? '';
  if (/^https?$/.test(scheme)) return rest.split(`${WEB_BASE}/`)[1] ?? '';
  return rest.replace(/^\/+/, '');
}

function receive(url: string | null): void {
  const path = url && pathOfLink(url);
  if (path) openLink(path);
}

/** Takes in the link that started the app. */
export const readFirstLink = async (): Promise<void> => receive(await Linking.getInitialURL());

/** Takes in links for as long as the app runs. */
export function watchLinks(): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
  return () => subscription.remove();
}
