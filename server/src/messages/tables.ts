import type { MessageContent } from '@tele/contract/messages';
import type { Generated, Selectable } from 'kysely';

interface ConversationsTable {
  id: Generated<string>;
  title: string | null;
  memberIds: string[];
  lastPosition: Generated<number>;
  notifiedPosition: Generated<number>;
  pushDueAt: Date | null;
  lastMessageAt: Date;
}

export type ConversationRow = Selectable<ConversationsTable>;

declare module '../platform/database/tables' {
  interface Tables {
    conversations: ConversationsTable;
    conversationReads: {
      conversationId: string;
      userId: string;
      firstPosition: number;
      readPosition: number;
    };
    messages: {
      conversationId: string;
      position: number;
      id: string;
      senderId: string;
      content: MessageContent;
      countsAsUnread: boolean;
      sentAt: Date;
      deviceAt: Date | null;
    };
    voiceNotes: { messageId: string; mediaKey: string };
  }
}
