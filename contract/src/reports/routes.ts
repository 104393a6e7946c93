import * as z from 'zod';
import { defineRoute } from '../api';
import { signedUrlInput, signedUrlSchema } from '../media';
import { reportOptionsSchema } from './report';

export const reportRoutes = {
  signReportUrl: defineRoute({
    name: 'signReportUrl',
    summary: 'Get a short-lived download URL for the report of a request that has an opinion',
    method: 'POST',
    path: '/api/requests/:requestId/report/:format/url',
    access: 'clinician',
    input: reportOptionsSchema.shape,
    output: signedUrlSchema,
  }),
  downloadReport: defineRoute({
    name: 'downloadReport',
    summary: 'Download the PDF report or the FHIR bundle; each download is audited',
    method: 'GET',
    path: '/api/requests/:requestId/report/:format',
    access: 'credential',
    hasStrictRateLimit: true,
    input: { ...signedUrlInput, ...reportOptionsSchema.shape },
    responseMediaType: 'application/octet-stream',
    output: z.unknown(),
  }),
};
