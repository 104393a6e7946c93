import { requestRoutes } from '@tele/contract/requests';
import { filterEntriesByRoute, outboxTable } from '../../../sync/outbox/entry';
import type { UserSession } from '../../../sync/user-session';
import { buildDraftRestoration } from '../../requests/draft/send-draft';
import { getRetryPolicy } from '../../requests/retry-policy';
import { getRequestStream } from '../../requests/tables';

/**
 * Turns a queued alert back into a draft. An attempt may have reached the server with its response
 * lost, so a cancellation takes its place in the outbox; a 404 then discards that silently.
 */
export async function withdrawAlert(session: UserSession, requestId: string): Promise<void> {
  const entry = filterEntriesByRoute(
    session.store.listRows(outboxTable),
    requestRoutes.createRequest,
  ).find(({ input }) => input.request.id === requestId);
  await session.outbox.enqueueCommand(
    requestRoutes.cancelRequest,
    { requestId },
    {
      stream: getRequestStream(requestId),
      isBackground: true,
      retryPolicy: getRetryPolicy({ urgency: 'urgent' }),
      relatedChanges: entry && buildDraftRestoration(session, { ...entry, lastError: undefined }),
    },
  );
}
