import { requestRoutes, type NewReply, type ReplyKind } from '@tele/contract/requests';
import { defineLocalTable, deleteRow, putRow } from '../../../sync/tables';
import type { UserSession } from '../../../sync/user-session';
import { getRequestStream } from '../tables';

export type ReplyDraft = Omit<NewReply, 'id'>;

/** By request id. The composer is open for as long as the request has a row here. */
export const replyDraftTable = defineLocalTable<ReplyDraft>('replyDraft');

export function createEmptyReplyDraft(kind: ReplyKind): ReplyDraft {
  return { kind, text: '', conclusion: null };
}

export function saveReplyDraft(
  { store }: UserSession,
  requestId: string,
  draft: ReplyDraft,
): Promise<void> {
  return store.write([putRow(replyDraftTable, requestId, draft)]);
}

export function discardReplyDraft({ store }: UserSession, requestId: string): Promise<void> {
  return store.write([deleteRow(replyDraftTable, requestId)]);
}

/** Replaces the draft with an outbox entry, in one write. */
export function sendReply(
  { outbox }: UserSession,
  requestId: string,
  reply: NewReply,
): Promise<void> {
  return outbox.enqueueCommand(
    requestRoutes.addReply,
    { requestId, reply },
    {
      stream: getRequestStream(requestId),
      relatedChanges: [deleteRow(replyDraftTable, requestId)],
    },
  );
}
