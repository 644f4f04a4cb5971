import { once } from 'node:events';
import WebSocket from 'ws';
import { LIVE_PATH, type LiveEvent, type LiveEventType } from '#domain/live';

export interface TestSocket {
  socket: WebSocket;
  /** Every event received. */
  events: LiveEvent[];
  /** The first event of this type that no earlier call took. */
  next(type: LiveEventType): Promise<LiveEvent>;
  /** Resolves once the server has sent all that it had for this socket, so that a test can assert silence. */
  settle(): Promise<void>;
  /** The close code. */
  closed: Promise<number>;
}

/** An open, signed-in live channel. */
export async function openSocket(url: string, token: string): Promise<TestSocket> {
  const socket = new WebSocket(url.replace('http', 'ws') + LIVE_PATH);
  const events: LiveEvent[] = [];
  const untaken: { type: string }[] = [];
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  socket.on('message', (data) => {
    const message = JSON.parse(String(data));
    untaken.push(message);
    if (message.type !== 'ready' && message.type !== 'pong') events.push(message);
  });
  const take = async (type: string): Promise<LiveEvent> => {
    for (;;) {
      const index = untaken.findIndex((message) => message.type === type);
      if (index >= 0) return untaken.splice(index, 1)[0] as LiveEvent;
      if (socket.readyState === WebSocket.CLOSED)
        throw new Error(`The socket closed (${await closed}) before "${type}"`);
      await Promise.race([once(socket, 'message'), closed]);
    }
  };
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await take('ready');
  return {
    ...{ socket, events, closed, next: take },
    async settle() {
      socket.send(JSON.stringify({ type: 'ping' }));
      await take('pong');
    },
  };
}
