import { viewerRoutes } from '@tele/contract/viewer';
import { memoize } from 'es-toolkit/function';
import { signUrl } from '../../../server/src/platform/storage/signed-urls';
import { authenticateUser } from '../../../server/src/platform/sessions/active-sessions';
import { attachSeries } from '../../support/archive';
import { buildKeyImage, generateNumberedSeries } from '../../viewer/series';
import type { AccessProbe, AccessScenario } from '../scenario';

const attachSeriesOnce = memoize(({ region, requester }: AccessScenario) =>
  attachSeries(region, requester, generateNumberedSeries(1)),
);

function probeSeries(
  route,
  call: (scenario: AccessScenario, attachmentId: string) => Promise<unknown>,
): AccessProbe {
  return {
    route,
    expected: 404,
    callAsOutsider: async (scenario) =>
      call(scenario, (await attachSeriesOnce(scenario)).attachmentId),
  };
}

const { openSeries, readOpeningDetail, readSegments, renderKeyImage, recordSeriesViewing } =
  viewerRoutes;

export const probes: AccessProbe[] = [
  ...[openSeries, readOpeningDetail].map((route) =>
    probeSeries(route, ({ outsider }, attachmentId) => outsider.callRoute(route, { attachmentId })),
  ),
  probeSeries(renderKeyImage, ({ outsider }, attachmentId) =>
    outsider.callRoute(renderKeyImage, { keyImage: buildKeyImage(attachmentId) }),
  ),
  probeSeries(recordSeriesViewing, ({ outsider }, attachmentId) =>
    outsider.sendCommand(recordSeriesViewing, { attachmentId }),
  ),
  // The signature is valid, as it would be for a user who has just lost access.
  probeSeries(readSegments, async ({ region, outsider }, attachmentId) => {
    const { context } = region.server;
    const user = await authenticateUser(context, outsider.getAccessToken());
    const { url } = signUrl({ context, user }, readSegments, { attachmentId });
    const token = new URL(url, region.url).searchParams.get('token');
    return outsider.callRoute(readSegments, {
      attachmentId,
      token,
      stackIndex: 0,
      segments: '0.0',
    });
  }),
];
