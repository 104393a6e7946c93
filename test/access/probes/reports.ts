import { reportRoutes } from '@tele/contract/reports';
import { sendReply, sendRequest } from '../../support/requests';
import type { AccessProbe } from '../scenario';

export const probes: AccessProbe[] = [
  {
    route: reportRoutes.signReportUrl,
    expected: 404,
    callAsOutsider: ({ outsider, request }) =>
      outsider.callRoute(reportRoutes.signReportUrl, { requestId: request.id, format: 'pdf' }),
  },
  {
    route: reportRoutes.downloadReport,
    expected: 401,
    async callAsOutsider({ region, outsider, expert, request }) {
      const { id: requestId } = await sendRequest(region, outsider);
      await sendReply(expert, requestId, 'opinion');
      const options = { requestId, format: 'pdf' } as const;
      const { url } = await outsider.callRoute(reportRoutes.signReportUrl, options);
      const config = { url: url.replace(requestId, request.id) };
      return outsider.callRoute(reportRoutes.downloadReport, {}, config);
    },
  },
];
