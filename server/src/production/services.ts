import type * as z from 'zod';
import type { ServerServices } from '../features';
import { WEB_BUILD_DIRECTORY } from '../paths';
import { adminSettingsSchema, createAdminServices } from './admin';
import { createArchiveServices, archiveSettingsSchema } from './archive';
import { authSettingsSchema, createAuthServices } from './auth';
import { createCallServices, callSettingsSchema } from './calls';
import { createHttpServices, httpSettingsSchema } from './http';
import { createPlatformServices, platformSettingsSchema } from './platform';
import { createPrivacyServices, privacySettingsSchema } from './privacy';
import { createPushServices, pushSettingsSchema } from './push';
import { createSmsServices, smsSettingsSchema } from './sms';
import { createStorageServices, storageSettingsSchema } from './storage';

export const settingsSchema = platformSettingsSchema
  .and(httpSettingsSchema)
  .and(authSettingsSchema)
  .and(storageSettingsSchema)
  .and(pushSettingsSchema)
  .and(smsSettingsSchema)
  .and(archiveSettingsSchema)
  .and(callSettingsSchema)
  .and(adminSettingsSchema)
  .and(privacySettingsSchema);

export function createProductionServices(settings: z.infer<typeof settingsSchema>): ServerServices {
  return {
    webDirectory: WEB_BUILD_DIRECTORY,
    metricsToken: settings.METRICS_TOKEN,
    ...createHttpServices(settings),
    ...createPlatformServices(settings),
    ...createAuthServices(settings),
    ...createStorageServices(settings),
    ...createPushServices(settings),
    ...createSmsServices(settings),
    ...createArchiveServices(settings),
    ...createCallServices(settings),
    ...createAdminServices(settings),
    ...createPrivacyServices(settings),
  };
}
