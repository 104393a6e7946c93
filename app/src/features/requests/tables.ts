import { requestRecordType } from '@tele/contract/requests';
import { defineLocalTable, getFeedTable, getHistoryTable } from '../../sync/tables';
import type { RequestDraft } from './draft/request-draft';

export const requestTable = getFeedTable(requestRecordType);

/** Older requests, which a snapshot leaves out. */
export const requestHistoryTable = getHistoryTable(requestRecordType);

export const draftTable = defineLocalTable<RequestDraft>('requestDraft');

export function getRequestStream(requestId: string): string {
  return `request/${requestId}`;
}
