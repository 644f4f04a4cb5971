import { z } from 'zod';
import { liveEventSchema, type LiveEvent } from '#domain/live';
import { backoffMs } from '@/utils/backoff';
import { parseJson } from '@/utils/json';

const SESSION_OVER = 4401;
const QUIET_BEFORE_PING_MS = 25_000;
const ANSWER_WITHIN_MS = 10_000;

const messageSchema = z.union([liveEventSchema, z.object({ type: z.literal('ready') })]);

interface ChannelOptions {
  url: string;
  token: string;
  onEvent(event: LiveEvent): void;
  /** Events flow from now on. Any that were sent while there was no socket are lost. */
  onReady(afterGap: boolean): void;
  /** The socket was lost, or could not be opened. It will be tried again. */
  onDrop(): void;
  onSessionOver(): void;
}

interface Channel {
  /** Checks the socket now, or reconnects without waiting, as when the network or the app comes back. */
  wake(): void;
  close(): void;
}

/** Keeps one socket to the server open, with a heartbeat, and reconnects with backoff. */
export function openChannel({
  url,
  token,
  onEvent,
  onReady,
  onDrop,
  onSessionOver,
}: ChannelOptions): Channel {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let ready = false;
  let failures = 0;

  function after(ms: number, step: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(step, ms);
  }

  function connect(): void {
    const opened = new WebSocket(url);
    socket = opened;
    after(ANSWER_WITHIN_MS, retry);
    opened.onopen = () => opened.send(JSON.stringify({ token }));
    opened.onmessage = ({ data }) => receive(String(data));
    // A close always follows an error.
    opened.onerror = () => undefined;
    opened.onclose = ({ code }) => {
      if (code !== SESSION_OVER) return retry();
      hangUp();
      onSessionOver();
    };
  }

  function receive(text: string): void {
    after(QUIET_BEFORE_PING_MS, ping);
    const message = parseJson(messageSchema, text);
    if (!message) return;
    if (message.type !== 'ready') return onEvent(message);
    // The server repeats `ready` when it may itself have missed events.
    const afterGap = ready || failures > 0;
    ready = true;
    failures = 0;
    onReady(afterGap);
  }

  function ping(): void {
    socket?.send(JSON.stringify({ type: 'ping' }));
    after(ANSWER_WITHIN_MS, retry);
  }

  function retry(): void {
    hangUp();
    after(backoffMs(failures++, 500, 30_000), connect);
    onDrop();
  }

  function hangUp(): void {
    clearTimeout(timer);
    ready = false;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  connect();
  return {
    wake() {
      if (ready) ping();
      else if (!socket) connect();
    },
    close: hangUp,
  };
}
