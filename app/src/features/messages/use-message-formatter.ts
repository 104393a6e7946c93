import type { Professional } from '@tele/contract/directory';
import type { CallEntry, Message } from '@tele/contract/messages';
import { formatTimerDuration } from '../../i18n/duration';
import { useStrings } from '../../i18n/language';
import { useSession } from '../../sync/hooks';
import { getParticipantName } from './participants';
import { messageStrings } from './strings';

type MessageFormatter = (
  message: Pick<Message, 'senderId' | 'content'>,
  participants: Professional[],
) => string;

/** Returns a function that words a message of any kind. */
export function useMessageFormatter(): MessageFormatter {
  const { userId } = useSession();
  const strings = useStrings(messageStrings);

  function formatCall({ callKind, outcome, durationMs }: CallEntry, isOwn: boolean): string {
    if (outcome === 'missed' && !isOwn) return strings.missedCalls[callKind];
    const result =
      outcome === 'finished' ? formatTimerDuration(durationMs) : strings.outcomes[outcome];
    return `${strings.calls[callKind]} · ${result}`;
  }

  return ({ senderId, content }, participants) => {
    const listNames = (ids: string[]): string =>
      ids.map((id) => getParticipantName(participants, id)).join(', ');
    const senderName = getParticipantName(participants, senderId);
    switch (content.kind) {
      case 'text':
        return content.body;
      case 'voice':
        return `${strings.voiceNote} · ${formatTimerDuration(content.durationMs)}`;
      case 'call':
        return formatCall(content, senderId === userId);
      case 'membersAdded':
        return strings.membersAdded(senderName, listNames(content.memberIds));
      case 'membersRemoved':
        return content.memberIds.includes(senderId)
          ? strings.memberLeft(senderName)
          : strings.membersRemoved(senderName, listNames(content.memberIds));
    }
  };
}
