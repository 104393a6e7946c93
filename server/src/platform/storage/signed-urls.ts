import { timingSafeEqual } from 'node:crypto';
import { buildRoutePath, type Route, type RouteOutput } from '@tele/contract/api';
import { SIGNED_URL_LIFETIME_MS, type SignedUrl } from '@tele/contract/media';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { computeHmac, deriveKey } from '../crypto';
import { createUnauthenticatedError } from '../errors';
import { createUserRouteHandler, type UserRouteCall } from '../http/handlers';
import type { RouteHandler } from '../http/register-route';
import { loadSessionUser, type SessionUser } from '../sessions/active-sessions';

type SignedRoute = Route & { access: 'credential' };

const TOKEN_PATTERN =
  /^(?<sessionId>[\da-f-]{36})\.(?<expiresAtMs>\d+)\.(?<signature>[\da-f]{64})$/;

/**
 * Signs a URL for one session, one purpose (`route`) and one object (`pathParameters`). Query
 * parameters are not signed, so the holder can add some, such as a frame index.
 */
export function signUrl(
  { context, user }: { context: ServerContext; user: Pick<SessionUser, 'sessionId'> },
  route: SignedRoute,
  pathParameters: Record<string, string>,
): SignedUrl {
  const expiresAtMs = context.clock.now().getTime() + SIGNED_URL_LIFETIME_MS;
  const claims = `${user.sessionId}.${expiresAtMs}`;
  const path = buildRoutePath(route, pathParameters);
  return {
    url: `${path}?token=${claims}.${computeSignature(context, route, path, claims)}`,
    expiresAt: new Date(expiresAtMs).toISOString(),
  };
}

/** The URL only identifies the user: `respond` must apply the object's access predicate again. */
export function handleSignedRoute<R extends SignedRoute>(
  route: R,
  respond: (call: UserRouteCall<R>) => Promise<RouteOutput<R>>,
): RouteHandler {
  return createUserRouteHandler(
    route,
    (context, request) => authenticateSignedUrl(context, route, request),
    respond,
  );
}

async function authenticateSignedUrl(
  context: ServerContext,
  route: SignedRoute,
  request: FastifyRequest,
): Promise<SessionUser> {
  const { token } = request.query as { token?: string | string[] };
  const { sessionId, expiresAtMs, signature } = TOKEN_PATTERN.exec(String(token))?.groups ?? {};
  if (!sessionId || !signature) throw createUnauthenticatedError();

  const now = context.clock.now();
  const path = buildRoutePath(route, request.params as Record<string, string>);
  const expectedSignature = computeSignature(context, route, path, `${sessionId}.${expiresAtMs}`);
  const isAuthentic = timingSafeEqual(Buffer.from(signature), Buffer.from(expectedSignature));
  if (!isAuthentic || Number(expiresAtMs) <= now.getTime()) throw createUnauthenticatedError();
  return loadSessionUser(context, sessionId);
}

function computeSignature(
  { serverSecret }: ServerContext,
  route: SignedRoute,
  path: string,
  claims: string,
): string {
  return computeHmac(deriveKey(serverSecret, 'signed-url'), `${route.name} ${path} ${claims}`);
}
