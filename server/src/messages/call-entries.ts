import { randomUUID } from 'node:crypto';
import type { CallEntry } from '@tele/contract/messages';
import type { UnitOfWork } from '../platform/context';
import { appendMessage } from './append-message';

interface EndedCall extends Omit<CallEntry, 'kind'> {
  conversationId: string;
  callerId: string;
}

/** Shows an ended call in its conversation, unless the caller has left that group meanwhile. */
export async function addCallEntry(
  work: UnitOfWork,
  { conversationId, callerId, callKind, outcome, durationMs }: EndedCall,
): Promise<void> {
  await appendMessage(work, {
    id: randomUUID(),
    conversationId,
    senderId: callerId,
    content: { kind: 'call', callKind, outcome, durationMs },
  });
}
