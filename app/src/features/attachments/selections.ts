import { attachmentDescriptorSchema, type AttachmentDescriptor } from '@tele/contract/attachments';
import { sortBy } from 'es-toolkit/array';
import type { LocalStore } from '../../sync/local-store';
import { defineLocalTable, deleteRow, putRow, type RowChange } from '../../sync/tables';
import type { SessionService } from '../../sync/user-session';
import { attachmentTable } from './tables';

/** An attachment chosen for the draft `requestId`, or for the unsent Add info of that request. */
export interface Selection {
  requestId: string;
  attachment: AttachmentDescriptor;
}

/** By attachment id, so an attachment is in one draft at most. */
export const selectionTable = defineLocalTable<Selection>('attachmentSelection');

export function buildSelection(requestId: string, attachment: AttachmentDescriptor): RowChange {
  return putRow(selectionTable, attachment.id, {
    requestId,
    attachment: attachmentDescriptorSchema.parse(attachment),
  });
}

function filterSelectedAttachments(
  selections: readonly Selection[],
  requestId: string,
): AttachmentDescriptor[] {
  const attachments = selections
    .filter((selection) => selection.requestId === requestId)
    .map((selection) => selection.attachment);
  return sortBy(attachments, ['capturedAt']);
}

/** For moving the selection into a command: save `deletions` with its outbox entry. */
export function readSelection(
  store: LocalStore,
  requestId: string,
): { attachments: AttachmentDescriptor[]; deletions: RowChange[] } {
  const attachments = filterSelectedAttachments(store.listRows(selectionTable), requestId);
  return { attachments, deletions: attachments.map(({ id }) => deleteRow(selectionTable, id)) };
}

/** The server refuses a draft that holds an attachment of a request, such as a withdrawn alert. */
export const deselectLinkedAttachments: SessionService = ({ store }) =>
  store.addTrigger([attachmentTable, selectionTable], () =>
    store
      .listRows(selectionTable)
      .filter(({ attachment }) => store.getRow(attachmentTable, attachment.id)?.requestId)
      .map(({ attachment }) => deleteRow(selectionTable, attachment.id)),
  );
