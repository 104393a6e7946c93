import { attachmentListSchema, type AttachmentDescriptor } from '@tele/contract/attachments';
import type { Patient } from '@tele/contract/patients';
import {
  getRoundItemExpiry,
  roundItemContentSchema,
  roundItemRecordType,
  roundRoutes,
  type RoundItem,
  type RoundItemContent,
} from '@tele/contract/rounds';
import { orderBy, uniqBy } from 'es-toolkit/array';
import { v4 as generateUuid } from 'uuid';
import type { LocalStore } from '../../sync/local-store';
import { filterEntriesByRoute, outboxTable, type OutboxEntry } from '../../sync/outbox/entry';
import { deleteRow, getFeedTable, type RowChange } from '../../sync/tables';
import type { UserSession } from '../../sync/user-session';
import { listKnownAttachments, type KnownAttachment } from '../attachments/known-attachments';
import { buildAttachmentDeletions } from '../attachments/remove-attachments';
import { selectionTable } from '../attachments/selections';

export const roundItemTable = getFeedTable(roundItemRecordType);

/** Overlays the unsent saves on the server's records, newest item first. */
export function mergeRoundItems(
  records: readonly RoundItem[],
  entries: readonly OutboxEntry[],
): RoundItem[] {
  const unsentItems = filterEntriesByRoute(entries, roundRoutes.saveRoundItem).map(({ input }) => ({
    ...input.item,
    expiresAt: getRoundItemExpiry(new Date(input.item.createdAt)).toISOString(),
  }));
  const latestItems = uniqBy([...unsentItems.reverse(), ...records], ({ id }) => id);
  return orderBy(latestItems, ['createdAt'], ['desc']);
}

/** The item's attachments that are in no draft, outbox entry or request. */
export function filterUnusedAttachments(
  attachments: KnownAttachment[],
  itemId: string,
): KnownAttachment[] {
  return attachments.filter(
    ({ roundItemId, requestId }) => roundItemId === itemId && requestId === null,
  );
}

export function saveRoundItem(
  { store, outbox }: UserSession,
  item: RoundItemContent,
): Promise<void> {
  // A note is saved as it is typed, and only its last version needs to wait in the outbox.
  const outdatedEntries = listItemEntries(store, item.id).filter(
    ({ state, input }) => state === 'queued' && !input.attachments,
  );
  return outbox.enqueueCommand(
    roundRoutes.saveRoundItem,
    { item: roundItemContentSchema.parse(item) },
    {
      stream: getItemStream(item.id),
      relatedChanges: outdatedEntries.map(({ id }) => deleteRow(outboxTable, id)),
    },
  );
}

/** Takes `attachments` out of their draft and keeps them under `patient`. */
export function moveToNewRoundItem(
  { feed, outbox }: UserSession,
  patient: Patient,
  attachments: AttachmentDescriptor[],
): Promise<void> {
  const item = {
    id: generateUuid(),
    // The draft keeps `patient.id` for its own, different identity.
    patient: { ...patient, id: generateUuid() },
    note: '',
    createdAt: feed.getServerTime().toISOString(),
  };
  return outbox.enqueueCommand(
    roundRoutes.saveRoundItem,
    { item, attachments: attachmentListSchema.parse(attachments) },
    {
      stream: getItemStream(item.id),
      relatedChanges: attachments.map(({ id }) => deleteRow(selectionTable, id)),
    },
  );
}

export function discardRoundItem(
  { store, outbox }: UserSession,
  itemId: string,
  reason: 'user' | 'expired',
): Promise<void> {
  return outbox.enqueueCommand(
    roundRoutes.discardRoundItem,
    { itemId, reason, attachmentIds: listUnusedAttachmentIds(store, itemId) },
    {
      stream: getItemStream(itemId),
      isBackground: true,
      relatedChanges: buildItemDeletions(store, itemId),
    },
  );
}

/** Removes an item and its unused photos from the device. */
export function buildItemDeletions(store: LocalStore, itemId: string): RowChange[] {
  return [
    deleteRow(roundItemTable, itemId),
    ...listItemEntries(store, itemId).map(({ id }) => deleteRow(outboxTable, id)),
    ...buildAttachmentDeletions(store, listUnusedAttachmentIds(store, itemId)),
  ];
}

function listUnusedAttachmentIds(store: LocalStore, itemId: string): string[] {
  return filterUnusedAttachments(listKnownAttachments(store), itemId).map(({ id }) => id);
}

export function listItemEntries(store: LocalStore, itemId: string): OutboxEntry[] {
  return filterEntriesByRoute(store.listRows(outboxTable), roundRoutes.saveRoundItem).filter(
    ({ input }) => input.item.id === itemId,
  );
}

function getItemStream(itemId: string): string {
  return `roundItem/${itemId}`;
}
