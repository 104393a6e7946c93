import { requestRoutes } from '@tele/contract/requests';
import type { UserSession } from '../../../sync/user-session';
import { buildDraftRestoration } from '../../requests/draft/restore-draft';
import { findQueuedRequest } from '../../requests/draft/send-draft';
import { getEnqueueOptions } from '../../requests/enqueue-options';

/**
 * Turns a queued alert back into a draft. An attempt may have reached the server with its response
 * lost, so a cancellation takes its place in the outbox; a 404 then discards that silently.
 */
export function withdrawAlert(session: UserSession, requestId: string): Promise<void> {
  const entry = findQueuedRequest(session.store, requestId);
  return session.outbox.enqueueCommand(
    requestRoutes.cancelRequest,
    { requestId },
    {
      ...getEnqueueOptions({ id: requestId, urgency: 'urgent' }),
      isBackground: true,
      relatedChanges: entry && buildDraftRestoration(session, entry),
    },
  );
}
