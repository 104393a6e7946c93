import type { CommandInput } from '@tele/contract/api';
import { assertAttachmentMatches } from '@tele/contract/attachments';
import { requestRoutes, type RequestContent } from '@tele/contract/requests';
import { filterEntriesByRoute, outboxTable, type OutboxEntry } from '../../../sync/outbox/entry';
import { deleteRow, putRow, type RowChange } from '../../../sync/tables';
import type { UserSession } from '../../../sync/user-session';
import { discardSelection } from '../../attachments/remove-attachments';
import { buildSelection, readSelection } from '../../attachments/selections';
import { getRetryPolicy } from '../retry-policy';
import { draftTable, getRequestStream } from '../tables';
import { convertRequestToDraft, type RequestDraft } from './request-draft';

export function saveDraft({ store, feed }: UserSession, draft: RequestDraft): Promise<void> {
  const updatedAt = feed.getServerTime().toISOString();
  return store.write([putRow(draftTable, draft.id, { ...draft, updatedAt })]);
}

export function discardDraft(session: UserSession, draftId: string): Promise<void> {
  return discardSelection(session, draftId, [deleteRow(draftTable, draftId)]);
}

/** Replaces the draft with an outbox entry, in one write. */
export async function sendDraft(
  { store, outbox }: UserSession,
  request: RequestContent,
): Promise<void> {
  const { attachments, deletions } = readSelection(store, request.id);
  for (const attachment of attachments) assertAttachmentMatches(attachment, request.patient);
  await outbox.enqueueCommand(
    requestRoutes.createRequest,
    { request, attachments },
    {
      stream: getRequestStream(request.id),
      retryPolicy: getRetryPolicy(request),
      relatedChanges: [deleteRow(draftTable, request.id), ...deletions],
    },
  );
}

/** Replaces a queued request with its draft, attachments included. */
export function buildDraftRestoration(
  { feed }: UserSession,
  { id, input, lastError }: OutboxEntry<CommandInput<typeof requestRoutes.createRequest>>,
): RowChange[] {
  const draft = convertRequestToDraft(input.request, feed.getServerTime());
  return [
    deleteRow(outboxTable, id),
    putRow(draftTable, draft.id, { ...draft, rejection: lastError }),
    ...(input.attachments ?? []).map((attachment) => buildSelection(draft.id, attachment)),
  ];
}

/** Turns each request that the server refuses back into a draft, with the reason. */
export function restoreRejectedDrafts(session: UserSession): () => void {
  const { store } = session;
  function buildRestorations(): RowChange[] {
    return filterEntriesByRoute(store.listRows(outboxTable), requestRoutes.createRequest)
      .filter((entry) => entry.state === 'rejected')
      .flatMap((entry) => buildDraftRestoration(session, entry));
  }
  // After a failed write the entry stays in the outbox, where the user sees it.
  const restoreDrafts = (): void => void store.write(buildRestorations).catch(() => undefined);
  restoreDrafts();
  return store.subscribe(outboxTable, restoreDrafts);
}
