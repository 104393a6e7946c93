import { requestRoutes } from '@tele/contract/requests';
import { useOutboxEntries } from '../../../sync/hooks';

/** The requests that the user has answered, although the server has not yet confirmed it. */
export function useIdsWithQueuedOpinion(): string[] {
  return useOutboxEntries(requestRoutes.addReply)
    .filter(({ input, state }) => input.reply.kind === 'opinion' && state !== 'rejected')
    .map(({ input }) => input.requestId);
}
