import * as z from 'zod';
import { defineRoute } from '../api';
import { opaqueTokenSchema } from '../auth';
import { instantSchema } from '../common';
import { alertStatusSchema } from './alert';

// These are not outbox commands: a user must never believe in a duty that the server does not know.
export const alertRoutes = {
  startDuty: defineRoute({
    name: 'startDuty',
    summary: 'Go on duty, or change its end; answers 409 when the session expires within a day',
    method: 'POST',
    path: '/api/duty/start',
    access: 'clinician',
    input: { until: instantSchema },
    output: z.object({}),
  }),
  endDuty: defineRoute({
    name: 'endDuty',
    summary: 'Go off duty; the last member on duty in a group gets 409 unless isConfirmed',
    method: 'POST',
    path: '/api/duty/end',
    access: 'clinician',
    input: { isConfirmed: z.boolean().default(false) },
    output: z.object({}),
  }),
  getAlertStatus: defineRoute({
    name: 'getAlertStatus',
    summary:
      'Tell a device whose credentials are locked whether to ring; 401 once its session ends',
    method: 'POST',
    path: '/api/alerts/status',
    access: 'public',
    input: { revocationToken: opaqueTokenSchema },
    output: alertStatusSchema,
  }),
  sendTestAlert: defineRoute({
    name: 'sendTestAlert',
    summary: 'Send the caller an urgent push, or an SMS when no push can carry it; once a minute',
    method: 'POST',
    path: '/api/alerts/test',
    access: 'clinician',
    input: {},
    output: z.object({}),
  }),
};
