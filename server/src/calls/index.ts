import { activeCallRecordType, callRoutes, roomCredentialSchema } from '@tele/contract/calls';
import type { ServerFeature } from '../platform/feature';
import { handleUserRoute } from '../platform/http/handlers';
import { handleSocketRoute } from '../platform/http/socket-handler';
import { handleUserAction, runUserTransaction } from '../platform/http/user-transaction';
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

/** Its writes are not outbox commands: a call that was delivered late would ring for nothing. */
export function createCallsFeature({ relay }: CallServices): ServerFeature {
  return {
    routes: [
      handleUserRoute(callRoutes.startCall, ({ input, ...caller }) =>
        runUserTransaction(caller, (work) => startCall(work, input)),
      ),
      handleUserRoute(callRoutes.joinCall, ({ input, ...caller }) =>
        runUserTransaction(caller, async (work) =>
          joinCall(work, await lockAccessibleCall(work, input.callId)),
        ),
      ),
      handleUserRoute(callRoutes.renewCallTicket, ({ input, ...caller }) =>
        runUserTransaction(caller, async (work) =>
          issueTicket(work, await lockAccessibleCall(work, input.callId), input.participantId),
        ),
      ),
      handleUserAction(callRoutes.declineCall, async (work, { callId }) =>
        declineCall(work, await lockAccessibleCall(work, callId)),
      ),
      handleUserAction(callRoutes.leaveCall, async (work, { callId, participantId }) => {
        const participant = { id: participantId, userId: work.user.id };
        await leaveCall(work, await lockAccessibleCall(work, callId), participant, 'hungUp');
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
