import { requestRoutes } from '@tele/contract/requests';
import type { KeyImage } from '@tele/contract/viewer';
import { useOutboxEntries, useRow } from '../../../sync/hooks';
import { deleteRow, putRow } from '../../../sync/tables';
import type { UserSession } from '../../../sync/user-session';
import { pinnedKeyImageTable } from '../../requests/case/reply-drafts';
import { useCase } from '../../requests/case/use-case';

export function usePinnedKeyImages(requestId: string): KeyImage[] {
  return useRow(pinnedKeyImageTable, requestId) ?? [];
}

export function savePinnedKeyImages(
  { store }: UserSession,
  requestId: string,
  keyImages: KeyImage[],
): Promise<void> {
  return store.write([
    keyImages.length > 0
      ? putRow(pinnedKeyImageTable, requestId, keyImages)
      : deleteRow(pinnedKeyImageTable, requestId),
  ]);
}

/** Finds a key image of a request, whether it is pinned, queued or sent. */
export function useKeyImage(requestId: string, keyImageId?: string): KeyImage | undefined {
  const sentReplies = useCase(requestId)?.record?.replies ?? [];
  const queuedReplies = useOutboxEntries(requestRoutes.addReply).map(({ input }) => input.reply);
  return [...sentReplies, ...queuedReplies]
    .flatMap((reply) => reply.keyImages)
    .concat(usePinnedKeyImages(requestId))
    .find(({ id }) => id === keyImageId);
}
