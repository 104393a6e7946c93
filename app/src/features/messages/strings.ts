import { MAX_GROUP_MEMBERS } from '@tele/contract/messages';
import { defineStrings } from '../../i18n/strings';

export const messageStrings = defineStrings({
  en: {
    newMessage: 'New message',
    unreadCount: (count: number) => `${count} unread`,
    marks: { sending: 'Sending', failed: 'Failed', sent: 'Sent', read: 'Read' },
    voiceNote: 'Voice note',
    calls: { voice: 'Voice call', video: 'Video call' },
    missedCalls: { voice: 'Missed voice call', video: 'Missed video call' },
    outcomes: { missed: 'No answer', declined: 'Declined' },
    membersAdded: (author: string, names: string) => `${author} added ${names}`,
    membersRemoved: (author: string, names: string) => `${author} removed ${names}`,
    memberLeft: (name: string) => `${name} left the group`,
  },
  fr: {
    newMessage: 'Nouveau message',
    unreadCount: (count: number) => (count > 1 ? `${count} non lus` : `${count} non lu`),
    marks: { sending: 'Envoi en cours', failed: 'Échec', sent: 'Envoyé', read: 'Lu' },
    voiceNote: 'Message vocal',
    calls: { voice: 'Appel vocal', video: 'Appel vidéo' },
    missedCalls: { voice: 'Appel vocal manqué', video: 'Appel vidéo manqué' },
    outcomes: { missed: 'Sans réponse', declined: 'Refusé' },
    membersAdded: (author: string, names: string) => `${author} a ajouté ${names}`,
    membersRemoved: (author: string, names: string) => `${author} a retiré ${names}`,
    memberLeft: (name: string) => `${name} a quitté le groupe`,
  },
});

export const messageErrorLabels = defineStrings({
  en: {
    unknownContact: 'One of these colleagues no longer has an account.',
    tooManyMembers: `A group has at most ${MAX_GROUP_MEMBERS} members.`,
    duplicateMessage: 'This message was already delivered.',
  },
  fr: {
    unknownContact: 'L’un de ces collègues n’a plus de compte.',
    tooManyMembers: `Un groupe compte au plus ${MAX_GROUP_MEMBERS} membres.`,
    duplicateMessage: 'Ce message a déjà été remis.',
  },
});

export const messageCommandLabels = defineStrings({
  en: {
    sendMessage: 'Message',
    sendVoiceNote: 'Voice note',
    addConversationMembers: 'New members of a group',
    removeConversationMember: 'Removal from a group',
  },
  fr: {
    sendMessage: 'Message',
    sendVoiceNote: 'Message vocal',
    addConversationMembers: 'Ajout de membres à un groupe',
    removeConversationMember: 'Retrait d’un groupe',
  },
});
