import type { RouteInput } from '@tele/contract/api';
import { reportRoutes } from '@tele/contract/reports';
import type { UserClient } from './user-client';

export async function fetchReport(
  { url: serverUrl }: { url: string },
  client: UserClient,
  options: RouteInput<typeof reportRoutes.signReportUrl>,
) {
  const { url } = await client.callRoute(reportRoutes.signReportUrl, options);
  const response = await fetch(serverUrl + url);
  if (!response.ok) throw new Error(`The report answered HTTP ${response.status}`);
  return response;
}

export async function downloadReport(...args: Parameters<typeof fetchReport>) {
  return Buffer.from(await (await fetchReport(...args)).arrayBuffer());
}
