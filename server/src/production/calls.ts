import * as z from 'zod';
import type { CallServices } from '../calls';

export const callSettingsSchema = z.looseObject({});

export function createCallServices(_settings: z.infer<typeof callSettingsSchema>): CallServices {
  return {};
}
