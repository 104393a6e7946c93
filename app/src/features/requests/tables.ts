import { requestRecordType, type RequestRecord } from '@tele/contract/requests';
import { defineLocalTable, defineMemoryTable, getFeedTable } from '../../sync/tables';
import type { RequestDraft } from './draft/request-draft';

export const requestTable = getFeedTable(requestRecordType);

/** Older requests paged from the server. The feed does not maintain them, so they are not saved. */
export const requestHistoryTable = defineMemoryTable<RequestRecord>('requestHistory');

export const draftTable = defineLocalTable<RequestDraft>('requestDraft');

export function getRequestStream(requestId: string): string {
  return `request/${requestId}`;
}
