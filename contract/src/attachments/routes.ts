import * as z from 'zod';
import { defineCommand, defineRoute } from '../api';
import { idSchema } from '../common';
import { signedUrlInput, signedUrlSchema } from '../media';
import {
  attachmentDescriptorSchema,
  attachmentRecordSchema,
  MAX_STAGED_ATTACHMENTS,
} from './schemas';

/** `content` is a photo's JPEG or a file's PDF. Only photos have the other two. */
const renditionSchema = z.enum(['content', 'thumbnail', 'dicom']);
export type Rendition = z.infer<typeof renditionSchema>;

export const attachmentIdsSchema = z.array(idSchema).max(5 * MAX_STAGED_ATTACHMENTS);

export const attachmentRoutes = {
  addAttachment: defineCommand({
    name: 'addAttachment',
    summary: 'Turn a verified upload into a photo (JPEG) or a file (PDF)',
    path: '/api/attachments',
    input: { uploadId: idSchema, attachment: attachmentDescriptorSchema },
  }),
  discardAttachments: defineCommand({
    name: 'discardAttachments',
    summary: 'Discard those of these attachments that the caller has staged',
    path: '/api/attachments/discard',
    input: { attachmentIds: attachmentIdsSchema },
  }),
  claimAttachments: defineRoute({
    name: 'claimAttachments',
    summary: 'List every attachment that unsent work on this device needs, releasing the others',
    method: 'PUT',
    path: '/api/attachments/claims',
    access: 'user',
    input: { attachmentIds: attachmentIdsSchema },
    output: z.object({}),
  }),
  listAttachments: defineRoute({
    name: 'listAttachments',
    summary: 'List the attachments of a request',
    method: 'GET',
    path: '/api/requests/:requestId/attachments',
    access: 'clinician',
    input: { requestId: idSchema },
    output: z.object({ attachments: z.array(attachmentRecordSchema) }),
  }),
  signAttachmentUrl: defineRoute({
    name: 'signAttachmentUrl',
    summary: 'Get a short-lived download URL for a photo or a file',
    method: 'POST',
    path: '/api/attachments/:attachmentId/:rendition/url',
    access: 'clinician',
    input: { attachmentId: idSchema, rendition: renditionSchema },
    output: signedUrlSchema,
  }),
  downloadAttachment: defineRoute({
    name: 'downloadAttachment',
    summary: 'Download a photo or a file through its signed URL; each download is audited',
    method: 'GET',
    path: '/api/attachments/:attachmentId/:rendition',
    access: 'credential',
    input: { ...signedUrlInput, attachmentId: idSchema, rendition: renditionSchema },
    responseMediaType: 'application/octet-stream',
    output: z.unknown(),
  }),
};
