import * as z from 'zod';
import { defineRoute } from '../api';
import { identifierSchema } from '../auth';
import { idSchema, instantSchema } from '../common';
import { expertGroupsDocumentType } from '../directory';
import { MAX_UPLOAD_BYTES } from '../media';
import { reportOptionsSchema } from '../reports';
import { replySchema } from '../requests';
import { portalAdminRoutes } from './administration';
import {
  portalAttachmentListSchema,
  portalRequestContentSchema,
  portalRequestSchema,
  portalRequestSummarySchema,
} from './schemas';

export const portalRoutes = {
  ...portalAdminRoutes,
  listPortalGroups: defineRoute({
    name: 'listPortalGroups',
    summary: 'List the expert groups to which a portal can file a request',
    method: 'GET',
    path: '/api/portal/groups',
    access: 'credential',
    input: {},
    output: z.object({ groups: expertGroupsDocumentType.schema }),
  }),
  filePortalRequest: defineRoute({
    name: 'filePortalRequest',
    summary: 'File a request for a professional; an identical repeat changes nothing',
    method: 'PUT',
    path: '/api/portal/requests/:requestId',
    access: 'credential',
    input: {
      requestId: idSchema,
      requesterIdentifier: identifierSchema,
      request: portalRequestContentSchema,
      attachments: portalAttachmentListSchema,
    },
    output: portalRequestSchema,
  }),
  uploadPortalAttachment: defineRoute({
    name: 'uploadPortalAttachment',
    summary: 'Send the JPEG or PDF of a declared attachment; an identical repeat changes nothing',
    method: 'PUT',
    path: '/api/portal/requests/:requestId/attachments/:attachmentId',
    access: 'credential',
    input: { requestId: idSchema, attachmentId: idSchema },
    hasBinaryBody: true,
    maxBodyBytes: MAX_UPLOAD_BYTES,
    output: z.object({ sha256: z.string() }),
  }),
  addPortalInformation: defineRoute({
    name: 'addPortalInformation',
    summary: 'Add information as the requester; an identical repeat changes nothing',
    method: 'PUT',
    path: '/api/portal/requests/:requestId/information/:replyId',
    access: 'credential',
    input: {
      requestId: idSchema,
      replyId: idSchema,
      text: replySchema.shape.text,
      attachments: portalAttachmentListSchema,
    },
    output: portalRequestSchema,
  }),
  listPortalRequests: defineRoute({
    name: 'listPortalRequests',
    summary: 'Page through the statuses of the requests that the portal filed, oldest change first',
    method: 'GET',
    path: '/api/portal/requests',
    access: 'credential',
    input: { updatedSince: instantSchema.optional(), afterId: idSchema.optional() },
    output: z.object({ items: z.array(portalRequestSummarySchema), hasMore: z.boolean() }),
  }),
  getPortalRequest: defineRoute({
    name: 'getPortalRequest',
    summary: 'Read the status, questions and opinions of a request that the portal filed',
    method: 'GET',
    path: '/api/portal/requests/:requestId',
    access: 'credential',
    input: { requestId: idSchema },
    output: portalRequestSchema,
  }),
  downloadPortalReport: defineRoute({
    name: 'downloadPortalReport',
    summary: 'Download the PDF report or the FHIR bundle of a request that the portal filed',
    method: 'GET',
    path: '/api/portal/requests/:requestId/report/:format',
    access: 'credential',
    hasStrictRateLimit: true,
    input: reportOptionsSchema.shape,
    responseMediaType: 'application/octet-stream',
    output: z.unknown(),
  }),
};
