import type { Professional } from '@tele/contract/directory';
import type { Conversation } from '@tele/contract/messages';

/** The other person of a pair. A group has none. */
export function findCorrespondent(
  conversation: Conversation,
  userId: string,
): Professional | undefined {
  if (conversation.title !== null) return undefined;
  return conversation.participants.find(({ id }) => id !== userId);
}

export function getConversationTitle(conversation: Conversation, userId: string): string {
  return conversation.title ?? findCorrespondent(conversation, userId)?.displayName ?? '';
}

export function getParticipantName(participants: Professional[], userId: string): string {
  return participants.find(({ id }) => id === userId)?.displayName ?? '';
}

/** The present members, in the order in which they joined. */
export function listMembers({ memberIds, participants }: Conversation): Professional[] {
  return memberIds.flatMap((memberId) => participants.find(({ id }) => id === memberId) ?? []);
}
