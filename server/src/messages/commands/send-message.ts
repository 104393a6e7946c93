import type { UserWork } from '../../platform/context';
import { createNotFoundError } from '../../platform/errors';
import { appendMessage } from '../append-message';

export async function sendMessage(
  work: UserWork,
  { conversationId, messageId, body }: { conversationId: string; messageId: string; body: string },
): Promise<void> {
  const isAppended = await appendMessage(work, {
    id: messageId,
    conversationId,
    senderId: work.user.id,
    content: { kind: 'text', body },
  });
  if (!isAppended) throw createNotFoundError('Conversation');
}
