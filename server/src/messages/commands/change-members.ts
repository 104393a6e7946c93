import { randomUUID } from 'node:crypto';
import { ApiError } from '@tele/contract/api';
import { conversationRecordType, MAX_GROUP_MEMBERS } from '@tele/contract/messages';
import { difference, union, uniq } from 'es-toolkit/array';
import { recordAuditEvent } from '../../platform/audit';
import type { UserWork } from '../../platform/context';
import { lockConversation } from '../access';
import { appendMessage } from '../append-message';
import { assertAreContacts, insertReadPositions } from '../members';
import type { ConversationRow } from '../tables';

export async function addConversationMembers(
  work: UserWork,
  { conversationId, memberIds }: { conversationId: string; memberIds: string[] },
): Promise<void> {
  const group = await lockGroup(work, conversationId);
  const addedIds = difference(uniq(memberIds), group.memberIds);
  if (addedIds.length === 0) return;
  if (group.memberIds.length + addedIds.length > MAX_GROUP_MEMBERS) {
    throw new ApiError(409, 'tooManyMembers', `A group has at most ${MAX_GROUP_MEMBERS} members`);
  }
  await assertAreContacts(work.db, addedIds);
  await insertReadPositions(work.db, group, addedIds);
  await setMemberIds(work, group, [...group.memberIds, ...addedIds]);
  await recordChange(work, conversationId, { kind: 'membersAdded', memberIds: addedIds });
}

/** Any member can remove any other, so that a person added by mistake is out at once. */
export async function removeConversationMember(
  work: UserWork,
  { conversationId, memberId }: { conversationId: string; memberId: string },
): Promise<void> {
  const group = await lockGroup(work, conversationId);
  if (!group.memberIds.includes(memberId)) return;
  // Recorded first, because a member who has left can no longer write to the group.
  await recordChange(work, conversationId, { kind: 'membersRemoved', memberIds: [memberId] });
  await setMemberIds(work, group, difference(group.memberIds, [memberId]));
}

async function lockGroup(work: UserWork, conversationId: string): Promise<ConversationRow> {
  const conversation = await lockConversation(work, conversationId);
  if (conversation.title === null) {
    throw new ApiError(409, 'notAGroup', `Conversation ${conversationId} is that of a pair`);
  }
  return conversation;
}

async function setMemberIds(
  work: UserWork,
  group: ConversationRow,
  memberIds: string[],
): Promise<void> {
  await work.db
    .updateTable('conversations')
    .set({ memberIds })
    .where('id', '=', group.id)
    .execute();
  work.feed.publishRecord(conversationRecordType, group.id, union(group.memberIds, memberIds));
}

/** Audits the change and shows it in the conversation, so that members know who can read them. */
async function recordChange(
  work: UserWork,
  conversationId: string,
  content: { kind: 'membersAdded' | 'membersRemoved'; memberIds: string[] },
): Promise<void> {
  await appendMessage(work, { id: randomUUID(), conversationId, senderId: work.user.id, content });
  const details = { conversationId, memberIds: content.memberIds.join(',') };
  await recordAuditEvent(work, { action: `conversation.${content.kind}`, details });
}
