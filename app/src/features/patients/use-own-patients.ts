import type { Patient } from '@tele/contract/patients';
import { requestRoutes } from '@tele/contract/requests';
import { orderBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useOutboxEntries, useRows, useSession } from '../../sync/hooks';
import { requestTable } from '../requests/tables';

/** The patients of the user's own requests, most recent first. */
export function useOwnPatients(): Patient[] {
  const { userId } = useSession();
  const requests = useRows(requestTable);
  const queuedRequests = useOutboxEntries(requestRoutes.createRequest);
  return useMemo(() => {
    const ownRequests = [
      ...requests.filter((request) => request.requester.id === userId),
      ...queuedRequests.map(({ input, createdAt }) => ({ ...input.request, createdAt })),
    ];
    return orderBy(ownRequests, ['createdAt'], ['desc']).map((request) => request.patient);
  }, [requests, queuedRequests, userId]);
}
