import { randomUUID } from 'node:crypto';
import { conversationRecordType, type Conversation } from '@tele/contract/messages';
import { sql } from 'kysely';
import { recordAuditEvent } from '../../platform/audit';
import type { UserWork } from '../../platform/context';
import { createValidationError } from '../../platform/errors';
import { loadConversation } from '../conversation-records';
import { assertAreContacts, insertReadPositions } from '../members';
import type { ConversationRow } from '../tables';

export async function openPairConversation(
  work: UserWork,
  { userId }: { userId: string },
): Promise<Conversation> {
  if (userId === work.user.id) throw createValidationError({ userId: 'isCaller' });
  const memberIds = [work.user.id, userId].sort();
  await insertConversationOnce(work, { id: randomUUID(), title: null, memberIds });
  const { id } = await work.db
    .selectFrom('conversations')
    .select('id')
    .where('title', 'is', null)
    .where('memberIds', '=', sql.val(memberIds))
    .executeTakeFirstOrThrow();
  return loadConversation(work, id);
}

export async function createGroupConversation(
  work: UserWork,
  input: { conversationId: string; title: string; memberIds: string[] },
): Promise<Conversation> {
  const memberIds = [...new Set([work.user.id, ...input.memberIds])];
  await insertConversationOnce(work, { id: input.conversationId, title: input.title, memberIds });
  return loadConversation(work, input.conversationId);
}

/** Does nothing when the id exists, or when the pair already has a conversation. */
async function insertConversationOnce(
  work: UserWork,
  values: Pick<ConversationRow, 'id' | 'title' | 'memberIds'>,
): Promise<void> {
  const { id: conversationId, memberIds } = values;
  await assertAreContacts(work.db, memberIds);
  const conversation = await work.db
    .insertInto('conversations')
    .values({ ...values, lastMessageAt: work.now })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!conversation) return;

  await insertReadPositions(work.db, conversation, memberIds);
  const details = { conversationId, memberIds: memberIds.join(',') };
  await recordAuditEvent(work, { action: 'conversation.created', details });
  work.feed.publishRecord(conversationRecordType, conversationId, memberIds);
}
