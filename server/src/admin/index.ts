import type { CountryCode } from 'libphonenumber-js';
import type { ServerFeature } from '../platform/feature';

export interface AdminServices {
  /** The country of phone numbers that are written without a country code. */
  phoneCountry: CountryCode;
}

export function createAdminFeature(_services: AdminServices): ServerFeature {
  return {};
}

export const adminFeature: ServerFeature = {};
