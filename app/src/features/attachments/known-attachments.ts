import {
  attachmentRoutes,
  type AttachmentDescriptor,
  type AttachmentKind,
  type AttachmentRecord,
} from '@tele/contract/attachments';
import { requestRoutes } from '@tele/contract/requests';
import { roundRoutes } from '@tele/contract/rounds';
import { sortBy } from 'es-toolkit/array';
import type { LocalStore } from '../../sync/local-store';
import { filterEntriesByRoute, outboxTable, type OutboxEntry } from '../../sync/outbox/entry';
import { selectionTable, type Selection } from './selections';
import { attachmentTable } from './tables';

/** An attachment as it will be once the device's unsent work has reached the server. */
export interface KnownAttachment extends AttachmentDescriptor {
  /** The draft, queued request or sent request that it is in. */
  requestId: string | null;
  /** In a draft or an Add info that the user has not sent. */
  isSelected?: boolean;
  record?: AttachmentRecord;
  uploadEntry?: OutboxEntry;
}

export type UploadState = 'local' | AttachmentRecord['uploadState'];

/** Overlays the outbox and the drafts on the server's records, in order of capture. */
export function mergeAttachments(
  records: readonly AttachmentRecord[],
  entries: readonly OutboxEntry[],
  selections: readonly Selection[],
): KnownAttachment[] {
  const attachments = new Map<string, KnownAttachment>();
  function merge(descriptors: AttachmentDescriptor[] = [], facts: Partial<KnownAttachment>): void {
    for (const descriptor of descriptors) {
      const known = attachments.get(descriptor.id) ?? { ...descriptor, requestId: null };
      attachments.set(descriptor.id, { ...known, ...facts });
    }
  }

  for (const record of records) merge([record], { record, requestId: record.requestId });
  for (const uploadEntry of filterEntriesByRoute(entries, attachmentRoutes.addAttachment)) {
    merge([uploadEntry.input.attachment], { uploadEntry });
  }
  for (const { input } of filterEntriesByRoute(entries, roundRoutes.saveRoundItem)) {
    merge(input.attachments, { roundItemId: input.item.id });
  }
  for (const { input } of filterEntriesByRoute(entries, requestRoutes.createRequest)) {
    merge(input.attachments, { requestId: input.request.id });
  }
  for (const { input } of filterEntriesByRoute(entries, requestRoutes.addReply)) {
    merge(input.attachments, { requestId: input.requestId });
  }
  for (const { requestId, attachment } of selections) {
    merge([attachment], { requestId, isSelected: true });
  }
  return sortBy([...attachments.values()], ['capturedAt', 'id']);
}

/** Merges only the request's records and those that unsent work may add to it, out of thousands. */
export function mergeRequestAttachments(
  requestId: string,
  records: readonly AttachmentRecord[],
  entries: readonly OutboxEntry[],
  selections: readonly Selection[],
): KnownAttachment[] {
  const unsentIds = new Set(mergeAttachments([], entries, selections).map(({ id }) => id));
  const candidates = records.filter(
    (record) => record.requestId === requestId || unsentIds.has(record.id),
  );
  return mergeAttachments(candidates, entries, selections).filter(
    (attachment) => attachment.requestId === requestId,
  );
}

export function listKnownAttachments(store: LocalStore): KnownAttachment[] {
  return mergeAttachments(
    store.listRows(attachmentTable),
    store.listRows(outboxTable),
    store.listRows(selectionTable),
  );
}

export function getUploadState({ uploadEntry, record }: KnownAttachment): UploadState {
  if (record?.uploadState === 'uploaded' || uploadEntry?.state === 'sent') return 'uploaded';
  if (!uploadEntry) return record?.uploadState ?? 'failed';
  if (uploadEntry.state === 'queued') return 'local';
  return uploadEntry.state === 'sending' ? 'uploading' : 'failed';
}

export function filterByKind(
  attachments: KnownAttachment[],
  kind: AttachmentKind,
): KnownAttachment[] {
  return attachments.filter((attachment) => attachment.kind === kind);
}
