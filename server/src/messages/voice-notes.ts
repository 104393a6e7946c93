import type { SignedUrl } from '@tele/contract/media';
import {
  getVoiceDurationMs,
  getVoiceSampleCount,
  MAX_VOICE_NOTE_MS,
  messageRoutes,
} from '@tele/contract/messages';
import type { VerifiedUpload } from '../media/upload-command';
import type { UserWork } from '../platform/context';
import { createNotFoundError, createValidationError } from '../platform/errors';
import type { Reader } from '../platform/feed/sources';
import { limitDownload } from '../platform/http/concurrency-limits';
import type { UserRouteCall } from '../platform/http/handlers';
import { signUrl } from '../platform/storage/signed-urls';
import { canReadMessage } from './access';
import { sendMessage } from './commands/send-message';

/** Returns the key of the stored sound. */
export async function storeVoiceNote(
  { context, input }: UserRouteCall<typeof messageRoutes.sendVoiceNote>,
  { bytes, storageKey }: VerifiedUpload,
): Promise<string> {
  const uploadDurationMs = getVoiceDurationMs(bytes.length);
  if (uploadDurationMs !== input.durationMs) {
    throw createValidationError({ durationMs: `the upload lasts ${uploadDurationMs} ms` });
  }
  const mediaKey = `${storageKey}/voice`;
  await context.mediaStore.writeObject(mediaKey, bytes);
  return mediaKey;
}

export async function sendVoiceNote(
  work: UserWork,
  input: { conversationId: string; messageId: string; durationMs: number },
  mediaKey: string,
): Promise<void> {
  await sendMessage(work, input, { kind: 'voice', durationMs: input.durationMs });
  await work.db.insertInto('voiceNotes').values({ messageId: input.messageId, mediaKey }).execute();
}

export async function signVoiceNoteUrl(
  call: UserRouteCall<typeof messageRoutes.getVoiceNoteUrl>,
): Promise<SignedUrl> {
  await loadReadableMediaKey(call.reader, call.input.messageId);
  return signUrl(call, messageRoutes.downloadVoiceNote, call.input);
}

export async function downloadVoiceNote(
  call: UserRouteCall<typeof messageRoutes.downloadVoiceNote>,
): Promise<Buffer> {
  const mediaKey = await loadReadableMediaKey(call.reader, call.input.messageId);
  const maxByteCount = getVoiceSampleCount(MAX_VOICE_NOTE_MS);
  return limitDownload(call, maxByteCount, () => call.context.mediaStore.readObject(mediaKey));
}

async function loadReadableMediaKey({ db, userId }: Reader, messageId: string): Promise<string> {
  const { mediaKey } = await db
    .selectFrom('messages')
    .innerJoin('voiceNotes', 'voiceNotes.messageId', 'messages.id')
    .select('mediaKey')
    .where('messages.id', '=', messageId)
    .where(canReadMessage(db, userId))
    .executeTakeFirstOrThrow(() => createNotFoundError('Voice note'));
  return mediaKey;
}
