import { matchesSearch } from '@tele/contract/common';
import type { Conversation } from '@tele/contract/messages';
import { orderBy } from 'es-toolkit/array';
import { useStrings } from '../../../i18n/language';
import { useRows, useSession } from '../../../sync/hooks';
import { outboxTable } from '../../../sync/outbox/entry';
import { listOutgoingMessages, type DisplayedMessage } from '../outgoing-messages';
import { messageStrings } from '../strings';
import { messageDraftTable } from '../tables';
import { useConversations } from '../use-conversations';
import { voiceDraftTable } from '../voice/voice-notes';

export interface ConversationSummary {
  conversation: Conversation;
  /** An unsent message outranks the stored ones, so that a failure shows in the list. */
  latestMessage: DisplayedMessage | null;
  draftText: string | undefined;
  updatedAt: string;
}

/** Latest first. A pair in which nobody has written anything is listed only while selected. */
export function useConversationSummaries(
  search: string,
  selectedId: string | undefined,
): ConversationSummary[] {
  const { userId } = useSession();
  const strings = useStrings(messageStrings);
  const voiceDrafts = useRows(voiceDraftTable).map((draft) => ({
    ...draft,
    text: strings.voiceNote,
  }));
  const drafts = [...voiceDrafts, ...useRows(messageDraftTable)];
  const outgoingMessages = listOutgoingMessages(useRows(outboxTable), userId);

  function buildSummary(conversation: Conversation): ConversationSummary {
    const { id, lastMessage, lastMessageAt } = conversation;
    const outgoing = outgoingMessages.filter(({ conversationId }) => conversationId === id).at(-1);
    return {
      conversation,
      latestMessage: outgoing ?? lastMessage,
      draftText: drafts.find(({ conversationId }) => conversationId === id)?.text,
      updatedAt: outgoing && outgoing.sentAt > lastMessageAt ? outgoing.sentAt : lastMessageAt,
    };
  }

  const summaries = useConversations()
    .filter((conversation) => !search || matchesSearch(getSearchText(conversation, userId), search))
    .map(buildSummary)
    .filter((summary) => !isEmptyPair(summary) || summary.conversation.id === selectedId);
  return orderBy(summaries, ['updatedAt'], ['desc']);
}

function isEmptyPair({ conversation, latestMessage, draftText }: ConversationSummary): boolean {
  return conversation.title === null && latestMessage === null && draftText === undefined;
}

function getSearchText({ title, participants }: Conversation, userId: string): string {
  const colleagues = participants.filter(({ id }) => id !== userId);
  return [title, ...colleagues.map(({ displayName }) => displayName)].join(' ');
}
