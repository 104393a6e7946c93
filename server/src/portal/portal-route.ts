import { ApiError, type Route, type RouteOutput } from '@tele/contract/api';
import { MINUTE_MS } from '@tele/contract/common';
import type { FastifyRequest } from 'fastify';
import { recordAuditEvent, type AuditEntry } from '../platform/audit';
import type { ServerContext } from '../platform/context';
import { computeSha256 } from '../platform/crypto';
import type { Database } from '../platform/database/connection';
import { createUnauthenticatedError } from '../platform/errors';
import { readBearerToken } from '../platform/http/handlers';
import {
  createRouteHandler,
  type RouteCall,
  type RouteHandler,
} from '../platform/http/register-route';
import type { Portal } from './tables';

const LAST_USE_RESOLUTION_MS = MINUTE_MS;

/** A portal acting on the pool, or inside a transaction. */
export interface PortalScope {
  db: Database;
  now: Date;
  portal: Portal;
}

export type PortalCall<R extends Route> = RouteCall<R> & PortalScope;

export function handlePortalRoute<R extends Route & { access: 'credential' }>(
  route: R,
  respond: (call: PortalCall<R>) => Promise<RouteOutput<R>>,
): RouteHandler {
  return createRouteHandler(route, authenticatePortal, async (call, portal) => {
    const scope = { db: call.context.db, now: call.context.clock.now(), portal };
    try {
      return await respond({ ...call, ...scope });
    } catch (error) {
      if (error instanceof ApiError && (error.status === 403 || error.status === 404)) {
        const { requestId } = call.input as { requestId?: string };
        const details = { route: route.name };
        await auditPortalAction(scope, { action: 'access.refused', requestId, details });
      }
      throw error;
    }
  });
}

/** The row names the portal and no user: only the portal knows who was at its screen. */
export function auditPortalAction(
  { db, now, portal }: PortalScope,
  entry: AuditEntry,
): Promise<void> {
  const details = { ...entry.details, portalId: portal.id, portalName: portal.name };
  return recordAuditEvent({ db, now }, { ...entry, details });
}

async function authenticatePortal(
  { db, clock }: ServerContext,
  request: FastifyRequest,
): Promise<Portal> {
  const { keyId, lastUsedAt, ...portal } = await db
    .selectFrom('portalKeys')
    .innerJoin('portals', 'portals.id', 'portalId')
    .select(['portals.id', 'name', 'portalKeys.id as keyId', 'lastUsedAt'])
    .where('keyHash', '=', computeSha256(readBearerToken(request)))
    .executeTakeFirstOrThrow(() => createUnauthenticatedError());

  const now = clock.now();
  if (!lastUsedAt || now.getTime() - lastUsedAt.getTime() >= LAST_USE_RESOLUTION_MS) {
    await db.updateTable('portalKeys').set({ lastUsedAt: now }).where('id', '=', keyId).execute();
  }
  return portal;
}
