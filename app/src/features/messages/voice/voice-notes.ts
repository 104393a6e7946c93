import type { Route } from '@tele/contract/api';
import { MINUTE_MS } from '@tele/contract/common';
import { getVoiceDurationMs, messageRoutes } from '@tele/contract/messages';
import { v4 as generateUuid } from 'uuid';
import { filterEntriesByRoute, outboxTable } from '../../../sync/outbox/entry';
import { defineLocalTable, deleteRow, putRow } from '../../../sync/tables';
import { createUpload } from '../../../sync/uploads/upload';
import type { UserSession } from '../../../sync/user-session';
import { MESSAGE_RETRY_POLICY } from '../outgoing-messages';
import { getConversationStream } from '../tables';

/** On a link of 64 kbit/s, a note takes twice its own duration to transfer. */
const TRANSFER_TIME_FACTOR = 2;
const DOWNLOAD_TIMEOUT_MS = 6 * MINUTE_MS;

export interface VoiceDraft {
  id: string;
  conversationId: string;
  durationMs: number;
}

/** The recorded and unsent note, by conversation id. Its sound is the row's encrypted blob. */
export const voiceDraftTable = defineLocalTable<VoiceDraft>('voiceDraft');

export function saveVoiceDraft(
  { store }: UserSession,
  conversationId: string,
  bytes: Uint8Array,
): Promise<void> {
  const draft = {
    id: generateUuid(),
    conversationId,
    durationMs: getVoiceDurationMs(bytes.length),
  };
  return store.write([{ ...putRow(voiceDraftTable, conversationId, draft), blob: bytes }]);
}

export async function readVoiceDraft(
  { store }: UserSession,
  conversationId: string,
): Promise<Uint8Array> {
  const bytes = await store.readBlob(voiceDraftTable, conversationId);
  if (!bytes) throw new Error(`Conversation ${conversationId} has no voice draft`);
  return bytes;
}

/** Queues the conversation's voice draft and deletes it, in one write. */
export async function sendVoiceDraft(session: UserSession, conversationId: string): Promise<void> {
  const bytes = await readVoiceDraft(session, conversationId);
  const durationMs = getVoiceDurationMs(bytes.length);
  const timeoutMs = MESSAGE_RETRY_POLICY.timeoutMs + TRANSFER_TIME_FACTOR * durationMs;
  const { uploadId, change } = createUpload(bytes);
  await session.outbox.enqueueCommand(
    messageRoutes.sendVoiceNote,
    { conversationId, messageId: generateUuid(), uploadId, durationMs },
    {
      stream: getConversationStream(conversationId),
      retryPolicy: { ...MESSAGE_RETRY_POLICY, timeoutMs },
      relatedChanges: [change, deleteRow(voiceDraftTable, conversationId)],
    },
  );
}

/** Reads a note from the outbox while it is unsent, and otherwise from the server into memory. */
export async function loadVoiceNote(
  { store, uploader, api }: UserSession,
  messageId: string,
): Promise<Uint8Array> {
  const entry = filterEntriesByRoute(store.listRows(outboxTable), messageRoutes.sendVoiceNote).find(
    ({ input }) => input.messageId === messageId,
  );
  const unsentBytes = entry && (await uploader.readBytes(entry.input.uploadId));
  if (unsentBytes) return unsentBytes;

  const { url } = await api.callRoute(messageRoutes.getVoiceNoteUrl, { messageId });
  const config = { url, responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS } as const;
  const sound = await api.callRoute<Route>(messageRoutes.downloadVoiceNote, {}, config);
  return new Uint8Array(sound as ArrayBuffer);
}
