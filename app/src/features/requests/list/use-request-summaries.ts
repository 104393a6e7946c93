import { requestRoutes } from '@tele/contract/requests';
import { uniqBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useOutboxEntries, useRows, useSession } from '../../../sync/hooks';
import { draftTable, requestHistoryTable, requestTable } from '../tables';
import {
  summarizeDraft,
  summarizeQueuedRequest,
  summarizeRecord,
  type RequestSummary,
} from './request-summary';

export function useRequestSummaries(): RequestSummary[] {
  const { userId } = useSession();
  const records = useRows(requestTable);
  const history = useRows(requestHistoryTable);
  const drafts = useRows(draftTable);
  const queuedEntries = useOutboxEntries(requestRoutes.createRequest);
  return useMemo(() => {
    // From the most to the least current, since uniqBy keeps the first of each id.
    const requests = [
      ...[...records, ...history].map((record) => summarizeRecord(record, userId)),
      ...queuedEntries.map((entry) => summarizeQueuedRequest(entry.input.request, entry.createdAt)),
    ];
    return [...drafts.map(summarizeDraft), ...uniqBy(requests, (summary) => summary.id)];
  }, [records, history, drafts, queuedEntries, userId]);
}
