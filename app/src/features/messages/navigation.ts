export {};

declare module '../../runtime/navigation' {
  interface TabParams {
    /** `conversationId` is the conversation shown beside the list at desk width. */
    Messages: { conversationId?: string } | undefined;
  }
  interface ScreenParams {
    Conversation: { conversationId: string };
    NewMessage: undefined;
    NewGroupConversation: undefined;
    ConversationMembers: { conversationId: string };
    AddConversationMembers: { conversationId: string };
  }
}
