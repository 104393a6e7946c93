import type { ServerServices } from '../../server/src/features';
import { authSettingsSchema, createAuthServices } from '../../server/src/production/auth';
import { startArchiveStandIn } from './archive';
import { startMailStandIn } from './mail';
import { startPushStandIn } from './push';
import { startRelayStandIn } from './relay';
import { startSmsStandIn } from './sms';
import type { StandIn, StandInOptions } from './stand-in';
import { startStorageStandIn } from './storage';

type StandInServices = Omit<ServerServices, 'database' | 'publicUrl' | 'webDirectory' | 'logger'>;

export interface StandIns extends StandIn<StandInServices> {
  mail: Awaited<ReturnType<typeof startMailStandIn>>;
  sms: Awaited<ReturnType<typeof startSmsStandIn>>;
  storage: Awaited<ReturnType<typeof startStorageStandIn>>;
  push: Awaited<ReturnType<typeof startPushStandIn>>;
  archive: Awaited<ReturnType<typeof startArchiveStandIn>>;
  relay: Awaited<ReturnType<typeof startRelayStandIn>>;
}

/** Starts a stand-in for each outside service, for `npm run dev` and for tests. */
export async function startStandIns(options: StandInOptions): Promise<StandIns> {
  const standIns = {
    mail: await startMailStandIn(options),
    sms: await startSmsStandIn(options),
    storage: await startStorageStandIn(options),
    push: await startPushStandIn(options),
    archive: await startArchiveStandIn(options),
    relay: await startRelayStandIn(),
  };
  return {
    ...standIns,
    services: {
      clock: options.clock,
      serverSecret: 'development-secret-that-protects-nothing',
      // One test or benchmark client stands for a whole region.
      httpSettings: {
        requiresHttps: false,
        trustedProxies: [],
        rateLimits: { perCaller: 1e6, perAddress: 1e6 },
      },
      phoneCountry: 'FR',
      supportEmail: 'support@region.example',
      ...createAuthServices(authSettingsSchema.parse({})),
      ...standIns.mail.services,
      ...standIns.sms.services,
      ...standIns.storage.services,
      ...standIns.push.services,
      ...standIns.archive.services,
      ...standIns.relay.services,
    },
    async stop() {
      await Promise.all(Object.values(standIns).map((standIn) => standIn.stop()));
    },
  };
}
