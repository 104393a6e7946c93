import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import { createValidationError } from '../platform/errors';

/** Returns `text` in E.164 format, or undefined when it is not exactly one phone number. */
export function parsePhoneNumber(text: string, defaultCountry: CountryCode): string | undefined {
  const phone = parsePhoneNumberFromString(text.replace(/\s/g, ''), {
    defaultCountry,
    extract: false,
  });
  return phone?.isValid() && !phone.ext ? phone.number : undefined;
}

/** Parses the `phone` field of a route's input. */
export function parsePhoneField(phone: string | null, defaultCountry: CountryCode): string | null {
  if (phone === null) return null;
  const parsedPhone = parsePhoneNumber(phone, defaultCountry);
  if (!parsedPhone) throw createValidationError({ phone: 'invalidPhone' });
  return parsedPhone;
}
