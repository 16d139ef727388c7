import { FakeSocketServer, TEST_SOCKET_URL } from '../../test/FakeSocketServer';
import { ACK_TIMEOUT_MS, HEARTBEAT_INTERVAL_MS, SocketClient } from './SocketClient';

const MESSAGE = { bookingId: 'booking-1', text: 'Hello' };
const advanceTime = (durationMs = 100) => jest.advanceTimersByTimeAsync(durationMs);

let server: FakeSocketServer;
let client: SocketClient;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeSocketServer();
  client = new SocketClient();
  client.connect(TEST_SOCKET_URL, 'test-token');
  await advanceTime();
});

afterEach(() => {
  client.disconnect();
  server.stop();
});

async function sendMessage() {
  const result = Promise.allSettled([client.send('message', MESSAGE, 'request-1')]);
  await advanceTime(ACK_TIMEOUT_MS);
  return (await result)[0];
}

test('authenticates with subprotocols', () => {
  expect(server.protocols).toEqual(['bearer', 'test-token']);
});

test('delivers an event to its subscribers only', () => {
  const listener = jest.fn();
  client.subscribe('message:new', listener);
  server.emit('booking:status', { status: 'assigned' });
  server.emit('message:new', MESSAGE);
  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

test("resolves a send with its ack's data", async () => {
  server.getAck = () => ({ data: { id: 'message-1' } });
  expect(await sendMessage()).toMatchObject({ value: { id: 'message-1' } });
});

test("rejects a send with its ack's error", async () => {
  server.getAck = () => ({ error: { code: 'chat_read_only', message: 'closed' } });
  expect(await sendMessage()).toMatchObject({ reason: { code: 'chat_read_only' } });
});

test('rejects a send that gets no ack', async () => {
  server.getAck = () => null;
  expect(await sendMessage()).toMatchObject({ reason: { code: 'network' } });
});

test('joins its bookings again before it reports a reconnection', async () => {
  client.joinBooking('booking-1');
  await advanceTime();
  let eventsAtReconnection;
  client.subscribe('connected', () => {
    eventsAtReconnection = server.frames.map((frame) => frame.event);
  });
  server.closeConnections();
  await advanceTime(1000);
  expect(eventsAtReconnection).toEqual(['join', 'join']);
});

test('stays in a booking that another caller has joined', async () => {
  client.joinBooking('booking-1');
  client.joinBooking('booking-1')();
  await advanceTime();
  const actualEvents = server.frames.map((frame) => frame.event);
  expect(actualEvents).toContain('join');
  expect(actualEvents).not.toContain('leave');
});

test('backs off while the server is down', async () => {
  const listener = jest.fn();
  client.subscribe('disconnected', listener);
  server.stop();
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await advanceTime(30_000);
  consoleError.mockRestore();
  expect(listener.mock.calls.length).toBeGreaterThanOrEqual(6);
  expect(listener.mock.calls.length).toBeLessThanOrEqual(7);
});

test('replaces a connection that stops answering heartbeats', async () => {
  server.getAck = () => null;
  await advanceTime(HEARTBEAT_INTERVAL_MS + ACK_TIMEOUT_MS + 1000);
  expect(server.connectionCount).toBe(2);
});

test('does not reconnect after the session is revoked', async () => {
  const listener = jest.fn();
  client.subscribe('revoked', listener);
  server.closeConnections(4401);
  await advanceTime(60_000);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(server.connectionCount).toBe(1);
});

test('closes a connection whose handshake completes after a disconnect', () => {
  const webSocket = { close: jest.fn(), onopen: () => undefined };
  Object.assign(globalThis, { WebSocket: jest.fn(() => webSocket) });
  client.connect(TEST_SOCKET_URL, 'test-token');
  client.disconnect();
  webSocket.close.mockClear();
  webSocket.onopen();
  expect(webSocket.close).toHaveBeenCalled();
});
