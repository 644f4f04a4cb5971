import { openChannel } from './channel';

class FakeSocket {
  static made: FakeSocket[] = [];
  sent: unknown[] = [];
  closed = false;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  constructor() {
    FakeSocket.made.push(this);
  }
  send = (text: string) => this.sent.push(JSON.parse(text));
  close = () => (this.closed = true);
  say = (message: object) => this.onmessage?.({ data: JSON.stringify(message) });
}

const latest = () => FakeSocket.made.at(-1)!;

function start() {
  const heard = { onEvent: jest.fn(), onReady: jest.fn(), onDrop: jest.fn(), onSessionOver: jest.fn() };
  const channel = openChannel({ url: 'ws://server/live', token: 'secret', ...heard });
  latest().onopen?.();
  latest().say({ type: 'ready' });
  return { channel, ...heard };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  FakeSocket.made = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('sends the token first, passes events on, and skips what it does not know', () => {
  const { onEvent, onReady } = start();
  for (const type of ['pong', 'from.the.future', 'rating.saved', 'ready']) latest().say({ type });
  latest().onmessage?.({ data: 'not JSON' });
  expect(latest().sent).toEqual([{ token: 'secret' }]);
  expect(onEvent.mock.calls).toEqual([[{ type: 'rating.saved' }]]);
  expect(onReady.mock.calls).toEqual([[false], [true]]);
});

test('waits twice as long after each failure, up to 30 s, and reports the gap', () => {
  const { onReady, onDrop } = start();
  const waits = Array.from({ length: 8 }, () => {
    latest().onclose?.({ code: 1006 });
    const before = Date.now();
    jest.advanceTimersToNextTimer();
    return Date.now() - before;
  });
  expect(waits).toEqual([500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  expect(onDrop).toHaveBeenCalledTimes(8);
  latest().say({ type: 'ready' });
  expect(onReady).toHaveBeenLastCalledWith(true);
});

test('keeps a socket that answers a ping, and replaces one that does not', () => {
  const { channel } = start();
  const first = latest();
  jest.advanceTimersByTime(25_000);
  expect(first.sent).toContainEqual({ type: 'ping' });
  first.say({ type: 'pong' });
  jest.advanceTimersByTime(34_999);
  expect(first.closed).toBe(false);
  jest.advanceTimersByTime(1);
  expect(first.closed).toBe(true);
  channel.wake();
  expect(latest()).not.toBe(first);
});

test('stops for good when the session is over, or when closed', () => {
  const { onSessionOver } = start();
  latest().onclose?.({ code: 4401 });
  expect(onSessionOver).toHaveBeenCalledTimes(1);
  start().channel.close();
  jest.advanceTimersByTime(3_600_000);
  expect(FakeSocket.made).toHaveLength(2);
});
