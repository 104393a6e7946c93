import { idSchema } from '@tele/contract/common';
import type { FastifyRequest } from 'fastify';
import { recordAuditEvent } from '../audit';
import type { ServerContext } from '../context';
import { findCaller } from './caller';

/** Another user's record answers 404, so that status is a refusal as well. */
const REFUSAL_STATUSES = [403, 404];

export async function auditRefusal(
  { db, clock }: ServerContext,
  request: FastifyRequest,
  status: number,
): Promise<void> {
  const user = findCaller(request);
  const route = request.routeOptions.config.contractRoute;
  if (!route || !user?.sessionId || !REFUSAL_STATUSES.includes(status)) return;
  const requestId = idSchema.safeParse((request.params as { requestId?: string }).requestId).data;
  await recordAuditEvent(
    { db, user, now: clock.now() },
    { action: 'access.refused', requestId, details: { route: route.name } },
  );
}
