import type { PushSender, PushServices } from '../../server/src/platform/push/services';
import type { PushFault, PushServer, PushServerOptions } from './push-servers/push-server';
import type { StandIn, StandInOptions } from './stand-in';

interface PushStandIn extends StandIn<PushServices> {
  /** How the services answer for a device token. A token with no entry is accepted. */
  faultsByToken: Map<string, PushFault>;
}

/** APNs and FCM servers that deliver to the inbox, behind the real adapters. */
export function startPushStandIn({ inbox, clock }: StandInOptions): Promise<PushStandIn> {
  const options: PushServerOptions = { inbox, clock, faultsByToken: new Map() };
  const apns = startOnFirstPush(async () =>
    (await import('./push-servers/apns')).startApnsServer(options),
  );
  const fcm = startOnFirstPush(async () =>
    (await import('./push-servers/fcm')).startFcmServer(options),
  );
  return Promise.resolve({
    faultsByToken: options.faultsByToken,
    services: { pushSenders: { apns: apns.sender, fcm: fcm.sender } },
    async stop() {
      await Promise.all([apns.stop(), fcm.stop()]);
    },
  });
}

/** Most tests send no push, and so need not wait for the libraries and the key generation. */
function startOnFirstPush(startServer: () => Promise<PushServer>): PushServer {
  let starting: Promise<PushServer> | undefined;
  const sender: PushSender = {
    async sendPush(message) {
      starting ??= startServer();
      return (await starting).sender.sendPush(message);
    },
  };
  return { sender, stop: async () => (await starting)?.stop() };
}
