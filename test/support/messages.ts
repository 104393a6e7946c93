import { randomUUID } from 'node:crypto';
import { getVoiceDurationMs, messageRoutes, VOICE_SAMPLE_RATE } from '@tele/contract/messages';
import { sql } from 'kysely';
import type { Database } from '../../server/src/platform/database/connection';
import { uploadBytes } from './uploads';
import type { UserClient } from './user-client';

export function openPair(user: UserClient, colleague: { userId: string }) {
  return user.callRoute(messageRoutes.openPairConversation, { userId: colleague.userId });
}

export function createGroup(user: UserClient, colleagues: { userId: string }[], title = 'Ward 3') {
  return user.callRoute(messageRoutes.createGroupConversation, {
    conversationId: randomUUID(),
    title,
    memberIds: colleagues.map((colleague) => colleague.userId),
  });
}

export function sendText(user: UserClient, conversationId: string, body: string) {
  const input = { conversationId, messageId: randomUUID(), body };
  return user.sendCommand(messageRoutes.sendMessage, input);
}

/** Returns the id of the message. */
export async function sendVoiceNote(
  user: UserClient,
  conversationId: string,
  bytes: Uint8Array = new Uint8Array(VOICE_SAMPLE_RATE),
  durationMs = getVoiceDurationMs(bytes.length),
) {
  const messageId = randomUUID();
  const uploadId = await uploadBytes(user, Buffer.from(bytes));
  await user.sendCommand(messageRoutes.sendVoiceNote, {
    conversationId,
    messageId,
    uploadId,
    durationMs,
  });
  return messageId;
}

/** Fills an empty conversation with "Message 1" to "Message <count>", already read by everyone. */
export async function insertHistory(db: Database, conversationId: string, count: number) {
  await sql`
    with conversation as (
      update conversations set last_position = ${count}, notified_position = ${count}
      where id = ${conversationId} returning *
    ), reads as (
      update conversation_reads set read_position = ${count}
      where conversation_id = ${conversationId}
    )
    insert into messages
      (conversation_id, position, id, sender_id, content, counts_as_unread, sent_at)
    select id, position, gen_random_uuid(), member_ids[1 + position % 2],
      jsonb_build_object('kind', 'text', 'body', 'Message ' || position), true,
      last_message_at - (last_position - position) * interval '20 minutes'
    from conversation, generate_series(1, last_position) as position
  `.execute(db);
}
