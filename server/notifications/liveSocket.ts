import type { FastifyInstance } from 'fastify';
import type { RawData, WebSocket } from 'ws';
import { z } from 'zod';
import { LIVE_PATH } from '#domain/live';
import type { AppContext } from '../context';
import { loggable } from '../platform/failures';
import { Refusal } from '../platform/refusal';
import { createLiveHub, sendOrDrop, SESSION_OVER } from './liveHub';
import { findRecipients } from './recipients';

const HEARTBEAT_MS = 30_000;
const HELLO_TIMEOUT_MS = 10_000;
const MAX_MESSAGES_A_HEARTBEAT = 600;
const MAX_SOCKETS_A_SESSION = 50;
const TOO_MANY = 4429;
const SERVER_FAULT = 1011;

const clientMessage = z.object({ token: z.string().optional(), type: z.string().optional() });

function read(data: RawData): z.output<typeof clientMessage> {
  try {
    return clientMessage.parse(JSON.parse(String(data)));
  } catch {
    return {};
  }
}

/** The WebSocket at `/live`: signing in, heartbeats and limits. The hub decides what each socket is sent. */
export function serveLiveSocket(
  { db, bus, sessions, chores, settings, log }: AppContext,
  app: FastifyInstance,
): void {
  const report = (error: unknown): void => log.error({ failure: loggable(error) }, 'Live channel failed');
  const hub = createLiveHub((searchIds, userIds) => findRecipients(db, { searchIds, userIds }), report);
  const limited = settings.RATE_LIMITS === 'on';
  bus.subscribe(hub.handle);

  async function admit(socket: WebSocket, token: string | undefined): Promise<void> {
    const caller = token ? await sessions.identify(token) : null;
    if (!caller) return socket.close(SESSION_OVER, 'Send {"token": …} of a current session first');
    if (limited && hub.linesOf(caller.sessionId) >= MAX_SOCKETS_A_SESSION)
      return socket.close(TOO_MANY, 'Too many sockets');
    if (socket.readyState !== socket.OPEN) return;
    const listener = { line: socket, sessionId: caller.sessionId, userId: caller.id };
    hub.add(listener);
    socket.on('close', () => hub.remove(listener));
    sendOrDrop(socket, { type: 'ready' });
  }

  function accept(socket: WebSocket): void {
    const pulse = { answered: true, messages: 0 };
    const hello = setTimeout(() => socket.close(1008, 'No token was sent'), HELLO_TIMEOUT_MS);
    let admitted: Promise<void> | undefined;
    // Each socket has its own timer: pinging thousands at one moment would hold up every request.
    const heartbeat = setInterval(() => {
      if (pulse.answered) socket.ping();
      else socket.terminate();
      Object.assign(pulse, { answered: false, messages: 0 });
    }, HEARTBEAT_MS);
    socket.on('pong', () => (pulse.answered = true));
    socket.on('close', () => {
      clearTimeout(hello);
      clearInterval(heartbeat);
    });
    socket.on('message', (data) => {
      if (limited && ++pulse.messages > MAX_MESSAGES_A_HEARTBEAT)
        return socket.close(TOO_MANY, 'Too many messages');
      const message = read(data);
      clearTimeout(hello);
      admitted ??= admit(socket, message.token).catch((error: unknown) => {
        report(error);
        socket.close(SERVER_FAULT, 'Try again');
      });
      if (message.type === 'ping')
        void admitted.then(hub.flushed).then(() => sendOrDrop(socket, { type: 'pong' }));
    });
  }

  app.route({
    method: 'GET',
    url: LIVE_PATH,
    schema: { summary: 'The live channel: a WebSocket whose first message is {token}', tags: ['live'] },
    wsHandler: accept,
    handler: () => {
      throw new Refusal(400, 'websocket_only', 'Open this address as a WebSocket');
    },
  });

  chores.every(HEARTBEAT_MS, hub.dropEnded);
}
