import { getCountries } from 'libphonenumber-js';
import * as z from 'zod';
import type { AdminServices } from '../admin';

export const adminSettingsSchema = z.object({
  PHONE_COUNTRY: z.enum(getCountries(), 'must be a country code such as FR').default('FR'),
});

export function createAdminServices(settings: z.infer<typeof adminSettingsSchema>): AdminServices {
  return { phoneCountry: settings.PHONE_COUNTRY };
}
