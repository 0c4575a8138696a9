import { SYNC_CLOSE_CODES, SYNC_HEARTBEAT_INTERVAL_MS } from '@ramal/core';
import { createSocketPushChannel } from './socketPushChannel';

const HEARTBEAT = { data: JSON.stringify({ cursor: {}, events: [] }) };

function subscribeToChannel(apiUrl = 'https://api.ramal.test') {
  const sockets = [];
  const handler = {
    getSubscription: jest.fn(() => ({ token: 'secret', cursor: {} })),
    onBatch: jest.fn(),
    onConnectionFailure: jest.fn(),
  };
  function openSocket(url) {
    sockets.push({
      url,
      openedAtMs: Date.now(),
      send: jest.fn(),
      close: jest.fn(),
    });
    return sockets.at(-1);
  }
  const unsubscribe = createSocketPushChannel({ apiUrl, openSocket }).subscribe(
    handler,
  );
  return { sockets, handler, unsubscribe };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.clearAllTimers());

test('sends the token in the first message and not in the URL', () => {
  const [socket] = subscribeToChannel().sockets;
  socket.onopen();
  expect(socket.url).toBe('wss://api.ramal.test/sync/socket');
  expect(JSON.parse(socket.send.mock.lastCall[0]).token).toBe('secret');
});

test('refuses an address without TLS', () => {
  expect(() => subscribeToChannel('http://api.ramal.test')).toThrow('wss://');
});

test('resubscribes from the current cursor', () => {
  const { sockets, handler } = subscribeToChannel();
  sockets[0].onclose({});
  handler.getSubscription.mockReturnValue({ cursor: { sequence: 7 } });
  jest.advanceTimersToNextTimer();
  sockets[1].onopen();
  expect(sockets[1].send).toHaveBeenCalledWith('{"cursor":{"sequence":7}}');
});

test('backs off with jitter up to 30 seconds', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const { sockets } = subscribeToChannel();
  const delaysMs = Array.from({ length: 6 }, (_item, index) => {
    sockets[index].onclose({});
    jest.advanceTimersToNextTimer();
    return sockets[index + 1].openedAtMs - sockets[index].openedAtMs;
  });
  expect(delaysMs).toEqual([1_000, 2_000, 4_000, 8_000, 15_000, 15_000]);
});

test('keeps a connection that receives heartbeats', () => {
  const [socket] = subscribeToChannel().sockets;
  for (let index = 0; index < 5; index++) {
    socket.onmessage(HEARTBEAT);
    jest.advanceTimersByTime(SYNC_HEARTBEAT_INTERVAL_MS);
  }
  expect(socket.close).not.toHaveBeenCalled();
});

test('replaces a connection that misses two heartbeats', () => {
  const { sockets } = subscribeToChannel();
  sockets[0].onmessage(HEARTBEAT);
  jest.advanceTimersByTime(2 * SYNC_HEARTBEAT_INTERVAL_MS + 2_000);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test.each([
  [SYNC_CLOSE_CODES.unauthorized, 1],
  [1006, 0],
])(
  'close code %i of a stable connection reports %i failures',
  (code, expectedCount) => {
    const { sockets, handler } = subscribeToChannel();
    sockets[0].onmessage(HEARTBEAT);
    jest.advanceTimersByTime(SYNC_HEARTBEAT_INTERVAL_MS + 1);
    sockets[0].onclose({ code });
    expect(handler.onConnectionFailure).toHaveBeenCalledTimes(expectedCount);
  },
);

test('reports a connection dropped right after its acknowledgement', () => {
  const { sockets, handler } = subscribeToChannel();
  sockets[0].onmessage(HEARTBEAT);
  sockets[0].onclose({ code: 1006 });
  expect(handler.onConnectionFailure).toHaveBeenCalledTimes(1);
});

test('does not reconnect after unsubscribing', () => {
  const { sockets, unsubscribe } = subscribeToChannel();
  sockets[0].onclose({});
  unsubscribe();
  jest.runAllTimers();
  expect(sockets).toHaveLength(1);
});

test('closes a socket that opens after unsubscribing', () => {
  const { sockets, unsubscribe } = subscribeToChannel();
  unsubscribe();
  sockets[0].close.mockClear();
  sockets[0].onopen();
  expect(sockets[0].close).toHaveBeenCalled();
});
