import * as z from 'zod';
import { defineCommand, defineRoute } from '../api';
import { seriesManifestSchema } from '../archive/manifest';
import { idSchema } from '../common';
import { signedUrlInput, signedUrlSchema } from '../media/signed-url';
import { framePositionSchema, keyImageSchema } from './key-image';
import { isSegmentList, MAX_SEGMENTS_PER_REQUEST } from './segment-list';

export const seriesOpeningSchema = z.object({
  manifest: seriesManifestSchema,
  segmentsUrl: signedUrlSchema,
  position: framePositionSchema,
  /** Segment 0 of the frame at `position`, in base64. */
  preview: z.string(),
});
export type SeriesOpening = z.infer<typeof seriesOpeningSchema>;

const openingInput = {
  attachmentId: idSchema,
  /** The default is the middle frame of the first stack. */
  position: framePositionSchema.optional(),
};

export const viewerRoutes = {
  openSeries: defineRoute({
    name: 'openSeries',
    summary: 'Get the manifest of a series, a signed URL for its segments, and one preview',
    method: 'POST',
    path: '/api/viewer/:attachmentId/opening',
    access: 'clinician',
    input: { ...openingInput, hasPoster: z.boolean().default(false) },
    output: seriesOpeningSchema.extend({
      /** With `hasPoster`: the preview as a JPEG in a data URL, which needs no decoder. */
      posterUrl: z.string().optional(),
    }),
  }),
  readOpeningDetail: defineRoute({
    name: 'readOpeningDetail',
    summary: 'Get, in base64, the segments that make the preview of openSeries lossless',
    method: 'POST',
    path: '/api/viewer/:attachmentId/opening-detail',
    access: 'clinician',
    input: openingInput,
    output: z.object({ segments: z.array(z.string()) }),
  }),
  readSegments: defineRoute({
    name: 'readSegments',
    summary: 'Read segments of one stack, concatenated in the order of the list',
    method: 'GET',
    path: '/api/viewer/:attachmentId/segments',
    access: 'credential',
    input: {
      attachmentId: idSchema,
      stackIndex: z.coerce.number().int().min(0),
      segments: z
        .string()
        .refine(
          isSegmentList,
          `expected 1 to ${MAX_SEGMENTS_PER_REQUEST} distinct <frameIndex>.<level>`,
        ),
      ...signedUrlInput,
    },
    output: z.unknown(),
    responseMediaType: 'application/octet-stream',
  }),
  renderKeyImage: defineRoute({
    name: 'renderKeyImage',
    summary: 'Draw a key image as a small JPEG, in a data URL',
    method: 'POST',
    path: '/api/viewer/key-image',
    access: 'clinician',
    input: { keyImage: keyImageSchema },
    output: z.object({ dataUrl: z.string() }),
  }),
  recordSeriesViewing: defineCommand({
    name: 'recordSeriesViewing',
    summary: 'Record that the caller had the series on screen',
    path: '/api/viewer/:attachmentId/viewings',
    input: { attachmentId: idSchema },
  }),
};
