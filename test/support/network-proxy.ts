import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A TCP proxy on loopback between one device and the test server, which can inject faults. */
export async function startNetworkProxy(serverUrl: string) {
  const clients = new Set<Socket>();
  const faults: { isOffline: boolean; blockedRequest?: RegExp; unansweredRequest?: RegExp } = {
    isOffline: false,
  };

  function forwardConnection(client: Socket) {
    const upstream = connect({
      host: '127.0.0.1',
      port: Number(new URL(serverUrl).port),
      noDelay: true,
    });
    clients.add(client);
    client.on('error', () => client.destroy());
    upstream.on('error', () => client.destroy());
    // While a response is being dropped, the pipe no longer passes the server's close on.
    upstream.on('end', () => client.end());
    client.on('close', () => {
      clients.delete(client);
      upstream.destroy();
    });
    upstream.pipe(client);
    client.on('data', (chunk: Buffer) => {
      const requestLine = chunk.toString('latin1', 0, 200).split('\r\n')[0] ?? '';
      if (faults.blockedRequest?.test(requestLine)) return client.destroy();
      if (faults.unansweredRequest?.test(requestLine)) {
        faults.unansweredRequest = undefined;
        upstream
          .unpipe(client)
          .once('data', () => client.destroy())
          .resume();
      }
      return upstream.write(chunk);
    });
  }

  function setOffline(isOffline: boolean) {
    faults.isOffline = isOffline;
    if (isOffline) for (const client of clients) client.destroy();
  }

  const proxy = createServer({ noDelay: true }, (client) =>
    faults.isOffline ? client.destroy() : forwardConnection(client),
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    setOffline,
    /** Resets each connection whose request line matches, before the server sees it. */
    blockRequests(pattern: RegExp | undefined) {
      faults.blockedRequest = pattern;
    },
    /** The server processes the next matching request, and its response is lost. */
    dropNextResponse(pattern: RegExp) {
      faults.unansweredRequest = pattern;
    },
    async stop() {
      setOffline(true);
      await once(proxy.close(), 'close');
    },
  };
}
