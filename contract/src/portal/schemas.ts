import * as z from 'zod';
import {
  attachmentDescriptorSchema,
  attachmentRecordSchema,
  MAX_ATTACHMENTS_PER_REQUEST,
} from '../attachments';
import { patientSchema } from '../patients';
import { replySchema, requestContentSchema, requestRecordSchema } from '../requests';

// Input is strict, so that a misspelt field is refused instead of being dropped from the record.

export const portalRequestContentSchema = requestContentSchema
  .omit({ id: true })
  .extend({ patient: patientSchema.omit({ id: true }).strict() })
  .strict();

const portalAttachmentSchema = attachmentDescriptorSchema
  .pick({ id: true, capturedAt: true, photoView: true, fileName: true })
  .partial({ capturedAt: true })
  .extend({ kind: z.enum(['photo', 'file']) })
  .strict();
export type PortalAttachment = z.infer<typeof portalAttachmentSchema>;

export const portalAttachmentListSchema = z
  .array(portalAttachmentSchema)
  .max(MAX_ATTACHMENTS_PER_REQUEST.photo + MAX_ATTACHMENTS_PER_REQUEST.file, 'tooManyAttachments')
  .default([]);

export const portalRequestSummarySchema = requestRecordSchema.pick({
  id: true,
  status: true,
  version: true,
  updatedAt: true,
});
export type PortalRequestSummary = z.infer<typeof portalRequestSummarySchema>;

export const portalRequestSchema = requestRecordSchema
  .pick({
    patient: true,
    requester: true,
    targetGroupId: true,
    targetGroupName: true,
    assignedExpert: true,
    closeReason: true,
    createdAt: true,
  })
  .extend({
    ...portalRequestSummarySchema.shape,
    replies: z.array(replySchema.omit({ keyImages: true })),
    attachments: z.array(attachmentRecordSchema.pick({ id: true, kind: true, uploadState: true })),
  });
export type PortalRequest = z.infer<typeof portalRequestSchema>;
