import type * as z from 'zod';
import type { ServerServices } from '../features';
import { WEB_BUILD_DIRECTORY } from '../paths';
import { authSettingsSchema, createAuthServices } from './auth';
import { createPlatformServices, platformSettingsSchema } from './platform';

export const settingsSchema = platformSettingsSchema.and(authSettingsSchema);

export function createProductionServices(settings: z.infer<typeof settingsSchema>): ServerServices {
  return {
    webDirectory: WEB_BUILD_DIRECTORY,
    ...createPlatformServices(settings),
    ...createAuthServices(settings),
  };
}
