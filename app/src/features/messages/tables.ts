import { conversationRecordType, messageRecordType } from '@tele/contract/messages';
import { defineLocalTable, defineMemoryTable, getFeedTable } from '../../sync/tables';

export const conversationTable = getFeedTable(conversationRecordType);

/** Holds what the feed delivers and the pages of history, within the cache's limits. */
export const messageTable = getFeedTable(messageRecordType);

/** The unsent text, by conversation id. */
export const messageDraftTable = defineLocalTable<{ conversationId: string; text: string }>(
  'messageDraft',
);

/** The id of the conversation that each mounted screen shows. */
export const openConversationTable = defineMemoryTable<string>('openConversation');

export function getConversationStream(conversationId: string): string {
  return `conversation/${conversationId}`;
}
