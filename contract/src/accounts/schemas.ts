import * as z from 'zod';
import { deviceDescriptionSchema, passwordSchema } from '../auth';
import { idSchema, instantSchema } from '../common';

export const MIN_PASSWORD_LENGTH = 12;

/** The token follows this path in the URL's fragment, which a browser sends to no server. */
export const PASSWORD_LINK_PATH = '/set-password';

/** The server also refuses a common password, with the code `commonPassword`. */
export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, 'passwordTooShort');

export const passwordLinkPurposeSchema = z.enum(['invitation', 'reset']);
export type PasswordLinkPurpose = z.infer<typeof passwordLinkPurposeSchema>;

export const authenticatorEnrolmentSchema = z.object({
  /** Base32, for typing into an authenticator. */
  secret: z.string(),
  /** An otpauth:// URI, for the QR code. */
  uri: z.string(),
});
export type AuthenticatorEnrolment = z.infer<typeof authenticatorEnrolmentSchema>;

export const signedInDeviceSchema = z.object({
  sessionId: idSchema,
  kind: deviceDescriptionSchema.shape.kind,
  name: z.string(),
  signedInAt: instantSchema,
  /** The last token refresh, so it can lag behind the last use. */
  lastActiveAt: instantSchema,
  isCurrent: z.boolean(),
});
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;
