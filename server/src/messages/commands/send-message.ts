import type { MessageContent } from '@tele/contract/messages';
import type { UserWork } from '../../platform/context';
import { createNotFoundError } from '../../platform/errors';
import { appendMessage } from '../append-message';

export async function sendMessage(
  work: UserWork,
  { conversationId, messageId }: { conversationId: string; messageId: string },
  content: MessageContent,
): Promise<void> {
  const message = { id: messageId, conversationId, senderId: work.user.id, content };
  if (!(await appendMessage(work, message))) throw createNotFoundError('Conversation');
}
