import MessageSquare from 'lucide-react-native/icons/message-square';
import type { AppFeature } from '../../runtime/feature';
import { maintainMessageCache } from './cache/maintain-cache';
import { ConversationScreen } from './conversation/ConversationScreen';
import { AddMembersScreen } from './group/AddMembersScreen';
import { MembersScreen } from './group/MembersScreen';
import { NewGroupScreen } from './group/NewGroupScreen';
import { MessagesScreen } from './list/MessagesScreen';
import { listStrings } from './list/strings';
import { MessageOutboxContent } from './MessageOutboxContent';
import { NewMessageScreen } from './NewMessageScreen';
import { deleteDeliveredEntries } from './outgoing-messages';
import { messageCommandLabels, messageErrorLabels } from './strings';
import { TotalUnreadBadge } from './UnreadBadge';

export const messagesFeature: AppFeature = {
  tabs: {
    Messages: {
      component: MessagesScreen,
      icon: MessageSquare,
      strings: listStrings,
      role: 'clinician',
      badge: TotalUnreadBadge,
    },
  },
  screens: {
    Conversation: ConversationScreen,
    NewMessage: NewMessageScreen,
    NewGroupConversation: NewGroupScreen,
    ConversationMembers: MembersScreen,
    AddConversationMembers: AddMembersScreen,
  },
  slots: { outboxEntryContent: MessageOutboxContent },
  sessionServices: [maintainMessageCache, deleteDeliveredEntries],
  notificationTapHandlers: {
    message: (navigation, conversationId) =>
      navigation.navigate('Conversation', { conversationId }),
  },
  labels: { errors: messageErrorLabels, commands: messageCommandLabels },
};
