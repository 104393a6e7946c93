import type { CommandInput } from '@tele/contract/api';
import { assertAttachmentMatches } from '@tele/contract/attachments';
import { requestRoutes, type RequestContent } from '@tele/contract/requests';
import type { LocalStore } from '../../../sync/local-store';
import { filterEntriesByRoute, outboxTable, type OutboxEntry } from '../../../sync/outbox/entry';
import { deleteRow, putRow } from '../../../sync/tables';
import type { UserSession } from '../../../sync/user-session';
import { discardSelection } from '../../attachments/remove-attachments';
import { readSelection } from '../../attachments/selections';
import { getEnqueueOptions } from '../enqueue-options';
import { draftTable } from '../tables';
import type { RequestDraft } from './request-draft';

export type QueuedRequest = OutboxEntry<CommandInput<typeof requestRoutes.createRequest>>;

export function listQueuedRequests(store: LocalStore): QueuedRequest[] {
  return filterEntriesByRoute(store.listRows(outboxTable), requestRoutes.createRequest);
}

export function findQueuedRequest(store: LocalStore, requestId: string): QueuedRequest | undefined {
  return listQueuedRequests(store).find(({ input }) => input.request.id === requestId);
}

/** A save that comes just after Send is ignored, because it would bring the draft back. */
export function saveDraft({ store, feed }: UserSession, draft: RequestDraft): Promise<void> {
  const updatedAt = feed.getServerTime().toISOString();
  return store.write(() =>
    findQueuedRequest(store, draft.id)
      ? []
      : [putRow(draftTable, draft.id, { ...draft, updatedAt })],
  );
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
      ...getEnqueueOptions(request),
      relatedChanges: [deleteRow(draftTable, request.id), ...deletions],
    },
  );
}
