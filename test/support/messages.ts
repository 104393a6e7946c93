import { randomUUID } from 'node:crypto';
import { messageRoutes } from '@tele/contract/messages';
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
