import * as z from 'zod';
import { idSchema, languageSchema } from '../common';
import type { PageProtocol } from '../pages';
import { framePositionSchema, keyImageSchema } from './key-image';
import { seriesOpeningSchema } from './routes';

const viewerSettingsSchema = z.object({
  language: languageSchema,
  /** The series of one patient. The page shows no other. */
  seriesList: z.array(z.object({ attachmentId: idSchema, title: z.string() })),
  canPin: z.boolean(),
});
export type ViewerSettings = z.infer<typeof viewerSettingsSchema>;

const hostMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('configure'), settings: viewerSettingsSchema }),
  /** Load the first slice out of sight. */
  z.object({ type: z.literal('prepare'), attachmentId: idSchema }),
  z.object({
    type: z.literal('show'),
    attachmentId: idSchema,
    keyImage: keyImageSchema.optional(),
  }),
  z.object({ type: z.literal('hide') }),
  z.object({
    type: z.literal('opening'),
    attachmentId: idSchema,
    opening: seriesOpeningSchema,
    /** An `openingDetail` message follows. */
    isDetailPending: z.boolean(),
  }),
  /** `segments` is empty if the app could not fetch them. */
  z.object({
    type: z.literal('openingDetail'),
    attachmentId: idSchema,
    segments: z.array(z.string()),
  }),
  z.object({ type: z.literal('openingFailure'), attachmentId: idSchema, isDenied: z.boolean() }),
]);
export type ViewerHostMessage = z.infer<typeof hostMessageSchema>;

const pageMessageSchema = z.discriminatedUnion('type', [
  /** Also renews the signed URL. The answer is `opening` or `openingFailure`. */
  z.object({
    type: z.literal('requestOpening'),
    attachmentId: idSchema,
    position: framePositionSchema.optional(),
  }),
  z.object({ type: z.literal('viewed'), attachmentId: idSchema }),
  z.object({ type: z.literal('pin'), keyImage: keyImageSchema.omit({ id: true }) }),
  z.object({ type: z.literal('close') }),
  /** The page cannot work, and must be loaded again. */
  z.object({ type: z.literal('failure') }),
]);
export type ViewerPageMessage = z.infer<typeof pageMessageSchema>;

export const viewerProtocol: PageProtocol<ViewerHostMessage, ViewerPageMessage> = {
  name: 'viewer',
  hostMessageSchema,
  pageMessageSchema,
};
