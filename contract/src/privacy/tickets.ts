import * as z from 'zod';
import { defineRoute } from '../api';
import { idSchema, instantSchema } from '../common';
import { professionalSchema } from '../directory';
import type { RecordType } from '../feed';

const ticketOutcomeSchema = z.enum(['erased', 'dismissed']);
export type TicketOutcome = z.infer<typeof ticketOutcomeSchema>;

const openTicketSchema = z.object({ id: idSchema, number: z.int(), createdAt: instantSchema });
export type OpenTicket = z.infer<typeof openTicketSchema>;

/** The user's own deletion request, until it is resolved. */
export const openTicketRecordType: RecordType<OpenTicket> = {
  name: 'openTicket',
  schema: openTicketSchema,
};

const ticketSchema = openTicketSchema.extend({
  user: professionalSchema,
  /** The requests that the user has sent and that are neither closed nor cancelled. */
  openRequestCount: z.int(),
  outcome: ticketOutcomeSchema.nullable(),
  resolvedAt: instantSchema.nullable(),
});
export type Ticket = z.infer<typeof ticketSchema>;

export const ticketRoutes = {
  requestDataDeletion: defineRoute({
    name: 'requestDataDeletion',
    summary: 'Open a ticket to erase the caller’s data, unless one is open',
    method: 'POST',
    path: '/api/privacy/deletion-request',
    access: 'user',
    input: {},
    output: z.object({}),
  }),
  listTickets: defineRoute({
    name: 'listTickets',
    summary: 'Page through the open tickets, oldest first, or the resolved ones, newest first',
    method: 'GET',
    path: '/api/admin/tickets',
    access: 'admin',
    input: { status: z.enum(['open', 'resolved']).default('open'), afterId: idSchema.optional() },
    output: z.object({ items: z.array(ticketSchema), hasMore: z.boolean() }),
  }),
  resolveTicket: defineRoute({
    name: 'resolveTicket',
    summary: 'Erase the user’s data, or dismiss the request',
    method: 'POST',
    path: '/api/admin/tickets/:ticketId/resolve',
    access: 'admin',
    input: { ticketId: idSchema, outcome: ticketOutcomeSchema },
    output: z.object({}),
  }),
};
