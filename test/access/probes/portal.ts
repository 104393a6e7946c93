import { randomUUID } from 'node:crypto';
import { portalAdminRoutes, portalRoutes } from '@tele/contract/portal';
import { memoize } from 'es-toolkit/function';
import { createJpeg } from '../../support/attachments';
import { buildFiling, fileRequest, registerPortal } from '../../support/portal';
import { sendReply } from '../../support/requests';
import { signIn } from '../../support/user-client';
import type { AccessProbe, AccessScenario } from '../scenario';

/** An answered request of one portal, and the client of another. */
const preparePortals = memoize(async ({ region, request, expert }: AccessScenario) => {
  const admin = await signIn(region, 'admin');
  const filingPortal = await registerPortal(region, admin);
  const filed = await fileRequest(region, filingPortal, { patient: request.patient });
  await sendReply(expert, filed.requestId, 'opinion');
  return { filed, otherPortal: await registerPortal(region, admin) };
});

function buildProbe(route: AccessProbe['route'], expected: AccessProbe['expected'], input = {}) {
  async function callAsOutsider(scenario: AccessScenario) {
    const { filed, otherPortal } = await preparePortals(scenario);
    return otherPortal.callRoute(route, { requestId: filed.requestId, ...input });
  }
  return { route, expected, callAsOutsider };
}

export const probes: AccessProbe[] = [
  buildProbe(portalRoutes.listPortalGroups, 'ownDataOnly'),
  buildProbe(portalRoutes.listPortalRequests, 'ownDataOnly'),
  buildProbe(portalRoutes.getPortalRequest, 404),
  buildProbe(portalRoutes.downloadPortalReport, 404, { format: 'pdf' }),
  buildProbe(portalRoutes.addPortalInformation, 404, { replyId: randomUUID(), text: 'Text' }),
  {
    route: portalRoutes.filePortalRequest,
    expected: 409,
    async callAsOutsider(scenario) {
      const { filed, otherPortal } = await preparePortals(scenario);
      const filing = buildFiling(scenario.region, { id: filed.requestId });
      return otherPortal.callRoute(portalRoutes.filePortalRequest, filing);
    },
  },
  {
    route: portalRoutes.uploadPortalAttachment,
    expected: 404,
    async callAsOutsider(scenario) {
      const { filed, otherPortal } = await preparePortals(scenario);
      return otherPortal.uploadAttachment(filed, await createJpeg());
    },
  },
  ...Object.values(portalAdminRoutes).map((route) => ({
    route,
    expected: 403,
    callAsOutsider: ({ outsider }) =>
      outsider.callRoute(route, { portalId: randomUUID(), keyId: randomUUID() }),
  })),
];
