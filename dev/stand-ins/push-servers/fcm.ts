import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import * as z from 'zod';
import { createFcmSender } from '../../../server/src/platform/push/adapters/fcm-sender';
import type { PushServer, PushServerOptions } from './push-server';

const PROJECT_ID = 'stand-in';

interface FcmResponse {
  status: number;
  body: object;
  headers?: Record<string, string>;
}

const sendRequestSchema = z.strictObject({
  message: z.strictObject({
    token: z.string(),
    data: z.record(z.string(), z.string()),
    android: z.strictObject({
      priority: z.enum(['NORMAL', 'HIGH']),
      ttl: z.string().regex(/^\d+s$/),
    }),
  }),
});

function buildError(status: number, errorCode: string): FcmResponse {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { status, body: { error: { code: status, message: errorCode, details } } };
}

const FAULT_RESPONSES = {
  unregistered: buildError(404, 'UNREGISTERED'),
  throttled: buildError(429, 'QUOTA_EXCEEDED'),
  unavailable: { ...buildError(503, 'UNAVAILABLE'), headers: { 'retry-after': '30' } },
  badPayload: buildError(400, 'INVALID_ARGUMENT'),
};

/** Serves Google's OAuth token endpoint and FCM's HTTP v1 send call. */
export async function startFcmServer({
  inbox,
  clock,
  faultsByToken,
}: PushServerOptions): Promise<PushServer> {
  const { publicKey, privateKey } = await generateKeyPair('RS256', { extractable: true });
  const accessToken = randomUUID();

  async function grantAccessToken(request: IncomingMessage): Promise<FcmResponse> {
    const assertion = new URLSearchParams(await text(request)).get('assertion') ?? '';
    await jwtVerify(assertion, publicKey, {
      requiredClaims: ['iss', 'aud', 'scope', 'exp'],
      currentDate: clock.now(),
    });
    return {
      status: 200,
      body: { access_token: accessToken, expires_in: 3599, token_type: 'Bearer' },
    };
  }

  async function receivePush(request: IncomingMessage): Promise<FcmResponse> {
    if (request.url !== `/v1/projects/${PROJECT_ID}/messages:send`)
      return { status: 404, body: {} };
    if (request.headers.authorization !== `Bearer ${accessToken}`) return { status: 401, body: {} };
    const body = await text(request);
    const message = sendRequestSchema.safeParse(JSON.parse(body)).data?.message;
    if (!message) return FAULT_RESPONSES.badPayload;

    const fault = faultsByToken.get(message.token);
    if (fault === 'connectionReset') throw new Error('Injected connection reset');
    if (fault) return FAULT_RESPONSES[fault];
    inbox.addMessage({
      channel: 'push',
      to: message.token,
      subject: message.data.kind,
      text: body,
    });
    return { status: 200, body: { name: `projects/${PROJECT_ID}/messages/${randomUUID()}` } };
  }

  const server = createServer((request, response) => {
    (request.url === '/token' ? grantAccessToken(request) : receivePush(request)).then(
      ({ status, headers, body }) => response.writeHead(status, headers).end(JSON.stringify(body)),
      () => response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const account = {
    project_id: PROJECT_ID,
    client_email: 'push@region.example',
    private_key: await exportPKCS8(privateKey),
    token_uri: `${baseUrl}/token`,
  };
  return {
    sender: createFcmSender(baseUrl, account, clock),
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
