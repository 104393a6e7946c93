import { MINUTE_MS } from '@tele/contract/common';
import { requestRoutes } from '@tele/contract/requests';
import type { RoundItem } from '@tele/contract/rounds';
import { useOutboxEntries, useRows, useServerTime } from '../../sync/hooks';
import { outboxTable } from '../../sync/outbox/entry';
import type { KnownAttachment } from '../attachments/known-attachments';
import { useKnownAttachments } from '../attachments/use-attachments';
import { draftTable, requestTable } from '../requests/tables';
import { filterUnusedAttachments, mergeRoundItems, roundItemTable } from './round-items';

export interface ListedRoundItem extends RoundItem {
  /** Only the unused ones. */
  attachments: KnownAttachment[];
  /** A draft or a request was made from the item. */
  hasRequest: boolean;
  /** Nothing is left to do with the item. */
  isUsedUp: boolean;
  remainingMs: number;
}

/** The user's unexpired items, newest first. */
export function useRoundItems(): ListedRoundItem[] {
  const now = useServerTime(MINUTE_MS);
  const allAttachments = useKnownAttachments();
  const items = mergeRoundItems(useRows(roundItemTable), useRows(outboxTable));
  const requests = [
    ...useRows(draftTable),
    ...useOutboxEntries(requestRoutes.createRequest).map(({ input }) => input.request),
    ...useRows(requestTable),
  ];

  return items
    .map((item) => {
      const attachments = filterUnusedAttachments(allAttachments, item.id);
      const hasRequest = requests.some(({ id }) => id === item.id);
      const hasPhotos = allAttachments.some(({ roundItemId }) => roundItemId === item.id);
      return {
        ...item,
        attachments,
        hasRequest,
        isUsedUp: attachments.length === 0 && (hasRequest || hasPhotos),
        remainingMs:
          Date.parse(item.expiresAt) - Math.max(now.getTime(), Date.parse(item.createdAt)),
      };
    })
    .filter(({ remainingMs }) => remainingMs > 0);
}
