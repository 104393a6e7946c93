import * as z from 'zod';
import type { PushServices } from '../platform/push/services';

export const pushSettingsSchema = z.looseObject({});

export function createPushServices(_settings: z.infer<typeof pushSettingsSchema>): PushServices {
  return {};
}
