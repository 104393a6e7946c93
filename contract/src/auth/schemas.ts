import * as z from 'zod';
import { createRequiredTextSchema, idSchema, instantSchema, MINUTE_MS } from '../common';
import { profileSchema } from '../profile';

export const MAX_SIGN_IN_FAILURES = 5;
export const SIGN_IN_LOCK_MS = 15 * MINUTE_MS;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_UNUSED_SIGN_IN_CODES = 5;

export const identifierSchema = createRequiredTextSchema(254).toLowerCase();
export const passwordSchema = z.string().min(1, 'required').max(256, 'tooLong');

/** Accepts the spaces that authenticators and mail clients put between the digits. */
export const oneTimeCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'sixDigits');

export const opaqueTokenSchema = z.string().max(200, 'tooLong');

export const deviceDescriptionSchema = z.object({
  id: idSchema,
  kind: z.enum(['phone', 'browser']),
  name: createRequiredTextSchema(100),
});
export type DeviceDescription = z.infer<typeof deviceDescriptionSchema>;

export const challengeSchema = z.object({
  challengeId: idSchema,
  method: z.enum(['mail', 'sms', 'totp']),
});
export type Challenge = z.infer<typeof challengeSchema>;

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const sessionGrantSchema = tokenPairSchema.extend({
  expiresAt: instantSchema,
  /** Hex AES-256 key of this user's local store on this device. It is the same at each sign-in. */
  storageKey: z.string(),
  /** Can only check or end the session, so a device may keep it outside its secure storage. */
  revocationToken: z.string(),
  profile: profileSchema,
});
export type SessionGrant = z.infer<typeof sessionGrantSchema>;
