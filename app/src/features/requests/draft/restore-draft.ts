import { requestRoutes, type RequestContent } from '@tele/contract/requests';
import { pick } from 'es-toolkit/object';
import { v4 as generateUuid } from 'uuid';
import { filterEntriesByRoute, outboxTable } from '../../../sync/outbox/entry';
import { deleteRow, putRow, type RowChange } from '../../../sync/tables';
import type { SessionService, UserSession } from '../../../sync/user-session';
import { buildSelection, readSelection } from '../../attachments/selections';
import { replyDraftTable } from '../case/reply-drafts';
import { draftTable } from '../tables';
import { convertRequestToDraft } from './request-draft';
import { listQueuedRequests, type QueuedRequest } from './send-draft';

/**
 * Replaces a queued request with its draft. The Add infos that wait behind it cannot be sent
 * without it, so their texts join the draft's history and their attachments its selection.
 */
export function buildDraftRestoration(
  { store, feed }: UserSession,
  entry: QueuedRequest,
): RowChange[] {
  const { request } = entry.input;
  const replyEntries = filterEntriesByRoute(
    store.listRows(outboxTable),
    requestRoutes.addReply,
  ).filter(({ input }) => input.requestId === request.id);
  const entries = [entry, ...replyEntries];
  const texts = [
    request.history,
    ...replyEntries.map(({ input }) => input.reply.text),
    store.getRow(replyDraftTable, request.id)?.text,
  ];
  const attachments = [
    ...entries.flatMap(({ input }) => input.attachments ?? []),
    ...readSelection(store, request.id).attachments,
  ];

  const rejection = entry.state === 'rejected' ? entry.lastError : undefined;
  // An attempt can have reached the server with its response lost, and an id is accepted once.
  const mayBeOnServer = !rejection || rejection.code === 'duplicateRequest';
  const content = mayBeOnServer ? replaceIds(request) : request;
  const form = convertRequestToDraft(content, feed.getServerTime());
  const draft = {
    ...form,
    stroke: { ...form.stroke, onsetTimestamp: pick(entry, ['createdAt', 'deviceAt', 'uptimeMs']) },
    history: texts.filter(Boolean).join('\n\n'),
    rejection,
  };
  return [
    ...entries.map(({ id }) => deleteRow(outboxTable, id)),
    deleteRow(replyDraftTable, request.id),
    putRow(draftTable, draft.id, draft),
    ...attachments.map((attachment) => buildSelection(draft.id, attachment)),
  ];
}

/** Turns each request that the server refuses back into a draft, with the reason. */
export const restoreRejectedDrafts: SessionService = (session) =>
  session.store.addTrigger([outboxTable], () =>
    listQueuedRequests(session.store)
      .filter((entry) => entry.state === 'rejected')
      .flatMap((entry) => buildDraftRestoration(session, entry)),
  );

function replaceIds(request: RequestContent): RequestContent {
  return { ...request, id: generateUuid(), patient: { ...request.patient, id: generateUuid() } };
}
