import { conversationRecordType, messageRecordType, messageRoutes } from '@tele/contract/messages';
import { handleUploadCommand } from '../media/upload-command';
import type { ServerFeature } from '../platform/feature';
import { handleCommand, handleUserRoute } from '../platform/http/handlers';
import { runUserTransaction } from '../platform/http/user-transaction';
import { handleSignedRoute } from '../platform/storage/signed-urls';
import { addConversationMembers, removeConversationMember } from './commands/change-members';
import { createGroupConversation, openPairConversation } from './commands/create-conversation';
import { markConversationRead } from './commands/mark-read';
import { sendMessage } from './commands/send-message';
import { loadConversations, loadConversationSnapshot } from './conversation-records';
import { listMessages, loadMessages, loadMessageSnapshot } from './message-records';
import { unreadPushJob } from './unread-push';
import { downloadVoiceNote, sendVoiceNote, signVoiceNoteUrl, storeVoiceNote } from './voice-notes';

export const messagesFeature: ServerFeature = {
  routes: [
    handleUserRoute(messageRoutes.openPairConversation, (call) =>
      runUserTransaction(call, (work) => openPairConversation(work, call.input)),
    ),
    handleUserRoute(messageRoutes.createGroupConversation, (call) =>
      runUserTransaction(call, (work) => createGroupConversation(work, call.input)),
    ),
    handleUserRoute(messageRoutes.listMessages, ({ reader, input }) => listMessages(reader, input)),
    handleCommand(messageRoutes.addConversationMembers, addConversationMembers),
    handleCommand(messageRoutes.removeConversationMember, removeConversationMember),
    handleCommand(messageRoutes.sendMessage, (work, input) =>
      sendMessage(work, input, { kind: 'text', body: input.body }),
    ),
    handleUploadCommand(messageRoutes.sendVoiceNote, storeVoiceNote, sendVoiceNote),
    handleUserRoute(messageRoutes.getVoiceNoteUrl, signVoiceNoteUrl),
    handleSignedRoute(messageRoutes.downloadVoiceNote, downloadVoiceNote),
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
