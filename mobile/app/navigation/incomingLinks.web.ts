import { WEB_BASE } from '@/constants/web';
import { usePendingLink } from '@/stores/pendingLink';
import { openLink } from './actions';
import { stateForLink } from './linkConfig';

const KEY = 'pendingLink';

export async function readFirstLink(): Promise<void> {
  const { pathname, search } = window.location;
  const path = pathname.slice(`${WEB_BASE}/`.length);
  // After a reload on Sign-in, the link that led there is still the one to open.
  const waiting = !path || stateForLink('signedOut', path) ? sessionStorage.getItem(KEY) : null;
  if (waiting ?? path) openLink(waiting ?? path + search);
}

export const watchLinks = (): (() => void) =>
  usePendingLink.subscribe(({ path }) =>
    path ? sessionStorage.setItem(KEY, path) : sessionStorage.removeItem(KEY),
  );
