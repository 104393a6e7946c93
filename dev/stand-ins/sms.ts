import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import * as z from 'zod';
import { createBrevoSmsSender } from '../../server/src/platform/sms/adapters/brevo-sms-sender';
import type { SmsSender } from '../../server/src/platform/sms/sms-sender';
import type { StandIn, StandInOptions } from './stand-in';

const API_KEY = 'stand-in-key';

const smsSchema = z.object({
  type: z.literal('transactional'),
  sender: z.string().regex(/^[A-Za-z\d]{1,11}$/),
  recipient: z.string().regex(/^\d{6,15}$/),
  content: z.string().min(1),
});

/** A server for Brevo's transactional SMS call that delivers to the inbox, behind the real adapter. */
export async function startSmsStandIn({
  inbox,
}: StandInOptions): Promise<StandIn<{ smsSender: SmsSender }> & { faults: { isDown: boolean } }> {
  const faults = { isDown: false };

  async function receiveSms(request: IncomingMessage): Promise<number> {
    if (faults.isDown) return 503;
    if (request.url !== '/v3/transactionalSMS/send') return 404;
    if (request.headers['api-key'] !== API_KEY) return 401;
    const { recipient, content } = smsSchema.parse(await json(request));
    inbox.addMessage({ channel: 'sms', to: `+${recipient}`, text: content });
    return 201;
  }

  const server = createServer((request, response) => {
    void receiveSms(request)
      .catch(() => 400)
      .then((status) => response.writeHead(status).end('{}'));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    faults,
    services: {
      smsSender: createBrevoSmsSender({ baseUrl, apiKey: API_KEY, senderName: 'TeleExpert' }),
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
