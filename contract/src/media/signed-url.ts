import * as z from 'zod';
import { MINUTE_MS } from '../common';

export const SIGNED_URL_LIFETIME_MS = 5 * MINUTE_MS;

export const signedUrlSchema = z.object({
  /** A path with its query, relative to the server's origin. */
  url: z.string(),
  expiresAt: z.iso.datetime(),
});
export type SignedUrl = z.infer<typeof signedUrlSchema>;

/** Part of the `input` of every route that is called through a signed URL. */
export const signedUrlInput = { token: z.string() };
