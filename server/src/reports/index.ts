import type { SignedUrl } from '@tele/contract/media';
import { reportRoutes } from '@tele/contract/reports';
import { recordAuditEvent } from '../platform/audit';
import type { ServerFeature } from '../platform/feature';
import { handleUserRoute, type UserRouteCall } from '../platform/http/handlers';
import { handleSignedRoute, signUrl } from '../platform/storage/signed-urls';
import { loadAnsweredRequest } from './case-report';
import { exportReport } from './export-report';

export const reportsFeature: ServerFeature = {
  routes: [
    handleUserRoute(reportRoutes.signReportUrl, signReportUrl),
    handleSignedRoute(reportRoutes.downloadReport, (call) =>
      exportReport(call, (entry) => recordAuditEvent({ ...call.reader, user: call.user }, entry)),
    ),
  ],
};

async function signReportUrl(
  call: UserRouteCall<typeof reportRoutes.signReportUrl>,
): Promise<SignedUrl> {
  const { requestId, format, ...queryParameters } = call.input;
  await loadAnsweredRequest(call.reader, requestId);
  const { url, expiresAt } = signUrl(call, reportRoutes.downloadReport, { requestId, format });
  return { url: `${url}&${new URLSearchParams(queryParameters).toString()}`, expiresAt };
}
