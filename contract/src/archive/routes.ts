import * as z from 'zod';
import { defineCommand, defineRoute } from '../api';
import { attachmentDescriptorSchema } from '../attachments';
import { createRequiredTextSchema, idSchema } from '../common';
import { MAX_IDENTITY_FIELD_LENGTH } from '../patients';
import { archiveIdentitySchema, seriesLabelSchema, seriesRecordSchema } from './series';

/** Wider than the standard, since some anonymisers write letters. It is safe in a URL path. */
export const uidSchema = z.string().regex(/^\w[\w.-]{0,127}$/);

/** Wildcards and value lists would let one search return other patients. */
export const archiveSearchTextSchema = createRequiredTextSchema(MAX_IDENTITY_FIELD_LENGTH).regex(
  /^[^*?\\,]*$/,
  'searchWildcard',
);

const searchFieldSchema = z.enum(['PatientID', 'AccessionNumber']);
export type ArchiveSearchField = z.infer<typeof searchFieldSchema>;

const archiveStudySchema = seriesLabelSchema.extend({
  studyUid: uidSchema,
  accessionNumber: z.string(),
  identity: archiveIdentitySchema,
});
export type ArchiveStudy = z.infer<typeof archiveStudySchema>;

const archiveSeriesSchema = seriesLabelSchema
  .pick({ modality: true, description: true })
  .extend({ seriesUid: uidSchema, frameCount: z.number() });
export type ArchiveSeries = z.infer<typeof archiveSeriesSchema>;

// The searches are POST, which keeps patient IDs and study UIDs out of URLs and proxy logs.
export const archiveRoutes = {
  searchArchive: defineRoute({
    name: 'searchArchive',
    summary: "Find studies in the archive of the caller's establishment, newest first",
    method: 'POST',
    path: '/api/archive/studies',
    access: 'clinician',
    hasStrictRateLimit: true,
    input: { field: searchFieldSchema, text: archiveSearchTextSchema },
    output: z.object({ studies: z.array(archiveStudySchema) }),
  }),
  listArchiveSeries: defineRoute({
    name: 'listArchiveSeries',
    summary: "List the series of a study in the archive of the caller's establishment",
    method: 'POST',
    path: '/api/archive/series',
    access: 'clinician',
    hasStrictRateLimit: true,
    input: { studyUid: uidSchema },
    output: z.object({ series: z.array(archiveSeriesSchema) }),
  }),
  importSeries: defineCommand({
    name: 'importSeries',
    summary: 'Start importing a series, whose instances must all be of attachment.sourcePatient',
    path: '/api/series',
    input: {
      attachment: attachmentDescriptorSchema.extend({ kind: z.literal('archiveSeries') }),
      studyUid: uidSchema,
      seriesUid: uidSchema,
      /** Shown until the import has read the instances. */
      label: seriesLabelSchema,
    },
  }),
  retrySeriesImport: defineCommand({
    name: 'retrySeriesImport',
    summary: 'Restart a failed import that the caller started',
    path: '/api/series/:attachmentId/retry',
    input: { attachmentId: idSchema },
  }),
  getSeries: defineRoute({
    name: 'getSeries',
    summary: 'Read the state of an imported series',
    method: 'GET',
    path: '/api/series/:attachmentId',
    access: 'clinician',
    input: { attachmentId: idSchema },
    output: seriesRecordSchema,
  }),
};
