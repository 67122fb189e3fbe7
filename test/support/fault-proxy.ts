import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;

/** Returns "METHOD /path" if `chunk` starts an HTTP request. */
const parseRequestLine = (chunk: Buffer) =>
  /^[A-Z]+ \/\S*/.exec(chunk.toString('latin1', 0, 200))?.[0];

/** A loopback TCP proxy that injects network faults. `getUpstreamPort` is called once per connection. */
export async function startFaultProxy(getUpstreamPort: () => number) {
  const connections = new Set<{ client: Socket; upstream: Socket }>();
  const rules = {
    /** Each matching request is reset before it reaches the server. */
    blockRequests: null as RegExp | null,
    /** The next matching request reaches the server, and its response is discarded. */
    dropNextResponse: null as RegExp | null,
  };
  const requestLines: string[] = [];

  function acceptClient(client: Socket) {
    const upstream = connect({
      host: '127.0.0.1',
      port: getUpstreamPort(),
      allowHalfOpen: true,
      noDelay: true,
    });
    const connection = { client, upstream };
    const destroyConnection = () => {
      connections.delete(connection);
      client.destroy();
      upstream.destroy();
    };
    connections.add(connection);
    client.on('data', chunk => {
      const requestLine = parseRequestLine(chunk);
      if (!requestLine) {
        return;
      }
      requestLines.push(requestLine);
      if (rules.blockRequests?.test(requestLine)) {
        destroyConnection();
      } else if (rules.dropNextResponse?.test(requestLine)) {
        rules.dropNextResponse = null;
        upstream.unpipe(client).once('data', destroyConnection).resume();
      }
    });
    client.on('error', destroyConnection).on('close', destroyConnection);
    upstream.on('error', destroyConnection);
    upstream.on('close', () => client.destroySoon());
    client.pipe(upstream).pipe(client);
  }

  const server = createServer(
    { allowHalfOpen: true, noDelay: true },
    acceptClient,
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const cutConnections = () =>
    connections.forEach(({ client }) => client.destroy());

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    rules,
    requestLines,
    cutConnections,
    /** Buffers both directions for `durationMs`, then delivers everything. */
    stallConnections(durationMs: number) {
      for (const { client, upstream } of connections) {
        for (const socket of [client, upstream]) {
          socket.cork();
          setTimeout(() => socket.uncork(), durationMs);
        }
      }
    },
    /** Discards server-to-client data for `durationMs`, then closes the connection. */
    dropDownstream(durationMs: number) {
      for (const { client, upstream } of connections) {
        upstream.unpipe(client).resume();
        setTimeout(() => client.destroy(), durationMs).unref();
      }
    },
    /** Sends a FIN to `receiver` and leaves the opposite direction open. */
    halfCloseConnections(receiver: 'client' | 'server') {
      for (const { client, upstream } of connections) {
        const [source, target] =
          receiver === 'client' ? [upstream, client] : [client, upstream];
        source.unpipe(target).resume();
        target.end();
      }
    },
    async stop() {
      server.close();
      cutConnections();
      await once(server, 'close');
    },
  };
}
