import { DAY_MS, HOUR_MS } from '@tele/contract/common';
import * as z from 'zod';
import type { AuthServices } from '../auth';

export const authSettingsSchema = z.object({
  PHONE_SESSION_DAYS: z.coerce.number().positive().default(30),
  BROWSER_SESSION_HOURS: z.coerce.number().positive().default(24),
});

export function createAuthServices(settings: z.infer<typeof authSettingsSchema>): AuthServices {
  return {
    sessionLifetimesMs: {
      phone: settings.PHONE_SESSION_DAYS * DAY_MS,
      browser: settings.BROWSER_SESSION_HOURS * HOUR_MS,
    },
  };
}
