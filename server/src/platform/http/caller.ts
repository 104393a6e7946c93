import type { Role } from '@tele/contract/directory';
import type { FastifyRequest } from 'fastify';

/** A user or a portal. Only a user has a session and roles. */
interface IdentifiedCaller {
  id: string;
  sessionId?: string;
  roles?: Role[];
}

/** Returns null before authentication, and on a route that identifies nobody. */
export function findCaller(request: FastifyRequest): IdentifiedCaller | null {
  return request.getDecorator<IdentifiedCaller | null>('caller');
}
