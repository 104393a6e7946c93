import { patientRoutes } from '@tele/contract/patients';
import { requestRoutes } from '@tele/contract/requests';
import { buildPatient, buildReply, sendRequest } from '../../support/requests';
import { CANARY, type AccessProbe } from '../scenario';

function probeCommand(route, buildInput = () => ({})): AccessProbe {
  return {
    route,
    expected: 404,
    callAsOutsider: (scenario) =>
      scenario.outsider.sendCommand(route, {
        requestId: scenario.request.id,
        ...buildInput(scenario),
      }),
  };
}

export const probes: AccessProbe[] = [
  probeCommand(requestRoutes.openRequest, () => ({ version: 1 })),
  probeCommand(requestRoutes.takeRequest),
  probeCommand(requestRoutes.addReply, () => ({ reply: buildReply('opinion') })),
  probeCommand(requestRoutes.redirectRequest, ({ region }) => ({
    targetGroupId: region.groupIds.derm,
  })),
  probeCommand(requestRoutes.closeRequest, () => ({ reason: 'No reason' })),
  probeCommand(requestRoutes.cancelRequest),
  probeCommand(patientRoutes.correctPatient, ({ request }) => ({
    patientId: request.patient.id,
    identity: buildPatient(),
  })),
  {
    route: requestRoutes.createRequest,
    expected: 404,
    callAsOutsider: ({ region, outsider, request }) =>
      sendRequest(region, outsider, { patient: request.patient }),
  },
  {
    route: requestRoutes.getRequest,
    expected: 404,
    callAsOutsider: ({ outsider, request }) =>
      outsider.callRoute(requestRoutes.getRequest, { requestId: request.id }),
  },
  {
    route: requestRoutes.listFinishedRequests,
    expected: 'ownDataOnly',
    async callAsOutsider({ region, requester, outsider }) {
      const { id } = await sendRequest(region, requester, { question: CANARY });
      await requester.sendCommand(requestRoutes.cancelRequest, { requestId: id });
      return [
        await outsider.callRoute(requestRoutes.listFinishedRequests, { mailbox: 'sent' }),
        await outsider.callRoute(requestRoutes.listFinishedRequests, { mailbox: 'received' }),
      ];
    },
  },
];
