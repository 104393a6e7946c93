import type { Conversation } from '@tele/contract/messages';

declare module '../../runtime/feature' {
  interface SlotProps {
    /** `IconButton`s in the header of a conversation. `title` is the text of that header. */
    conversationHeaderAction: { conversation: Conversation; title: string };
  }
}
