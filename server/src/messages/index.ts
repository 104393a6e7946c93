import { conversationRecordType, messageRecordType, messageRoutes } from '@tele/contract/messages';
import type { ServerFeature } from '../platform/feature';
import { handleCommand, handleUserRoute } from '../platform/http/handlers';
import { runTransaction } from '../platform/transaction';
import { addConversationMembers, removeConversationMember } from './commands/change-members';
import { createGroupConversation, openPairConversation } from './commands/create-conversation';
import { markConversationRead } from './commands/mark-read';
import { sendMessage } from './commands/send-message';
import { loadConversations, loadConversationSnapshot } from './conversation-records';
import { listMessages, loadMessages, loadMessageSnapshot } from './message-records';
import { unreadPushJob } from './unread-push';

export const messagesFeature: ServerFeature = {
  routes: [
    handleUserRoute(messageRoutes.openPairConversation, ({ context, user, input }) =>
      runTransaction(context, (work) =>
        openPairConversation({ ...work, user, deviceAt: null }, input),
      ),
    ),
    handleUserRoute(messageRoutes.createGroupConversation, ({ context, user, input }) =>
      runTransaction(context, (work) =>
        createGroupConversation({ ...work, user, deviceAt: null }, input),
      ),
    ),
    handleUserRoute(messageRoutes.listMessages, ({ reader, input }) => listMessages(reader, input)),
    handleCommand(messageRoutes.addConversationMembers, addConversationMembers),
    handleCommand(messageRoutes.removeConversationMember, removeConversationMember),
    handleCommand(messageRoutes.sendMessage, sendMessage),
    handleCommand(messageRoutes.markConversationRead, markConversationRead),
  ],
  recordSources: [
    {
      type: conversationRecordType,
      loadRecords: loadConversations,
      loadSnapshot: loadConversationSnapshot,
    },
    { type: messageRecordType, loadRecords: loadMessages, loadSnapshot: loadMessageSnapshot },
  ],
  jobs: [unreadPushJob],
};
