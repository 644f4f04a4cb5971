import { sessionSchema } from '#domain/accounts/api';
import { parseJson } from '@/utils/json';
import type { SessionVault } from './vault';

/**
 * Each tab keeps its own session in sessionStorage, so two tabs can be two people.
 * localStorage holds the last sign-in, from which a new tab starts.
 */
const KEY = 'session';
const SIGNED_OUT = '';
const SAMPLE_ADDRESSES = '@sample.example';

const tokenIn = (stored: string | null): string | undefined => parseJson(sessionSchema, stored)?.token;

// Every tab holds a shared lock named after its session, which the browser releases when the tab closes.
let held: { name: string; release: () => void } | undefined;

const heldLocks = async (): Promise<string[]> =>
  ((await navigator.locks.query()).held ?? []).map(({ name = '' }) => name);

function hold(stored: string | null): void {
  const session = parseJson(sessionSchema, stored);
  const name = session && `${session.user.id} ${session.token.slice(-16)}`;
  if (held?.name === name) return;
  held?.release();
  held = undefined;
  if (!name || !('locks' in navigator)) return;
  const released = new Promise<void>((release) => (held = { name, release }));
  void navigator.locks.request(name, { mode: 'shared' }, () => released);
}

/** The last sign-in, unless it is a sample account open in another tab: the demo offers a second tab as a second person. */
async function inherited(): Promise<string | null> {
  const stored = localStorage.getItem(KEY);
  const user = parseJson(sessionSchema, stored)?.user;
  if (!user?.email?.endsWith(SAMPLE_ADDRESSES) || !('locks' in navigator)) return stored;
  return (await heldLocks()).some((name) => name.startsWith(user.id)) ? null : stored;
}

export const vault: SessionVault = {
  async read() {
    const stored = sessionStorage.getItem(KEY) ?? (await inherited());
    if (stored) sessionStorage.setItem(KEY, stored);
    hold(stored);
    return stored;
  },
  async write(session) {
    const token = tokenIn(session);
    const isNewSignIn = token !== tokenIn(sessionStorage.getItem(KEY));
    if (isNewSignIn || token === tokenIn(localStorage.getItem(KEY))) localStorage.setItem(KEY, session);
    sessionStorage.setItem(KEY, session);
    hold(session);
  },
  async clear() {
    if (tokenIn(localStorage.getItem(KEY)) === tokenIn(sessionStorage.getItem(KEY)))
      localStorage.removeItem(KEY);
    sessionStorage.setItem(KEY, SIGNED_OUT);
    hold(null);
  },
  async isShared() {
    if (!held) return false;
    return (await heldLocks()).filter((name) => name === held?.name).length > 1;
  },
  async otherAccounts() {
    if (!('locks' in navigator)) return null;
    const inTabs = (await heldLocks()).map((name) => name.split(' ')[0]);
    const last = parseJson(sessionSchema, localStorage.getItem(KEY));
    return last ? [...inTabs, last.user.id] : inTabs;
  },
};
