import { setTimeout as delay } from 'node:timers/promises';
import type { LiveEvent } from '#domain/live';
import type { Notice } from '../platform/bus';
import { groupBy } from '../platform/groupBy';
import type { Recipient } from './recipients';

/** What the hub needs of a WebSocket. */
export interface Line {
  bufferedAmount: number;
  send(text: string): void;
  close(code: number, reason: string): void;
  terminate(): void;
}

export interface Listener {
  line: Line;
  sessionId: string;
  userId: string;
}

/** Sends events to the open sockets of whoever the database allows at the moment of sending. */
export interface LiveHub {
  add(listener: Listener): void;
  remove(listener: Listener): void;
  linesOf(sessionId: string): number;
  handle(notice: Notice): void;
  /** Closes every socket whose session has ended. */
  dropEnded(): Promise<void>;
  /** Resolves once every event so far has been sent. */
  flushed(): Promise<void>;
}

export const SESSION_OVER = 4401;
export const MAX_BUFFERED_BYTES = 256 * 1024;
const RETRY_DELAYS_MS = [200, 800, 2000, 5000];
/** Few enough that reading their rows holds up no request. */
const SESSIONS_A_CHECK = 250;

type LiveNotice = Extract<Notice, { kind: 'live' }>;

export function sendOrDrop(line: Line, message: object): void {
  if (line.bufferedAmount > MAX_BUFFERED_BYTES) line.terminate();
  else line.send(JSON.stringify(message));
}

/** Someone told by name, such as an agent or a member just removed, learns nothing of a search that they can't read. */
function forOutsider({ searchId, shortlistItemId: _, ...event }: LiveEvent): LiveEvent {
  return event.type === 'access.lost' ? { ...event, id: searchId } : event;
}

export function createLiveHub(
  find: (searchIds: string[], userIds: string[]) => Promise<Recipient[]>,
  onError: (error: unknown) => void,
): LiveHub {
  const bySession = new Map<string, Set<Listener>>();
  const everyone = (): Listener[] => [...bySession.values()].flatMap((listeners) => [...listeners]);
  let waiting: LiveNotice[] = [];
  let sending = Promise.resolve();

  /** `ready` makes a client read everything again. */
  const askToRefresh = (): void => everyone().forEach(({ line }) => sendOrDrop(line, { type: 'ready' }));

  async function send(batch: LiveNotice[]): Promise<void> {
    const searchIds = new Set(
      batch.flatMap(({ to, event }) => [to.searchId ?? [], event.searchId ?? []].flat()),
    );
    const userIds = new Set(batch.flatMap(({ to }) => to.userIds ?? []));
    const found = groupBy(await find([...searchIds], [...userIds]), (row) => row.searchId ?? row.userId);
    const sessionsOf = (key = ''): string[] => (found.get(key) ?? []).map((row) => row.sessionId);
    for (const { to, event } of batch) {
      const readers = new Set(sessionsOf(event.searchId));
      for (const sessionId of new Set(
        [to.searchId, ...(to.userIds ?? [])].flatMap((key) => sessionsOf(key)),
      )) {
        for (const { line } of bySession.get(sessionId) ?? []) {
          sendOrDrop(line, readers.has(sessionId) ? event : forOutsider(event));
        }
      }
    }
  }

  /** Events that arrive during a look-up share the next one, so order holds and a burst costs few queries. */
  async function sendWaiting(): Promise<void> {
    const batch = waiting;
    waiting = [];
    for (const wait of RETRY_DELAYS_MS) {
      try {
        return await send(batch);
      } catch (error) {
        if (bySession.size === 0) return;
        onError(error);
        await delay(wait);
      }
    }
    askToRefresh();
  }

  async function dropEnded(listeners: Listener[]): Promise<void> {
    while (listeners.length > 0) {
      const some = listeners.splice(0, SESSIONS_A_CHECK);
      const current = await find([], [...new Set(some.map(({ userId }) => userId))]);
      const alive = new Set(current.map(({ sessionId }) => sessionId));
      for (const { line, sessionId } of some)
        if (!alive.has(sessionId)) line.close(SESSION_OVER, 'Signed out');
    }
  }

  return {
    add(listener) {
      bySession.set(
        listener.sessionId,
        (bySession.get(listener.sessionId) ?? new Set<Listener>()).add(listener),
      );
    },
    remove(listener) {
      const listeners = bySession.get(listener.sessionId);
      if (listeners?.delete(listener) && listeners.size === 0) bySession.delete(listener.sessionId);
    },
    linesOf: (sessionId) => bySession.get(sessionId)?.size ?? 0,
    handle(notice) {
      if (bySession.size === 0) return;
      if (notice.kind === 'gap') askToRefresh();
      else if (notice.kind === 'sessions-ended')
        dropEnded(everyone().filter(({ userId }) => userId === notice.userId)).catch(onError);
      else if (waiting.push(notice) === 1) sending = sending.then(sendWaiting);
    },
    dropEnded: () => dropEnded(everyone()),
    flushed: () => sending,
  };
}
