import { Server, type Client } from 'mock-socket';
import { TEST_API_URL } from './adapters';

interface ClientFrame {
  event: string;
  data: unknown;
  requestId: string;
}

export const TEST_SOCKET_URL = `${TEST_API_URL.replace('http', 'ws')}/ws`;

/** An in-memory WebSocket server. Call `stop` after the test. */
export class FakeSocketServer {
  readonly frames: ClientFrame[] = [];
  protocols: string[] = [];
  connectionCount = 0;
  /** The ack of a frame, or null to send none. */
  getAck: (frame: ClientFrame) => { data?: unknown; error?: unknown } | null = () => ({
    data: {},
  });

  private readonly server = new Server(TEST_SOCKET_URL, {
    mock: false,
    selectProtocol: (protocols) => {
      this.protocols = protocols;
      return 'bearer';
    },
  });

  constructor() {
    this.server.on('connection', (client) => this.acceptClient(client));
  }

  emit(event: string, data: unknown) {
    this.server.emit('message', JSON.stringify({ event, data }));
  }

  closeConnections(code = 1001) {
    for (const client of this.server.clients()) client.close({ code, reason: '', wasClean: true });
  }

  stop() {
    this.server.close();
  }

  private acceptClient(client: Client) {
    this.connectionCount++;
    client.on('message', (text) => {
      const frame: ClientFrame = JSON.parse(String(text));
      this.frames.push(frame);
      const ack = this.getAck(frame);
      if (ack) client.send(JSON.stringify({ event: 'ack', requestId: frame.requestId, ...ack }));
    });
  }
}
