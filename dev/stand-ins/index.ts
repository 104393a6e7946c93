import type { ServerServices } from '../../server/src/features';
import { authSettingsSchema, createAuthServices } from '../../server/src/production/auth';
import { startMailStandIn } from './mail';
import { startSmsStandIn } from './sms';
import type { StandIn, StandInOptions } from './stand-in';

type StandInServices = Omit<ServerServices, 'database' | 'publicUrl' | 'webDirectory' | 'logger'>;

export interface StandIns extends StandIn<StandInServices> {
  mail: Awaited<ReturnType<typeof startMailStandIn>>;
  sms: Awaited<ReturnType<typeof startSmsStandIn>>;
}

/** Starts a stand-in for each outside service, for `npm run dev` and for tests. */
export async function startStandIns(options: StandInOptions): Promise<StandIns> {
  const standIns = {
    mail: await startMailStandIn(options),
    sms: await startSmsStandIn(options),
  };
  return {
    ...standIns,
    services: {
      clock: options.clock,
      serverSecret: 'development-secret-that-protects-nothing',
      ...createAuthServices(authSettingsSchema.parse({})),
      ...standIns.mail.services,
      ...standIns.sms.services,
    },
    async stop() {
      await Promise.all(Object.values(standIns).map((standIn) => standIn.stop()));
    },
  };
}
