import { once } from 'node:events';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { startTestServer, type TestServer } from '../testing/server';
import { openSocket } from '../testing/socket';
import { createLiveHub, MAX_BUFFERED_BYTES } from './liveHub';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function closeCodeAfter(message: string) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
  await once(socket, 'open');
  socket.send(message);
  return (await once(socket, 'close'))[0];
}

test('a socket without a current session is closed', async () => {
  for (const hello of ['{"token":"made-up"}', 'hello', 'null', '{}'])
    expect(await closeCodeAfter(hello)).toBe(4401);
});

test('a message past the limit closes the socket', async () => {
  expect(await closeCodeAfter('x'.repeat(5000))).toBe(1009);
});

test('an event is sent after the commit, and not at all when the write fails', async () => {
  const person = await server.signUp();
  const live = await openSocket(server.url, person.token);
  const failing = server.context.write(async (work) => {
    work.tell({ userIds: [person.id] }, { type: 'message.new' });
    throw new Error('Rolled back');
  });
  await expect(failing).rejects.toThrow('Rolled back');
  await server.context.write(async (work) => work.tell({ userIds: [person.id] }, { type: 'activity.new' }));
  await live.settle();
  expect(live.events).toEqual([{ type: 'activity.new' }]);
});

test('someone told by name learns nothing of a search that they cannot read', async () => {
  const agent = await server.signUp('agent');
  const live = await openSocket(server.url, agent.token);
  const to = { searchId: crypto.randomUUID(), userIds: [agent.id] };
  await server.context.write(async (work) =>
    work.tell(to, { type: 'viewing.updated', id: 'v', shortlistItemId: 'i' }),
  );
  expect(await live.next('viewing.updated')).toEqual({ type: 'viewing.updated', id: 'v' });
});

test('signing out closes the socket', async () => {
  const person = await server.signUp();
  const live = await openSocket(server.url, person.token);
  await person.send('POST', '/auth/sign-out');
  expect(await live.closed).toBe(4401);
});

test('a client that has fallen behind is dropped, and the others are still served', async () => {
  const line = (bufferedAmount: number) => ({
    bufferedAmount,
    send: vi.fn(),
    close: vi.fn(),
    terminate: vi.fn(),
  });
  const [slow, quick] = [line(MAX_BUFFERED_BYTES + 1), line(0)];
  const hub = createLiveHub(async () => [{ sessionId: 's', userId: 'u', searchId: null }], vi.fn());
  for (const one of [slow, quick]) hub.add({ line: one, sessionId: 's', userId: 'u' });
  hub.handle({ kind: 'live', to: { userIds: ['u'] }, event: { type: 'activity.new' } });
  await hub.flushed();
  expect([slow.terminate.mock.calls.length, slow.send.mock.calls.length]).toEqual([1, 0]);
  expect(quick.send.mock.calls).toEqual([['{"type":"activity.new"}']]);
});

test('among many sockets, the periodic check closes those of ended sessions and no others', async () => {
  const ended = ['0', '250', '599'];
  const hub = createLiveHub(
    async (_, userIds) =>
      userIds
        .filter((id) => !ended.includes(id))
        .map((id) => ({ sessionId: id, userId: id, searchId: null })),
    vi.fn(),
  );
  const closed: string[] = [];
  for (const id of Array.from({ length: 600 }, (_, n) => `${n}`)) {
    const line = { bufferedAmount: 0, send: vi.fn(), terminate: vi.fn(), close: () => closed.push(id) };
    hub.add({ line, sessionId: id, userId: id });
  }
  await hub.dropEnded();
  expect(closed).toEqual(ended);
});

test('a socket is pinged every 30 seconds, and dropped when it has not answered by the next', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const live = await openSocket(server.url, (await server.signUp()).token);
  vi.advanceTimersByTime(30_000);
  await once(live.socket, 'ping');
  await live.settle();
  vi.advanceTimersByTime(30_000);
  await once(live.socket, 'ping');
  await live.settle();
  vi.advanceTimersByTime(60_000);
  expect(await live.closed).toBe(1006);
});
