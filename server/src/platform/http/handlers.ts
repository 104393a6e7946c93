import type {
  CommandResult,
  CommandRoute,
  ParsedRouteInput,
  Route,
  RouteOutput,
  SessionAccess,
} from '@tele/contract/api';
import { measureClockError } from '@tele/contract/common';
import type { FastifyRequest } from 'fastify';
import { executeCommandOnce } from '../commands';
import type { UserWork } from '../context';
import { readLatestCursor } from '../feed/read-feed';
import type { Reader } from '../feed/sources';
import { authenticateUser, type SessionUser } from '../sessions/active-sessions';
import { runTransaction } from '../transaction';
import {
  createRouteHandler,
  type Authenticator,
  type RouteCall,
  type RouteHandler,
} from './register-route';

export interface UserRouteCall<R extends Route> extends RouteCall<R> {
  user: SessionUser;
  reader: Reader;
}

export interface CommandWork extends UserWork {
  user: SessionUser;
}

export function handlePublicRoute<R extends Route & { access: 'public' }>(
  route: R,
  respond: (call: RouteCall<R>) => Promise<RouteOutput<R>>,
): RouteHandler {
  return createRouteHandler(route, () => Promise.resolve(null), respond);
}

export function handleUserRoute<R extends Route & { access: SessionAccess }>(
  route: R,
  respond: (call: UserRouteCall<R>) => Promise<RouteOutput<R>>,
): RouteHandler {
  return createUserRouteHandler(
    route,
    (context, request) => authenticateUser(context, readBearerToken(request)),
    respond,
  );
}

export function createUserRouteHandler<R extends Route>(
  route: R,
  authenticate: Authenticator<SessionUser>,
  respond: (call: UserRouteCall<R>) => Promise<RouteOutput<R>>,
): RouteHandler {
  return createRouteHandler(route, authenticate, (call, user) => {
    const reader = { db: call.context.db, userId: user.id, now: call.context.clock.now() };
    return respond({ ...call, user, reader });
  });
}

/**
 * Runs `execute` in one transaction, at most once for each command id. Under overload, commands
 * wait in order of arrival unless `isUrgent`.
 */
export function handleCommand<R extends CommandRoute>(
  route: R,
  execute: (work: CommandWork, input: ParsedRouteInput<R>) => Promise<void>,
  { isUrgent }: { isUrgent?: (input: ParsedRouteInput<R>) => boolean } = {},
): RouteHandler {
  return handleUserRoute<CommandRoute>(route, (call) => {
    const input = call.input as ParsedRouteInput<R>;
    const startCommand = (): Promise<CommandResult> =>
      runCommand(route, call, (work) => execute(work, input));
    return isUrgent?.(input) ? startCommand() : call.context.queueCommand(startCommand);
  });
}

/** The transaction of `handleCommand`, for a handler that has slow work to do before it. */
export async function runCommand(
  route: CommandRoute,
  { context, user, input }: UserRouteCall<CommandRoute>,
  execute: (work: CommandWork) => Promise<void>,
): Promise<CommandResult> {
  const { estimatedServerTime, ...repeatedInput } = input;
  const command = { name: route.name, input: repeatedInput };
  const { receipt, feed } = await runTransaction(context, async (unitOfWork) => {
    const { now } = unitOfWork;
    const work = {
      ...unitOfWork,
      user,
      deviceAt: new Date(input.deviceAt),
      clockErrorMs: measureClockError(new Date(estimatedServerTime ?? now), now),
    };
    return {
      receipt: await executeCommandOnce(work, command, () => execute(work)),
      feed: work.feed,
    };
  });
  const cursor = feed.getWrittenCursor(user.id) ?? (await readLatestCursor(context.db, user.id));
  return { receipt, cursor };
}

export function readBearerToken(request: FastifyRequest): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}
