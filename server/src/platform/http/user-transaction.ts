import type { ParsedRouteInput, Route, SessionAccess } from '@tele/contract/api';
import type { ServerContext } from '../context';
import type { SessionUser } from '../sessions/active-sessions';
import { runTransaction } from '../transaction';
import { handleUserRoute, type CommandWork } from './handlers';
import type { RouteHandler } from './register-route';

type SessionRoute = Route & { access: SessionAccess };

export function runUserTransaction<Result>(
  { context, user }: { context: ServerContext; user: SessionUser },
  performWork: (work: CommandWork) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, (work) => performWork({ ...work, user, deviceAt: null }));
}

/** Runs `execute` in one transaction and answers `{}`. For a write that bypasses the outbox. */
export function handleUserAction<R extends SessionRoute>(
  route: R,
  execute: (work: CommandWork, input: ParsedRouteInput<R>) => Promise<unknown>,
): RouteHandler {
  return handleUserRoute<SessionRoute>(route, async (call) => {
    await runUserTransaction(call, (work) => execute(work, call.input as ParsedRouteInput<R>));
    return {};
  });
}
