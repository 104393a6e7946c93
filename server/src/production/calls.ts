import * as z from 'zod';
import type { CallServices } from '../calls';

const TURN_URL_PATTERN = /^turns?:([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\?transport=(udp|tcp))?$/i;

export const callSettingsSchema = z.object({
  TURN_URLS: z
    .string()
    .transform((list) => list.split(',').map((url) => url.trim()))
    .refine(
      (urls) => urls.every((url) => TURN_URL_PATTERN.test(url)),
      'must be comma-separated turn: or turns: URLs, such as turns:relay.example.org:443',
    ),
  TURN_SECRET: z.string().min(32),
  CALL_TRANSPORT_POLICY: z.enum(['relay', 'all']).default('relay'),
});

export function createCallServices(settings: z.infer<typeof callSettingsSchema>): CallServices {
  return {
    relay: {
      urls: settings.TURN_URLS,
      secret: settings.TURN_SECRET,
      transportPolicy: settings.CALL_TRANSPORT_POLICY,
    },
  };
}
