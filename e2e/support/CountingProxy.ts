import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback TCP proxy that counts the bytes of both directions, headers and frames included. */
export class CountingProxy {
  byteCount = 0;

  private readonly server = createServer((client) => {
    const upstream = connect(Number(this.target.port), this.target.hostname);
    for (const socket of [client, upstream])
      socket.on('data', (chunk) => (this.byteCount += chunk.length));
    pipeline(client, upstream, client, () => client.destroy());
  });

  constructor(private readonly target: URL) {}

  /** Resolves to the proxy's URL. */
  async start() {
    await once(this.server.listen(0, '127.0.0.1').unref(), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }
}
