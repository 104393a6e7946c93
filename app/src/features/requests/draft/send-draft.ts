import { requestRoutes, type RequestContent } from '@tele/contract/requests';
import { filterEntriesByRoute, outboxTable } from '../../../sync/outbox/entry';
import { deleteRow, putRow, type RowChange } from '../../../sync/tables';
import type { UserSession } from '../../../sync/user-session';
import { draftTable, getRequestStream } from '../tables';
import { convertRequestToDraft, type RequestDraft } from './request-draft';

export function saveDraft({ store, feed }: UserSession, draft: RequestDraft): Promise<void> {
  const updatedAt = feed.getServerTime().toISOString();
  return store.write([putRow(draftTable, draft.id, { ...draft, updatedAt })]);
}

export function discardDraft({ store }: UserSession, draftId: string): Promise<void> {
  return store.write([deleteRow(draftTable, draftId)]);
}

/** Replaces the draft with an outbox entry, in one write. */
export function sendDraft({ outbox }: UserSession, request: RequestContent): Promise<void> {
  return outbox.enqueueCommand(
    requestRoutes.createRequest,
    { request },
    { stream: getRequestStream(request.id), relatedChanges: [deleteRow(draftTable, request.id)] },
  );
}

/** Turns each request that the server refuses back into a draft, with the reason. */
export function restoreRejectedDrafts({ store, feed }: UserSession): () => void {
  function buildRestorations(): RowChange[] {
    return filterEntriesByRoute(store.listRows(outboxTable), requestRoutes.createRequest)
      .filter((entry) => entry.state === 'rejected')
      .flatMap(({ id, input, lastError }) => {
        const draft = convertRequestToDraft(input.request, feed.getServerTime());
        return [
          deleteRow(outboxTable, id),
          putRow(draftTable, draft.id, { ...draft, rejection: lastError }),
        ];
      });
  }
  // After a failed write the entry stays in the outbox, where the user sees it.
  const restoreDrafts = (): void => void store.write(buildRestorations).catch(() => undefined);
  restoreDrafts();
  return store.subscribe(outboxTable, restoreDrafts);
}
