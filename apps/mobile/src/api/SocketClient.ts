import type { Unsubscribe } from '../adapters';
import { ApiError } from './ApiError';
import type { Schemas } from './types';

type ClientEvents = Schemas['ClientEvents'];

/** The server's events, and the connection's own. */
export type SocketEvents = Schemas['ServerEvents'] & {
  /** After every connection, once bookings are joined again. Events may have been missed. */
  connected: undefined;
  disconnected: undefined;
  revoked: undefined;
};

interface Frame {
  event: keyof Schemas['ServerEvents'] | 'ack';
  data?: unknown;
  requestId?: string;
  error?: Schemas['ErrorBody'];
}

export const ACK_TIMEOUT_MS = 10_000;
export const HEARTBEAT_INTERVAL_MS = 20_000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;
const SESSION_REVOKED_CLOSE_CODE = 4401;

/** One authenticated WebSocket that reconnects until `disconnect` is called. */
export class SocketClient {
  private credentials?: { url: string; token: string };
  private webSocket?: WebSocket;
  private failureCount = 0;
  private requestCount = 0;
  /** The connect timeout, the next heartbeat or the next reconnect, by connection state. */
  private timer?: ReturnType<typeof setTimeout>;
  private readonly pendingAcks = new Map<string, (result: Frame | ApiError) => void>();
  private readonly listeners = new Set<(event: keyof SocketEvents, data: unknown) => void>();
  private readonly memberships = new Set<{ bookingId: string }>();

  connect(url: string, token: string): void {
    this.credentials = { url, token };
    this.open();
  }

  disconnect(): void {
    this.credentials = undefined;
    this.close();
  }

  /** Skips the backoff delay, for when the network or the app has just come back. */
  reconnectNow(): void {
    if (!this.webSocket) this.open();
  }

  subscribe<Event extends keyof SocketEvents>(
    event: Event,
    listener: (data: SocketEvents[Event]) => void,
  ): Unsubscribe {
    const filteredListener = (receivedEvent: keyof SocketEvents, data: unknown): void => {
      if (receivedEvent === event) listener(data as SocketEvents[Event]);
    };
    this.listeners.add(filteredListener);
    return () => void this.listeners.delete(filteredListener);
  }

  /** Keeps the booking joined, across reconnects, until every caller has left. */
  joinBooking(bookingId: string): Unsubscribe {
    const membership = { bookingId };
    this.memberships.add(membership);
    void this.sendIgnoringResult('join', membership);
    return () => {
      this.memberships.delete(membership);
      const isJoined = [...this.memberships].some((other) => other.bookingId === bookingId);
      if (!isJoined) void this.sendIgnoringResult('leave', membership);
    };
  }

  /**
   * Resolves with the ack's data, and rejects with an ApiError. A `message` needs a globally
   * unique `requestId`, which makes its retry safe.
   */
  send<Ack = void, Event extends keyof ClientEvents = keyof ClientEvents>(
    event: Event,
    data: ClientEvents[Event],
    requestId = String(++this.requestCount),
  ): Promise<Ack> {
    return new Promise((resolve, reject) => {
      if (this.webSocket?.readyState !== WebSocket.OPEN)
        throw new ApiError({ code: 'network', message: `socket is not open for event ${event}` });
      // A missing ack means a dead connection, which TCP alone would take minutes to report.
      const timeout = setTimeout(() => this.scheduleReconnect(), ACK_TIMEOUT_MS);
      const earlierAttempt = this.pendingAcks.get(requestId);
      this.pendingAcks.set(requestId, (result) => {
        clearTimeout(timeout);
        earlierAttempt?.(result);
        this.pendingAcks.delete(requestId);
        if (result instanceof ApiError) reject(result);
        else if (result.error) reject(new ApiError(result.error));
        else resolve(result.data as Ack);
      });
      this.webSocket.send(JSON.stringify({ event, data, requestId }));
    });
  }

  /** For frames that the next connection repeats anyway. */
  private async sendIgnoringResult<Event extends keyof ClientEvents>(
    event: Event,
    data: ClientEvents[Event],
  ): Promise<void> {
    await Promise.allSettled([this.send(event, data)]);
  }

  private open(): void {
    this.close();
    if (!this.credentials) return;
    const webSocket = new WebSocket(this.credentials.url, ['bearer', this.credentials.token]);
    this.webSocket = webSocket;
    this.setTimer(() => this.scheduleReconnect(), ACK_TIMEOUT_MS);
    webSocket.onopen = () => void this.resume(webSocket);
    webSocket.onmessage = ({ data }) => this.receive(JSON.parse(data) as Frame);
    webSocket.onclose = ({ code }) => {
      if (code !== SESSION_REVOKED_CLOSE_CODE) return this.scheduleReconnect();
      this.disconnect();
      this.emit('revoked');
    };
  }

  private async resume(webSocket: WebSocket): Promise<void> {
    this.scheduleHeartbeat();
    await Promise.all(
      [...this.memberships].map((membership) => this.sendIgnoringResult('join', membership)),
    );
    if (this.webSocket === webSocket) this.emit('connected');
  }

  private receive(frame: Frame): void {
    // Resetting on open instead would overload a server that accepts and then closes.
    this.failureCount = 0;
    if (frame.event !== 'ack') this.emit(frame.event, frame.data);
    else if (frame.requestId) this.pendingAcks.get(frame.requestId)?.(frame);
  }

  private scheduleHeartbeat(): void {
    this.setTimer(() => {
      this.scheduleHeartbeat();
      void this.sendIgnoringResult('ping', {});
    }, HEARTBEAT_INTERVAL_MS);
  }

  private scheduleReconnect(): void {
    this.close();
    const delayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount++,
      MAX_RECONNECT_DELAY_MS,
    );
    // Jitter spreads the phones that one server restart disconnected together.
    this.setTimer(() => this.open(), delayMs * (1 + Math.random() / 2));
  }

  private close(): void {
    clearTimeout(this.timer);
    const { webSocket } = this;
    if (!webSocket) return;
    this.webSocket = undefined;
    webSocket.onmessage = webSocket.onclose = () => undefined;
    // Android ignores a close during the handshake, and would keep the connection irreversibly.
    webSocket.onopen = () => webSocket.close();
    webSocket.close();
    const error = new ApiError({ code: 'network', message: 'socket closed before the ack' });
    this.pendingAcks.forEach((settle) => settle(error));
    this.emit('disconnected');
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private emit(event: keyof SocketEvents, data?: unknown): void {
    this.listeners.forEach((listener) => listener(event, data));
  }
}
