import * as z from 'zod';
import { defineCommand, defineRoute } from '../api';
import { attachmentListSchema } from '../attachments';
import { createTextSchema, idSchema, instantSchema } from '../common';
import { requestContentSchema, requestTypeSchema } from './new-request';
import { requestRecordSchema } from './record';
import { newReplySchema } from './reply';

export const MAX_REASON_LENGTH = 1000;

const reasonSchema = createTextSchema(MAX_REASON_LENGTH).default('');

const mailboxSchema = z.enum(['sent', 'received']);
export type Mailbox = z.infer<typeof mailboxSchema>;

export const requestRoutes = {
  listFinishedRequests: defineRoute({
    name: 'listFinishedRequests',
    summary: 'Page through closed and cancelled requests, newest first',
    // POST keeps the searched patient name out of URLs and proxy logs.
    method: 'POST',
    path: '/api/requests/history',
    access: 'clinician',
    input: {
      mailbox: mailboxSchema,
      search: createTextSchema(200).default(''),
      type: requestTypeSchema.optional(),
      before: z.object({ updatedAt: instantSchema, id: idSchema }).optional(),
    },
    output: z.object({ requests: z.array(requestRecordSchema), hasMore: z.boolean() }),
  }),
  getRequest: defineRoute({
    name: 'getRequest',
    summary: 'Read one request without changing its status',
    method: 'GET',
    path: '/api/requests/:requestId',
    access: 'clinician',
    input: { requestId: idSchema },
    output: requestRecordSchema,
  }),
  createRequest: defineCommand({
    name: 'createRequest',
    summary: 'Send a request to an expert group',
    path: '/api/requests',
    input: { request: requestContentSchema, attachments: attachmentListSchema.optional() },
  }),
  openRequest: defineCommand({
    name: 'openRequest',
    summary: 'Record that the caller had the request on screen',
    path: '/api/requests/:requestId/open',
    input: { requestId: idSchema, version: z.int32().min(1) },
  }),
  takeRequest: defineCommand({
    name: 'takeRequest',
    summary: 'Become the owner; to take over, name the current owner in previousExpertId',
    path: '/api/requests/:requestId/take',
    input: { requestId: idSchema, previousExpertId: idSchema.nullable().default(null) },
  }),
  addReply: defineCommand({
    name: 'addReply',
    summary: 'Add an opinion, a question or further information, which can have attachments',
    path: '/api/requests/:requestId/replies',
    input: {
      requestId: idSchema,
      reply: newReplySchema,
      attachments: attachmentListSchema.optional(),
    },
  }),
  redirectRequest: defineCommand({
    name: 'redirectRequest',
    summary: 'Pass the request to another group',
    path: '/api/requests/:requestId/redirect',
    input: { requestId: idSchema, targetGroupId: idSchema, reason: reasonSchema },
  }),
  closeRequest: defineCommand({
    name: 'closeRequest',
    summary: 'Close the request; reason is required when it has no opinion',
    path: '/api/requests/:requestId/close',
    input: { requestId: idSchema, reason: reasonSchema },
  }),
  cancelRequest: defineCommand({
    name: 'cancelRequest',
    summary: 'Cancel a request that no expert has replied to',
    path: '/api/requests/:requestId/cancel',
    input: { requestId: idSchema },
  }),
};
