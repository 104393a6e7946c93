import * as z from 'zod';
import { defineRoute } from '../api';
import { idSchema } from '../common';
import { documentsVersionSchema, feedPageSchema, feedUpdateSchema } from './messages';

export const feedRoutes = {
  readFeed: defineRoute({
    name: 'readFeed',
    summary: 'Read the changes since a cursor, or a snapshot when there is no valid cursor',
    method: 'GET',
    path: '/api/feed',
    access: 'user',
    input: {
      epoch: idSchema.optional(),
      sequence: z.coerce.number<number>().int().min(0).default(0),
      documentsVersion: documentsVersionSchema,
    },
    output: feedUpdateSchema.extend({ page: feedPageSchema }),
  }),
  openFeedSocket: defineRoute({
    name: 'openFeedSocket',
    summary: 'WebSocket of feed updates; the first message carries the access token and cursor',
    method: 'GET',
    path: '/api/feed/socket',
    access: 'credential',
    input: {},
    output: z.unknown(),
  }),
};
