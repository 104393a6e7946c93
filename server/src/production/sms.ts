import * as z from 'zod';
import type { SmsServices } from '../platform/sms/sms-sender';

export const smsSettingsSchema = z.looseObject({});

export function createSmsServices(_settings: z.infer<typeof smsSettingsSchema>): SmsServices {
  return {};
}
