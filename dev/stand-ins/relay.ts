import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import Turn from 'node-turn';
import type { CallServices } from '../../server/src/calls';
import { computeRelayPassword } from '../../server/src/calls/relay';
import { generateToken } from '../../server/src/platform/crypto';
import type { StandIn } from './stand-in';

const HOST = '127.0.0.1';

/**
 * A UDP-only TURN server. It verifies a credential's signature, but not its expiry. node-turn does
 * not complete channel bindings, so a call that it relays reconnects about every 40 s.
 */
export async function startRelayStandIn(): Promise<StandIn<CallServices>> {
  const secret = generateToken();
  const port = await findFreeUdpPort();
  const server = new Turn({
    listeningIps: [HOST],
    listeningPort: port,
    authMech: 'long-term',
    realm: 'region.example',
    credentials: new Proxy(
      {},
      { get: (_target, username: string) => computeRelayPassword(secret, username) },
    ),
  });
  server.start();
  return {
    // Direct connections stay allowed, because some browsers do not use a relay on loopback.
    services: { relay: { urls: [`turn:${HOST}:${port}`], secret, transportPolicy: 'all' } },
    stop: () => Promise.resolve(server.stop()),
  };
}

/** node-turn replaces port 0 with its default port. */
async function findFreeUdpPort(): Promise<number> {
  const socket = createSocket('udp4').bind(0, HOST);
  await once(socket, 'listening');
  const { port } = socket.address();
  await once(socket.close(), 'close');
  return port;
}
