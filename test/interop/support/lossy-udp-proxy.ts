import { createSocket, type RemoteInfo, type Socket } from 'node:dgram';
import { once } from 'node:events';

const HOST = '127.0.0.1';

/** Forwards datagrams to `serverPort` on loopback, and drops a share of the responses. */
export async function startLossyUdpProxy(serverPort: number) {
  const proxy = createSocket('udp4');
  const upstreamsByClient = new Map<string, Socket>();
  let lossRatio = 0;

  function createUpstream(client: RemoteInfo) {
    return createSocket('udp4', (datagram) => {
      if (Math.random() >= lossRatio) proxy.send(datagram, client.port, client.address);
    }).bind(0, HOST);
  }

  proxy.on('message', (datagram, client) => {
    const clientKey = `${client.address}:${client.port}`;
    const upstream = upstreamsByClient.get(clientKey) ?? createUpstream(client);
    upstreamsByClient.set(clientKey, upstream);
    upstream.send(datagram, serverPort, HOST);
  });
  await once(proxy.bind(0, HOST), 'listening');
  return {
    port: proxy.address().port,
    setLossRatio(ratio: number) {
      lossRatio = ratio;
    },
    async stop() {
      const sockets = [proxy, ...upstreamsByClient.values()];
      await Promise.all(sockets.map((socket) => once(socket.close(), 'close')));
    },
  };
}
