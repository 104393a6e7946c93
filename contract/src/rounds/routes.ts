import * as z from 'zod';
import { defineCommand } from '../api';
import { attachmentIdsSchema, attachmentListSchema } from '../attachments';
import { idSchema } from '../common';
import { roundItemContentSchema } from './schemas';

export const roundRoutes = {
  saveRoundItem: defineCommand({
    name: 'saveRoundItem',
    summary: 'Create a round item or change its note, and move staged attachments into it',
    path: '/api/round-items',
    input: { item: roundItemContentSchema, attachments: attachmentListSchema.optional() },
  }),
  discardRoundItem: defineCommand({
    name: 'discardRoundItem',
    summary: 'Discard a round item with the listed attachments; a draft may still use the others',
    path: '/api/round-items/:itemId/discard',
    input: {
      itemId: idSchema,
      attachmentIds: attachmentIdsSchema,
      reason: z.enum(['user', 'expired']).default('user'),
    },
  }),
};
