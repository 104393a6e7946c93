import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Http2ServerRequest } from 'node:http2';
import { connect, type AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { createApnsSender } from '../../../server/src/platform/push/adapters/apns-sender';
import type { PushServer, PushServerOptions } from './push-server';

const BUNDLE_ID = 'org.teleexpertise.app';
const TEAM_ID = 'STANDINTEA';

interface ApnsResponse {
  status: number;
  reason?: string;
}

const FAULT_RESPONSES = {
  unregistered: { status: 410, reason: 'Unregistered' },
  throttled: { status: 429, reason: 'TooManyRequests' },
  unavailable: { status: 503, reason: 'ServiceUnavailable' },
  badPayload: { status: 413, reason: 'PayloadTooLarge' },
};

/** Speaks APNs over HTTP/2 without TLS, so that it needs no certificate. */
export async function startApnsServer(
  { inbox, faultsByToken }: PushServerOptions,
  { hasCriticalAlerts = false } = {},
): Promise<PushServer> {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  async function receivePush(request: Http2ServerRequest): Promise<ApnsResponse> {
    const { headers, url } = request;
    const body = await text(request);
    const providerToken = headers.authorization?.replace('bearer ', '') ?? '';
    const claims = await jwtVerify(providerToken, publicKey, { issuer: TEAM_ID }).catch(
      () => undefined,
    );
    if (!claims) return { status: 403, reason: 'InvalidProviderToken' };
    if (headers['apns-topic'] !== BUNDLE_ID) return { status: 400, reason: 'BadTopic' };
    if (headers['apns-push-type'] !== 'alert') return { status: 400, reason: 'InvalidPushType' };

    const token = url.replace('/3/device/', '');
    const fault = faultsByToken.get(token);
    if (fault === 'connectionReset') throw new Error('Injected connection reset');
    if (fault) return FAULT_RESPONSES[fault];
    const { kind } = JSON.parse(body) as { kind: string };
    inbox.addMessage({ channel: 'push', to: token, subject: kind, text: body });
    return { status: 200 };
  }

  const server = createServer((request, response) => {
    receivePush(request).then(
      ({ status, reason }) =>
        response.writeHead(status).end(reason ? JSON.stringify({ reason }) : ''),
      () => request.stream.session?.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { address, port } = server.address() as AddressInfo;
  const provider = {
    token: {
      key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      keyId: 'STANDINKEY',
      teamId: TEAM_ID,
    },
    address,
    port,
    createConnection: () => connect({ host: address, port, noDelay: true }),
  };
  const sender = createApnsSender({ provider, bundleId: BUNDLE_ID, hasCriticalAlerts });
  return {
    sender,
    async stop() {
      await sender.close();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
