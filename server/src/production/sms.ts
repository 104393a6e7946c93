import * as z from 'zod';
import { createBrevoSmsSender } from '../platform/sms/adapters/brevo-sms-sender';
import type { SmsServices } from '../platform/sms/sms-sender';

export const smsSettingsSchema = z.object({
  BREVO_API_KEY: z.string().optional(),
  SMS_SENDER_NAME: z
    .string()
    .regex(/^[A-Za-z\d]{1,11}$/, 'must be 1 to 11 letters or digits')
    .default('TeleExpert'),
});

export function createSmsServices(settings: z.infer<typeof smsSettingsSchema>): SmsServices {
  const { BREVO_API_KEY: apiKey, SMS_SENDER_NAME: senderName } = settings;
  if (!apiKey) return {};
  return {
    smsSender: createBrevoSmsSender({ baseUrl: 'https://api.brevo.com', apiKey, senderName }),
  };
}
