import * as z from 'zod';
import { createRequiredTextSchema, HOUR_MS, idSchema, instantSchema } from '../common';
import type { RecordType } from '../feed';
import { patientSchema } from '../patients';

/** How long an attachment in no request is kept, unless a device claims it for unsent work. */
export const STAGING_LIFETIME_MS = 72 * HOUR_MS;
export const MAX_STAGED_ATTACHMENTS = 1000;
export const MAX_FILE_NAME_LENGTH = 120;

const attachmentKindSchema = z.enum(['photo', 'file', 'archiveSeries']);
export type AttachmentKind = z.infer<typeof attachmentKindSchema>;

export const MAX_ATTACHMENTS_PER_REQUEST: Record<AttachmentKind, number> = {
  photo: 20,
  file: 20,
  archiveSeries: 20,
};

/** The views that a dermatology request prompts for, in order. */
export const photoViewSchema = z.enum(['overview', 'midRange', 'closeUp']);
export type PhotoView = z.infer<typeof photoViewSchema>;

/** What a request says about an attachment. The content can arrive before or after it. */
export const attachmentDescriptorSchema = z.object({
  id: idSchema,
  kind: attachmentKindSchema,
  /** The identity on screen at the shutter, or the archive's. It never changes. */
  sourcePatient: patientSchema,
  capturedAt: instantSchema,
  photoView: photoViewSchema.nullable().default(null),
  fileName: createRequiredTextSchema(MAX_FILE_NAME_LENGTH).nullable().default(null),
  roundItemId: idSchema.nullable().default(null),
});
export type AttachmentDescriptor = z.infer<typeof attachmentDescriptorSchema>;

export const attachmentListSchema = z.array(attachmentDescriptorSchema).max(
  Object.values(MAX_ATTACHMENTS_PER_REQUEST).reduce((total, count) => total + count),
  'tooManyAttachments',
);

export const attachmentRecordSchema = attachmentDescriptorSchema.extend({
  /** Null while the attachment is staged, and only its author sees it. */
  requestId: idSchema.nullable(),
  /** `failed`: the content is not on the server, and its device no longer holds it. */
  uploadState: z.enum(['uploading', 'uploaded', 'failed']),
  sizeBytes: z.int(),
});
export type AttachmentRecord = z.infer<typeof attachmentRecordSchema>;

export const attachmentRecordType: RecordType<AttachmentRecord> = {
  name: 'attachment',
  schema: attachmentRecordSchema,
};
