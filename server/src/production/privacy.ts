import * as z from 'zod';
import type { PrivacyServices } from '../privacy';

export const privacySettingsSchema = z.object({ SUPPORT_EMAIL: z.email() });

export function createPrivacyServices(
  settings: z.infer<typeof privacySettingsSchema>,
): PrivacyServices {
  return { supportEmail: settings.SUPPORT_EMAIL };
}
