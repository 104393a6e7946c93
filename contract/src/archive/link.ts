import * as z from 'zod';
import { createRequiredTextSchema } from '../common';

/**
 * Plain HTTP is allowed only on loopback, for a TLS tunnel. Credentials in the URL would be stored
 * unencrypted, and paths are appended to it.
 */
const DICOMWEB_ROOT_PATTERN =
  /^(https:\/\/[^\s/?#@]+|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?)(\/[^\s?#]*)?$/i;

const archiveCredentialsSchema = z.discriminatedUnion('scheme', [
  z.object({ scheme: z.literal('none') }),
  z.object({
    scheme: z.literal('basic'),
    username: createRequiredTextSchema(200),
    password: createRequiredTextSchema(500),
  }),
  z.object({
    scheme: z.literal('bearer'),
    token: createRequiredTextSchema(4000).regex(/^[!-~]*$/, 'invalidCharacter'),
  }),
]);
export type ArchiveCredentials = z.infer<typeof archiveCredentialsSchema>;

export const archiveLinkSchema = z.object({
  /** The DICOMweb root, such as `https://pacs.hospital.example/dicom-web`. */
  url: createRequiredTextSchema(500).regex(DICOMWEB_ROOT_PATTERN, 'invalidUrl'),
  credentials: archiveCredentialsSchema,
});
export type ArchiveLink = z.infer<typeof archiveLinkSchema>;

/** Why a call to an archive failed. Each is also the code of a 502 from the API. */
export const archiveFaultSchema = z.enum([
  'archiveUnreachable',
  'archiveTimeout',
  'archiveUnauthorized',
  'archiveInvalidResponse',
]);
export type ArchiveFault = z.infer<typeof archiveFaultSchema>;
