import type { ParsedRouteInput, Route, RouteOutput } from '@tele/contract/api';
import { activeCallRecordType, callRoutes, roomCredentialSchema } from '@tele/contract/calls';
import type { ServerFeature } from '../platform/feature';
import { handleUserRoute, type CommandWork } from '../platform/http/handlers';
import type { RouteHandler } from '../platform/http/register-route';
import { handleSocketRoute } from '../platform/http/socket-handler';
import { runTransaction } from '../platform/transaction';
import { lockAccessibleCall } from './access';
import { findActiveCall } from './call-changes';
import { activeCallSource } from './call-records';
import { callTimeoutJob, declineCall, leaveCall } from './end-call';
import { joinCall } from './join-call';
import type { RelaySettings } from './relay';
import { SignallingConnection } from './signalling-connection';
import { startCall } from './start-call';
import { issueTicket, redeemTicket } from './tickets';

export interface CallServices {
  relay: RelaySettings;
}

export function createCallsFeature({ relay }: CallServices): ServerFeature {
  return {
    routes: [
      handleInTransaction(callRoutes.startCall, startCall),
      handleInTransaction(callRoutes.joinCall, async (work, { callId }) =>
        joinCall(work, await lockAccessibleCall(work, callId)),
      ),
      handleInTransaction(callRoutes.declineCall, async (work, { callId }) => {
        await declineCall(work, await lockAccessibleCall(work, callId));
        return {};
      }),
      handleInTransaction(callRoutes.renewCallTicket, async (work, { callId, participantId }) =>
        issueTicket(work, await lockAccessibleCall(work, callId), participantId),
      ),
      handleInTransaction(callRoutes.leaveCall, async (work, { callId, participantId }) => {
        const participant = { id: participantId, userId: work.user.id };
        await leaveCall(work, await lockAccessibleCall(work, callId), participant, 'hungUp');
        return {};
      }),
      handleSocketRoute(
        callRoutes.openSignallingSocket,
        roomCredentialSchema,
        async (context, socket, credential) => {
          const participant = await redeemTicket(context, credential);
          if (socket.readyState !== socket.OPEN) return;
          new SignallingConnection(context, relay, socket, participant).start();
        },
      ),
    ],
    recordSources: [activeCallSource],
    jobs: [callTimeoutJob],
    eventHandlers: {
      async requestAccessChanged(work, { request, userIds }) {
        const call = await findActiveCall(work, request.id);
        if (call) work.feed.publishRecord(activeCallRecordType, call.id, userIds);
      },
    },
  };
}

/** These writes are not outbox commands: a call that was delivered late would ring for nothing. */
function handleInTransaction<R extends Route & { access: 'clinician' }>(
  route: R,
  execute: (work: CommandWork, input: ParsedRouteInput<R>) => Promise<RouteOutput<R>>,
): RouteHandler {
  return handleUserRoute(route, ({ context, user, input }) =>
    runTransaction(context, (work) => execute({ ...work, user, deviceAt: null }, input)),
  );
}
