import { callRoutes } from '@tele/contract/calls';
import { openSignallingSocket, startConsultation } from '../../support/calls';
import { sendRequest } from '../../support/requests';
import type { AccessProbe } from '../scenario';

function probeCallRoute(route): AccessProbe {
  return {
    route,
    expected: 404,
    callAsOutsider: async ({ requester, outsider, request }) =>
      outsider.callRoute(route, await startConsultation(requester, request.id)),
  };
}

export const probes: AccessProbe[] = [
  probeCallRoute(callRoutes.joinCall),
  probeCallRoute(callRoutes.declineCall),
  probeCallRoute(callRoutes.renewCallTicket),
  probeCallRoute(callRoutes.leaveCall),
  {
    route: callRoutes.startCall,
    expected: 404,
    callAsOutsider: ({ outsider, request }) => startConsultation(outsider, request.id),
  },
  {
    route: callRoutes.openSignallingSocket,
    expected: 4401,
    async callAsOutsider({ region, requester, outsider, request }) {
      const { roomId } = await startConsultation(requester, request.id);
      const ownAccess = await startConsultation(outsider, (await sendRequest(region, outsider)).id);
      const socket = await openSignallingSocket(region, { ...ownAccess, roomId });
      await socket.stop();
      throw { status: await socket.closeCode };
    },
  },
];
