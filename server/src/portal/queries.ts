import type { PortalRequest, PortalRequestSummary, portalRoutes } from '@tele/contract/portal';
import { sql } from 'kysely';
import { loadRequestAttachments } from '../attachments/attachment-records';
import { formatInstant } from '../platform/database/expressions';
import { readPage, type Page } from '../platform/database/paging';
import { exportReport } from '../reports/export-report';
import { loadRequestRecord } from '../requests/request-records';
import { isFiledByPortal, loadPortalReader } from './access';
import { auditPortalAction, type PortalCall, type PortalScope } from './portal-route';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export async function readPortalRequest(
  scope: PortalScope,
  requestId: string,
): Promise<PortalRequest> {
  const reader = await loadPortalReader(scope, requestId);
  const record = await loadRequestRecord(reader, requestId);
  const attachments = await loadRequestAttachments(reader, requestId);
  const patientId = record.patient.id;
  await auditPortalAction(scope, { action: 'portalRequest.read', requestId, patientId });
  return { ...record, attachments };
}

/** The list holds no patient data, so polling it adds no audit rows. */
export function listPortalRequests({
  db,
  portal,
  input: { updatedSince = '-infinity', afterId = NIL_UUID },
}: PortalCall<typeof portalRoutes.listPortalRequests>): Promise<Page<PortalRequestSummary>> {
  return readPage(
    db
      .selectFrom('requests')
      .select(['id', 'status', 'version', formatInstant('updatedAt').as('updatedAt')])
      .where(isFiledByPortal(portal))
      .where(sql<boolean>`(updated_at, id) > (${updatedSince}::timestamptz, ${afterId}::uuid)`)
      .orderBy('requests.updatedAt')
      .orderBy('id'),
  );
}

export async function downloadPortalReport(
  call: PortalCall<typeof portalRoutes.downloadPortalReport>,
): Promise<Buffer> {
  const reader = await loadPortalReader(call, call.input.requestId);
  return exportReport({ ...call, reader }, (entry) => auditPortalAction(call, entry));
}
