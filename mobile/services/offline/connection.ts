import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import { http } from '@/services/api/http';
import { backoffMs } from '@/utils/backoff';

const useConnection = create(() => ({ online: true }));

/** False while the device has no network or the server does not answer. */
export const useOnline = (): boolean => useConnection((state) => state.online);
export const isOnline = (): boolean => useConnection.getState().online;

export const onConnectionChange = (listener: (online: boolean) => void): (() => void) =>
  useConnection.subscribe(({ online }, before) => online !== before.online && listener(online));

export const reportReachable = (): void => useConnection.setState({ online: true });
export const reportUnreachable = (): void => useConnection.setState({ online: false });

async function serverAnswers(): Promise<boolean> {
  const answer = await http.get('/health', { timeout: 5000 }).catch(() => undefined);
  return answer?.status === 200;
}

/** For a hint that the server has gone, such as a dropped socket. A proxy may block sockets alone, so this asks. */
export async function doubtConnection(): Promise<void> {
  if (isOnline() && !(await serverAnswers())) reportUnreachable();
}

/**
 * Follows the device's network, and while offline keeps asking the server whether it is back.
 * The server's answer wins: a laptop with no network still reaches a server of its own.
 */
export function watchConnection(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let watching = true;

  async function probe(failures: number): Promise<void> {
    const answers = await serverAnswers();
    if (!watching || isOnline()) return;
    if (answers) return reportReachable();
    clearTimeout(timer);
    timer = setTimeout(() => void probe(failures + 1), backoffMs(failures, 1000, 15_000));
  }

  const stopProbing = onConnectionChange((online) => {
    clearTimeout(timer);
    // Not at once: a read that keeps failing would otherwise spin against a healthy server.
    if (!online) timer = setTimeout(() => void probe(0), 500);
  });

  // NetInfo's own reachability test would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopListening = NetInfo.addEventListener(({ isConnected }) =>
    useConnection.setState({ online: isConnected !== false }),
  );

  return () => {
    watching = false;
    stopProbing();
    stopListening();
    clearTimeout(timer);
    reportReachable();
  };
}
