import {
  getRequestRole,
  requestRoutes,
  type RequestContent,
  type RequestRecord,
  type RequestRole,
} from '@tele/contract/requests';
import { useOutboxEntries, useRow, useSession } from '../../../sync/hooks';
import { requestHistoryTable, requestTable } from '../tables';

export interface CaseData {
  request: RequestContent;
  /** Undefined while the request is queued on this device. */
  record: RequestRecord | undefined;
  role: RequestRole;
}

/** Undefined when the device does not hold the request. */
export function useCase(requestId: string): CaseData | undefined {
  const { userId } = useSession();
  const cachedRecord = useRow(requestTable, requestId);
  const historyRecord = useRow(requestHistoryTable, requestId);
  const queuedEntries = useOutboxEntries(requestRoutes.createRequest);

  const record = cachedRecord ?? historyRecord;
  if (record) return { request: record, record, role: getRequestRole(record.requester.id, userId) };
  const queuedEntry = queuedEntries.find((entry) => entry.input.request.id === requestId);
  return queuedEntry && { request: queuedEntry.input.request, record, role: 'requester' };
}
