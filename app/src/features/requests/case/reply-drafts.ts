import type { CommandInput } from '@tele/contract/api';
import { requestRoutes, type NewReply, type ReplyKind } from '@tele/contract/requests';
import type { OutboxEntry } from '../../../sync/outbox/entry';
import { defineLocalTable, deleteRow, putRow } from '../../../sync/tables';
import type { UserSession } from '../../../sync/user-session';
import { discardSelection } from '../../attachments/remove-attachments';
import { buildSelection, readSelection } from '../../attachments/selections';
import { getEnqueueOptions, type RequestReference } from '../enqueue-options';

export type ReplyDraft = Omit<NewReply, 'id' | 'keyImages'> & {
  /** The composer that saved it last. */
  composerId?: string;
};
export type QueuedReply = OutboxEntry<CommandInput<typeof requestRoutes.addReply>>;

/** By request id. The composer is open for as long as the request has a row here. */
export const replyDraftTable = defineLocalTable<ReplyDraft>('replyDraft');

/** By request id. The viewer pins them, often before a draft exists, and the next reply takes them. */
export const pinnedKeyImageTable = defineLocalTable<NewReply['keyImages']>('pinnedKeyImages');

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

export function discardReplyDraft(session: UserSession, requestId: string): Promise<void> {
  return discardSelection(session, requestId, [deleteRow(replyDraftTable, requestId)]);
}

/** Replaces the draft, its attachments and its key images with an outbox entry, in one write. */
export function sendReply(
  { outbox, store }: UserSession,
  request: RequestReference,
  reply: NewReply,
): Promise<void> {
  const requestId = request.id;
  const keyImages = store.getRow(pinnedKeyImageTable, requestId) ?? [];
  const { attachments, deletions } = readSelection(store, requestId);
  return outbox.enqueueCommand(
    requestRoutes.addReply,
    { requestId, reply: { ...reply, keyImages }, attachments },
    {
      ...getEnqueueOptions(request),
      relatedChanges: [
        deleteRow(replyDraftTable, requestId),
        deleteRow(pinnedKeyImageTable, requestId),
        ...deletions,
      ],
    },
  );
}

/** Turns a refused reply back into the draft, with its attachments and its key images. */
export function restoreReplyDraft(
  { outbox }: UserSession,
  { id, input }: QueuedReply,
): Promise<void> {
  const { requestId, attachments = [] } = input;
  const { kind, text, conclusion, keyImages } = input.reply;
  return outbox.removeEntry(id, [
    putRow(replyDraftTable, requestId, { kind, text, conclusion }),
    ...(keyImages.length > 0 ? [putRow(pinnedKeyImageTable, requestId, keyImages)] : []),
    ...attachments.map((attachment) => buildSelection(requestId, attachment)),
  ]);
}
