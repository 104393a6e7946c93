import { attachmentRoutes, type AttachmentDescriptor } from '@tele/contract/attachments';
import type { LocalStore } from '../../sync/local-store';
import { outboxTable } from '../../sync/outbox/entry';
import { deleteRow, type RowChange } from '../../sync/tables';
import type { UserSession } from '../../sync/user-session';
import { readSelection, selectionTable } from './selections';
import { attachmentTable, getAttachmentStream } from './tables';

/** Removes attachments from the device. Dropping an outbox entry also wipes its upload. */
export function buildAttachmentDeletions(store: LocalStore, attachmentIds: string[]): RowChange[] {
  const streams = attachmentIds.map(getAttachmentStream);
  const entries = store.listRows(outboxTable).filter(({ stream }) => streams.includes(stream));
  return [
    ...entries.map(({ id }) => deleteRow(outboxTable, id)),
    ...attachmentIds.map((id) => deleteRow(attachmentTable, id)),
  ];
}

/** Removes staged attachments from the device and from the server. */
export function discardAttachments(
  { store, outbox }: UserSession,
  attachmentIds: string[],
  otherChanges: RowChange[] = [],
): Promise<void> {
  if (attachmentIds.length === 0) return store.write(otherChanges);
  return outbox.enqueueCommand(
    attachmentRoutes.discardAttachments,
    { attachmentIds },
    {
      stream: 'attachmentDiscards',
      isBackground: true,
      relatedChanges: [...buildAttachmentDeletions(store, attachmentIds), ...otherChanges],
    },
  );
}

/** Takes attachments out of their draft. A round's photos return to it; the others are discarded. */
export function deselectAttachments(
  session: UserSession,
  attachments: AttachmentDescriptor[],
  otherChanges: RowChange[] = [],
): Promise<void> {
  const discardedIds = attachments.filter(({ roundItemId }) => !roundItemId).map(({ id }) => id);
  return discardAttachments(session, discardedIds, [
    ...attachments.map(({ id }) => deleteRow(selectionTable, id)),
    ...otherChanges,
  ]);
}

/** Deselects every attachment of a draft, in one write with `otherChanges`. */
export function discardSelection(
  session: UserSession,
  requestId: string,
  otherChanges: RowChange[],
): Promise<void> {
  const { attachments } = readSelection(session.store, requestId);
  return deselectAttachments(session, attachments, otherChanges);
}
